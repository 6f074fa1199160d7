import { withFreedSpace, withFreshInfo, type FreedSpace } from '@/domain/usage';
import { readAccountInfo, readFeatures } from '@/services/panel/account';
import { listMailboxes } from '@/services/panel/mailboxes';
import { listDomains } from '@/services/panel/siteDomains';

import { keepAccount, useKnownAccounts } from './knownAccounts';
import { findProfile, keepSecrets } from './profiles';
import { serverQuery } from './serverData';
import { useSession } from './session';
import { toast } from './toasts';

// Queries that several sections share.

export const accountQuery = serverQuery(['account'], async (connection) => {
  const info = await readAccountInfo(connection.panel);
  const session = useSession.getState();
  const profile = findProfile(session.profileId);
  if (profile && session.connection === connection) {
    keepAccount(profile.id, withFreshInfo(useKnownAccounts.getState()[profile.id], info));
    if (session.unproven) keepSecrets(profile, session.unproven).catch(toast.failed);
    useSession.setState({ unproven: null, refusals: 0 });
  }
  return info;
});

export const featuresQuery = serverQuery(['features'], ({ panel }) => readFeatures(panel));
export const domainsQuery = serverQuery(['domains'], ({ panel }) => listDomains(panel));
export const mailboxesQuery = serverQuery(['mailboxes'], ({ panel }) => listMailboxes(panel));

/**
 * Call before a delete, and its result after: the disk figures then drop at once, although the
 * server's own can stand still for a quarter of an hour.
 */
export function beginFreeingSpace() {
  const id = useSession.getState().profileId ?? '';
  const before = useKnownAccounts.getState()[id];
  return (freed: FreedSpace) => {
    const known = useKnownAccounts.getState()[id];
    const serverHasNotCounted = known && known.info.diskUsedMB === before?.info.diskUsedMB;
    if (serverHasNotCounted) keepAccount(id, withFreedSpace(known, freed, new Date()));
  };
}
