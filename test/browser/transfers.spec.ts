import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { writeTree } from '@dev/sandbox/disk';

import { choose, diskOf, openFolder, uploadFiles } from './support/fileManager';
import { expect, test } from './support/fixtures';

const UPLOAD = 'Fileman::upload_files';
const onPanel = { fileRoute: 'panel' } as const;

test.beforeEach(({ sandbox }) => writeTree(sandbox.accounts.bakery, { 'a/menu.txt': 'old' }));

for (const fileRoute of ['ftp', 'panel'] as const) {
  test.describe(`over ${fileRoute}`, () => {
    test.skip(({ sandbox }) => fileRoute === 'ftp' && !sandbox.ftpPort, 'needs an FTP server');

    test('files go up and come down byte for byte', async ({ app, page, sandbox }) => {
      const disk = diskOf(sandbox);
      const bytes = randomBytes(1_000_003);
      await openFolder(app, 'bakery', ['a'], { fileRoute });
      await uploadFiles(app, { 'carta ñ.pdf': bytes, 'empty.txt': '' });
      await expect(app.text('Uploaded 2 files')).toBeVisible();
      const photo = fs.readFileSync(disk.at('public_html/hero.png'));
      await uploadFiles(app, { 'cake.png': photo }, 'Upload photos or videos');
      await expect(app.row('cake.png')).toBeVisible();
      expect(disk.names('a')).toEqual(['cake.png', 'carta ñ.pdf', 'empty.txt', 'menu.txt']);

      await choose(app, 'carta ñ.pdf', 'Download');
      const [saved] = await Promise.all([
        page.waitForEvent('download'),
        app.press('Save or share carta ñ.pdf'),
      ]);
      expect(fs.readFileSync(await saved.path()).equals(bytes)).toBe(true);
    });

    test('an upload asks before it replaces, even a file not yet listed', async ({
      app,
      sandbox,
    }) => {
      const disk = diskOf(sandbox);
      await openFolder(app, 'bakery', ['a'], { fileRoute });
      writeTree(sandbox.accounts.bakery, { 'a/late.txt': 'theirs' });
      await uploadFiles(app, { 'menu.txt': 'new', 'late.txt': 'ours' });
      await app.press('Skip');
      await app.press('1 transfer failed');
      expect([disk.text('a/menu.txt'), disk.text('a/late.txt')]).toEqual(['old', 'theirs']);

      await app.press('Try late.txt again');
      await app.press('Replace');
      await expect(app.text('Uploaded late.txt')).toBeVisible();
      await uploadFiles(app, { 'menu.txt': 'new' });
      await app.press('Replace');
      await expect(app.text('Uploaded menu.txt')).toBeVisible();
      expect([disk.text('a/menu.txt'), disk.text('a/late.txt')]).toEqual(['new', 'ours']);
    });
  });
}

test('a transfer goes on behind other screens, and leaving asks first', async ({
  app,
  sandbox,
}) => {
  const sending = sandbox.hold(UPLOAD);
  await openFolder(app, 'bakery', [], onPanel);
  await uploadFiles(app, { 'notes.txt': 'text' });
  await expect(app.text('Uploading notes.txt')).toBeVisible();
  await app.press('Back');
  await app.heading('Manage').waitFor();
  await app.press('Back');
  await expect(app.heading('Stop 1 transfer?')).toBeVisible();
  await app.press('Stay');
  sending.release();
  await expect(app.text('Uploaded notes.txt')).toBeVisible();
  expect(diskOf(sandbox).text('notes.txt')).toBe('text');
});

test('an unsaved download is asked about, and ends with the visit', async ({ app }) => {
  await openFolder(app, 'bakery', ['a'], onPanel);
  await choose(app, 'menu.txt', 'Download');
  await expect(app.text('menu.txt is ready')).toBeVisible();
  await app.press('Home');
  await app.press('Back');
  await app.heading('Manage').waitFor();
  await app.press('Back');
  await expect(app.heading('Leave 1 download unsaved?')).toBeVisible();
  await app.press('Leave');
  await app.press('Bakery site');
  await app.section('Files');
  await app.button('Add').waitFor();
  await expect(app.text('menu.txt is ready')).toBeHidden();
});

test('a cancelled upload leaves the original, and nothing else', async ({ app, sandbox }) => {
  const disk = diskOf(sandbox);
  await openFolder(app, 'bakery', ['a'], onPanel);
  const sending = sandbox.hold(UPLOAD);
  await uploadFiles(app, { 'menu.txt': 'new' });
  await app.press('Replace');
  await sending.arrived;
  const verifying = sandbox.hold('Fileman::get_file_information');
  sending.release();
  await verifying.arrived;
  expect(disk.names('a')).toHaveLength(2);

  await app.press('Uploading menu.txt');
  await app.press('Cancel menu.txt');
  verifying.release();
  await expect.poll(() => disk.names('a')).toEqual(['menu.txt']);
  expect(disk.text('a/menu.txt')).toBe('old');
});

test('nothing starts by itself after being offline', async ({ app, sandbox }) => {
  const disk = diskOf(sandbox);
  const names = ['1', '2', '3', '4', '5'];
  await openFolder(app, 'bakery', ['a'], onPanel);
  const looking = sandbox.hold('Fileman::get_file_information');
  await uploadFiles(app, Object.fromEntries(names.map((name) => [name, name])));
  await looking.arrived;
  await app.setOffline(true);
  await app.press('5 transfers failed');
  await expect(app.button('Try all again')).toBeDisabled();
  looking.release();
  await app.setOffline(false);
  await expect(app.button('Try all again')).toBeEnabled();
  await expect(app.button(/^Try \d again$/)).toHaveCount(5);
  expect(disk.names('a')).toEqual(['menu.txt']);

  await app.press('Try all again');
  await expect(app.text('Uploaded 5 files')).toBeVisible();
  expect(disk.names('a')).toEqual([...names, 'menu.txt']);
});

test.describe('behind a firewall', () => {
  let allowsPort;
  test.beforeEach(({ sandbox }) => {
    ({ allowsPort } = sandbox);
    sandbox.allowsPort = (port) => [sandbox.panelPort, sandbox.ftpPort].includes(port);
  });
  test.afterEach(({ sandbox }) => void Object.assign(sandbox, { allowsPort }));

  test('a blocked data connection names passive mode and offers the panel', async ({
    app,
    sandbox,
  }) => {
    test.skip(!sandbox.ftpPort, 'needs an FTP server');
    await openFolder(app, 'bakery', ['a']);
    await choose(app, 'menu.txt', 'Download');
    await app.press('1 transfer failed');
    await expect(app.text('Try turning passive mode off').first()).toBeVisible();
    await app.press('Use the panel instead');
    await expect(app.button('Save or share menu.txt')).toBeVisible();
  });
});
