import { test } from './support/fixtures';

test('cron jobs', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('Cron');
  await app.text('wp-cron.php').waitFor();
  await shot('list');
  await app.text('start-queue.sh').click();
  await shot('not-editable');
  await app.press('Close');
  await app
    .button(/.*03:30.*/)
    .last()
    .click();
  await shot('actions');
  await app.press('Delete');
  await shot('delete');
  await app.press('Cancel');
  await app.text('wp-cron.php').click();
  await shot('edit');
  await app.fill('Hour', '25');
  await app.fill('Command', '');
  await app.press('Save');
  await shot('edit-errors');
  await app.press('Monthly');
  await app.fill('Command', 'tar —create -f “site-$(date +%F).tar” www');
  await shot('edit-warnings');
});
