import { openEmail } from '@test/browser/support/email';

import { test } from './support/fixtures';

test('forwarders and default addresses', async ({ app, shot }) => {
  await openEmail(app, 'bakery', 'Forwarders');
  await app.row('team@example.com').waitFor();
  await shot('forwarders');
  await app.press('team@example.com');
  await shot('forwarders, menu');
  await app.press('Stop forwarding to maria@example.net');
  await shot('forwarders, delete');
  for (const name of ['Cancel', 'New forwarder', 'Whole domain']) await app.press(name);
  await shot('forwarders, new domain');
  await app.press('One address');
  await app.fill('Address', 'sales');
  await app.fill('Forward to', 'sales@example.com');
  await app.press('Create forwarder');
  await shot('forwarders, new');

  for (const name of ['Back', 'Discard', 'Default Address']) await app.press(name);
  await app.row('example.com').waitFor();
  await shot('default');
  await app.press('example.com');
  await shot('default, reject');
  await app.press('Discard');
  await shot('default, discard');
});

test('auto-responders', async ({ app, shot }) => {
  await openEmail(app, 'bakery', 'Auto-responders');
  await app.text('Closed for the refit').waitFor();
  await shot('responders');
  await app.press('catering@example.com');
  await shot('responders, edit');
  await app.press('Start');
  await shot('responders, date');
  for (const name of ['Close', 'Back', 'New auto-responder', 'Create auto-responder'])
    await app.press(name);
  await shot('responders, errors');
});

test('nothing yet', async ({ app, shot }) => {
  await openEmail(app, 'fresh', 'Forwarders');
  await app.heading('No forwarders yet').waitFor();
  await shot('forwarders, empty');
  await app.press('Auto-responders');
  await app.heading('No auto-responders yet').waitFor();
  await shot('responders, empty');
});
