import { certificateDaysLeft } from '@dev/sandbox/calls/siteCertificates';

import { test } from './support/fixtures';

test('the account forms', async ({ app, shot }) => {
  await app.open('photos');
  await app.section('Account');
  await shot('account');
  await app.press('Change password');
  await app.fill('New password', 'short');
  await app.press('Change password');
  await shot('password errors');
  await app.press('Back');
  await app.press('Discard');
  await app.press('Contact information');
  await app.field('Second email').waitFor();
  await shot('contact');
  await app.press('Back');
  await app.press('Contact Provider');
  await app.text('harbourhost').waitFor();
  await shot('provider');
  await app.press('Back');
  await app.setOffline(true);
  await shot('account offline');
  await app.press('Server details');
  await shot('details offline');
});

test('server details and certificates', async ({ app, shot, sandbox }) => {
  certificateDaysLeft(sandbox.accounts.bakery).set('example.com', 4).set('shop.example.com', -3);
  await app.open('bakery');
  await app.section('Account');
  const { release } = sandbox.hold('ResourceUsage::get_usages');
  await app.press('Server details');
  await shot('details loading');
  release();
  await app.heading('Plan limits').waitFor();
  await shot('details 1');
  await app.heading('Plan limits').evaluate((heading) => heading.scrollIntoView());
  await shot('details 2');
  await app.text('Disk /home').scrollIntoViewIfNeeded();
  await shot('details 3');
  await app.press('Back');
  await app.press('SSL certificates');
  await shot('certificates');
  await app.press('shop.example.com');
  await shot('certificate');
});

test('no certificates, and a failed read', async ({ app, shot, sandbox }) => {
  await app.open('fresh');
  await app.section('Account');
  await app.press('SSL certificates');
  await app.heading('No certificates yet').waitFor();
  await shot('certificates empty');
  await app.press('Back');
  sandbox.answerAs('serverError');
  await app.press('Contact information');
  await app.button('Try again').waitFor();
  await shot('contact failed');
});
