import { test } from './support/fixtures';

test('the deny list', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('Security');
  await app.text('198.51.100.23').waitFor();
  await shot('list');
  await app.press('2001:db8:bad::/48');
  await shot('actions');
  await app.press('Unblock');
  await shot('unblock');
  await app.press('Cancel');
  await app.press('Block an address');
  await app.fill('IP address or range', '2001:db8::/32');
  await shot('new-wide');
  await app.fill('IP address or range', '10.0.0.5-10.0.0.1');
  await app.press('Block');
  await shot('new-error');
});
