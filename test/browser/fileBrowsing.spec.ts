import { sites } from '@dev/sandbox/calls/siteDomains';
import { writeTree } from '@dev/sandbox/disk';
import { availableFtpServers } from '@dev/ftp';

import { choose, diskOf, enter, openFolder } from './support/fileManager';
import { expect, test } from './support/fixtures';

test.skip(({ sandbox }) => !sandbox.ftpPort, 'needs an FTP server');

const menus = (app) => app.button(/^Actions for /);
const namesShown = (app) =>
  menus(app).evaluateAll((buttons) =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ ariaLabel }) => ariaLabel.replace('Actions for ', '')),
  );

test('back goes up one, and a breadcrumb goes to its folder', async ({ app }) => {
  await openFolder(app, 'bakery', ['public_html', 'wp-content', 'themes', 'crust']);
  await app.press('Back');
  await expect.poll(() => namesShown(app)).toEqual(['crust']);
  await app.press('Home');
  await expect(app.row('mail')).toBeVisible();
  await app.press('Back');
  await expect(app.heading('Manage')).toBeVisible();
});

test('a link opens what it leads to, and a broken one says so', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, {
    'a/theme': { linkTo: '../public_html/wp-content/themes/crust' },
    'a/broken': { linkTo: 'missing.txt' },
  });
  await openFolder(app, 'bakery', ['a']);
  await app.press('broken');
  await expect(app.text('missing.txt is no longer there.')).toBeVisible();
  await app.press('theme');
  await expect(app.row('style.css')).toBeVisible();
  await app.press('wp-content');
  await expect.poll(() => namesShown(app)).toEqual(['themes', 'uploads']);
  await app.press('Home');
  await expect(app.row('mail')).toBeVisible();
});

test('a tap opens text and images, and offers the rest as a download', async ({ app }) => {
  await openFolder(app, 'bakery', ['public_html']);
  await app.press('index.html');
  await expect(app.text('Fresh bread daily.')).toBeVisible();
  await app.press('Back');
  await app.press('hero.png');
  await expect(app.heading('hero.png')).toBeVisible();
  await app.press('Back');
  await app.press('old-site.zip');
  await expect(app.text('This file cannot be shown here.')).toBeVisible();
  await expect(app.button('Download')).toBeEnabled();
});

test('order, hidden files and the filter decide what is shown and selected', async ({
  app,
  sandbox,
}) => {
  writeTree(sandbox.accounts.bakery, {
    'a/.env': { content: '22', daysOld: 3 },
    'a/Café 10': { content: '333', daysOld: 2 },
    'a/cafe 9': { content: '1', daysOld: 1 },
    'a/z/': {},
  });
  await openFolder(app, 'bakery', ['a']);
  for (const [option, ...names] of [
    ['A–Z', 'z', '.env', 'cafe 9', 'Café 10'],
    ['Largest first', 'z', 'Café 10', '.env', 'cafe 9'],
    ['Newest first', 'z', 'cafe 9', 'Café 10', '.env'],
    ['Show hidden files', 'z', 'cafe 9', 'Café 10'],
  ]) {
    await app.press('Options');
    await app.press(option);
    await app.press('Close');
    await expect.poll(() => namesShown(app)).toEqual(names);
  }
  await app.press('Search this folder');
  await app.fill('Search', 'CAFE');
  await app.press('Options');
  await app.press('Select');
  await app.press('Select all');
  await expect(app.heading('2 selected')).toBeVisible();
  await app.fill('Search', 'cafe 9');
  await expect(app.heading('1 selected')).toBeVisible();
});

test('a file’s path is copied, and it opens on the site that serves it', async ({
  app,
  sandbox,
  page,
  watch,
}) => {
  for (const site of sites(sandbox.accounts.bakery)) site.name = `${site.kind}.localhost`;
  sandbox.accounts.bakery.domain = 'main.localhost';
  watch.allow(/sub\.localhost/);
  await page.route(/^https:\/\/\w+\.localhost\//, (route) => route.fulfill({ body: 'Shop' }));
  await openFolder(app, 'bakery', ['public_html']);
  // The badge comes only after the domains have.
  await app.text('Protected').waitFor();
  await enter(app, 'shop');
  await choose(app, 'index.html', 'Copy path');
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '/public_html/shop/index.html',
  );
  await choose(app, 'index.html', 'Open in browser');
  await expect
    .poll(() => page.frames().map((frame) => frame.url()))
    .toContain('https://sub.localhost/index.html');
});

