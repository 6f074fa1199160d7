import { groupBySource } from '@/domain/forwarder';
import { listAutoResponders, listAutoRespondersOf } from '@/services/panel/autoResponders';
import { listDefaultAddresses } from '@/services/panel/defaultAddresses';
import { listForwarders, listForwardersFrom } from '@/services/panel/forwarders';
import { listMailDomains, readMailSettings, readQuotaCap } from '@/services/panel/mailboxes';
import { listMailFilters } from '@/services/panel/mailFilters';
import { listMailFolders } from '@/services/panel/mailFolders';
import { domainsQuery, featuresQuery } from '@/stores/accountQueries';
import { readServer, serverQuery } from '@/stores/serverData';

// A key that extends another is read again whenever that one is.

export const mailDomainsQuery = serverQuery([...domainsQuery.key, 'mail'], ({ panel }) =>
  listMailDomains(panel),
);

export const quotaCapQuery = serverQuery(['mailQuotaCap'], ({ panel }) => readQuotaCap(panel));

export const mailSettingsQuery = (email: string) =>
  serverQuery(['mailSettings', email], ({ panel }) => readMailSettings(panel, email));

export const mailFoldersQuery = (email: string) =>
  serverQuery(['mailFolders', email], ({ panel }) => listMailFolders(panel, email));

export const mailFiltersQuery = (email: string) =>
  serverQuery(['mailFilters', email], ({ panel }) => listMailFilters(panel, email));

export const forwardersQuery = serverQuery(['forwarders'], async ({ panel }) => {
  const scope = await Promise.all([readServer(mailDomainsQuery), readServer(featuresQuery)]);
  return groupBySource(await listForwarders(panel, ...scope));
});

export const forwardersFromQuery = (email: string) =>
  serverQuery([...forwardersQuery.key, email], ({ panel }) => listForwardersFrom(panel, email));

export const defaultAddressesQuery = serverQuery(
  [...domainsQuery.key, 'defaultAddresses'],
  ({ panel }) => listDefaultAddresses(panel),
);

export const respondersQuery = serverQuery(['autoResponders'], async ({ panel }) =>
  listAutoResponders(panel, await readServer(mailDomainsQuery)),
);

export const respondersOfQuery = (email: string) =>
  serverQuery([...respondersQuery.key, email], ({ panel }) => listAutoRespondersOf(panel, email));
