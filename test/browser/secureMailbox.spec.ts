import { autoResponders } from '@dev/sandbox/calls/autoResponders';
import { forwarders } from '@dev/sandbox/calls/forwarders';
import { mailFilters } from '@dev/sandbox/calls/mailFilters';

import { clipboardOf, openEmail, storedMailbox } from './support/email';
import { expect, test } from './support/fixtures';

const email = 'orders@example.com';
const open = (app) => openEmail(app, 'bakery', 'Fullest first', email, 'Secure this mailbox');

test('one tap stops sending and sets a password; planted rules can go', async ({
  app,
  sandbox,
}) => {
  const { bakery } = sandbox.accounts;
  const box = storedMailbox(sandbox, email);
  await open(app);
  await app.press('Secure now');
  await app.text('Sending stopped').waitFor();
  await app.text('New password set').waitFor();
  await app.press('Copy new password');
  await expect.poll(() => clipboardOf(app)).toBe(box.password);
  expect(box.suspended).toEqual({ login: false, sending: true, receiving: false });

  for (const rule of ['Forwards to x9k2@freemail.example', 'sync', 'We have your order']) {
    await app.press(`Delete “${rule}”`);
    await app.button('Delete').click();
  }
  await expect(app.text(/^No (forwarders|auto-responder)$/)).toHaveCount(2);
  expect(forwarders(bakery).filter(([source]) => source === email)).toEqual([]);
  expect(mailFilters(bakery).map(({ filtername }) => filtername)).toEqual(['Flour mill']);
  expect(autoResponders(bakery).has(email)).toBe(false);

  await app.press('Sending');
  await expect.poll(() => box.suspended.sending).toBe(false);
});

test('a failed step leaves the other done, and is repeated alone', async ({ app, sandbox }) => {
  const box = storedMailbox(sandbox, email);
  const allow = sandbox.refuse('Email::suspend_outgoing', 'The mail server is busy.');
  await open(app);
  await app.press('Secure now');
  await app.text('The mail server is busy.').waitFor();
  await app.text('New password set').waitFor();
  await expect(app.text(box.password)).toBeVisible();

  allow();
  await app.press('Try again');
  await app.text('Sending stopped').waitFor();
  expect(box.suspended.sending).toBe(true);
  expect(sandbox.requests.filter(({ name }) => name === 'Email::passwd_pop')).toHaveLength(1);
});

test('a lost reply does not lose the password, nor does going back', async ({ app, sandbox }) => {
  const box = storedMailbox(sandbox, email);
  const restore = sandbox.loseReply('Email::passwd_pop');
  await open(app);
  await app.press('Secure now');
  await app.text(/^Not confirmed$/).waitFor();
  const { password } = box;
  await expect(app.text(password)).toBeVisible();

  await app.press('Back');
  await app.heading('Leave without the password?').waitFor();
  await app.press('Cancel');
  restore();
  await app.press('Try again');
  await app.text('New password set').waitFor();
  expect(box.password).toBe(password);

  await app.press('Copy new password');
  await app.text('Copied').waitFor();
  await app.press('Back');
  await expect(app.row('Allow or block')).toContainText('Sending is off');
});

test('a list that could not be read is never shown as clean', async ({ app, sandbox }) => {
  await openEmail(app, 'bakery', 'info@example.com', 'Secure this mailbox');
  const clean = app.text(/^No (forwarders|filters|auto-responder)$/);
  await expect(clean).toHaveCount(3);

  const allow = sandbox.refuse('Email::list_filters', 'The filter file is damaged.');
  forwarders(sandbox.accounts.bakery).push(['info@example.com', 'late@freemail.example']);
  await app.press('Secure now');
  await expect(app.text('The filter file is damaged.')).toBeVisible();
  await expect(app.text('Forwards to late@freemail.example')).toBeVisible();
  await expect(clean).toHaveText(['No auto-responder']);

  allow();
  await app.press('Filters could not be checked');
  await expect(app.text('No filters')).toBeVisible();
});

test('a copy that failed does not count as keeping the password', async ({ app, page }) => {
  await open(app);
  await app.press('Secure now');
  await app.text('New password set').waitFor();
  await page.evaluate(`
    navigator.clipboard.writeText = () => Promise.reject(new Error('denied'));
    document.execCommand = () => { throw new Error('denied'); };
    true`);
  await app.press('Copy new password');
  await app.text('Something unexpected went wrong').waitFor();
  await app.press('Back');
  await expect(app.heading('Leave without the password?')).toBeVisible();
});

for (const [language, words] of [
  ['en', 'subject contains "invoice" or body contains "IBAN"'],
  ['es', 'asunto contiene "invoice" o cuerpo contiene "IBAN"'],
] as const) {
  test(`a filter's conditions are worded in ${language}`, async ({ app, page }) => {
    await app.open('bakery', { language });
    await app.section('Email');
    await app.press(email);
    await app.press('Secure this mailbox');
    await expect(page.getByText(words)).toBeVisible();
  });
}
