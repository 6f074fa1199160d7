import { z } from 'zod';

import { says } from '@/i18n';
import { BYTES_PER_MB } from '@/i18n/format';

import type { AccountInfo } from './account';
import { emailAddress, hostAddress, optional, portNumber, singleLine } from './rules';

export interface Backup {
  /** Its name in the home folder. */
  file: string;
  createdAt: Date;
  /** Null when the home folder does not show the file, or cannot be listed. */
  sizeBytes: number | null;
  status: 'complete' | 'in_progress' | 'failed';
}

export const isRunning = ({ status }: Backup) => status === 'in_progress';

const REMOTE_DESTINATIONS = ['ftp', 'sftp', 'scp'] as const;
export const DESTINATIONS = ['homedir', ...REMOTE_DESTINATIONS] as const;
export type Destination = (typeof DESTINATIONS)[number];

const DEFAULT_PORTS: Record<Destination, string> = {
  homedir: '',
  ftp: '21',
  sftp: '22',
  scp: '22',
};

/** A port of the owner's own survives a change of destination. */
export const portFor = (destination: Destination, typed: string) =>
  Object.values(DEFAULT_PORTS).includes(typed.trim()) ? DEFAULT_PORTS[destination] : typed;

const unused = z.string().transform(() => null);
const email = optional(emailAddress);

export const backupForm = z.discriminatedUnion('destination', [
  z.object({
    destination: z.literal('homedir'),
    host: unused,
    port: unused,
    user: unused,
    password: unused,
    directory: unused,
    email,
  }),
  z.object({
    destination: z.enum(REMOTE_DESTINATIONS),
    host: hostAddress,
    port: portNumber,
    user: singleLine,
    password: z.string().min(1, says('rules.required')),
    directory: optional(singleLine),
    email,
  }),
]);

export type BackupDraft = z.input<typeof backupForm>;
export type BackupRequest = z.output<typeof backupForm>;

/**
 * Null when a backup is sure to fit in the home. It holds all but the earlier backups, and nothing
 * says how well that will compress.
 */
export function lackOfRoom(
  { diskUsedMB, diskLimitMB }: Pick<AccountInfo, 'diskUsedMB' | 'diskLimitMB'>,
  earlier: readonly Backup[],
) {
  if (diskUsedMB === null || diskLimitMB === null) return null;
  const earlierBytes = earlier.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
  const neededMB = Math.max(0, diskUsedMB - earlierBytes / BYTES_PER_MB);
  const freeMB = Math.max(0, diskLimitMB - diskUsedMB);
  return neededMB < freeMB ? null : { neededMB, freeMB };
}
