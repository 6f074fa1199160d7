import type { AccountInfo } from './account';
import { mailboxShare, mailboxViews, type Mailbox } from './mailbox';
import { diskShare, fullness, shareUsed } from './usage';

export interface Shortage {
  of: 'disk' | 'files' | 'bandwidth';
  share: number;
  level: 'almostFull' | 'full';
}

/** The account's limits that are at 90% or more, the worst first. */
export function shortagesOf(info: AccountInfo): Shortage[] {
  const shares = [
    ['disk', diskShare(info)],
    ['files', shareUsed(info.filesUsed, info.filesLimit)],
    ['bandwidth', shareUsed(info.bandwidthUsedMB, info.bandwidthLimitMB)],
  ] as const;
  return shares
    .flatMap(([of, share]) => {
      const level = fullness(share);
      return level === 'fine' ? [] : { of, share, level };
    })
    .sort((a, b) => b.share - a.share);
}

/** The mailboxes at 90% or more, the fullest first. */
export const crowdedMailboxes = (all: readonly Mailbox[]) =>
  mailboxViews.fullest(all.filter((mailbox) => fullness(mailboxShare(mailbox)) !== 'fine'));

/** Never rounds up to 100 while there is room left. */
export const percentOf = (share: number) =>
  Math.min(Math.round(share * 100), share < 1 ? 99 : Infinity);
