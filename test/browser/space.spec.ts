import { rmSync } from 'node:fs';

import { writeTree } from '@dev/sandbox/disk';

import type { App } from './support/app';
import { choose, diskOf } from './support/fileManager';
import { expect, test } from './support/fixtures';
import { openFreeUpSpace, scanHomeOnly } from './support/freeUpSpace';

const BACKUP = 'backup-11.2.2026_03-10-44_photos.tar.gz';

async function askToEmpty(app: App, folder: string) {
  await app.press('Folders');
  await app.press(folder);
  await app.press('Empty this folder');
}

for (const fileRoute of ['ftp', 'panel'] as const) {
  test(`deleting over ${fileRoute} brings an account back under quota`, async ({
    app,
    sandbox,
  }) => {
    await app.open('photos', { fileRoute });
    await openFreeUpSpace(app);
    await expect(app.text('Backups 3.2 GB')).toBeVisible();
    await app.press(BACKUP);
    await app.press('error_log');
    await app.press('Delete 2 files · frees 3.8 GB');
    await app.press('Delete');
    await expect(app.text('Back under quota')).toBeVisible();
    await expect(app.text('Backups 0 B')).toBeVisible();
    await expect(app.row(BACKUP)).toHaveCount(0);
    const paths = [BACKUP, 'public_html/error_log', 'public_html/uploads/raw-export.zip'];
    expect(paths.map(diskOf(sandbox, 'photos').has)).toEqual([false, false, true]);
  });

  test(`emptying over ${fileRoute} needs the name, and follows no link`, async ({
    app,
    sandbox,
  }) => {
    const { bakery } = sandbox.accounts;
    writeTree(bakery, {
      'cache/a.bin': { megabytes: 900 },
      'cache/deep/b.bin': { megabytes: 100 },
      'cache/site': { linkTo: '../public_html' },
    });
    await app.open('bakery', { fileRoute });
    await openFreeUpSpace(app);
    await askToEmpty(app, 'cache');
    await expect(app.text(/^2 files and \d folder/)).toBeVisible();
    await app.fill('Type “cache” to confirm', 'Cache');
    await expect(app.button('Empty folder')).toBeDisabled();
    await app.fill('Type “cache” to confirm', 'cache ');
    await app.press('Empty folder');
    await expect(app.text('Emptied cache · freed 1,000 MB')).toBeVisible();
    await expect(app.row('cache').or(app.row('deep'))).toHaveCount(0);
    expect(diskOf(sandbox, 'bakery').names('cache')).toEqual([]);
    expect(diskOf(sandbox, 'bakery').has('public_html/index.html')).toBe(true);
  });
}

test('with the panel down, FTP alone scans, warns and deletes', async ({ app, sandbox }) => {
  sandbox.answerAs('serverError');
  await app.seed('photos');
  await app.start();
  await app.press('Photo shop');
  await app.fill('Password', sandbox.accounts.photos.password);
  await app.press('Sign in');
  await app.press('Open Files over FTP');
  await app.press('Options');
  await app.press('Free up space');
  await askToEmpty(app, 'galleries');
  await expect(app.text('A website may be in here')).toBeVisible();
  await app.fill('Type “galleries” to confirm', 'galleries');
  await app.press('Empty folder');
  await app.text('Emptied galleries').waitFor();
  expect(diskOf(sandbox, 'photos').has('public_html/galleries/album-1.zip')).toBe(false);
  await askToEmpty(app, 'public_html');
  await expect(app.text('This takes a website down')).toBeVisible();
});

test('rows keep their places once touched', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.club, { 'a.zip': { megabytes: 9 }, 'b.zip': { megabytes: 8 } });
  await app.open('club');
  const goOn = await scanHomeOnly(app, sandbox);
  await app.press('a.zip');
  const topOf = async (name: string) => (await app.row(name).boundingBox())!.y;
  const first = await topOf('a.zip');
  goOn();
  await app.button('Scan again').waitFor();
  expect(await topOf('a.zip')).toBe(first);
  await app.press('Larger ones found · sort again');
  await expect.poll(() => topOf('2026.zip')).toBe(first);
  await expect(app.row('a.zip')).toBeChecked();
});

test('a stopped scan keeps what it found, and can be run again', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.club, { 'a.zip': { megabytes: 9 } });
  await app.open('club');
  const goOn = await scanHomeOnly(app, sandbox);
  await app.row('a.zip').waitFor();
  await app.press('Stop scanning');
  await expect(app.text('Scan stopped')).toBeVisible();
  goOn();
  await expect(app.row('a.zip')).toBeVisible();
  await app.press('Scan again');
  await expect(app.row('2026.zip')).toBeVisible();
});

test('a delete that partly fails names the item and the reason', async ({ app, sandbox }) => {
  await app.open('photos');
  await openFreeUpSpace(app);
  await app.press(BACKUP);
  await app.press('raw-export.zip');
  rmSync(diskOf(sandbox, 'photos').at(BACKUP));
  await app.press(/^Delete 2 files/);
  await app.press('Delete');
  const report = app.page.getByRole('dialog', { name: '1 item was not deleted' });
  await expect(report).toContainText('1 deleted · freed 1.4 GB');
  await expect(report).toContainText(`${BACKUP} is no longer there.`);
});

test('emptying can be stopped', async ({ app, sandbox }) => {
  const { club } = sandbox.accounts;
  writeTree(club, Object.fromEntries(Array.from({ length: 300 }, (_, n) => [`tmp/${n}`, 'x'])));
  await app.open('club');
  await openFreeUpSpace(app);
  await app.press('Most files');
  await app.press('tmp');
  await app.press('Empty this folder');
  await app.fill('Type “tmp” to confirm', 'tmp');
  const deleting = sandbox.hold('Fileman::fileop');
  await app.press('Empty folder');
  await deleting.arrived;
  await app.press('Stop');
  deleting.release();
  await expect(app.text('Stopped after 250 items')).toBeVisible();
  expect(diskOf(sandbox, 'club').names('tmp')).toHaveLength(50);
});

test('mail leads to the mailboxes, and a folder opens in Files', async ({ app }) => {
  await app.open('bakery');
  await openFreeUpSpace(app);
  await app.press('Mail');
  await expect(app.row('orders@example.com')).toBeVisible();
  await app.press('Back');
  await app.press('Folders');
  await app.press('logs');
  await app.press('Open in Files');
  await expect(app.row('example.com-Dec-2026.gz')).toBeVisible();
});

test('a file renamed in Files is ranked under its new name', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, { 'exports/old.zip': { megabytes: 3000 } });
  await app.open('bakery');
  await openFreeUpSpace(app);
  await app.press('Folders');
  await app.press('exports');
  await app.press('Open in Files');
  await choose(app, 'old.zip', 'Rename');
  await app.fill('Name', 'kept.zip');
  await app.press('Rename');
  await app.row('kept.zip').waitFor();
  await app.press('Back');
  await app.press('Largest files');
  await expect(app.row('kept.zip')).toBeVisible();
  await expect(app.row('old.zip')).toHaveCount(0);
});
