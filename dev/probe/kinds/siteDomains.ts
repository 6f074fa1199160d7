import { listAddonKeys, listAllSubdomains } from '@/services/panel/domainChanges';
import { listRedirects } from '@/services/panel/redirects';
import { listDomains } from '@/services/panel/siteDomains';

import { defineKinds } from '../commands';

export default defineKinds({
  lists: {
    domains: listDomains,
    redirects: async (panel) =>
      (await listRedirects(panel)).map(({ www, allDomains, folder, isSiteRule, ...row }) => row),
  },
  checks: [listAllSubdomains, listAddonKeys],
});
