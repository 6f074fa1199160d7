import { presentUsage } from '@/domain/usage';
import { accountQuery } from '@/stores/accountQueries';
import { useKnownAccounts } from '@/stores/knownAccounts';
import { useSession } from '@/stores/session';

import { useServerQuery } from './useServerQuery';

/** The last known figures at once, then the server's, less any space just freed. */
export function useAccountInfo() {
  const { error, refetch } = useServerQuery(accountQuery);
  const id = useSession((session) => session.profileId);
  const known = useKnownAccounts((accounts) => accounts[id ?? '']);
  const data = known && presentUsage(known);
  return { data, error, refetch, dataUpdatedAt: data?.fetchedAt.getTime() ?? 0 };
}
