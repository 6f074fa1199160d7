import { writeTree } from '@dev/sandbox/disk';

import { choose, diskOf, enter, openFolder } from './support/fileManager';
import { expect, test } from './support/fixtures';

for (const fileRoute of ['ftp', 'panel'] as const) {
  test.describe(`over ${fileRoute}`, () => {
    test.skip(({ sandbox }) => fileRoute === 'ftp' && !sandbox.ftpPort, 'needs an FTP server');

    test('acceptance 6: a file is deleted over quota, and the disk bar drops', async ({
      app,
      sandbox,
    }) => {
      await app.open('photos', { fileRoute });
      const bar = app.role('progressbar', 'Disk');
      await expect(bar).toHaveAttribute('aria-valuenow', '100');
      await app.section('Files');
      await expect(
        app.text(`Photo shop · ${fileRoute === 'ftp' ? 'FTPS' : 'Panel'}`),
      ).toBeVisible();

      const backup = 'backup-11.2.2026_03-10-44_photos.tar.gz';
      await choose(app, backup, 'Delete');
      await app.press('Delete');
      await expect(app.text(`Deleted ${backup}`)).toBeVisible();
      await expect(app.row(backup)).toBeHidden();
      expect(diskOf(sandbox, 'photos').has(backup)).toBe(false);

      await app.press('Back');
      await expect(bar).toHaveAttribute('aria-valuenow', /^7\d$/);
      await expect(app.text('Over quota')).toBeHidden();
    });

    test('acceptance 7: a folder is deleted only once it is empty', async ({ app, sandbox }) => {
      const disk = diskOf(sandbox);
      await openFolder(app, 'bakery', ['public_html'], { fileRoute });
      await choose(app, 'images', 'Delete');
      await app.press('Delete');
      await expect(app.heading('Folder is not empty')).toBeVisible();
      await app.press('Close');
      expect(disk.names('public_html/images')).toHaveLength(2);

      await enter(app, 'images');
      await app.row('shopfront.png').hover();
      await app.page.mouse.down();
      await expect(app.heading('1 selected')).toBeVisible();
      await app.page.mouse.up();
      await app.press('café menu.png');
      await app.press('Delete');
      await expect(app.heading('Delete 2 items?')).toBeVisible();
      await app.press('Delete');
      await expect(app.heading('This folder is empty')).toBeVisible();

      await app.press('public_html');
      await choose(app, 'images', 'Delete');
      await app.press('Delete');
      await expect(app.text('Deleted images')).toBeVisible();
      await expect(app.row('images')).toBeHidden();
      expect(disk.has('public_html/images')).toBe(false);
    });

    test('acceptance 8: the checkboxes set 0644, in step with the digits', async ({
      app,
      sandbox,
    }) => {
      writeTree(sandbox.accounts.bakery, { 'public_html/index.html': { mode: 0o700 } });
      await openFolder(app, 'bakery', ['public_html'], { fileRoute });
      await expect(app.row('index.html')).toContainText('0700');
      await choose(app, 'index.html', 'Permissions');

      await app.fill('Octal value', '688');
      await app.press('Save');
      await expect(app.role('alert')).toContainText('three digits from 0 to 7');
      await app.fill('Octal value', '0710');
      await expect(app.role('checkbox', 'Group: Execute')).toBeChecked();

      for (const box of ['Owner: Execute', 'Group: Execute', 'Group: Read', 'Others: Read'])
        await app.press(box);
      await expect(app.field('Octal value')).toHaveValue('644');
      await app.press('Save');
      await expect(app.row('index.html')).toContainText('0644');
      expect(diskOf(sandbox).mode('public_html/index.html')).toBe('644');
    });

    test('a new name or a rename never replaces a file unasked', async ({ app, sandbox }) => {
      const disk = diskOf(sandbox);
      writeTree(sandbox.accounts.bakery, { 'a/old.txt': 'old', 'a/new.txt': 'new' });
      await openFolder(app, 'bakery', ['a'], { fileRoute });
      await app.press('Add');
      await app.press('New file');
      for (const [name, error] of [
        ['old.txt', 'old.txt already exists.'],
        ['b/c', 'cannot hold a slash'],
      ]) {
        await app.fill('Name', name);
        await app.press('Create');
        await expect(app.role('alert')).toContainText(error);
      }
      await app.fill('Name', 'Año 100%.txt');
      await app.press('Create');
      await expect(app.row('Año 100%.txt')).toContainText('0 B');

      await app.press('Add');
      await app.press('New folder');
      await app.fill('Name', 'drafts');
      await app.press('Create');
      await expect(app.row('drafts')).toContainText('0755');

      await choose(app, 'new.txt', 'Rename');
      await app.fill('Name', 'old.txt');
      await app.press('Rename');
      await app.press('Skip');
      await expect(app.role('alert')).toHaveText('old.txt already exists.');
      expect(disk.text('a/old.txt')).toBe('old');
      await app.press('Rename');
      await app.press('Replace');
      await expect(app.text('3 items')).toBeVisible();
      expect(disk.text('a/old.txt')).toBe('new');
      expect(disk.names('a')).toEqual(['Año 100%.txt', 'drafts', 'old.txt']);
    });

    test('a move goes to a typed or picked folder, and says what stayed', async ({
      app,
      sandbox,
    }) => {
      const disk = diskOf(sandbox);
      const many = Array.from({ length: 20 }, (_, n) => [`a/file-${n}`, `text ${n}`]);
      writeTree(sandbox.accounts.bakery, { ...Object.fromEntries(many), 'a/into/file-2': 'kept' });
      await openFolder(app, 'bakery', ['a'], { fileRoute });

      await choose(app, 'file-0', 'Move');
      for (const [folder, error] of [
        ['/a/', 'Choose another folder.'],
        ['../..', 'leads out of'],
        ['/nowhere', 'nowhere'],
      ]) {
        await app.fill('To folder', folder);
        await app.press('Move');
        await expect(app.role('alert')).toContainText(error);
      }
      await app.fill('To folder', '../tmp/');
      await app.press('Move');
      await expect(app.text('Moved file-0')).toBeVisible();
      expect(disk.text('tmp/file-0')).toBe('text 0');

      await choose(app, 'file-1', 'Select');
      await app.press('Select all');
      await app.press('Move');
      await app.press('Browse');
      await enter(app, 'into');
      await app.press('Choose this folder');
      await app.press('Move');
      await app.press('Skip');
      await expect(app.heading('2 items were not moved')).toBeVisible();
      await expect(app.text('into cannot go inside itself.')).toBeVisible();
      expect(disk.names('a')).toEqual(['file-2', 'into']);
      for (let n = 1; n < 20; n++)
        expect(disk.text(`a/into/file-${n}`)).toBe(n === 2 ? 'kept' : `text ${n}`);
    });

    test('copy, compress and extract', async ({ app, sandbox }) => {
      const disk = diskOf(sandbox);
      writeTree(sandbox.accounts.bakery, { 'a/config.php': 'settings' });
      await openFolder(app, 'bakery', ['a'], { fileRoute });
      await choose(app, 'config.php', 'Copy');
      await app.press('Copy');

      for (const [job, folder, done] of [
        ['Copy', '/tmp', 'Copied 2 items'],
        ['Compress', '/a', 'Created archive.zip'],
      ]) {
        await choose(app, 'config-copy.php', 'Select');
        await app.press('config.php');
        await app.press(job);
        await app.fill('To folder', folder);
        await app.press(job);
        await expect(app.text(done)).toBeVisible();
      }
      await app.press('archive.zip');
      await app.press('Extract');
      await app.fill('Into a new folder named', 'unpacked');
      await app.press('Extract');
      await expect(app.row('unpacked')).toBeVisible();
      expect(disk.names('a/unpacked')).toEqual(['config-copy.php', 'config.php']);
      expect(disk.text('tmp/config-copy.php')).toBe('settings');
    });
  });
}
