import { clipboardOf, openEmail, storedMailbox as stored } from './support/email';
import { expect, test } from './support/fixtures';

const sent = (sandbox, call) => sandbox.requests.filter(({ name }) => name === call);

test('acceptance 4: a mailbox needs eight characters of password', async ({ app, sandbox }) => {
  await openEmail(app, 'bakery', 'New mailbox');
  await app.fill('Name', 'sales');
  await app.fill('Password', 'aB3-xY7');
  await app.press('Create mailbox');
  await expect(app.role('alert')).toHaveText('Use at least 8 characters.');
  expect(sent(sandbox, 'Email::add_pop')).toEqual([]);

  await app.fill('Password', 'aB3-xY7+q!');
  await app.press('Create mailbox');
  await app.press('Done');
  await app.fill('Search', 'sales@');
  await expect(app.row('sales@example.com')).toBeVisible();
  expect(stored(sandbox, 'sales@example.com')).toMatchObject({
    password: 'aB3-xY7+q!',
    quotaMB: 1024,
  });
});

test('acceptance 5: a changed quota shows in the list', async ({ app, sandbox }) => {
  await openEmail(app, 'bakery', 'jobs@example.com', 'Change quota', '250 MB');
  await expect(app.text('This is less than the 310 MB in use')).toBeVisible();
  await app.press('500 MB');
  await app.press('Save');
  await app.press('Back');
  await expect(app.row('jobs@example.com')).toContainText('310 MB of 500 MB');
  expect(stored(sandbox, 'jobs@example.com').quotaMB).toBe(500);
});

test('the list sorts, filters and marks, from one request', async ({ app, sandbox }) => {
  stored(sandbox, 'billing@example.com').usedMB = 500;
  stored(sandbox, 'hello@cakes.example').suspended.sending = true;
  await openEmail(app, 'bakery');
  const rows = app.row(/\S+@\S+/);
  await expect(rows.first()).toContainText('billing@example.comFull');

  await app.press('A–Z');
  await expect(app.row('archive@example.com')).toBeInViewport();
  await app.press('Restricted');
  await expect(rows).toHaveCount(2);
  await expect(app.row('jobs@example.com')).toContainText('Locked');
  await app.press('Domain');
  await app.press('cakes.example');
  await expect(rows).toHaveText([/hello@cakes.exampleRestricted/]);
  await app.fill('Search', 'bakery');
  await expect(app.heading('No matches')).toBeVisible();
  expect(sent(sandbox, 'Email::list_pops_with_disk')).toHaveLength(1);
});

test('a pasted address picks its domain, and a double tap creates one mailbox', async ({
  app,
  sandbox,
}) => {
  const password = ' a+b & c=100% Пароль 密码 ';
  await openEmail(app, 'bakery', 'New mailbox', 'Unlimited');
  await app.fill('Password', password);
  await app.fill('Name', 'sales@elsewhere.example');
  await app.press('Create mailbox');
  await expect(app.role('alert')).toHaveText(
    'elsewhere.example is not one of this account’s domains.',
  );

  await app.fill('Name', ' Sales@Cakes.Example ');
  await expect(app.button('Domain: cakes.example')).toBeVisible();
  const creation = sandbox.hold('Email::add_pop');
  await app.button('Create mailbox').dblclick();
  creation.release();
  await app.press('Copy new password');
  await expect.poll(() => clipboardOf(app)).toBe(password);
  await expect(app.text('mail.cakes.example')).toHaveCount(2);
  expect(stored(sandbox, 'sales@cakes.example')).toMatchObject({ password, quotaMB: null });
  expect(sent(sandbox, 'Email::add_pop')).toHaveLength(1);
});

test('a weak password is explained at its field, and the form is kept', async ({
  app,
  sandbox,
}) => {
  await openEmail(app, 'bakery', 'New mailbox');
  await app.fill('Name', 'sales@example.com');
  await app.press('Domain: example.com');
  await app.press('shop.example.com');
  await app.fill('Password', 'sunshine');
  await app.press('Create mailbox');
  await expect(app.role('alert')).toContainText('strength rating');
  await expect(app.field('Password')).toBeFocused();

  await app.press('Generate');
  const password = await app.field('Password').inputValue();
  await app.press('Create mailbox');
  await app.heading('Set up a mail app').waitFor();
  expect(stored(sandbox, 'sales@shop.example.com').password).toBe(password);
});

test('quotas stay within the plan’s cap, and what was stored is shown', async ({
  app,
  sandbox,
}) => {
  sandbox.accounts.club.mailboxCapMB = 300;
  await openEmail(app, 'club', 'New mailbox', 'Generate');
  await expect(app.role('radio')).toHaveText(['250 MB', '300 MB', 'Custom']);
  await app.fill('Name', 'maps');
  await app.press('Create mailbox');
  await app.press('Done');
  expect(sent(sandbox, 'Email::add_pop')[0].params.quota).toBe('300');

  for (const name of ['maps@club.example', 'Change quota', 'Custom']) await app.press(name);
  await app.fill('Quota in MB', '301');
  await app.press('Save');
  await expect(app.role('alert')).toHaveText('Enter a whole number from 1 to 300.');
  sandbox.accounts.club.mailboxCapMB = 200;
  await app.fill('Quota in MB', '280');
  await app.press('Save');
  await expect(app.text('The server stored 200 MB instead of 280 MB')).toBeVisible();
  expect(stored(sandbox, 'maps@club.example', 'club').quotaMB).toBe(200);
});

