import fc from 'fast-check';

import { switchLanguage, t } from '@/i18n';
import { formatBytes, formatDate } from '@/i18n/format';
import * as sections from '@/i18n/strings';

const placeholders = (strings) =>
  typeof strings === 'string'
    ? [...new Set(strings.match(/%\{\w+\}/g))].sort()
    : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, placeholders(value)]));

afterEach(() => switchLanguage('en'));

test.each(Object.entries(sections))('%s has the same placeholders in Spanish', (_, { en, es }) => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('a name is shown as it is, whatever it holds', () => {
  const pieces = fc.array(
    fc.constantFrom('%{name}', '%{count}', '{{name}}', '$&', '$$', '$1', '<b>', 'a'),
  );
  fc.assert(
    fc.property(
      pieces,
      (parts) => t('common.deleted', { name: parts.join('') }) === `Deleted ${parts.join('')}`,
    ),
    { seed: 1 },
  );
});

test.each([
  [0, '0 B'],
  [405, '405 B'],
  [1229, '1.2 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [500 * 1024 ** 2, '500 MB'],
  [10.3 * 1024 ** 3, '10.3 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test('numbers and dates follow the language', () => {
  switchLanguage('es');
  expect(formatBytes(1229)).toBe('1,2 KB');
  expect(formatDate(new Date(2026, 11, 28), new Date(2027, 0, 7))).toBe('28 dic 2026');
});
