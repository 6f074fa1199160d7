import { test } from './support/fixtures';

test('the deny list', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('Security');
  await app.text('198.51.100.23').waitFor();
  await shot('list');
  await app.press('Unblock 2001:db8:85a3:8d3:1319:8a2e:370:7348');
  await shot('unblock');
  await app.press('Cancel');
  await app.press('Block an address');
  await app.fill('IP address or range', '2001:db8::/32');
  await shot('new-wide');
  await app.fill('IP address or range', '10.0.0.5-10.0.0.1');
  await app.press('Block');
  await shot('new-error');
});
