import { autoResponders } from '@dev/sandbox/calls/autoResponders';
import { defaultAddresses } from '@dev/sandbox/calls/defaultAddresses';
import { domainForwarders, forwarders } from '@dev/sandbox/calls/forwarders';

import { openEmail } from './support/email';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Asia/Kolkata' });

test('an address forwards to several others, but not to itself', async ({ app, sandbox }) => {
  const targets = () =>
    forwarders(sandbox.accounts.bakery).flatMap(([from, to]) =>
      from === 'all@example.com' ? to : [],
    );
  await openEmail(app, 'bakery', 'Forwarders', 'New forwarder');
  await app.fill('Address', 'All');
  await app.fill('Forward to', 'ALL@example.com');
  await app.press('Create forwarder');
  await expect(app.role('alert')).toHaveText('all@example.com cannot forward to itself.');

  await app.fill('Forward to', 'Ana+shop@example.net, ben@example.net');
  for (const name of ['Create forwarder', 'all@example.com', 'Forward to another address too'])
    await app.press(name);
  await app.fill('Forward to', 'cleo@example.net');
  for (const name of ['Create forwarder', 'all@example.com', 'Stop forwarding to ben@example.net'])
    await app.press(name);
  expect(targets()).toHaveLength(3);
  await app.press('Delete');
  await expect(app.row('all@example.com')).not.toContainText('ben@');
  expect(targets()).toEqual(['ana+shop@example.net', 'cleo@example.net']);
});

test('special targets are shown for what they are', async ({ app }) => {
  await openEmail(app, 'bakery', 'Forwarders');
  for (const [source, words] of [
    ['tickets@shop.example.com', 'Runs the program /home/bakery/helpdesk/pipe.php'],
    ['noreply@example.com', 'Discards the mail'],
    ['tom@example.com', 'Rejects: Tom has left the bakery'],
  ]) {
    await app.role('searchbox').fill(source);
    await expect(app.row(source)).toContainText(words);
  }
});

test('a domain has one forwarder, which can be deleted and made anew', async ({ app, sandbox }) => {
  const stored = () => Object.fromEntries(domainForwarders(sandbox.accounts.bakery));
  await openEmail(app, 'bakery', 'Forwarders', 'New forwarder', 'Whole domain');
  await app.fill('Forward to domain', ' Example.NET ');
  for (const name of ['Domain: example.com', 'bakery.example', 'Create forwarder'])
    await app.press(name);
  await expect(app.role('alert')).toHaveText('bakery.example → example.com already exists.');

  for (const name of ['Domain: bakery.example', 'cakes.example', 'Create forwarder'])
    await app.press(name);
  for (const name of ['bakery.example', 'Stop forwarding to example.com', 'Delete'])
    await app.press(name);
  await expect(app.row('cakes.example')).toContainText('Forwards to example.net');
  expect(stored()).toEqual({ 'cakes.example': 'example.net' });
});

test('each kind of domain gets its own default address', async ({ app, sandbox }) => {
  await openEmail(app, 'bakery', 'Default Address');
  await expect(app.row('example.com')).toContainText('Rejects: No Such User Here');
  await expect(app.row('shop.example.com')).toContainText('the system account (bakery)');

  for (const [domain, choice, shown, field, text] of [
    ['example.com', 'Forward', 'Forwards to info@example.com', 'Forward to', ' Info@example.com'],
    ['shop.example.com', 'Discard', 'Discards the mail'],
    ['bakery.example', 'Reject', 'Rejects: We moved', 'Message to the sender', 'We moved'],
    ['cakes.example', 'System', 'the system account (bakery)'],
  ]) {
    await app.press(domain);
    await app.press(choice);
    if (field) await app.fill(field, text);
    await app.press('Save');
    await expect(app.row(domain)).toContainText(shown);
  }
  expect(Object.fromEntries(defaultAddresses(sandbox.accounts.bakery))).toEqual({
    'example.com': 'info@example.com',
    'shop.example.com': ':blackhole:',
    'bakery.example': '":fail: We moved"',
    'cakes.example': 'bakery',
  });
});

async function pick(app, field, localTime) {
  await app.press(field);
  await app.fill(field, localTime);
  await app.press('Done');
}

test('an auto-responder is scheduled in the phone’s zone, and replaces none', async ({
  app,
  sandbox,
}) => {
  const stored = autoResponders(sandbox.accounts.bakery);
  await openEmail(app, 'bakery', 'Auto-responders', 'New auto-responder');
  await app.fill('Address', 'orders');
  await app.fill('From', 'María');
  await app.fill('Subject', 'Away');
  await app.fill('Message', 'Back soon.\n\n100% & more');
  await app.fill('Hours between replies', '8');
  await pick(app, 'Start', '2099-03-10T09:30');
  await pick(app, 'Stop', '2099-03-09T17:30');
  await app.press('Create auto-responder');
  await expect(app.role('alert')).toHaveText('The stop must come after the start.');
  await expect(app.role('alert')).toBeInViewport();

  await pick(app, 'Stop', '2099-03-20T17:30');
  await app.press('Create auto-responder');
  await expect(app.role('alert')).toHaveText(
    'The auto-responder for orders@example.com already exists.',
  );
  expect(stored.get('orders@example.com').subject).toBe('We have your order');

  await app.fill('Address', 'info');
  await app.press('Create auto-responder');
  await expect(app.row('info@example.com')).toContainText('Scheduled');
  expect(stored.get('info@example.com')).toEqual({
    from: 'María',
    subject: 'Away',
    body: 'Back soon.\n\n100% & more\n',
    interval: 8,
    start: Date.parse('2099-03-10T04:00Z') / 1000,
    stop: Date.parse('2099-03-20T12:00Z') / 1000,
    is_html: 0,
    charset: 'utf-8',
  });
});

test('editing an auto-responder keeps what the form does not show', async ({ app, sandbox }) => {
  const stored = autoResponders(sandbox.accounts.bakery);
  const [email, before] = [...stored].find(([, { is_html }]) => is_html);
  await openEmail(app, 'bakery', 'Auto-responders');
  await expect(app.row(email)).toContainText('Ended');
  await app.press(email);
  await app.fill('Subject', 'New times');
  await app.press('Clear Stop');
  await app.press('Save');
  await expect(app.row(email)).toContainText('Active');
  expect(stored.get(email)).toEqual({ ...before, subject: 'New times', stop: null });
});

test('an auto-responder is deleted', async ({ app, sandbox }) => {
  await openEmail(app, 'bakery', 'Auto-responders', 'Actions for catering@example.com', 'Delete');
  await app.heading('Delete the auto-responder for catering@example.com?').waitFor();
  await app.press('Delete');
  await expect(app.button(/Actions for .+/)).toHaveCount(2);
  expect(autoResponders(sandbox.accounts.bakery).has('catering@example.com')).toBe(false);
});
