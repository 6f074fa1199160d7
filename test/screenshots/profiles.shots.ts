import { fillInServer, swipeLeft } from '@test/browser/support/addServer';

import { test } from './support/fixtures';

test('adding a server', async ({ app, sandbox, shot }) => {
  await app.start();
  await app.heading('No servers yet').waitFor();
  await shot('empty');
  await app.press('Add server');
  await app.fill('Host', 'https://panel.localhost:2083/');
  await app.press('Save');
  await shot('editor errors');
  await app.press('Back');
  await shot('editor discard');
  await app.press('Discard');
  await fillInServer(app, sandbox, 'bakery', { 'FTP port': 1 });
  await shot('editor advanced');
  await app.press('Test Connection');
  await app.heading('Unverified certificate').waitFor();
  await shot('certificate');
  await app.press('Trust this certificate');
  await app.button('Keep editing').waitFor();
  await shot('test');
});

test('the list of servers', async ({ app, shot }) => {
  const opened = [await app.seed('bakery'), await app.seed('photos')];
  await app.seed('club', {
    label: 'The very long name of a small club’s site',
    host: 'a-very-long-server-name.eu-west.hosting.localhost',
  });
  await app.start();
  for (const profile of opened) {
    await app.signIn(profile);
    await app.press('Back');
  }
  await shot('list');
  await swipeLeft(app, app.row('Photo shop'));
  await app.setOffline(true);
  await shot('list offline and swiped');
});

test('signing in', async ({ app, shot }) => {
  await app.seed('bakery');
  await app.start();
  await app.press('Bakery site');
  for (const guess of ['first guess', 'second guess']) {
    await app.fill('Password', guess);
    await app.press('Sign in');
    await app.role('alert').waitFor();
  }
  await shot('sign-in refused');
});
