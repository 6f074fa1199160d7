import { backupForm, lackOfRoom, portFor } from '@/domain/backup';
import { listBackups, requireNotRunning, startBackup } from '@/services/panel/backups';
import { backupJobs } from '@dev/sandbox/calls/backups';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const MB = 1024 ** 2;
const file = 'backup-11.2.2026_03-10-44_photos.tar.gz';
const remote = { host: 'LocalHost ', port: '2222', user: 'vault', password: ' p+q&r 1 ' };
const request = (destination: string, changes = {}) =>
  backupForm.parse({ destination, ...remote, directory: '', email: '', ...changes });

test('sizes come from the home folder, and the list does without them', async () => {
  const { panel } = connect('photos');
  expect(await listBackups(panel)).toEqual([
    { file, createdAt: expect.any(Date), sizeBytes: 3277 * MB, status: 'complete' },
  ]);
  sandbox.switchOff('filemanager');
  expect(await listBackups(panel)).toMatchObject([{ file, sizeBytes: null }]);
});

test.each([
  ['inprogress', 'in_progress', 'backupRunning'],
  ['compressing', 'in_progress', 'backupRunning'],
  ['timeout', 'failed', undefined],
  ['failed', 'failed', undefined],
])('a backup marked %s is %s', async (word, status, objection) => {
  const { panel } = connect('photos');
  backupJobs(sandbox.accounts.photos).unfinished.set(file, { status: word, until: Infinity });
  expect(await listBackups(panel)).toMatchObject([{ status }]);
  expect(await requireNotRunning(panel, file).catch(({ kind }) => kind)).toBe(objection);
});

test('a home backup sends nothing that was typed for another server', async () => {
  await startBackup(connect().panel, request('homedir', { port: 'x' }));
  expect(sent('Backup::fullbackup_to_homedir')).toEqual([{ homedir: 'include' }]);
});

test('a refusal never repeats the remote password', async () => {
  sandbox.refuse('Backup::fullbackup_to_ftp', `Login vault:${remote.password} failed.`);
  await expect(startBackup(connect().panel, request('ftp'))).rejects.toThrow(
    'Login vault:•••••• failed.',
  );
});

test('only a default port follows the destination', () => {
  expect([portFor('ftp', ''), portFor('sftp', '21'), portFor('ftp', '2222')]).toEqual([
    '21',
    '22',
    '2222',
  ]);
});

test.each([
  [400, 1000, 0, null],
  [600, 1000, 0, { neededMB: 600, freeMB: 400 }],
  [600, 1000, 300, null],
  [1100, 1000, 300, { neededMB: 800, freeMB: 0 }],
  [9000, null, 0, null],
])('%d MB of %s, with %d in backups, lacks %j', (diskUsedMB, diskLimitMB, earlier, lack) => {
  expect(lackOfRoom({ diskUsedMB, diskLimitMB }, [{ sizeBytes: earlier * MB }])).toEqual(lack);
});

testWithEvidence('reads a real server’s backups, newest first', async () => {
  const panel = replay({ 'Backups::listfullbackups': 'Backups.listfullbackups' });
  expect(await listBackups(panel)).toMatchObject([
    { file: 'backup-9.26.2012_14-21-50_exampleu.tar.gz', createdAt: new Date(1348687310_000) },
    { file: 'backup-9.26.2012_14-21-14_exampleu.tar.gz', status: 'complete' },
  ]);
});
