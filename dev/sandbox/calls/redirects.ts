import { accountState, type SandboxAccount } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { ownSite, sites } from './siteDomains';

const feature = 'redirects';
const ALL_DOMAINS = '.*';

interface Rule {
  domain: string;
  source: string;
  destination: string;
  /** Null for a rewrite that sends the visitor nowhere. */
  status: '301' | '302' | null;
  wildcard: boolean;
  /** 0 with or without www, 1 without, 2 only with. */
  www: number;
}

export const rule = (
  domain: string,
  source: string,
  destination: string,
  rest?: Partial<Rule>,
): Rule => ({ domain, source, destination, status: '301', wildcard: false, www: 0, ...rest });

export const manyRules = (domain: string, count: number) =>
  Array.from({ length: count }, (_, n) =>
    rule(domain, `/work/project-${n + 1}`, `https://${domain}/cases/${n + 1}`),
  );

const seeds: Partial<Record<AccountName, () => Rule[]>> = {
  bakery: () => [
    rule('example.com', '/order', 'https://shop.example.com/'),
    rule('example.com', '/christmas', 'https://cakes.example/seasonal', { status: '302' }),
    rule('bakery.example', '/', 'https://example.com/', { wildcard: true }),
    rule(
      'example.com',
      '/wholesale/enquiries-and-standing-orders/northern-region.html',
      'https://bakery-wholesale-portal.storefronts.example.org/sign-in?region=north&from=website',
    ),
    rule(ALL_DOMAINS, '/', 'https://%{HTTP_HOST}/', { wildcard: true, www: 1 }),
    rule('shop.example.com', '/p/([0-9]+)', 'product.php?id=$1', { status: null, www: 1 }),
  ],
  agency: () => manyRules('example.net', 300),
};

export const rewriteRules = accountState((account) => seeds[account.username]?.() ?? []);

function listRow(account: SandboxAccount, { status, wildcard, www, ...addresses }: Rule) {
  const site = sites(account).find(({ name }) => name === addresses.domain);
  return {
    ...addresses,
    displaydomain: addresses.domain === ALL_DOMAINS ? 'ALL' : addresses.domain,
    docroot: `${account.home}/${site?.dir ?? 'public_html'}`,
    kind: 'rewrite',
    type: status === '301' ? 'permanent' : 'temporary',
    statuscode: status,
    wildcard: Number(wildcard),
    matchwww: Number(www !== 1),
  };
}

export default defineModule({
  uapi: {
    'Mime::list_redirects': call({
      feature,
      run: (account) => rewriteRules(account).map((each) => listRow(account, each)),
    }),

    'Mime::add_redirect': call({
      feature,
      required: ['domain', 'redirect'],
      optional: ['src', 'type', 'redirect_wildcard', 'redirect_www'],
      run(account, { domain, redirect, src = '/', type = 'permanent', ...options }) {
        if (!URL.canParse(redirect)) throw new Refusal(`“${redirect}” is not a valid URL.`);
        if (type !== 'permanent' && type !== 'temp') throw new Refusal(`“${type}” is not a type.`);
        rewriteRules(account).push(
          rule(ownSite(account, domain).name, src, redirect, {
            status: type === 'temp' ? '302' : '301',
            wildcard: options.redirect_wildcard === '1',
            www: Number(options.redirect_www ?? 0),
          }),
        );
      },
    }),

    'Mime::delete_redirect': call({
      feature,
      required: ['domain'],
      optional: ['src', 'docroot'],
      run(account, { domain, src }) {
        const rules = rewriteRules(account);
        const kept = rules.filter((each) => each.domain !== domain || each.source !== src);
        rules.splice(0, rules.length, ...kept);
      },
    }),
  },
});