test('the route is switched from a failure, a hang or the options', async ({ app, sandbox }) => {
  const allow = sandbox.refuse('Fileman::list_files', 'The file manager is off.');
  await app.open('bakery', { fileRoute: 'panel' });
  await app.section('Files');
  await expect(app.text('The file manager is off.')).toBeVisible();
  await app.press('Use FTP instead');
  await expect(app.row('mail')).toBeVisible();
  await expect(app.text('Bakery site · FTPS')).toBeVisible();

  allow();
  await app.press('Options');
  await app.press('Panel');
  await expect(app.role('radio', 'Panel')).toBeChecked();
  await app.press('Close');
  await expect(app.text('Bakery site · Panel')).toBeVisible();

  sandbox.hold('Fileman::list_files');
  await enter(app, 'public_html');
  await app.press('Options');
  await app.press('FTPS');
  await app.press('Close');
  await expect(app.row('images')).toBeVisible();
});

test('a token without FTP uses the panel, and is told why FTP is out', async ({ app }) => {
  await openFolder(app, 'club', []);
  await expect(app.text('Club pages · Panel')).toBeVisible();
  await app.press('Options');
  await app.press('FTPS');
  await expect(app.role('alert')).toContainText('An API token does not work for FTP.');
  await expect(app.role('radio', 'Panel')).toBeChecked();
});

test('plain FTP is named in the header', async ({ app }) => {
  await openFolder(app, 'bakery', [], { ftpTls: false });
  await expect(app.text('Bakery site · Plain FTP')).toBeVisible();
});

test('with the panel down, FTP alone still deletes', async ({ app, sandbox }) => {
  sandbox.answerAs('serverError');
  await app.seed('photos');
  await app.start();
  await app.press('Photo shop');
  await app.fill('Password', sandbox.accounts.photos.password);
  await app.press('Sign in');
  await app.press(/Open files/i);
  await enter(app, 'public_html');
  await app.press('Actions for error_log');
  await expect(app.button('Rename')).toBeVisible();
  await expect(app.button('Compress')).toBeHidden();
  await app.press('Delete');
  await app.heading('Delete error_log?').waitFor();
  await app.press('Delete');
  await expect(app.text('Deleted error_log')).toBeVisible();
  expect(diskOf(sandbox, 'photos').has('public_html/error_log')).toBe(false);
});

test('offline, visited folders still open and changes are off', async ({ app }) => {
  await openFolder(app, 'bakery', ['public_html']);
  await app.press('Back');
  await app.setOffline(true);
  await enter(app, 'public_html');
  await expect(app.button('Add')).toBeDisabled();
  await app.press('Actions for index.html');
  await expect(app.button('Delete')).toBeDisabled();
  await expect(app.button('Copy path')).toBeEnabled();
});

test('of 10,000 entries only the visible rows are mounted', async ({ app }) => {
  await openFolder(app, 'agency', ['public_html', 'cache'], { fileRoute: 'panel' });
  await expect(app.text('10,000 items')).toBeVisible();
  await app.row('page-1.html').hover();
  await app.page.mouse.wheel(0, 400_000);
  await expect(app.row(/^page-\d{4}\.html/).first()).toBeVisible();
  expect(await menus(app).count()).toBeLessThan(40);
  await app.press('Search this folder');
  await app.fill('Search', '9999');
  await expect.poll(() => namesShown(app)).toEqual(['page-9999.html']);
});

test('a listing that the server cut says so', async ({ app, sandbox }) => {
  test.skip(availableFtpServers()[0] !== 'pure-ftpd', 'only Pure-FTPd cuts listings');
  writeTree(sandbox.accounts.agency, { 'public_html/cache/one-more.html': '' });
  await openFolder(app, 'agency', ['public_html', 'cache']);
  await expect(app.text('Not everything is shown')).toBeVisible();
});
