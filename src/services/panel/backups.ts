import { z } from 'zod';

import type { Backup, BackupRequest } from '@/domain/backup';
import { Failure } from '@/domain/failure';
import { isEntryName } from '@/domain/remotePath';

import { api2, uapi } from './call';
import { type PanelClient, unlessRefused } from './client';
import { listFiles } from './fileman';
import { text, unixTime } from './values';

/** A word that we do not know counts as running, which keeps that backup from being deleted. */
function statusOf(word: string): Backup['status'] {
  if (word === 'complete') return 'complete';
  return /timeout|fail|error/i.test(word) ? 'failed' : 'in_progress';
}

const backupRow = z.object({
  file: z.string().refine(isEntryName),
  time: unixTime,
  status: text.transform(statusOf),
});

const readRows = (panel: PanelClient) =>
  panel.read(api2('Backups::listfullbackups'), z.array(backupRow));

/** Newest first. Sizes come from the home folder, whose listing a host can switch off. */
export async function listBackups(panel: PanelClient): Promise<Backup[]> {
  const [rows, home] = await Promise.all([readRows(panel), unlessRefused(listFiles(panel, ''))]);
  const sizes = new Map(home?.map(({ file, size }) => [file, size]));
  return rows
    .sort((a, b) => b.time.getTime() - a.time.getTime())
    .map(({ file, time, status }) => ({
      file,
      createdAt: time,
      sizeBytes: sizes.get(file) ?? null,
      status,
    }));
}

export async function requireNotRunning(panel: PanelClient, name: string) {
  const rows = await readRows(panel);
  if (rows.some(({ file, status }) => file === name && status === 'in_progress'))
    throw new Failure('backupRunning', { values: { name } });
}

function callFor(request: BackupRequest) {
  const always = { email: request.email ?? undefined, homedir: 'include' };
  if (request.destination === 'homedir') return uapi('Backup::fullbackup_to_homedir', always);
  const { host, port, user: username, password, directory } = request;
  const remote = { ...always, host, port, username, password, directory: directory ?? undefined };
  // The panel has no SFTP call. SCP reaches the same SSH server.
  return request.destination === 'ftp'
    ? uapi('Backup::fullbackup_to_ftp', { ...remote, variant: 'passive' })
    : uapi('Backup::fullbackup_to_scp_with_password', remote);
}

/** Success means only that it has started. */
export const startBackup = (panel: PanelClient, request: BackupRequest) =>
  panel.write(callFor(request));
