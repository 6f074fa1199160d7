import { backupJobs, weeklyArchives } from '@dev/sandbox/calls/backups';
import { writeTree } from '@dev/sandbox/disk';

import { test } from './support/fixtures';

test('backups', async ({ app, sandbox, shot }) => {
  const { bakery } = sandbox.accounts;
  const archives = weeklyArchives(bakery, 2);
  writeTree(bakery, archives);
  Object.keys(archives).forEach((file, n) =>
    backupJobs(bakery).unfinished.set(file, {
      status: n ? 'timeout' : 'inprogress',
      until: Infinity,
    }),
  );
  await app.open('bakery');
  await app.section('Backups');
  await app.text('In progress').click();
  await shot('running');
  await app.press('Close');
  await app.text('11.2 MB').click();
  await shot('actions');
  await app.press('Download');
  await app.button(/Save or share .*/).waitFor();
  await shot('list');
  await app.text('14.6 MB').click();
  await app.press('Delete');
  await shot('delete');
  await app.press('Cancel');
  await app.press('New backup');
  await shot('new');
  await app.press('Start backup now');
  await shot('new-no-room');
  await app.press('Cancel');
  await app.press('SFTP');
  await app.press('Start backup now');
  await shot('new-sftp-errors');
});
