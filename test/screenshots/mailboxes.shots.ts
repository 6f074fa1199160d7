import { openEmail, storedMailbox } from '@test/browser/support/email';

import { test } from './support/fixtures';

test('the list and a new mailbox', async ({ app, sandbox, shot }) => {
  storedMailbox(sandbox, 'webmaster@example.com').usedMB = 100;
  await openEmail(app, 'bakery');
  await app.row('info@example.com').waitFor();
  await shot('list');
  await app.press('New mailbox');
  await app.fill('Name', 'sales@elsewhere.example');
  await app.press('Create mailbox');
  await shot('new, errors');
  await app.fill('Name', 'sales');
  await app.press('Generate');
  await shot('new');
  await app.press('Create mailbox');
  await app.button('Share settings').waitFor();
  await shot('new, done');
  await app.press('Done');
  await app.fill('Search', 'wholesale');
  await app.setOffline(true);
  await shot('list, offline');
  await app.press(/wholesale\S+/);
  await shot('detail, offline');
});

test('a mailbox', async ({ app, shot }) => {
  await openEmail(app, 'bakery', 'Fullest first', 'orders@example.com');
  await app.text('212 MB in Trash and Junk').waitFor();
  await shot('detail');
  for (const sheet of ['Change quota', 'Change password', 'Allow or block']) {
    await app.press(sheet);
    await shot(`detail, ${sheet}`);
    await app.press('Close');
  }
  await app.press('Clean up');
  await shot('clean up');
  await app.press('Trash');
  await shot('clean up, folder');
  await app.press('Empty this folder');
  await shot('clean up, question');
  for (const name of ['Cancel', 'Back', 'Back', 'info@example.com', 'Delete mailbox'])
    await app.press(name);
  await app.text('team@example.com').waitFor();
  await shot('delete');
});

test('securing a mailbox', async ({ app, sandbox, shot }) => {
  await openEmail(app, 'bakery', 'Fullest first', 'orders@example.com', 'Secure this mailbox');
  await app.text('IBAN').waitFor();
  await shot('secure 1');
  const faults = [
    sandbox.loseReply('Email::passwd_pop'),
    sandbox.refuse('Email::list_forwarders', 'The alias file is locked.'),
  ];
  await app.press('Secure now');
  await app.text('The alias file is locked.').waitFor();
  await shot('secure 2, in part');
  faults.forEach((undo) => undo());
  await app.press('Try again');
  await app.text('New password set').waitFor();
  await shot('secure 3, done');
  await app.role('switch', 'Receiving').scrollIntoViewIfNeeded();
  await shot('secure 4, end');
});

test('loading, failed and empty', async ({ app, sandbox, shot }) => {
  const list = sandbox.hold('Email::list_pops_with_disk');
  const allow = sandbox.refuse('Email::list_pops_with_disk', 'Mail is being moved.');
  await openEmail(app, 'fresh');
  await shot('state, loading');
  list.release();
  await app.button('Try again').waitFor();
  await shot('state, failed');
  allow();
  await app.press('Try again');
  await app.heading('No mailboxes yet').waitFor();
  await shot('state, empty');
});
