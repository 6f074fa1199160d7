import { readFileSync } from 'node:fs';

import { denyList } from '@dev/sandbox/calls/ipDeny';
import { accessLogs } from '@dev/sandbox/calls/visitors';
import { realPath, writeTree } from '@dev/sandbox/disk';

import { replaceEditorText } from './support/editor';
import { expect, test } from './support/fixtures';

async function openStats(app, row, account = 'bakery', seed = {}) {
  await app.open(account, seed);
  await app.section('Stats');
  await app.press(row);
}

test('visitors are searched, and a row shows all that is known', async ({ app }) => {
  await openStats(app, 'Latest visitors');
  await expect(app.text('1,240 requests')).toBeVisible();
  await app.fill('Search', 'prices firefox search.example');
  await app.row('/old-prices.pdf').first().click();
  await expect(app.page.getByRole('dialog')).toContainText(
    /Time.*GET \/old-prices\.pdf.*404.*https:\/\/search\.example\/.*Firefox\/142\.0/,
  );
});

test('the busiest address is blocked', async ({ app, sandbox }) => {
  await openStats(app, 'Latest visitors');
  await app.press('Top pages');
  await expect(app.text('/wp-login.php')).toBeVisible();
  await app.press('Top addresses');
  await expect(app.row('203.0.113.66')).toContainText('137 requests');
  await app.press('203.0.113.66');
  await app.press('Block this address');
  await app.press('Block');
  await expect(app.heading('Latest visitors')).toBeVisible();
  expect(denyList(sandbox.accounts.bakery)).toContain('203.0.113.66');
});

test('a reply that is not understood does not read as no visitors', async ({ app, sandbox }) => {
  accessLogs(sandbox.accounts.bakery).set('example.com', { https: [{ line: '?' }], http: [] });
  await openStats(app, 'Latest visitors');
  await expect(app.text('reply was not understood')).toBeVisible();
  await expect(app.text('No recent visitors')).toBeHidden();
});

test('each report opens for the chosen domain', async ({ app }) => {
  const frame = app.page.frameLocator('iframe');
  await openStats(app, 'Domain', 'bakery', { trustedPort: true });
  await app.press('cakes.example');
  await expect(app.text('124 requests')).toBeVisible();
  await app.press('AWStats');
  await app.press('Visits over HTTPS');
  await expect(frame.getByText('cakes.example.com over HTTPS')).toBeVisible();
  await app.press('Back');
  await app.press('Webalizer');
  await app.press('Visits over plain HTTP');
  await expect(frame.getByText('Report for cakes.example.com/index.html')).toBeVisible();
});

test('one log failing hides nothing of the other', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, {
    'public_html/error_log': '[03-Jan-2027 09:00:00 UTC] Slow query\n'.repeat(3),
  });
  const allow = sandbox.refuse('Stats::get_site_errors', 'The log is locked.');
  await openStats(app, 'Site errors');
  await expect(app.row('Slow query')).toContainText('3 times');
  await expect(app.text('The log is locked.')).toBeVisible();
  allow();
  await app.press('Could not read the web server’s log');
  await expect(app.text('client denied by server configuration')).toBeVisible();
});

test('a log that failed does not read as no errors', async ({ app, sandbox }) => {
  const allow = sandbox.refuse('Stats::get_site_errors', 'The log is locked.');
  await openStats(app, 'Site errors', 'fresh');
  await expect(app.heading('Errors may be missing')).toBeVisible();
  allow();
  await app.press('Could not read the web server’s log');
  await expect(app.heading('No errors logged')).toBeVisible();
});

test('a PHP error at the end of a 412 MB log opens its file', async ({ app, sandbox }) => {
  test.skip(!sandbox.ftpPort, 'needs an FTP server');
  await openStats(app, 'Site errors');
  await app.text('Open functions.php at line 2').click();
  await expect(app.field('functions.php')).toContainText('function opening_hours');
});

test('emergency: a broken .htaccess is found from the error log and repaired', async ({
  app,
  sandbox,
}) => {
  const { bakery } = sandbox.accounts;
  writeTree(bakery, { 'public_html/.htaccess': 'Options -Indexes\nRewriteEngin On\n' });
  await openStats(app, 'Site errors');
  await app.press("Invalid command 'RewriteEngin'");
  await replaceEditorText(app, '.htaccess', 'RewriteEngine On');
  await app.press('Save');
  await expect
    .poll(() => readFileSync(realPath(bakery, 'public_html/.htaccess'), 'utf8'))
    .toBe('RewriteEngine On');
});
