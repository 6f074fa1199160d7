import { contactEmails } from '@dev/sandbox/calls/account';
import { notifications } from '@dev/sandbox/calls/contact';
import { logins } from '@dev/sandbox/logins';

import { expect, test } from './support/fixtures';

const NEXT = ' Rye & spelt+2027 ';
const CHANGE = 'UserManager::change_password';
const refusedLogins = ({ signInAttempts }) => signInAttempts.filter(({ accepted }) => !accepted);
const sent = ({ requests }, call) => requests.filter(({ name }) => name === call);
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function openPage(app, account, title) {
  await app.open(account);
  await app.section('Account');
  await app.press(title);
}

async function changePassword(app, current, next = NEXT, again = next) {
  await app.fill('Current password', current);
  await app.fill('New password', next);
  await app.fill('Confirm new password', again);
  await app.field('Confirm new password').press('Enter');
}

async function reopen(app, label) {
  await app.press('Back');
  await app.press('Back');
  await app.press(label);
  await app.press('IP address');
  await app.heading('Plan limits').waitFor();
}

test('the stored secret follows a new password, exactly as typed', async ({ app, sandbox }) => {
  await openPage(app, 'bakery', 'Change password');
  await changePassword(app, logins.bakery.password);
  await expect(app.text('Password changed')).toBeVisible();
  expect(sandbox.accounts.bakery.password).toBe(NEXT);
  await reopen(app, 'Bakery site');
  expect(sandbox.signInAttempts.at(-1).secret).toBe(NEXT);
  expect(refusedLogins(sandbox)).toEqual([]);
});

test('a generated password needs no retyping, and its toast leaves the header in sight', async ({
  app,
  sandbox,
}) => {
  await openPage(app, 'bakery', 'Change password');
  await app.fill('Current password', logins.bakery.password);
  await app.press('Generate');
  const generated = await app.field('New password').inputValue();
  await app.press('Change password');
  const toast = await app.text('Password changed').boundingBox();
  expect(sandbox.accounts.bakery.password).toBe(generated);
  const back = await app.button('Back').boundingBox();
  expect(toast.y).toBeGreaterThan(back.y + back.height);
  await expect(app.text('Password changed')).toBeInViewport();
});

test('a token stays untouched by a new password', async ({ app, sandbox }) => {
  await openPage(app, 'club', 'Change password');
  await changePassword(app, logins.club.password);
  await expect(app.text('Password changed')).toBeVisible();
  expect(sandbox.accounts.club.password).toBe(NEXT);
  await reopen(app, 'Club pages');
  expect(new Set(sandbox.signInAttempts.map(({ secret }) => secret))).toEqual(
    new Set([logins.club.token]),
  );
});

test('each mistake in the password form is named', async ({ app, sandbox }) => {
  const { password } = logins.bakery;
  await openPage(app, 'bakery', 'Change password');
  for (const [typed, words] of [
    [[password, 'seven77'], 'Use at least 8 characters.'],
    [[password, NEXT, NEXT.trim()], 'This does not match the new password.'],
    [[password, password], 'Choose a password other than the current one.'],
    [['a guess'], 'That is not the current password.'],
    [[password, 'aaaaaaaa'], 'The server wants a stronger password.'],
  ]) {
    await changePassword(app, ...typed);
    await expect(app.role('alert')).toContainText(words);
  }
  expect(sent(sandbox, CHANGE)).toHaveLength(1);
  expect(sandbox.accounts.bakery.password).toBe(password);
});

test('after a lost reply, neither password is tried unasked', async ({ app, sandbox }) => {
  await openPage(app, 'bakery', 'Change password');
  sandbox.loseReply(CHANGE);
  await changePassword(app, logins.bakery.password);
  await app.heading('Sign in').waitFor();
  await expect(app.role('alert')).toContainText('either password may now be right');
  expect(sandbox.requests.at(-1).name).toBe(CHANGE);

  await app.fill('Password', NEXT);
  await app.press('Sign in');
  await app.heading('Account').waitFor();
  await reopen(app, 'Bakery site');
  expect(sent(sandbox, CHANGE)).toHaveLength(1);
  expect(refusedLogins(sandbox)).toEqual([]);
});

