import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { accountState, type SandboxAccount } from '../account';
import { type Tree, writeTree } from '../disk';
import { call, defineModule } from '../module';

const feature = 'backup';
const RUNS_FOR_MS = 60_000;

export const backupJobs = accountState(() => ({
  /** By file name. Any other archive is complete. */
  unfinished: new Map<string, { status: string; until: number }>(),
  /** Backups to other servers are only noted here. Nothing is dialled. */
  sent: [] as Record<string, string | undefined>[],
}));

const archiveName = ({ username }: SandboxAccount, daysOld: number) =>
  `backup-${format(subDays(new Date(), daysOld), 'M.d.yyyy_HH-mm-ss')}_${username}.tar.gz`;

const archive = (account: SandboxAccount, daysOld: number, megabytes: number): Tree => ({
  [archiveName(account, daysOld)]: { megabytes, daysOld, mode: 0o600 },
});

export const weeklyArchives = (account: SandboxAccount, count: number): Tree =>
  Object.assign({}, ...Array.from({ length: count }, (_, n) => archive(account, 7 * n + 2, 4)));

const toRemote = (protocol: string, ownParams: string[]) =>
  call({
    feature,
    required: ['host', 'username', 'password'],
    optional: ['port', 'directory', 'email', 'homedir', ...ownParams],
    run(account, params) {
      backupJobs(account).sent.push({ protocol, ...params });
      return { pid: '20417' };
    },
  });

export default defineModule({
  files(account) {
    if (account.username === 'agency') return weeklyArchives(account, 24);
    if (account.username !== 'bakery') return {};
    return { ...archive(account, 290, 14.6), ...archive(account, 395, 11.2) };
  },
  uapi: {
    'Backup::fullbackup_to_homedir': call({
      feature,
      optional: ['email', 'homedir'],
      run(account) {
        const name = archiveName(account, 0);
        writeTree(account, { [name]: { megabytes: 18, mode: 0o600 } });
        const until = Date.now() + RUNS_FOR_MS;
        backupJobs(account).unfinished.set(name, { status: 'inprogress', until });
        return { pid: '20416' };
      },
    }),
    'Backup::fullbackup_to_ftp': toRemote('ftp', ['variant']),
    'Backup::fullbackup_to_scp_with_password': toRemote('scp', []),
  },
  api2: {
    'Backups::listfullbackups': call({
      feature,
      run: (account) =>
        readdirSync(account.folder)
          .filter((file) => /^backup-.*\.tar\.gz$/.test(file))
          .map((file) => {
            const { mtime } = statSync(join(account.folder, file));
            const job = backupJobs(account).unfinished.get(file);
            return {
              file,
              time: String(Math.floor(mtime.getTime() / 1000)),
              localtime: format(mtime, 'EEE MMM d HH:mm:ss yyyy'),
              status: job && Date.now() < job.until ? job.status : 'complete',
            };
          }),
    }),
  },
});
