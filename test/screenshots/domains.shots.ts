import { sites } from '@dev/sandbox/calls/siteDomains';

import { test } from './support/fixtures';

const LONG = 'wholesale-enquiries-and-standing-orders-northern-region.example.com';

test('domains', async ({ app, sandbox, shot }) => {
  for (const name of [LONG, 'xn--caf-dma.example.com'])
    sites(sandbox.accounts.bakery).push({ name, kind: 'sub', dir: `public_html/${name}` });
  await app.open('bakery');
  await app.section('Domains');
  await app.row(LONG).waitFor();
  await shot('subdomains');
  await app.press(LONG);
  await shot('actions');
  await app.press('Delete');
  await shot('delete');
  await app.press('Cancel');
  await app.press('New subdomain');
  await app.fill('Subdomain', 'blog');
  const { release } = sandbox.hold('SubDomain::addsubdomain');
  await app.press('Create subdomain');
  await shot('new subdomain');
  release();
  await app.press('Parked');
  await shot('parked');
  await app.press('Park a domain');
  await shot('new parked');
  await app.press('Back');
  await app.press('Addon');
  await app.press('New addon domain');
  await app.fill('Domain', 'pies');
  await app.fill('Document root', '/mail');
  await app.press('Add domain');
  await shot('addon errors');
});

test('redirects', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('Domains');
  await app.press('Redirects');
  await app.row('example.com/order').waitFor();
  await shot('redirects');
  await app.press('All domains');
  await shot('site rule');
  await app.press('Close');
  await app.press('New redirect');
  await app.fill('Redirects to', 'http://www.example.com');
  await app.press('Create redirect');
  await shot('redirect loop');
});

test('states', async ({ app, sandbox, shot }) => {
  await app.open('fresh');
  await app.section('Domains');
  await app.heading('No subdomains yet').waitFor();
  await shot('empty');
  const { release } = sandbox.hold('Mime::list_redirects');
  await app.press('Redirects');
  await shot('loading');
  sandbox.switchOff('redirects');
  release();
  await app.button('Try again').waitFor();
  await shot('failed');
  await app.setOffline(true);
  await app.press('Addon');
  await shot('offline');
});
