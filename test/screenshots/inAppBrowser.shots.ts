import { test } from './support/fixtures';

test('a page', async ({ app, shot, page }) => {
  await app.open('bakery', { trustedPort: true });
  await app.section('MySQL');
  const held = new Promise<any>((resolve) => void page.route('**/login/', resolve, { times: 1 }));
  await app.press('Open phpMyAdmin');
  const login = await held;
  await shot('1-loading');
  await login.abort();
  await app.button('Try again').waitFor();
  await shot('2-failed');
  await app.press('Try again');
  await page.frameLocator('iframe').getByText('bakery_shop').waitFor();
  await shot('3-signed-in');
  await app.press('Back');
  await page.route('**/login/', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await app.press('Open phpMyAdmin');
  await page.frameLocator('iframe').getByLabel('Password').waitFor();
  await shot('4-refused');
});

test('a pinned host', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('MySQL');
  await app.press('Open phpMyAdmin');
  await app.button('Open in your browser').waitFor();
  await shot('5-pinned');
});
