import fc from 'fast-check';

import { parseLogTime } from '@/domain/logTime';
import { resolvePath } from '@/domain/remotePath';
import { findCulprit, groupErrors, phpLogEntries } from '@/domain/siteError';
import { busiest, pageOf, requestsOverTime } from '@/domain/visitor';

test.each([
  ['07/Jan/2027:06:20:11 -0530', '2027-01-07T11:50:11.000Z'],
  ['[07/Jan/2027:06:20:11 +0100]', '2027-01-07T05:20:11.000Z'],
  ['07-Jan-2027 00:20:11 UTC', '2027-01-07T00:20:11.000Z'],
  ['07-Jul-2027 00:20:11 Europe/Madrid', '2027-07-06T22:20:11.000Z'],
  ['28-Mar-2027 01:30:00 Europe/Madrid', '2027-03-28T00:30:00.000Z'],
  ['07-Jan-2027 06:20:11 Nowhere/Known', undefined],
  ['07-Foo-2027 06:20:11 UTC', undefined],
  ['', undefined],
])('the log time “%s” is %s', (stamp, iso) => expect(parseLogTime(stamp)?.toISOString()).toBe(iso));

test('pages are counted without their query, busiest first', () => {
  const visitors = ['/a', '/b?x=1', '/b?x=2'].map((url) => ({ url }));
  expect(busiest(visitors as never, pageOf)).toEqual([
    { name: '/b', count: 2, share: 1, latest: { url: '/b?x=1' } },
    { name: '/a', count: 1, share: 0.5, latest: { url: '/a' } },
  ]);
});

test('the chart counts every request once, in at most thirty bars', () => {
  const times = fc.array(fc.integer({ min: 1, max: 2e9 }), { minLength: 1 });
  fc.assert(
    fc.property(times, fc.constantFrom(0.001, 0.1, 1000), (all, scale) => {
      const visitors = all.sort((a, b) => b - a).map((time) => ({ time: new Date(time * scale) }));
      const slots = requestsOverTime(visitors as never);
      expect(slots.length).toBeLessThanOrEqual(30);
      expect(slots.reduce((sum, { count }) => sum + count, 0)).toBe(all.length);
    }),
    { seed: 1 },
  );
});

test('a stack trace stays with its error, and repeats are grouped, newest first', () => {
  const lines = [
    '#3 {main}',
    '\0\0[03-Jan-2027 09:00:00 UTC] PHP Warning:  Slow',
    '[03-Jan-2027 09:05:00 UTC] PHP Fatal error:  Broken',
    'Stack trace:',
    '',
    '[03-Jan-2027 09:05:00 UTC] PHP Warning:  Slow',
  ];
  expect(groupErrors(phpLogEntries(lines, true))).toMatchObject([
    { message: 'PHP Warning: Slow', count: 2, serious: false, time: new Date('2027-01-03T09:05Z') },
    {
      message: 'PHP Fatal error: Broken',
      count: 1,
      serious: true,
      text: `${lines[2]}\nStack trace:`,
    },
  ]);
});

test('a log in an unknown format is still shown', () => {
  const errors = groupErrors(phpLogEntries(['first', '[second]'], true));
  expect(errors.map(({ message }) => message)).toEqual(['[second]', 'first']);
});

test('one Apache error is one row, whoever met it', () => {
  const entries = ['192.0.2.1:5] Denied, referer: https://a.example/', '2001:db8::1:7] Denied'].map(
    (rest) => ({
      time: null,
      text: `[Thu Jan 07 06:20:11.1 2027] [core:alert] [pid 1] [client ${rest}`,
    }),
  );
  expect(groupErrors(entries)).toMatchObject([{ message: 'Denied', count: 2, serious: true }]);
});

test.each([
  ["/home/u/my site/.htaccess: Invalid command 'X'", '/my site/.htaccess', undefined],
  [
    '(13)Permission denied: AH00529: /home/u/www/.htaccess pcfg_openfile: unable',
    '/www/.htaccess',
    undefined,
  ],
  ['PHP Warning: Error in loop in /home/u/www/a b.php on line 12', '/www/a b.php', 12],
  [
    'PHP Fatal error: f(), called in /home/u/a.php on line 4 and defined in /home/u/b.php:2',
    '/b.php',
    2,
  ],
  ["Got error 'PHP message: PHP Parse error: x in /home/u/www/a.php on line 3'", '/www/a.php', 3],
  ['PHP Warning: Key not in list in index.php on line 4', '/www/index.php', 4],
  ['PHP Warning: x in Unknown on line 0', undefined, undefined],
  ["PHP Warning: x in /home/u/a.php(3) : eval()'d code on line 1", undefined, undefined],
  ['PHP Warning: x in /home/u2/a.php on line 1', undefined, undefined],
  ['PHP Warning: x in /home/u/../v/a.php on line 1', undefined, undefined],
  ['File does not exist: /home/u/www/gone.php', undefined, undefined],
])('“%s” blames %s, line %s', (message, path, line) => {
  const culprit = findCulprit(message, '/home/u', '/www');
  expect([culprit?.path, culprit?.line]).toEqual([path, line]);
});

test('whatever a log holds, no entry is lost and no blamed path leaves the home', () => {
  const pieces = [
    '[03-Jan-2027 09:00:00 UTC] ',
    ' in ',
    '/home/u',
    '/..',
    '/a.php',
    '/.htaccess',
    ':',
    '7',
    ' on line ',
    '[',
    ']',
    '\0',
  ];
  const line = fc.array(fc.constantFrom(...pieces)).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const entries = phpLogEntries(lines, false);
      const errors = groupErrors(entries);
      expect(errors.reduce((sum, { count }) => sum + count, 0)).toBe(entries.length);
      for (const { message } of errors) {
        expect(message).not.toBe('');
        const { path = '/' } = findCulprit(message, '/home/u', '/www') ?? {};
        expect(resolvePath('/', path)).toBe(path);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
