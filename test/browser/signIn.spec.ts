import { logins } from '@dev/sandbox/logins';

import { expect, test } from './support/fixtures';

async function tryToOpen(app, seed = {}, secret = logins.bakery.password) {
  const { label, authMode } = await app.seed('bakery', seed);
  await app.start();
  await app.press(label);
  await app.fill(authMode === 'token' ? 'API token' : 'Password', secret);
  await app.press('Sign in');
}

async function expectFailure(app, words) {
  await expect(app.text(words)).toBeVisible();
  for (const step of ['Try again', 'Edit server']) await expect(app.button(step)).toBeVisible();
  await expect(app.heading('Manage')).toBeHidden();
}

for (const [impostor, words] of [
  ['botFilter', 'A bot filter on 127.0.0.1 blocked the app. Ask your provider'],
  ['waitingPage', 'A bot filter on 127.0.0.1 blocked the app. Ask your provider'],
  ['webPage', 'with a web page, not the control panel. Use the server name'],
  ['whm', 'is for WHM, the server administrator’s panel. Change the panel port to 2083.'],
  ['webmail', 'is for webmail. Change the panel port to 2083.'],
] as const) {
  test(`meeting ${impostor} in place of the panel has its own words`, async ({ app, sandbox }) => {
    sandbox.answerAs(impostor);
    await tryToOpen(app);
    await expectFailure(app, words);
  });
}

test('a closed port is named', async ({ app, watch }) => {
  watch.allow(/127\.0\.0\.1:1\//);
  await tryToOpen(app, { panelPort: 1 });
  await expectFailure(app, '127.0.0.1 does not accept connections on port 1. Check the port');
});

test('a server that stays silent times out', async ({ app, sandbox, page }) => {
  await page.clock.install();
  const { arrived } = sandbox.hold('Batch::strict');
  await tryToOpen(app);
  await arrived;
  await page.clock.fastForward(21_000);
  await expectFailure(app, '127.0.0.1 did not answer in time. Check your connection');
});

test('all of the server’s error texts are shown', async ({ app, sandbox }) => {
  for (const name of [
    'Variables::get_user_information',
    'Quota::get_quota_info',
    'StatsBar::get_stats',
    'LangPHP::php_get_vhost_versions',
  ])
    sandbox.refuse(name, 'The account is being moved.', 'Try again at noon.');
  await tryToOpen(app);
  await expectFailure(app, /The account is being moved\.\sTry again at noon\./);
});

test('a wrong token asks again, and warns after the second refusal', async ({ app, sandbox }) => {
  await tryToOpen(app, { authMode: 'token' }, 'WRONGTOKEN');
  await expect(app.role('alert')).toContainText('Check the username and the password or token.');
  await expect(app.text('more tries can lock you out')).toBeHidden();
  await app.fill('API token', 'STILLWRONG');
  await app.press('Sign in');
  await expect(app.text('more tries can lock you out')).toBeVisible();
  expect(sandbox.signInAttempts).toHaveLength(2);
});

test('a two-factor code is asked for once per sign-in', async ({ app, sandbox }) => {
  sandbox.demandTwoFactor('123456');
  await tryToOpen(app);
  await app.role('alert').waitFor();
  await app.press('Enter a two-factor code');
  await app.fill('Two-factor code', '123 456');
  await app.press('Sign in');
  await app.press('IP address');
  await app.heading('Plan limits').waitFor();
  expect(sandbox.signInAttempts).toMatchObject([
    { method: 'basic', accepted: false },
    { method: 'login', accepted: true },
  ]);

  await app.press('Back');
  await app.press('Back');
  await app.press('Bakery site');
  await app.fill('Two-factor code', '123456');
  await app.press('Sign in');
  await expect(app.row('1 mailbox is almost full')).toBeVisible();
  expect(sandbox.signInAttempts.slice(2)).toMatchObject([{ method: 'login', accepted: true }]);
});
