import { accountState, type SandboxAccount } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { escapeHtml, htmlPage } from '../replies';
import { sites } from './siteDomains';

const HOUR = 3600;
const REQUESTS: Record<AccountName, number> = {
  bakery: 1240,
  photos: 380,
  agency: 10_000,
  club: 45,
  fresh: 0,
};

const PAGES = [
  '/',
  '/menu',
  '/hero.png',
  '/shop/?item=sourdough',
  '/opening-hours',
  '/contact',
  '/old-prices.pdf',
  '/blog/2026/12/why-our-wholemeal-sourdough-rests-for-thirty-six-hours?utm_source=newsletter&utm_campaign=winter',
];
const AGENTS = [
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_2 like Mac OS X) AppleWebKit/605.1.15 Mobile Safari/604.1',
  'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36',
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:142.0) Gecko/20100101 Firefox/142.0',
];

/** The same scatter, from 0 to 1, on every run. */
const scatter = (n: number, salt: number) => Math.abs(Math.sin(n * salt) * 10_000) % 1;

/** A day of visits, oldest first, with a burst of password guessing from one address. */
export function dayOfVisits(count: number) {
  const now = Math.floor(Date.now() / 1000);
  return Array.from({ length: count }, (_, n) => {
    const favour = (among: number, salt: number) => Math.floor(scatter(n, salt) ** 2 * among);
    const url = PAGES[favour(PAGES.length, 3)];
    const hoursAgo = ((scatter(n, 5) + scatter(n, 7)) * 13 + 22) % 23;
    const guest = {
      ip:
        n % 11 === 5
          ? '2001:db8:4c1f:9a20:51d7:be03:6e48:a9f2'
          : `198.51.100.${30 + (favour(count / 14, 2) % 220)}`,
      timestamp: String(now - Math.round(hoursAgo * HOUR)),
      method: 'GET',
      url,
      status: url?.endsWith('.pdf') ? '404' : 200,
      referer: n % 2 ? '-' : 'https://search.example/',
      agent: AGENTS[n % AGENTS.length],
    };
    if (n % 9 !== 8) return guest;
    const timestamp = now - Math.round((3 + scatter(n, 5)) * HOUR);
    const guess = { ip: '203.0.113.66', method: 'POST', url: '/wp-login.php', status: 403 };
    return { ...guess, timestamp, referer: '-', agent: 'python-requests/2.32' };
  }).sort((a, b) => Number(a.timestamp) - Number(b.timestamp));
}

/** An addon is logged under its helper subdomain, and a parked domain with the main one. */
const logNames = (account: SandboxAccount) =>
  sites(account).flatMap(({ name, kind, helper }) => (kind === 'parked' ? [] : (helper ?? name)));

export const accessLogs = accountState((account) => {
  const logs = new Map<string, { https: object[]; http: object[] }>();
  for (const name of logNames(account)) {
    const share = name === account.domain ? 1 : 0.1;
    const visits = dayOfVisits(Math.round(REQUESTS[account.username] * share));
    logs.set(name, {
      https: visits.filter((_, n) => n % 20 !== 0),
      http: visits.filter((_, n) => n % 20 === 0).map((visit) => ({ ...visit, status: 301 })),
    });
  }
  return logs;
});

/** A report exists once its site has had visitors. */
const reports = (account: SandboxAccount) =>
  [...accessLogs(account)].flatMap(([domain, { https }]) =>
    https.length > 0 ? [0, 1].map((ssl) => ({ domain, ssl })) : [],
  );

const reportPage = (tool: string, subject: string) =>
  htmlPage(`Sandbox ${tool}`, `<p>Report for ${escapeHtml(subject)}`);

export default defineModule({
  pages: {
    '/awstats.pl': (_, { searchParams: query }) =>
      reportPage('AWStats', `${query.get('config')} over ${query.get('ssl') ? 'HTTPS' : 'HTTP'}`),

    '/tmp/*'({ username }, { pathname }) {
      const [, report] = pathname.split(`/tmp/${username}/webalizer/`);
      return report ? reportPage('Webalizer', report) : null;
    },
  },
  uapi: {
    'Stats::list_sites': call({
      feature: 'webalizer',
      required: ['engine'],
      run: (account, { engine }) =>
        reports(account).map(({ domain, ssl }) => {
          const folders = [engine, ssl && 'ssl', (ssl || domain !== account.domain) && domain];
          const path = `/tmp/${account.username}/${folders.filter(Boolean).join('/')}/index.html`;
          return { domain, ssl, path, all_domains: 0 };
        }),
    }),
  },
  api2: {
    'Stats::listawstats': call({
      feature: 'awstats',
      run: (account) =>
        reports(account).map(({ domain, ssl }) => ({ domain, ssl: ssl ? '1' : null, lang: 'en' })),
    }),

    'Stats::lastapachehits': call({
      feature: 'lastvisits',
      required: ['domain'],
      optional: ['ssl'],
      run(account, { domain, ssl }) {
        if (!logNames(account).includes(domain)) throw new Refusal(`“${domain}” has no log.`);
        return accessLogs(account).get(domain)?.[ssl === '1' ? 'https' : 'http'];
      },
    }),
  },
});