test('a change tried offline never fires later', async ({ app, sandbox }) => {
  await openPage(app, 'bakery', 'Change password');
  await app.setOffline(true);
  await expect(app.button('Change password')).toBeDisabled();
  await changePassword(app, logins.bakery.password);
  await expect(app.text('You are offline. Nothing was sent.')).toBeVisible();

  await app.setOffline(false);
  await expect(app.field('New password')).toHaveValue(NEXT);
  await app.press('Back');
  await app.press('Discard');
  await app.press('Server details');
  await app.heading('Plan limits').waitFor();
  expect(sent(sandbox, CHANGE)).toEqual([]);
});

test('contact addresses and notifications are saved together', async ({ app, sandbox }) => {
  const { bakery } = sandbox.accounts;
  await openPage(app, 'bakery', 'Contact information');
  await expect(app.field('Email')).toHaveValue('bakery-owner@example.net');
  await app.fill('Email', '');
  await app.fill('Second email', 'spare@example.org');
  await app.press('Save');
  await expect(app.role('alert')).toHaveText('Fill this in before adding a second address.');

  await app.fill('Email', ' Anna@Example.org ');
  await app.press('The password changes');
  await app.press('An outside login is linked to the account.');
  await app.press('Save');
  await expect(app.row('Contact information')).toContainText('anna@example.org');
  expect(contactEmails(bakery)).toEqual({ first: 'anna@example.org', second: 'spare@example.org' });
  expect([...notifications(bakery)].sort()).toEqual([
    'notify_account_authn_link',
    'notify_bandwidth_limit',
    'notify_ssl_expiry',
  ]);

  await app.press('Contact information');
  await expect(app.field('Second email')).toHaveValue('spare@example.org');
  await expect(app.role('switch', 'The password changes')).not.toBeChecked();
});

test('with a token, only a new address needs the password', async ({ app, sandbox }) => {
  const { club } = sandbox.accounts;
  await openPage(app, 'club', 'Contact information');
  await app.press('The disk is almost full');
  await app.press('Save');
  await app.press('Contact information');
  expect(notifications(club)).toContain('notify_disk_limit');

  await app.fill('Email', 'walks@example.org');
  await app.press('Save');
  await expect(app.role('alert')).toHaveText('Fill this in.');
  await app.fill('Account password', 'a guess');
  await app.press('Save');
  await expect(app.role('alert')).toContainText('The password is not correct.');
  await app.fill('Account password', club.password);
  await app.press('Save');
  await app.heading('Account').waitFor();
  expect(contactEmails(club).first).toBe('walks@example.org');
});

test('with no mail app the provider’s address is copied, and kept', async ({ app, page }) => {
  await openPage(app, 'photos', 'Contact Provider');
  await expect(app.text('harbourhost')).toBeVisible();
  await expect(app.field('Support address')).toHaveValue('');
  await app.fill('Support address', 'Help@Example.net');
  await app.press('Write email');
  await expect(app.text('so the address was copied')).toBeVisible();
  expect(await clipboard(page)).toBe('help@example.net');
  await app.press('Back');
  await expect(app.row('Contact Provider')).toContainText('help@example.net');
});

test('server details show all that is reported, and can be copied', async ({ app, page }) => {
  await openPage(app, 'bakery', 'Server details');
  for (const fact of ['134.0 (build 45)', '14 of 25', 'Entry Processes', 'httpd', '41.2%'])
    await expect(app.text(fact)).toBeVisible();
  await expect(app.role('img', /39\.9 GB, \w+: 21 GB$/)).toBeVisible();
  await app.press('Copy Home folder');
  await expect.poll(() => clipboard(page)).toBe('/home/bakery');
});
