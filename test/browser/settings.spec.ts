import { randomUUID } from 'node:crypto';

import { version } from '../../package.json';
import { turnAppLockOn } from './support/appLock';
import { expect, test } from './support/fixtures';

test('acceptance 12: feedback is checked, kept while offline, and stored', async ({
  app,
  page,
  storedFeedback,
}) => {
  const marker = randomUUID();
  const message = `A widget, please.\n${marker}`;
  await app.open('bakery');
  await app.section('Feedback');
  await app.press('Send');
  await expect(app.role('alert')).toHaveText('Fill this in.');

  await app.fill('Message', message);
  await app.fill('Reply email', 'Anna@Example.org');
  await app.setOffline(true);
  await app.press('Send');
  await expect(app.text('Could not send, try later')).toBeVisible();
  await expect(app.field('Message')).toHaveValue(message);

  await app.setOffline(false);
  const request = page.waitForRequest('**/submit-feedback');
  await app.press('Send');
  await expect(app.text('Your feedback was sent')).toBeVisible();
  const row = {
    message,
    reply_email: 'anna@example.org',
    app_version: version,
    platform: 'web',
    created_at: expect.any(String),
  };
  expect((await request).postDataJSON()).toEqual(row);
  expect(await storedFeedback(marker)).toMatchObject([row]);
});

test('feedback can be sent again after an HTTP 429', async ({ app, page, storedFeedback }) => {
  const message = randomUUID();
  await page.route('**/submit-feedback', (route) => route.fulfill({ status: 429 }), { times: 1 });
  await app.open('bakery');
  await app.section('Feedback');
  await app.fill('Message', message);
  await app.press('Send');
  await app.text('Could not send, try later').waitFor();

  await app.press('Send');

  await expect(app.text('Your feedback was sent')).toBeVisible();
  expect(await storedFeedback(message)).toHaveLength(1);
});

test('refused feedback keeps its text, also when reached from Settings', async ({ app, page }) => {
  await page.route('**/submit-feedback', (route) => route.fulfill({ status: 429 }));
  await app.start();
  await app.press('Settings');
  await expect(app.text(`Version ${version}`)).toBeVisible();
  await app.press('Feedback');
  await app.fill('Message', 'Hello');
  await app.press('Send');
  await expect(app.text('Could not send, try later')).toBeVisible();
  await expect(app.field('Message')).toHaveValue('Hello');
});

test('theme and language change in place, and outlast a restart', async ({ app, page }) => {
  const [darkInk, lightInk] = ['rgb(31, 41, 55)', 'rgb(236, 237, 238)'];
  await app.start();
  await app.press('Settings');
  await expect(app.heading('Settings')).toHaveCSS('color', darkInk);
  await app.press('Dark');
  await expect(app.heading('Settings')).toHaveCSS('color', lightInk);
  await app.press('Español');
  await expect(app.heading('Qué sale de este teléfono')).toBeVisible();
  await app.press(/^(Atrás|Volver)$/);
  await expect(app.heading('Servidores')).toBeVisible();

  await page.reload();
  await expect(app.heading('Servidores')).toHaveCSS('color', lightInk);
});

test('the app lock cannot be turned on without a device code', async ({ app }) => {
  await app.start();
  await app.press('Settings');
  await app.press('App lock');
  await expect(app.text('needs a phone with a screen lock')).toBeVisible();
  await expect(app.role('switch', 'App lock')).not.toBeChecked();
});

test('a locked app is out of reach, but a removed code is no dead end', async ({ app }) => {
  await app.seed('bakery');
  await turnAppLockOn(app);
  await expect(app.heading('Hostkeel is locked')).toBeVisible();
  await expect(app.page.locator('[inert]').getByText('Bakery site')).toBeAttached();
  await expect(app.role('button')).toHaveText(['Turn off the app lock']);
  await app.press('Turn off the app lock');
  await expect(app.row('Bakery site')).toBeVisible();
});

test('a screen that cannot be drawn gives way to the recovery screen', async ({
  app,
  page,
  watch,
}) => {
  watch.allow(/broken on purpose/);
  await app.open('bakery');
  // Search folds accents while it renders.
  const repair = await page.evaluateHandle(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize() {
        throw new Error('broken on purpose');
      },
    });
    return () => void Object.assign(String.prototype, { normalize });
  });
  await app.press('Search');
  await app.fill('Search', 'a');
  await repair.evaluate((run) => run());
  await expect(app.heading('Something went wrong')).toBeVisible();
  await app.press('Back to servers');
  await app.press('Bakery site');
  await expect(app.row('1 mailbox is almost full')).toBeVisible();
});
