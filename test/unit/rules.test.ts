import { randomBytes } from 'node:crypto';

import { generatePassword } from '@/domain/generatePassword';
import { emailAddress, newPassword, quotaMegabytes } from '@/domain/rules';
import { searchIn } from '@/domain/search';

test('an address loses its spaces and capitals', () => {
  expect(emailAddress.parse(' Sales+EU@Example.com ')).toBe('sales+eu@example.com');
});

test.each([
  'sales',
  'a@b@example.com',
  'a b@example.com',
  '|run@example.com',
  'a,b@example.com',
  'a@example',
])('%s is no address', (text) => {
  expect(emailAddress.safeParse(text).success).toBe(false);
});

test('a new password needs eight characters, and keeps its spaces', () => {
  expect(newPassword.safeParse('1234567').error.issues[0].message).toBe(
    'Use at least 8 characters.',
  );
  expect(newPassword.safeParse('🔑🔑🔑🔑').success).toBe(false);
  expect(newPassword.parse(' 123456 ')).toBe(' 123456 ');
});

test('a quota is a positive whole number within the cap, or unlimited where there is none', () => {
  const accepted = (cap) =>
    [' 500 ', '501', null, '0', '-1', '1.5', '1e3', ''].filter(
      (text) => quotaMegabytes(cap).safeParse(text).success,
    );
  expect(accepted(null)).toEqual([' 500 ', '501', null]);
  expect(accepted(500)).toEqual([' 500 ']);
});

test('generated passwords differ, hold every kind of character and use 64 in all', () => {
  const passwords = Array.from({ length: 500 }, () => generatePassword(randomBytes));
  expect(new Set(passwords).size).toBe(500);
  expect(new Set(passwords.join('')).size).toBe(64);
  passwords.forEach((password) =>
    expect(password).toMatch(/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d]).{20}$/),
  );
});

test('search finds every word in any order, case or accent', () => {
  const search = searchIn(['Menú de verano.pdf', 'menu.txt', 'logo.png'], (name) => name);
  expect(search(' PDF menu')).toEqual(['Menú de verano.pdf']);
  expect(search('')).toHaveLength(3);
});
