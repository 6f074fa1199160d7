import { BYTES_PER_MB } from '@/i18n/format';

import type { AccountInfo } from './account';

const ALMOST_FULL = 0.9;
// The server's own quota figures can lag by 15 minutes.
const QUOTA_LAG_MS = 20 * 60_000;

export type Fullness = 'fine' | 'almostFull' | 'full';

/** 0 where there is no limit or no figure. */
export const shareUsed = (used: number | null, limit: number | null) =>
  used && limit ? used / limit : 0;

export function fullness(share: number): Fullness {
  if (share >= 1) return 'full';
  return share >= ALMOST_FULL ? 'almostFull' : 'fine';
}

export const diskShare = (info: AccountInfo) => shareUsed(info.diskUsedMB, info.diskLimitMB);

export const isOverQuota = (info: AccountInfo) => fullness(diskShare(info)) === 'full';

export const isOutOfFiles = (info: AccountInfo) =>
  fullness(shareUsed(info.filesUsed, info.filesLimit)) === 'full';

export interface FreedSpace {
  bytes: number;
  files: number;
}

/** The server's last figures, and what was deleted that they do not show yet. */
export interface KnownAccount {
  info: AccountInfo;
  freed: (FreedSpace & { at: Date }) | null;
}

export function withFreshInfo(known: KnownAccount | undefined, info: AccountInfo): KnownAccount {
  const lagging =
    known?.freed &&
    known.info.diskUsedMB === info.diskUsedMB &&
    info.fetchedAt.getTime() - known.freed.at.getTime() < QUOTA_LAG_MS;
  return { info, freed: lagging ? known.freed : null };
}

export const withFreedSpace = (
  { info, freed }: KnownAccount,
  more: FreedSpace,
  at: Date,
): KnownAccount => ({
  info,
  freed: { bytes: (freed?.bytes ?? 0) + more.bytes, files: (freed?.files ?? 0) + more.files, at },
});

export function presentUsage({ info, freed }: KnownAccount): AccountInfo {
  if (!freed) return info;
  const less = (used: number | null, gone: number) => used && Math.max(0, used - gone);
  return {
    ...info,
    diskUsedMB: less(info.diskUsedMB, freed.bytes / BYTES_PER_MB),
    filesUsed: less(info.filesUsed, freed.files),
  };
}
