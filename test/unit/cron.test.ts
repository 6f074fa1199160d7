import fc from 'fast-check';

import { cronJobForm, escapePercents, lookalikesIn, withPlainTwins } from '@/domain/cron';
import { describeSchedule, FIELD_RANGES, SCHEDULE_FIELDS } from '@/domain/cronSchedule';
import { switchLanguage } from '@/i18n';

const schedule = (text: string) =>
  Object.fromEntries(SCHEDULE_FIELDS.map((field, n) => [field, text.split(' ')[n] ?? '']));
const job = { ...schedule('0 3 * * *'), command: 'true' };
const clean = (field: string, typed: string, stored?) =>
  cronJobForm(stored).safeParse({ ...job, [field]: typed }).data?.[field];

afterEach(() => switchLanguage('en'));

test.each([
  ['minute', '*/5', '*/5'],
  ['minute', ' 0, 15 ,30 ', '0,15,30'],
  ['hour', '9 – 17/2', '9-17/2'],
  ['day', '1-7,31', '1-7,31'],
  ['weekday', '7', '7'],
])('%s takes %j', (field, typed, sent) => expect(clean(field, typed)).toBe(sent));

test.each(['', '1 5', '1,', '5-1', '*/0', '*/60', '5/10', '-1', '1.5', '**', '@daily', '1\n2'])(
  'a field refuses %j',
  (typed) => expect(clean('minute', typed)).toBeUndefined(),
);

test('each field takes its own range and no more, and what it takes can be read back', () => {
  const parts = [fc.constantFrom(...SCHEDULE_FIELDS), fc.nat(61), fc.nat(61)] as const;
  fc.assert(
    fc.property(...parts, (field, start, end) => {
      const { min, max } = FIELD_RANGES[field];
      const range = clean(field, `${start}-${end}`);
      expect(!!clean(field, `${start}`)).toBe(min <= start && start <= max);
      expect(!!range).toBe(min <= start && start <= end && end <= max);
      if (range) expect(describeSchedule({ ...job, [field]: range })).toMatch(/^[A-Z]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a name may stay where the server has it, but cannot be typed', () => {
  const stored = { ...job, weekday: 'MON-FRI' };
  expect(clean('weekday', 'MON-FRI', stored)).toBe('MON-FRI');
  expect(clean('weekday', 'TUE', stored)).toBeUndefined();
});

test('a command is kept exactly, less a pasted line end, and on one line', () => {
  const command = `echo  "a&amp;b" '“c”'\t+100% >> x\\ `;
  expect(clean('command', `${command}\r\n`)).toBe(command);
  expect(clean('command', 'true\n* * * * * false')).toBeUndefined();
  expect(clean('command', ' \n')).toBeUndefined();
});

test.each([
  ['date +%F-%H', 'date +\\%F-\\%H'],
  ['date +\\%F', 'date +\\%F'],
  ['echo \\\\%', 'echo \\\\\\%'],
])('%s is escaped as %s', (typed, escaped) => expect(escapePercents(typed)).toBe(escaped));

test('typographic characters are named, and have plain twins', () => {
  const pasted = 'wget\u00a0—quiet –O “café” ‘b’';
  expect(lookalikesIn(pasted)).toEqual(['quotes', 'dashes', 'spaces']);
  expect(withPlainTwins(pasted)).toBe(`wget --quiet -O "café" 'b'`);
});

test.each([
  ['en', '30 3 * * *', 'At 03:30, every day'],
  ['en', '*/5 * * * *', 'Every 5 minutes'],
  ['en', '0 7 * * MON', 'At 07:00, only on Monday'],
  ['en', '@reboot', 'Run once, at startup'],
  ['en', '@sometimes', '@sometimes'],
  ['es', '*/5 * * * *', 'Cada 5 minutos'],
])('in %s, %s reads "%s"', (language, text, words) => {
  switchLanguage(language);
  expect(describeSchedule(schedule(text))).toBe(words);
});
