import { listMailboxes, listMailDomains, readQuotaCap } from '@/services/panel/mailboxes';

import { defineKinds } from '../commands';

export default defineKinds({
  lists: {
    mailboxes: async (panel) => (await listMailboxes(panel)).map(({ suspended, ...row }) => row),
  },
  checks: [listMailDomains, readQuotaCap],
});
