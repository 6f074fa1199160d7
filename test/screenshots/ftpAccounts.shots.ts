import { test } from './support/fixtures';

test('FTP accounts', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('FTP Accounts');
  await app.row('photos@example.com').waitFor();
  await shot('list');
  await app.press('bakery');
  await shot('main');
  await app.press('Back');
  await app.text('seasonal-catalogue').click();
  await shot('detail');
  await app.press('Delete FTP account');
  await shot('delete');
  await app.press('Cancel');
  await app.press('Back');
  await app.press('New FTP account');
  await app.fill('Username', 'ana');
  await shot('new');
  await app.fill('Username', 'ana@example.com');
  await app.fill('Folder', '/');
  await app.press('Create FTP account');
  await shot('new-errors');
});

test('FTP switched off', async ({ app, shot }) => {
  await app.open('club');
  await app.section('FTP Accounts');
  await app.text('FTP is switched off').waitFor();
  await shot('off');
});
