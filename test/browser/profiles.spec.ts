import { logins } from '@dev/sandbox/logins';

import { fillInServer, swipeLeft } from './support/addServer';
import { expect, test } from './support/fixtures';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('acceptance 1: a fresh install shows "No servers yet" and an Add button', async ({ app }) => {
  await app.start();
  await expect(app.heading('No servers yet')).toBeVisible();
  await expect(app.button('Add server')).toBeVisible();
});

test('acceptance 2: a tested profile is listed and opens its dashboard', async ({
  app,
  sandbox,
}) => {
  await app.start();
  await fillInServer(app, sandbox, 'bakery');
  await app.press('Test Connection');
  await expect(app.text(sandbox.fingerprint.slice(0, 23))).toBeVisible();
  expect(sandbox.signInAttempts).toEqual([]);
  await app.press('Trust this certificate');
  await expect(app.text(`Signed in on port ${sandbox.panelPort}`)).toBeVisible();
  await expect(app.text(`Signed in on port ${sandbox.ftpPort}`)).toBeVisible();
  await app.press('Done');

  await app.press('Bakery site');
  for (const fact of [/GB of 10 GB/, '21 GB of 100 GB', '192.0.2.7', 'web7', /^8\.3$/]) {
    await expect(app.text(fact)).toBeVisible();
  }
});

test('acceptance 3: a wrong password costs one attempt and asks again', async ({
  app,
  sandbox,
}) => {
  await app.start();
  await fillInServer(app, sandbox, 'bakery', { Password: 'not the password' });
  await app.press('Save');
  await app.press('Bakery site');
  await app.press('Trust this certificate');
  await expect(app.role('alert')).toContainText('The server did not accept this login');
  await expect(app.field('Password')).toBeVisible();
  await expect(app.heading('Manage')).toBeHidden();

  await app.press('Back');
  await app.press('Bakery site');
  await expect(app.text('so it was not sent again')).toBeVisible();
  expect(sandbox.signInAttempts).toHaveLength(1);

  for (const guess of ['first guess', 'second guess']) {
    await app.fill('Password', guess);
    await app.press('Sign in');
    await expect(app.role('alert')).toBeVisible();
  }
  await expect(app.text('more tries can lock you out')).toBeVisible();
  expect(sandbox.signInAttempts).toHaveLength(3);

  await app.fill('Password', logins.bakery.password);
  await app.press('Sign in');
  await expect(app.heading('Manage')).toBeVisible();
  await app.press('Back');
  await app.press('Bakery site');
  await expect(app.heading('Manage')).toBeVisible();
});

test('acceptance 11: offline, a profile opens on its cached figures with actions off', async ({
  app,
}) => {
  await app.open('bakery');
  await app.press('Back');
  await app.setOffline(true);
  await app.press('Bakery site');
  await expect(app.text(/^Offline$/)).toBeVisible();
  await expect(app.text('21 GB of 100 GB')).toBeVisible();
  await expect(app.button('Email')).toBeDisabled();

  await app.setOffline(false);
  await expect(app.button('Email')).toBeEnabled();
});

test('a pasted link is refused, and fixed with one tap', async ({ app }) => {
  await app.start();
  await app.press('Add server');
  await app.fill('Host', 'https://Panel.localhost:8443/cpsess123/index.html');
  await expect(app.text('without https://')).toBeVisible();
  await app.press('Use panel.localhost, port 8443');
  await expect(app.field('Host')).toHaveValue('panel.localhost');
  await expect(app.text('Panel port 8443')).toBeVisible();
  await expect(app.role('alert')).toHaveCount(0);
});

test('the test offers the FTP port that the panel names', async ({ app, sandbox }) => {
  await app.start();
  await fillInServer(app, sandbox, 'bakery', { 'FTP port': 1 });
  await app.press('Test Connection');
  await app.press('Trust this certificate');
  await app.press(`Try port ${sandbox.ftpPort}, which the panel names`);
  await expect(app.text(`Signed in on port ${sandbox.ftpPort}`)).toBeVisible();
  await app.press('Done');
  await app.press('Actions for Bakery site');
  await app.press('Edit');
  await expect(app.text(`FTP port ${sandbox.ftpPort}`)).toBeVisible();
});

