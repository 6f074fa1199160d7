import type { Domain } from '@/domain/domain';
import { failedWith } from '@/domain/failure';
import type { PanelClient } from '@/services/panel/client';
import { listRedirects } from '@/services/panel/redirects';
import { domainsQuery } from '@/stores/accountQueries';
import { changeServer, patchServerData, refreshServerData, serverQuery } from '@/stores/serverData';

export const redirectsQuery = serverQuery(['redirects'], ({ panel }) => listRedirects(panel));

// A domain shows in mail, DNS, files, certificates and statistics.
const everything = [{ key: [] }];
const LOOK_AGAIN_AFTER_MS = [20_000, 45_000, 90_000];

/** The server can go on working after the call has timed out, so the lists are then read again later. */
export async function changeDomains(
  change: (panel: PanelClient) => Promise<void>,
  patch: (domains: Domain[]) => Domain[],
) {
  try {
    await changeServer(({ panel }) => change(panel), everything);
    patchServerData(domainsQuery, patch);
  } catch (error) {
    if (failedWith(error, 'outcomeUnknown'))
      LOOK_AGAIN_AFTER_MS.forEach((ms) => setTimeout(() => refreshServerData(everything), ms));
    throw error;
  }
}
