import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { writeTree } from '@dev/sandbox/disk';
import { openFreeUpSpace, scanHomeOnly } from '@test/browser/support/freeUpSpace';

import { test } from './support/fixtures';

test('an account over its quota', async ({ app, shot }) => {
  await app.open('photos');
  await openFreeUpSpace(app);
  await app.button('Scan again').waitFor();
  await app.press('backup-11.2.2026_03-10-44_photos.tar.gz');
  await app.press('raw-export.zip');
  await shot('selected');
  await app.press('Delete 2 files · frees 4.6 GB');
  await shot('confirm');
  await app.press('Delete');
  await app.press('Folders');
  await shot('folders');
  await app.press('public_html');
  await app.press('Empty this folder');
  await app.fill('Type “public_html” to confirm', 'public');
  await shot('empty-a-site');
  await app.press('Close');
  await app.press('Most files');
  await app.setOffline(true);
  await shot('offline');
});

test('a scan and a delete under way', async ({ app, sandbox, shot }) => {
  const long = `${'minutes-of-the-annual-general-meeting-'.repeat(3)}2026.pdf`;
  const { club } = sandbox.accounts;
  writeTree(club, { [long]: { megabytes: 40 }, 'routes.zip': { megabytes: 12 } });
  await app.open('club');
  const goOn = await scanHomeOnly(app, sandbox);
  await app.press(long);
  await app.press('routes.zip');
  await shot('scanning');
  goOn();
  await app.button('Scan again').waitFor();
  await shot('held');
  rmSync(join(club.folder, long));
  await app.press('Delete 2 files · frees 52 MB');
  await app.press('Delete');
  await app.heading('1 item was not deleted').waitFor();
  await shot('partly-failed');
  await app.press('Close');
  await app.press('Folders');
  await app.press('newsletters');
  await app.press('Empty this folder');
  await app.fill('Type “newsletters” to confirm', 'newsletters');
  await app.button('Empty folder').click({ trial: true });
  sandbox.hold('Fileman::list_files');
  await app.press('Empty folder');
  await shot('emptying');
});

test('nothing to show', async ({ app, sandbox, shot }) => {
  await app.open('fresh', { fileRoute: 'panel' });
  const undo = sandbox.refuse('Fileman::list_files', 'The disk is being checked.');
  await openFreeUpSpace(app);
  await app.button('Try again').waitFor();
  await shot('failed');
  undo();
  await app.press('Try again');
  await app.button('Scan again').waitFor();
  await shot('empty');
});
