import { existsSync } from 'node:fs';

import { newFtpAccountForm, suggestedFolder } from '@/domain/ftpAccount';
import {
  changeFtpPassword,
  changeFtpQuota,
  createFtpAccount,
  deleteFtpAccount,
  listFtpAccounts,
} from '@/services/panel/ftpAccounts';
import { ftpLogins } from '@dev/sandbox/calls/ftpAccounts';
import { recording } from '@test/support/evidence';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const typed = {
  user: ' Ana.Ruiz ',
  domain: 'cakes.example',
  password: ' a+b & ñ 100% ',
  directory: 'public_html//café/',
  quota: '250',
};
const account = (changes = {}) => newFtpAccountForm.parse({ ...typed, ...changes });

test('creates an account with its dots, password and folder intact', async () => {
  const { panel } = connect();
  await createFtpAccount(panel, account());
  expect(ftpLogins(sandbox.accounts.bakery).at(-1).password).toBe(typed.password);
  expect(await listFtpAccounts(panel)).toContainEqual({
    login: 'ana.ruiz@cakes.example',
    kind: 'sub',
    directory: '/public_html/café',
    inHome: true,
    quotaMB: 250,
    usedMB: 0,
  });
});

test('deleting an account whose folder is the home keeps the files', async () => {
  const { panel } = connect();
  await createFtpAccount(panel, account({ directory: '/' }));
  expect(ftpLogins(sandbox.accounts.bakery).at(-1).reldir).toBe('');
  await deleteFtpAccount(panel, 'ana.ruiz@cakes.example');
  expect(sent('Ftp::delete_ftp')).toMatchObject([{ destroy: '0' }]);
  expect(existsSync(`${sandbox.accounts.bakery.folder}/public_html/index.html`)).toBe(true);
});

test.each([
  ['user', 'ana@example.com', 'before the @'],
  ['user', 'ana ruiz', 'letters, digits'],
  ['password', 'aB3-xY7', 'at least 8'],
  ['directory', '', 'Fill this in'],
  ['directory', '../other', 'home'],
  ['quota', '0', 'above 0'],
])('the form refuses the %s %j', (field, value, words) => {
  expect(() => account({ [field]: value })).toThrow(words);
});

test('no name steers the suggested folder elsewhere', () => {
  expect([' Ana ', '..', '../mail'].map(suggestedFolder)).toEqual(['/ftp/ana', '/ftp/', '/ftp/']);
});

test('reads a changed quota back, and names a weak password', async () => {
  const { panel } = connect();
  expect(await changeFtpQuota(panel, 'photos@example.com', 500)).toBe(500);
  expect(await changeFtpQuota(panel, 'photos@example.com', null)).toBeNull();
  await expect(changeFtpPassword(panel, 'photos@example.com', 'sunshine')).rejects.toMatchObject({
    kind: 'weakPassword',
  });
});

testWithEvidence('reads real servers’ accounts', async () => {
  expect(
    (await listFtpAccounts(replay('Ftp.list_ftp_with_disk.trimmed'))).slice(0, 2),
  ).toMatchObject([
    { login: 'uploads@example.com', kind: 'sub', directory: '/', quotaMB: null, usedMB: 57632.08 },
    { login: 'exampleu', kind: 'main', inHome: true, quotaMB: 80000 },
  ]);

  // The older call's rows have the same fields.
  const { data } = JSON.parse(recording('Ftp.listftpwithdisk')).cpanelresult;
  const older = await listFtpAccounts(replay({ 'Ftp::list_ftp_with_disk': { status: 1, data } }));
  expect(older.slice(4)).toMatchObject([
    { login: 'moo@example.com', directory: '/moo', inHome: true, quotaMB: 100 },
    { login: 'exampleu', usedMB: 0.48 },
    { kind: 'logaccess', directory: '/usr/local/apache/domlogs/exampleu', inHome: false },
  ]);
});
