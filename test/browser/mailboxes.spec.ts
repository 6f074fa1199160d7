import { mailboxes } from '@dev/sandbox/calls/mailboxes';

import { expect, test } from './support/fixtures';

const stored = ({ accounts }, address) =>
  mailboxes(accounts.bakery).find(({ email }) => email === address);

test.beforeEach(async ({ app }) => {
  await app.open('bakery');
  await app.section('Email');
});

test('acceptance 4: a mailbox needs eight characters of password', async ({ app, sandbox }) => {
  await app.press('New mailbox');
  await app.fill('Name', 'sales');
  await app.fill('Password', 'aB3-xY7');
  await app.press('Create mailbox');
  await expect(app.role('alert')).toHaveText('Use at least 8 characters.');

  await app.fill('Password', 'aB3-xY7+q!');
  await app.press('Create mailbox');
  await app.fill('Search', 'sales@');
  await expect(app.row('sales@example.com')).toBeVisible();
  expect(stored(sandbox, 'sales@example.com')).toMatchObject({
    password: 'aB3-xY7+q!',
    quotaMB: 1024,
  });
});

test('acceptance 5: a changed quota shows in the list', async ({ app, sandbox }) => {
  await app.press('jobs@example.com');
  await app.press('Change quota');
  await app.press('500 MB');
  await app.press('Save');
  await app.press('Back');
  await expect(app.row('jobs@example.com')).toContainText('310 MB of 500 MB');
  expect(stored(sandbox, 'jobs@example.com').quotaMB).toBe(500);
});
