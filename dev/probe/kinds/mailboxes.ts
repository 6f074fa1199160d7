import { readFeatures } from '@/services/panel/account';
import { listAutoResponders } from '@/services/panel/autoResponders';
import type { PanelClient } from '@/services/panel/client';
import { listDefaultAddresses } from '@/services/panel/defaultAddresses';
import { listForwarders } from '@/services/panel/forwarders';
import {
  listMailboxes,
  listMailDomains,
  readMailSettings,
  readQuotaCap,
} from '@/services/panel/mailboxes';
import { listMailFilters } from '@/services/panel/mailFilters';
import { listMailFolders } from '@/services/panel/mailFolders';

import { defineKinds } from '../commands';

async function readFirstMailbox(panel: PanelClient) {
  const [first] = await listMailboxes(panel);
  const reads = [readMailSettings, listMailFolders, listMailFilters];
  if (first) await Promise.allSettled(reads.map((read) => read(panel, first.email)));
}

export default defineKinds({
  lists: {
    mailboxes: async (panel) => (await listMailboxes(panel)).map(({ suspended, ...row }) => row),
    forwarders: async (panel) =>
      listForwarders(panel, ...(await Promise.all([listMailDomains(panel), readFeatures(panel)]))),
    'default-addresses': listDefaultAddresses,
    'auto-responders': async (panel) => listAutoResponders(panel, await listMailDomains(panel)),
  },
  checks: [readQuotaCap, readFirstMailbox],
});
