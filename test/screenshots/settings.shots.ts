import { turnAppLockOn } from '@test/browser/support/appLock';

import { test } from './support/fixtures';

test('settings and feedback', async ({ app, shot }) => {
  await app.start();
  await app.press('Settings');
  await shot('settings');
  await app.press('Feedback');
  await shot('feedback');
  await app.fill('Message', 'Please add a widget that shows my disk space.');
  await app.setOffline(true);
  await app.press('Send');
  await app.role('alert').waitFor();
  await shot('feedback failed');
});

test('the lock', async ({ app, shot }) => {
  await turnAppLockOn(app);
  await app.button('Turn off the app lock').waitFor();
  await shot('locked');
});
