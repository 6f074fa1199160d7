import type { PanelClient } from '@/services/panel/client';
import { listDomains } from '@/services/panel/siteDomains';
import { listReports, listVisitors, readServerErrors } from '@/services/panel/stats';

import { defineKinds } from '../commands';

/** A parked domain's visits are in the main domain's log. */
async function siteNamed(panel: PanelClient, name: string) {
  const domains = await listDomains(panel);
  const site = domains.find((domain) => domain.name === name.toLowerCase());
  return (site?.kind === 'parked' ? domains[0] : site) ?? { name, kind: 'main' as const };
}

export default defineKinds({
  lists: {
    async 'visitors DOMAIN'(panel, domain) {
      const { visitors, missing } = await listVisitors(panel, await siteNamed(panel, domain));
      if (missing) throw missing;
      return visitors.map(({ method, status, ...row }) => row);
    },
  },
  checks: [
    readServerErrors,
    (panel, name) => listReports(panel, 'awstats', { name, kind: 'main' }),
    (panel, name) => listReports(panel, 'webalizer', { name, kind: 'main' }),
  ],
});
