import { useEffect } from 'react';

import { isRunning, type Backup, type BackupRequest } from '@/domain/backup';
import { useServerQuery } from '@/hooks/useServerQuery';
import { listBackups, startBackup } from '@/services/panel/backups';
import { refreshFiles } from '@/stores/fileQueries';
import { changeServer, serverQuery } from '@/stores/serverData';

const WATCH_EVERY_MS = 5000;
// The server queues a backup, so it can be a while before its list shows it.
const TIME_TO_APPEAR_MS = 60_000;

export const backupsQuery = serverQuery(['backups'], ({ panel }) => listBackups(panel));

let expectedUntil = 0;

export async function requestBackup(request: BackupRequest) {
  expectedUntil = Date.now() + TIME_TO_APPEAR_MS;
  await changeServer(({ panel }) => startBackup(panel, request), [backupsQuery]);
}

const needsWatching = (backups?: Backup[]) =>
  backups?.some(isRunning) || Date.now() < expectedUntil;

/** Read again and again while a backup runs. */
export function useWatchedBackups() {
  const backups = useServerQuery(backupsQuery, {
    // An archive can also be deleted or renamed in Files.
    staleTime: 0,
    refetchInterval: ({ state }) => needsWatching(state.data) && WATCH_EVERY_MS,
  });
  const running = backups.data?.some(isRunning);
  // Once it has ended, the disk figures and the home folder are out of date.
  useEffect(() => (running ? refreshFiles : undefined), [running]);
  return backups;
}
