import { denyList } from '@dev/sandbox/calls/ipDeny';

import { expect, test } from './support/fixtures';

const stored = ({ accounts }) => denyList(accounts.bakery);

test.beforeEach(async ({ app }) => {
  await app.open('bakery');
  await app.section('Security');
});

test('acceptance 10: a backward range is rejected, and a CIDR block is listed', async ({
  app,
  sandbox,
}) => {
  const before = [...stored(sandbox)];
  await app.press('Block an address');
  await app.fill('IP address or range', '10.0.0.5-10.0.0.1');
  await app.press('Block');
  await expect(app.role('alert')).toContainText('The range ends before it starts.');

  await app.fill('IP address or range', '10.0.0.0/24');
  await expect(app.text('10.0.0.0 to 10.0.0.255')).toBeVisible();
  await expect(app.text('256 addresses')).toBeVisible();
  await app.press('Block');
  await expect(app.row('10.0.0.0/24')).toBeVisible();
  expect(stored(sandbox)).toEqual([...before, '10.0.0.0/24']);
});

test('a wide or known range is pointed out, and a refusal keeps the form', async ({
  app,
  sandbox,
}) => {
  await app.press('Block an address');
  await app.fill('IP address or range', '10.0.0.0/8');
  await expect(app.text('This is a very wide range')).toBeVisible();
  await app.fill('IP address or range', '192.0.2.130');
  await expect(app.text('Already blocked by 192.0.2.128/26.')).toBeVisible();

  const allow = sandbox.refuse('BlockIP::add_ip', 'The .htaccess file is locked.');
  await app.fill('IP address or range', '10.0.0.1 – 10.0.0.3');
  await app.press('Block');
  await expect(app.role('alert')).toContainText('The .htaccess file is locked.');
  allow();
  await app.press('Block');
  await expect(app.text('stored as 2 rows')).toBeVisible();
  expect(stored(sandbox).slice(-2)).toEqual(['10.0.0.1', '10.0.0.2/31']);
});

test('an IPv6 block is shown short and unblocked by name, but not offline', async ({
  app,
  sandbox,
}) => {
  const others = stored(sandbox).filter((entry) => !entry.endsWith('/48'));
  await app.press('2001:db8:bad::/48');
  await app.press('Unblock');
  await expect(app.heading('Unblock 2001:db8:bad::/48?')).toBeVisible();
  await app.press('Unblock');
  await expect(app.text('Unblocked 2001:db8:bad::/48')).toBeVisible();
  await expect(app.row('2001:db8:bad::/48')).toBeHidden();
  expect(stored(sandbox)).toEqual(others);

  await app.setOffline(true);
  await app.press('198.51.100.23');
  await expect(app.button('Unblock')).toBeDisabled();
  await app.press('Copy');
  await expect(app.text('Copied')).toBeVisible();
});
