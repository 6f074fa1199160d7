import { test } from './support/fixtures';

test('the dashboard', async ({ app, shot }) => {
  await app.open('photos');
  await shot('over quota');
  await app.setOffline(true);
  await shot('offline');
});
