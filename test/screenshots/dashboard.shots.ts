import { certificateDaysLeft } from '@dev/sandbox/calls/siteCertificates';
import { diskUsage } from '@dev/sandbox/disk';

import { test } from './support/fixtures';

test('the usual dashboard, and search', async ({ app, shot, sandbox }) => {
  await app.open('bakery');
  await app.text('1 mailbox is almost full').waitFor();
  await shot('usual');
  await app.press('Search');
  await shot('search start');
  await app.fill('Search', 'cakes');
  await app.row('cakes.example').waitFor();
  await shot('search names');
  await app.press('cakes.example');
  await shot('search domain');
  await app.press('Close');
  await app.fill('Search', 'zzz');
  await app.heading('No matches').waitFor();
  await shot('search nothing');
  await app.press('Back');
  await app.press('Back');
  sandbox.answerAs('serverError');
  await app.press('Bakery site');
  await app.button('Edit server').waitFor();
  await shot('panel down');
});

test('accounts in trouble', async ({ app, shot, sandbox }) => {
  const { bakery } = sandbox.accounts;
  bakery.serverName = 'shared-premium-0412.frankfurt.eu-central.example.net';
  bakery.bandwidthUsedMB = 93 * 1024;
  bakery.filesLimit = diskUsage(bakery.folder).entries + 2;
  certificateDaysLeft(bakery).set('example.com', -2).set('shop.example.com', 3);
  sandbox.switchOff('backup');
  sandbox.switchOff('ftpaccts');
  const long = await app.seed('bakery', { label: 'The bakery and its wholesale web shop' });
  const agency = await app.seed('agency');
  await app.open('photos');
  await app.text('A certificate expires soon').waitFor();
  await shot('over quota');
  await app.setOffline(true);
  await shot('offline');
  await app.setOffline(false);
  await app.press('Back');
  await app.signIn(long);
  await app.text('A certificate has expired').waitFor();
  await shot('much trouble');
  await app.press('Back');
  await app.signIn(agency);
  await app.press('Back');
  await shot('servers');
});
