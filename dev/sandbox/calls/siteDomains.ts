import type { DomainKind } from '@/domain/domain';

import { accountState, type SandboxAccount } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';

export interface Site {
  name: string;
  kind: DomainKind;
  /** The document root, from the home: `public_html/shop`. */
  dir: string;
  /** For an addon: the whole name of the subdomain that the panel made for it. */
  helper?: string;
}

const furtherSites: Partial<Record<AccountName, Site[]>> = {
  bakery: [
    { name: 'shop.example.com', kind: 'sub', dir: 'public_html/shop' },
    { name: 'bakery.example', kind: 'parked', dir: 'public_html' },
    { name: 'cakes.example', kind: 'addon', dir: 'cakes.example', helper: 'cakes.example.com' },
  ],
};

export const sites = accountState((account): Site[] => [
  { name: account.domain, kind: 'main', dir: 'public_html' },
  ...(furtherSites[account.username] ?? []).map((site) => ({ ...site })),
]);

/** Refuses a domain that is not the account's. */
export function ownSite(account: SandboxAccount, name: string): Site {
  const site = sites(account).find((each) => each.name === name);
  if (!site) throw new Refusal(`You do not have a domain named “${name}”.`);
  return site;
}

/** The panel lists each addon's helper among the subdomains. */
function grouped<T>(account: SandboxAccount, row: (site: Site) => T) {
  const of = (kind: DomainKind) => sites(account).filter((site) => site.kind === kind);
  const helpers = of('addon').flatMap((addon) =>
    addon.helper ? { ...addon, name: addon.helper } : [],
  );
  return {
    main_domain: row(ownSite(account, account.domain)),
    addon_domains: of('addon').map(row),
    sub_domains: [...of('sub'), ...helpers].map(row),
    parked_domains: of('parked').map((site) => site.name),
  };
}

export default defineModule({
  uapi: {
    'DomainInfo::list_domains': call({ run: (account) => grouped(account, (site) => site.name) }),

    'DomainInfo::domains_data': call({
      optional: ['format'],
      run: (account) =>
        grouped(account, (site) => ({
          domain: site.name,
          servername: site.helper ?? site.name,
          documentroot: `${account.home}/${site.dir}`,
          homedir: account.home,
          ip: account.ip,
        })),
    }),
  },
});
