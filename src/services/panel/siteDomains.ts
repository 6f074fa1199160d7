import { z } from 'zod';

import type { Domain, DomainKind } from '@/domain/domain';
import { fromServerPath } from '@/domain/remotePath';

import { readHome } from './account';
import { uapi } from './call';
import type { PanelClient } from './client';
import { text } from './values';

const siteRow = z.preprocess(
  // Parked domains come as bare names.
  (row) => (typeof row === 'string' ? { domain: row } : row),
  z.object({ domain: z.string().min(1), documentroot: text, homedir: text, servername: text }),
);
const siteRows = z
  .array(siteRow)
  .nullish()
  .transform((rows) => (rows ?? []).sort((a, b) => (a.domain < b.domain ? -1 : 1)));

const domainsReply = z.object({
  main_domain: siteRow,
  addon_domains: siteRows,
  parked_domains: siteRows,
  sub_domains: siteRows,
});

/** `/home/u/www` is `/www` from the home `/home/u`. Null for a path outside it. */
export const pathFromHome = (home: string, absolutePath: string) =>
  fromServerPath(home.replace(/\/$/, ''), absolutePath);

/** The main domain first. The subdomain that the panel makes for each addon is left out. */
export async function listDomains(panel: PanelClient): Promise<Domain[]> {
  const sites = await panel.read(
    uapi('DomainInfo::domains_data', { format: 'hash' }),
    domainsReply,
  );
  const main = sites.main_domain;
  const home = main.homedir || (await readHome(panel));
  const helpers = new Set(sites.addon_domains.map((addon) => addon.servername));
  const as = (kind: DomainKind) => (row: typeof main) => ({
    name: row.domain,
    kind,
    docRoot: pathFromHome(home, row.documentroot || (kind === 'parked' ? main.documentroot : '')),
  });
  return [
    as('main')(main),
    ...sites.addon_domains.map(as('addon')),
    ...sites.parked_domains.map(as('parked')),
    ...sites.sub_domains.filter((sub) => !helpers.has(sub.domain)).map(as('sub')),
  ];
}
