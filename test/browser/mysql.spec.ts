import { grantOf, mysql } from '@dev/sandbox/calls/mysql';

import { expect, test } from './support/fixtures';

const state = ({ accounts }) => mysql(accounts.bakery);
const privileges = ({ accounts }, user, database) =>
  grantOf(accounts.bakery, { user: `bakery_${user}`, database: `bakery_${database}` })?.privileges;

test.beforeEach(async ({ app }) => {
  await app.open('bakery');
  await app.section('MySQL');
});

test('a new database leads to a new user with privileges on it', async ({ app, sandbox }) => {
  await app.press('New database');
  await app.fill('Name', 'shop');
  await app.press('Create database');
  await expect(app.role('alert')).toContainText('“bakery_shop” already exists');
  await expect(app.field('Name')).toHaveValue('shop');

  await app.fill('Name', 'bakery_blog');
  await app.press('Create database');
  await app.press('Add a user');
  await app.press('New user');
  await expect(app.field('Name')).toHaveValue('blog');
  await app.fill('Password', ' aB3+xY7&q ');
  await app.press('Create user');
  await app.press('Save');
  await expect(app.role('alert')).toContainText('Tick at least one privilege.');
  await app.press('All privileges');
  await app.press('Save');

  await expect(app.row('bakery_blog')).toContainText('Change privileges');
  expect(state(sandbox).users.get('bakery_blog')).toBe(' aB3+xY7&q ');
  expect(privileges(sandbox, 'blog', 'blog')).toEqual(['ALL PRIVILEGES']);
});

test('privileges start from the server’s, and an unlisted one is kept', async ({
  app,
  sandbox,
}) => {
  await app.press('bakery_staging');
  await app.press('bakery_wp');
  await expect(app.role('checkbox', 'DELETE HISTORY')).toBeChecked();
  await app.press('DELETE');
  await app.press('INDEX');
  await app.press('Save');
  await expect(app.heading('Database')).toBeVisible();
  expect(privileges(sandbox, 'wp', 'staging')).toEqual([
    'DELETE HISTORY',
    'INDEX',
    'INSERT',
    'SELECT',
    'UPDATE',
  ]);

  privileges(sandbox, 'wp', 'staging').push('DROP');
  await app.press('bakery_wp');
  await expect(app.role('checkbox', 'DROP')).toBeChecked();
});

test('nothing ticked revokes, after a question', async ({ app, sandbox }) => {
  await app.press('bakery_wordpress');
  await app.press('bakery_wp');
  await app.press('All privileges');
  await app.press('Revoke access');
  await app.press('Cancel');
  expect(privileges(sandbox, 'wp', 'wordpress')).toEqual(['ALL PRIVILEGES']);

  await app.press('Revoke access');
  await app.heading('Revoke access for bakery_wp?').waitFor();
  await app.press('Revoke access');
  await expect(app.row('bakery_reports')).toBeVisible();
  await expect(app.row('bakery_wp')).toBeHidden();
  expect(privileges(sandbox, 'wp', 'wordpress')).toBeUndefined();
});

test('a database is deleted by name', async ({ app, sandbox }) => {
  await app.press('bakery_staging');
  await app.press('Delete database');
  await expect(app.heading('Delete bakery_staging?')).toBeVisible();
  await app.press('Delete');
  await expect(app.row('bakery_shop')).toBeVisible();
  await expect(app.row('bakery_staging')).toBeHidden();
  expect([...state(sandbox).databases.keys()]).not.toContain('bakery_staging');
});

test('a user is created, added to a database and deleted', async ({ app, sandbox }) => {
  await app.press('Users');
  await app.press('New user');
  await app.fill('Name', 'audit');
  await app.press('Generate');
  await app.press('Create user');
  await app.press('Add to a database');
  await app.press('bakery_shop');
  await app.press('SELECT');
  await app.press('Save');
  await expect(app.row('bakery_shop')).toBeVisible();
  expect(privileges(sandbox, 'audit', 'shop')).toEqual(['SELECT']);

  await app.press('Delete user');
  await app.press('Delete');
  await expect(app.row('bakery_wp')).toBeVisible();
  expect([...state(sandbox).users.keys()]).not.toContain('bakery_audit');
});

test('a password change names the host where it failed', async ({ app, sandbox }) => {
  state(sandbox).stuckHosts.push('office.example.com');
  await app.press('Users');
  await app.press('bakery_wp');
  await app.press('Change password');
  await app.fill('New password', 'Another-one-22');
  await app.press('Save');
  await expect(app.role('alert')).toContainText(/old password still works[^]*office\.example\.com/);

  state(sandbox).stuckHosts.pop();
  await app.press('Save');
  await expect(app.text('Password changed')).toBeVisible();
  expect(state(sandbox).users.get('bakery_wp')).toBe('Another-one-22');
});

test('a remote host is added, with a warning for %, and deleted', async ({ app, sandbox }) => {
  await app.press('Remote Hosts');
  await app.press('Add host');
  await app.fill('IP address or host name', '%');
  await expect(app.text('Open to the whole internet')).toBeVisible();
  await app.fill('IP address or host name', ' 203.0.113.% ');
  await expect(app.text('Open to the whole internet')).toBeHidden();
  await app.press('Allow access');

  await app.press('Delete office.example.com');
  await app.press('Delete');
  await expect(app.text('Deleted office.example.com')).toBeVisible();
  expect([...state(sandbox).hosts]).toEqual(['198.51.100.%', '203.0.113.%']);
});
