import { test } from './support/fixtures';

test('a mailbox', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('Email');
  await app.row('orders@example.com').waitFor();
  await shot('list');
  await app.press('New mailbox');
  await app.press('Generate');
  await shot('new');
  await app.press('Back');
  await app.press('Discard');
  await app.press('orders@example.com');
  await app.press('Change quota');
  await app.press('250 MB');
  await shot('quota');
  await app.press('Save');
  await app.text('Quota set to 250 MB').waitFor();
  await shot('detail');
});