test('five taps from the dashboard give a mailbox a generated password', async ({
  app,
  page,
  sandbox,
}) => {
  await app.open('bakery');
  await page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  await app.section('Email');
  for (const name of ['info@example.com', 'Change password', 'Generate']) await app.press(name);
  await expect(app.text('can get your IP address banned')).toBeVisible();
  await app.press('Save');
  await app.text('Password changed').waitFor();
  expect(await page.evaluate('taps')).toBe(5);

  const { password } = stored(sandbox, 'info@example.com');
  expect(password).toHaveLength(20);
  await app.press('Copy new password');
  await expect.poll(() => clipboardOf(app)).toBe(password);
});

test('settings are copied, and shared without the password', async ({ app, page }) => {
  await page.addInitScript(`navigator.share = async ({ text }) => void (window.shared = text)`);
  await openEmail(app, 'bakery', 'New mailbox', 'Generate');
  await app.fill('Name', 'sales');
  await app.press('Create mailbox');
  await app.press('Copy SMTP port');
  await expect.poll(() => clipboardOf(app)).toBe('465');
  await app.press('Share settings');
  expect((await page.evaluate('shared')).split('\n\n')).toEqual([
    'Mail settings for sales@example.com',
    'Incoming · IMAP · SSL/TLS\nIMAP server: mail.example.com\nIMAP port: 993\nIMAP username: sales@example.com',
    'Outgoing · SMTP · SSL/TLS\nSMTP server: mail.example.com\nSMTP port: 465\nSMTP username: sales@example.com',
  ]);
  await expect(app.button('Open webmail')).toBeEnabled();
});

test('what the host switched off is not offered', async ({ app, sandbox }) => {
  for (const feature of ['webmail', 'email_disk_usage', 'autoresponders'])
    sandbox.switchOff(feature);
  await openEmail(app, 'bakery');
  await expect(app.role('tab')).toHaveText([/Mailboxes/, /Forwarders/, /Default Address/]);
  await app.press('info@example.com');
  await app.row('Change quota').waitFor();
  await expect(app.row('Clean up').or(app.button('Open webmail'))).toHaveCount(0);
});

test('deleting names the mail and the forwarders, and frees the space', async ({
  app,
  sandbox,
}) => {
  await app.open('bakery');
  const disk = async () =>
    Number(await app.role('progressbar', 'Disk').getAttribute('aria-valuenow'));
  const before = await disk();
  await app.section('Email');
  await app.press('info@example.com');
  await app.press('Delete mailbox');
  await expect(app.heading('Delete info@example.com?')).toBeVisible();
  await expect(app.text('Its 1.2 GB of mail is deleted with it')).toBeVisible();
  await expect(app.text('2 forwarders deliver here')).toBeVisible();
  await expect(app.text(/contact@example.com\steam@example.com/)).toBeVisible();
  await app.press('Delete');
  await app.row('jobs@example.com').waitFor();
  await expect(app.row('info@example.com')).toHaveCount(0);
  expect(stored(sandbox, 'info@example.com')).toBeUndefined();
  await app.press('Back');
  await expect.poll(disk).toBe(before - 12);
});

test('deleting says so when the forwarders could not be read', async ({ app, sandbox }) => {
  sandbox.refuse('Email::list_forwarders', 'The alias file is locked.');
  await openEmail(app, 'bakery', 'info@example.com', 'Delete mailbox');
  await expect(app.text('Could not check whether forwarders deliver here.')).toBeVisible();
  await app.press('Cancel');
  expect(stored(sandbox, 'info@example.com')).toBeDefined();
});

test('clean-up empties Trash and Junk and removes old mail', async ({ app, sandbox }) => {
  const usedMB = () => stored(sandbox, 'orders@example.com').usedMB;
  await openEmail(app, 'bakery', 'Fullest first', 'orders@example.com');
  await expect(app.row('Clean up')).toContainText('212 MB in Trash and Junk');
  for (const name of ['Clean up', 'Junk', 'Empty this folder']) await app.press(name);
  await expect(app.text(/558 messages \(62 MB\).*This is permanent/)).toBeVisible();
  expect(usedMB()).toBe(480);
  await app.press('Delete');
  await app.text('Freed 62 MB').waitFor();

  await app.press('Empty Trash and Junk · 150 MB');
  await app.press('Delete');
  await app.text('Freed 150 MB').waitFor();
  expect(usedMB()).toBe(268);

  await app.press('Inbox');
  await app.heading('Inbox').waitFor();
  await expect(app.button('Empty this folder')).toHaveCount(0);
  await app.press('Delete mail older than 1 year');
  await expect(app.text(/more than 1 year.*This is permanent/)).toBeVisible();
  await app.press('Delete');
  await expect(app.row('Inbox')).toContainText('110 MB');
  expect(usedMB()).toBe(198);
});

test('login, sending and receiving each switch off and on', async ({ app, sandbox }) => {
  const { suspended } = stored(sandbox, 'info@example.com');
  await openEmail(app, 'bakery', 'info@example.com', 'Allow or block');
  for (const label of ['Login', 'Sending', 'Receiving']) {
    for (const checked of [false, true]) {
      await app.press(label);
      await expect(app.role('switch', label)).toBeChecked({ checked });
      const off = Object.keys(suspended).filter((access) => suspended[access]);
      expect(off).toEqual(checked ? [] : [label.toLowerCase()]);
    }
  }
});
