import { ownZone } from '@dev/sandbox/zones';

import { test } from './support/fixtures';

test('a zone', async ({ app, shot }) => {
  await app.open('bakery');
  await app.section('DNS');
  await app.row('_dmarc').waitFor();
  await shot('list');
  await app.fill('Search', 'de');
  await app.press('default._domainkey');
  await shot('record');
  await app.press('Delete');
  await shot('delete');
  await app.press('Cancel');
  await app.setOffline(true);
  await shot('offline long names');
  await app.setOffline(false);
  await app.press(/: example\.com$/);
  await shot('picker');
  await app.press('cakes.example');
  await app.text('Changes here may have no effect').waitFor();
  await shot('other authority');
  await app.press('New record');
  await shot('new');
  await app.press('TXT');
  await app.fill('Name', 'news');
  await app.fill('Value', '"v=spf1 include:mail.example.org -all');
  await app.fill('TTL', '5');
  await app.press('Add record');
  await shot('errors');
});

test('moving mail', async ({ app, sandbox, shot }) => {
  const zone = ownZone(sandbox.accounts.bakery, 'example.com');
  await app.open('bakery');
  await app.section('DNS');
  await app.press('MX');
  await app.press('example.com');
  await app.press('Edit');
  await app.fill('Value', '10 mx.example.org');
  await shot('edit');
  zone.entries.find(({ type }) => type === 'MX').ttl = 300;
  zone.serial++;
  await app.press('Save');
  await app.button('Apply').waitFor();
  await shot('changed meanwhile');
  await app.press('Apply');
  await app.button('Change routing').waitFor();
  await shot('routing');
});

test('states', async ({ app, sandbox, shot }) => {
  const { arrived, release } = sandbox.hold('DNS::parse_zone');
  const restore = sandbox.removeCall('DNS::parse_zone');
  await app.open('fresh');
  await app.section('DNS');
  await arrived;
  await shot('loading');
  release();
  await app.button('Try again').waitFor();
  await shot('failed');
  restore();
  await app.press('Try again');
  await app.heading('No records yet').waitFor();
  await shot('empty');
});