test('a declined certificate gets no login, and a discarded form leaves nothing', async ({
  app,
  sandbox,
  page,
}) => {
  await app.start();
  await fillInServer(app, sandbox, 'club');
  await app.press('Test Connection');
  await app.press('Cancel');
  await app.press('Keep editing');
  await expect(app.field('Label')).toHaveValue('Club pages');
  await app.press('Back');
  await app.press('Discard');
  await expect(app.heading('No servers yet')).toBeVisible();
  expect(sandbox.signInAttempts).toEqual([]);
  expect(await storedKeys(page)).toEqual([]);
});

test('a changed certificate blocks, showing old and new, until it is accepted', async ({
  app,
  sandbox,
  page,
}) => {
  const { id } = await app.seed('bakery');
  await page.evaluate(
    ([key, real]) =>
      localStorage.setItem(
        key,
        localStorage.getItem(key).replaceAll(real, 'AB:'.repeat(31) + 'AB'),
      ),
    [`hostkeel.trust.${id}`, sandbox.fingerprint],
  );
  await app.start();
  await app.press('Bakery site');
  await app.fill('Password', logins.bakery.password);
  await app.press('Sign in');
  await expect(app.heading('The certificate has changed')).toBeVisible();
  await expect(app.text('AB:AB:AB:AB')).toBeVisible();
  await expect(app.text(sandbox.fingerprint.slice(0, 23))).toBeVisible();
  await app.press('Cancel');
  await app.press('Review certificate');
  expect(sandbox.signInAttempts).toEqual([]);
  await app.press('Trust this certificate');
  await expect(app.heading('Manage')).toBeVisible();
});

test('a forgotten certificate is asked about again', async ({ app, sandbox }) => {
  await app.open('bakery');
  await app.press('Back');
  await app.press('Actions for Bakery site');
  await app.press('Edit');
  await app.press(`127.0.0.1, port ${sandbox.panelPort}`);
  await app.press('Forget this certificate');
  await app.press('Back');
  await app.press('Bakery site');
  await expect(app.heading('Unverified certificate')).toBeVisible();
});

test('a password that is not remembered is asked for on each open', async ({ app }) => {
  await app.open('bakery', { rememberSecret: false, trustedPort: true });
  await app.press('Back');
  await app.press('Bakery site');
  await expect(app.field('Password')).toHaveValue('');
  await expect(app.text('to use the saved one')).toBeHidden();
});

test('a saved password is not sent to a new host', async ({ app }) => {
  await app.open('bakery');
  await app.press('Back');
  await app.press('Actions for Bakery site');
  await app.press('Edit');
  await app.fill('Host', 'localhost');
  await app.press('Test Connection');
  await expect(app.role('alert')).toContainText('Type it again');
});

test('a refusal in the middle of a form asks for the password and keeps the form', async ({
  app,
  sandbox,
}) => {
  await app.open('bakery');
  await app.section('Email');
  await app.press('New mailbox');
  await app.fill('Name', 'sales');
  await app.press('Generate');
  await sandbox.accounts.bakery.setPassword('changed elsewhere');
  await app.press('Create mailbox');
  await app.heading('Sign in').waitFor();
  await app.fill('Password', 'changed elsewhere');
  await app.press('Sign in');
  await expect(app.heading('New mailbox')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('sales');
});

test('a swipe deletes a profile, with all that was kept for it', async ({ app, page }) => {
  await app.open('bakery');
  await app.press('Back');
  await swipeLeft(app, app.row('Bakery site'));
  await app.text(/^Delete$/).click();
  await expect(app.heading('Delete Bakery site?')).toBeVisible();
  await app.press('Delete');
  await expect(app.heading('No servers yet')).toBeVisible();
  expect(await storedKeys(page)).toEqual(['hostkeel.profiles']);
});

test('saved data that cannot be read is reported and left as it is', async ({ app, page }) => {
  await app.start();
  await page.evaluate(() => localStorage.setItem('hostkeel.profiles', '{"version":99}'));
  await app.start();
  await expect(app.text('could not be read, and was left untouched')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('hostkeel.profiles'))).toBe(
    '{"version":99}',
  );
});
