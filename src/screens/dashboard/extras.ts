import { useServerQuery } from '@/hooks/useServerQuery';
import { accountQuery, featuresQuery, mailboxesQuery } from '@/stores/accountQueries';
import { refreshServerData, type ServerQuery } from '@/stores/serverData';

import { siteCertificatesQuery } from '../account/queries';

/** Waits for the account card, so as never to delay it. A failure only leaves it undefined. */
export function useExtra<T>(query: ServerQuery<T>): T | undefined {
  return useServerQuery(query, { enabled: useServerQuery(accountQuery).isSuccess }).data;
}

export async function refreshDashboard() {
  await refreshServerData([accountQuery]);
  void refreshServerData([featuresQuery, mailboxesQuery, siteCertificatesQuery]);
}
