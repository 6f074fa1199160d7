import { ownMailbox } from '@dev/sandbox/calls/mailboxes';
import { certificateDaysLeft } from '@dev/sandbox/calls/siteCertificates';
import { diskUsage } from '@dev/sandbox/disk';

import { expect, test } from './support/fixtures';

const EXTRAS = ['Features::list_features', 'Email::list_pops_with_disk', 'SSL::installed_hosts'];
const extrasIn = (requests) => requests.filter(({ name }) => EXTRAS.includes(name));

test('it paints from the cache, and extras wait for the fresh card', async ({ app, sandbox }) => {
  await app.open('bakery');
  await expect.poll(() => extrasIn(sandbox.requests)).toHaveLength(3);
  await app.press('Back');
  sandbox.accounts.bakery.bandwidthUsedMB = 30 * 1024;
  const { arrived, release } = sandbox.hold('Quota::get_quota_info');
  await app.press('Bakery site');
  await arrived;
  await expect(app.text('21 GB of 100 GB')).toBeVisible();
  expect(extrasIn(sandbox.requests)).toHaveLength(3);

  EXTRAS.forEach(sandbox.hold);
  release();
  await expect(app.text('30 GB of 100 GB')).toBeVisible();
  await expect.poll(() => extrasIn(sandbox.requests)).toHaveLength(6);
});

test('extras that fail leave the screen calm', async ({ app, sandbox }) => {
  for (const name of EXTRAS) sandbox.refuse(name, 'Not today.');
  await app.open('bakery');
  await app.press('Search');
  await app.fill('Search', 'orders');
  await expect(app.text('Some names could not be searched')).toBeVisible();
  await app.press('Back');
  await expect(app.button('Email')).toBeEnabled();
  await expect(app.text(/Not today|Could not|Needs attention|Switched off/)).toHaveCount(0);
});

test('limits at 90% need attention, and show in the list of servers', async ({ app, sandbox }) => {
  const { bakery } = sandbox.accounts;
  const { bytes, entries } = diskUsage(bakery.folder);
  bakery.diskLimitMB = Math.round(bytes / 2 ** 20 / 0.95);
  bakery.filesLimit = entries;
  bakery.bandwidthUsedMB = 90 * 1024;
  await app.open('bakery');
  await expect(app.row('The disk is almost full')).toContainText('95% used');
  await expect(app.row('Bandwidth is almost used up')).toContainText('90% this month');
  await expect(app.text(/^Over quota: .* files$/)).toBeVisible();

  await app.start();
  const attempts = sandbox.signInAttempts.length;
  for (const trouble of ['File count 100%', 'Disk 95%', 'Bandwidth 90%'])
    await expect(app.row('Bakery site')).toContainText(trouble);
  expect(sandbox.signInAttempts).toHaveLength(attempts);
});

test('one crowded mailbox leads to its page, several to the list', async ({ app, sandbox }) => {
  await app.open('bakery');
  await expect(app.text('orders@example.com · 96%')).toBeVisible();
  await app.press('1 mailbox is almost full');
  await expect(app.row('Change quota')).toBeVisible();
  await app.press('Back');
  await app.press('Back');

  ownMailbox(sandbox.accounts.bakery, 'billing@example.com').quotaMB = 44;
  await app.press('Bakery site');
  await expect(app.text('billing@example.com · 100%, and 1 more')).toBeVisible();
  await app.press('2 mailboxes are full or almost full');
  await expect(app.button('New mailbox')).toBeVisible();
});

test('an expired certificate is renewed from the dashboard', async ({ app, sandbox }) => {
  const stale = certificateDaysLeft(sandbox.accounts.bakery).set('shop.example.com', -1);
  await app.open('bakery');
  await app.press('A certificate has expired');
  await app.press('shop.example.com');
  await app.press('Renew with AutoSSL');
  await expect(app.text('AutoSSL is checking your domains')).toBeVisible();
  expect(stale.size).toBe(0);
  await app.press('Back');
  await expect(app.heading('Manage')).toBeVisible();
  await expect(app.text('A certificate has expired')).toBeHidden();
});

test('without AutoSSL, a certificate leads to the provider', async ({ app, sandbox }) => {
  sandbox.switchOff('autossl');
  await app.open('photos');
  await app.press('A certificate expires soon');
  await app.press('example.org');
  await expect(app.button('Renew with AutoSSL')).toBeHidden();
  await app.press('Contact Provider');
  await expect(app.field('Support address')).toBeVisible();
});

test('a tile says so when all of its features are off', async ({ app, sandbox }) => {
  ['cron', 'forwarders'].forEach(sandbox.switchOff);
  await app.open('bakery');
  await expect(app.button('Cron')).toContainText('Switched off');
  await expect(app.text('Switched off')).toHaveCount(1);
});

test('with the panel down, cached figures keep Files and the editor in reach', async ({
  app,
  sandbox,
}) => {
  await app.open('bakery');
  await app.press('Back');
  sandbox.answerAs('serverError');
  await app.press('Bakery site');
  await expect(app.text('has a problem of its own (error 503)')).toBeVisible();
  await expect(app.text('21 GB of 100 GB')).toBeVisible();
  await expect(app.button('Open Files over FTP')).toBeEnabled();
  await app.press('Edit server');
  await expect(app.field('Label')).toHaveValue('Bakery site');
});

test('the whole grid is in sight without scrolling', async ({ app }) => {
  await app.open('bakery');
  await app.heading('Needs attention').waitFor();
  await expect(app.button('Feedback')).toBeInViewport({ ratio: 1 });
});

test('search reaches a section, an action, a mailbox and a domain', async ({ app }) => {
  await app.open('bakery');
  await app.press('Search');
  for (const [typed, result, arrival] of [
    ['acc', 'Account', app.row('Contact information')],
    ['NEW mailb', 'New mailbox', app.button('Create mailbox')],
    [' billing ', 'billing@example.com', app.row('Change quota')],
  ] as const) {
    await app.fill('Search', typed);
    await app.press(result);
    await expect(arrival).toBeVisible();
    await app.press('Back');
  }
  await app.fill('Search', 'cakes');
  await app.press('cakes.example');
  await expect(app.button('DNS records')).toBeVisible();
});

test('nothing of one profile shows under another', async ({ app, sandbox }) => {
  const club = await app.seed('club');
  await app.open('bakery');
  await app.press('Search');
  await app.fill('Search', 'example');
  await app.row('cakes.example').waitFor();
  await app.press('Back');
  const late = sandbox.hold('ResourceUsage::get_usages');
  await app.press('IP address');
  await late.arrived;
  await app.press('Back');
  await app.press('Back');

  const lists = ['Email::list_pops_with_disk', 'DomainInfo::domains_data'].map(sandbox.hold);
  const bakerys = app.text(/bakery|example\.com|cakes|192\.0\.2\.7|100 GB/i);
  await app.signIn(club);
  late.release();
  await expect(bakerys).toHaveCount(0);
  await app.press('Search');
  await app.fill('Search', 'example');
  await expect(bakerys).toHaveCount(0);
  lists.forEach(({ release }) => release());
  await app.row('walks@club.example').waitFor();
  await app.press('Back');
  await app.press('IP address');
  await expect(app.text('1.5 GB of 20 GB')).toBeVisible();
  await expect(bakerys).toHaveCount(0);
});
