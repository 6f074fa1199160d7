import { existsSync, readFileSync } from 'node:fs';

import { backupJobs } from '@dev/sandbox/calls/backups';
import { writeTree } from '@dev/sandbox/disk';

import { expect, test } from './support/fixtures';

const ARCHIVE = 'backup-11.2.2026_03-10-44_photos.tar.gz';
const backupRow = (app) => app.button(/.*\.tar\.gz/);

async function openBackups(app, account) {
  await app.open(account);
  await app.section('Backups');
}

async function deleteArchive(app, status) {
  await backupRow(app).filter({ hasText: status }).click();
  await app.press('Delete');
  await app.heading(`Delete ${ARCHIVE}?`).waitFor();
  await app.press('Delete');
  await expect(app.heading('No backups on the server')).toBeVisible();
}

test('a home backup is watched until it ends, and is untouchable till then', async ({
  app,
  sandbox,
}) => {
  const { unfinished } = backupJobs(sandbox.accounts.fresh);
  await openBackups(app, 'fresh');
  await app.press('New backup');
  await app.press('Start backup now');
  await expect(backupRow(app)).toContainText('In progress');
  expect(unfinished.size).toBe(1);
  await backupRow(app).click();
  await expect(app.text('It is still being written.')).toBeVisible();
  await expect(app.button(/Delete|Download/)).toHaveCount(0);
  await app.press('Close');

  unfinished.clear();
  await expect(backupRow(app)).toContainText('Complete');
});

for (const [destination, expected] of [
  ['FTP', { protocol: 'ftp', port: '21', variant: 'passive' }],
  ['SFTP', { protocol: 'scp', port: '22' }],
  ['SCP', { protocol: 'scp', port: '22' }],
]) {
  test(`a backup goes by ${destination}, and its password is not kept`, async ({
    app,
    sandbox,
  }) => {
    await openBackups(app, 'bakery');
    await app.press('New backup');
    await app.press(destination);
    await app.press('Start backup now');
    await expect(app.role('alert')).toHaveCount(3);

    await app.fill('Remote host', ' LocalHost');
    await app.fill('Username', 'vault');
    await app.fill('Password', ' far+away&1 ');
    await app.fill('Remote folder', 'sites/bakery');
    await app.fill('Notify by email', 'Owner@example.org');
    await app.press('Start backup now');
    await expect(app.text('It goes to localhost when ready.')).toBeVisible();
    expect(backupJobs(sandbox.accounts.bakery).sent).toEqual([
      {
        ...expected,
        host: 'localhost',
        username: 'vault',
        password: ' far+away&1 ',
        directory: 'sites/bakery',
        email: 'owner@example.org',
        homedir: 'include',
      },
    ]);
    expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('far+away');
  });
}

test('a home backup that will not fit starts only after a warning', async ({ app, sandbox }) => {
  const { unfinished } = backupJobs(sandbox.accounts.photos);
  await openBackups(app, 'photos');
  await app.press('New backup');
  await app.press('Start backup now');
  await expect(app.heading('This backup may not fit')).toBeVisible();
  await app.press('Cancel');
  await app.press('Start backup now');
  expect(unfinished.size).toBe(0);
  await app.press('Start anyway');
  await expect(app.text('Backup started')).toBeVisible();
  expect(unfinished.size).toBe(1);
});

test('over quota a backup is deleted once it has timed out, not while written', async ({
  app,
  sandbox,
}) => {
  const { photos } = sandbox.accounts;
  const mark = (status) => backupJobs(photos).unfinished.set(ARCHIVE, { status, until: Infinity });
  await openBackups(app, 'photos');
  await backupRow(app).click();
  await app.press('Delete');
  await expect(app.heading(`Delete ${ARCHIVE}?`)).toBeVisible();
  mark('inprogress');
  await app.press('Delete');
  await expect(app.role('alert')).toContainText('is still being written');
  expect(existsSync(`${photos.folder}/${ARCHIVE}`)).toBe(true);

  mark('timeout');
  await app.press('Cancel');
  await deleteArchive(app, 'Failed');
  expect(existsSync(`${photos.folder}/${ARCHIVE}`)).toBe(false);
  await app.press('Back');
  await app.heading('Manage').waitFor();
  await expect(app.text('Over quota')).toBeHidden();
});

test('a download is whole, and can be saved after its backup is deleted', async ({
  app,
  sandbox,
}) => {
  const content = Buffer.from(Array.from({ length: 70_000 }, (_, n) => n % 251));
  writeTree(sandbox.accounts.fresh, { [ARCHIVE]: { content } });
  await openBackups(app, 'fresh');
  await backupRow(app).click();
  await app.press('Download');
  await app.button(`Save or share ${ARCHIVE}`).waitFor();
  await deleteArchive(app, 'Complete');
  const saved = app.page.waitForEvent('download');
  await app.press(`Save or share ${ARCHIVE}`);
  expect(readFileSync(await (await saved).path()).equals(content)).toBe(true);
});
