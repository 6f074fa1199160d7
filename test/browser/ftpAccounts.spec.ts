import { existsSync } from 'node:fs';

import { ftpLogins } from '@dev/sandbox/calls/ftpAccounts';
import { ftpDaemon } from '@dev/sandbox/calls/ftpService';

import { expect, test } from './support/fixtures';

const stored = ({ accounts }, name) =>
  ftpLogins(accounts.bakery).find(({ login }) => login === name);

async function openAccounts({ app, sandbox }, daemon = 'pure-ftpd') {
  ftpDaemon(sandbox.accounts.bakery).reportedName = daemon;
  await app.open('bakery');
  await app.section('FTP Accounts');
}

test('an account is created with a picked folder and a quota', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox });
  await app.press('New FTP account');
  await app.fill('Username', 'Designer');
  await expect(app.field('Folder')).toHaveValue('/ftp/designer');
  await app.fill('Password', 'aB3-xY7+q!');
  await app.press('Browse');
  await app.press('public_html');
  await app.press('shop');
  await app.press('Choose this folder');
  await app.press('500 MB');
  await app.press('Create FTP account');
  await expect(app.role('alert')).toContainText('“designer@example.com” already exists.');

  await app.fill('Username', 'ana.ruiz');
  await app.press('Create FTP account');
  await expect(app.row('ana.ruiz@example.com')).toContainText('0 B of 500 MB');
  expect(stored(sandbox, 'ana.ruiz@example.com')).toMatchObject({
    reldir: 'public_html/shop',
    password: 'aB3-xY7+q!',
    quotaMB: 500,
  });
});

test('quota and password change, and a delete keeps the files', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox });
  await app.press('photos@example.com');
  await app.press('Change quota');
  await app.press('1 GB');
  await app.press('Save');
  await expect(app.row('Change quota')).toContainText('1 GB');
  await app.press('Change password');
  await app.fill('New password', 'Another-long-1');
  await app.press('Save');
  await expect(app.text('Password changed')).toBeVisible();
  expect(stored(sandbox, 'photos@example.com')).toMatchObject({
    quotaMB: 1024,
    password: 'Another-long-1',
  });

  await app.press('Delete FTP account');
  await expect(app.heading('Delete photos@example.com?')).toBeVisible();
  await app.press('Delete');
  await expect(app.row('designer@example.com')).toBeVisible();
  await expect(app.row('photos@example.com')).toBeHidden();
  expect(stored(sandbox, 'photos@example.com')).toBeUndefined();
  const { folder } = sandbox.accounts.bakery;
  expect(existsSync(`${folder}/public_html/images/shopfront.png`)).toBe(true);
});

test('the main account has settings to copy, and nothing to change', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox });
  await app.press('bakery');
  await app.press('Copy Port');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    String(sandbox.ftpPort ?? 21),
  );
  await expect(app.button(/(Change|Delete) .*/)).toHaveCount(0);
});

test('an account’s folder opens in Files', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox });
  await app.press('photos@example.com');
  await app.press('Open folder');
  await expect(app.row('shopfront.png')).toBeVisible();
});

test('a server without quotas offers none', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox }, 'proftpd');
  await app.press('New FTP account');
  await app.fill('Username', 'guest');
  await app.press('Generate');
  await expect(app.role('radiogroup', 'Quota')).toBeHidden();
  await app.press('Create FTP account');
  await app.press('guest@example.com');
  await expect(app.row('Change password')).toBeVisible();
  await expect(app.row('Change quota')).toBeHidden();
  expect(stored(sandbox, 'guest@example.com')).toMatchObject({
    reldir: 'ftp/guest',
    quotaMB: null,
  });
});

test('a server with FTP off says so', async ({ app, sandbox }) => {
  await openAccounts({ app, sandbox }, '');
  await expect(app.text('FTP is switched off')).toBeVisible();
  await expect(app.button('New FTP account')).toBeHidden();
});
