import {
  admitsAnyone,
  newDatabaseForm,
  phpMyAdminPath,
  remoteHostForm,
  togglePrivilege,
} from '@/domain/mysql';

const naming = { prefix: 'bakery_', longest: { database: 12, user: 16 } };
const outcome = ({ data, error }) => data?.name ?? error.issues[0].message;

test.each([
  [' shop ', 'bakery_shop'],
  ['bakery_shop', 'bakery_shop'],
  ['Bakery_Shop2', 'bakery_Shop2'],
  ['shop22', 'Use at most 5 characters.'],
  ['bakery_', 'Fill this in.'],
  ['a b', 'Use only letters without accents, digits, _ and -.'],
])('the database name “%s” gives: %s', (name, expected) => {
  expect(outcome(newDatabaseForm(naming).safeParse({ name }))).toBe(expected);
});

test('a server without prefixes gets the name as typed', () => {
  expect(newDatabaseForm({ ...naming, prefix: '' }).parse({ name: 'bakery_x' })).toEqual({
    name: 'bakery_x',
  });
});

test.each([
  [' Office.Example.com ', 'office.example.com', false],
  ['192.0.2.%', '192.0.2.%', false],
  ['%.example.com', '%.example.com', false],
  ['192.0.2.0/24', '192.0.2.0/24', false],
  ['2001:DB8::1', '2001:db8::1', false],
  [' % ', '%', true],
  ['%.%.%.%', '%.%.%.%', true],
  ['0.0.0.0/0', '0.0.0.0/0', true],
  ['192.0.2.256', undefined, false],
  ['192.0.2/24', undefined, false],
  ['https://example.com', undefined, false],
])('the remote host “%s” is %s', (host, clean, open) => {
  expect([remoteHostForm.safeParse({ host }).data?.host, admitsAnyone(host)]).toEqual([
    clean,
    open,
  ]);
});

test('unticking one privilege of ALL leaves the other seventeen', () => {
  const rest = togglePrivilege(['ALL PRIVILEGES'], 'DROP');
  expect(rest).toHaveLength(17);
  expect(rest).not.toContain('DROP');
});

test('a database name stays one parameter of phpMyAdmin’s address', () => {
  expect(phpMyAdminPath('a&b #')).toMatch(/&db=a%26b%20%23$/);
});
