import { z } from 'zod';

import type { Domain } from '@/domain/domain';
import { Failure, toFailure } from '@/domain/failure';
import { parseLogTime } from '@/domain/logTime';
import type { LogEntry } from '@/domain/siteError';
import type { Visitor } from '@/domain/visitor';

import { api2, uapi } from './call';
import type { PanelClient } from './client';
import { flag, text, unixTime } from './values';

export type Site = Pick<Domain, 'name' | 'kind'>;

const addonsReply = z.object({
  addon_domains: z.array(z.object({ domain: z.string(), servername: text })),
});

/** An addon's logs and reports go by the subdomain that the panel made for it. */
async function logNameOf(panel: PanelClient, { name, kind }: Site): Promise<string> {
  if (kind !== 'addon') return name;
  const sites = await panel.read(uapi('DomainInfo::domains_data', { format: 'hash' }), addonsReply);
  return sites.addon_domains.find(({ domain }) => domain === name)?.servername || name;
}

const someTime = unixTime
  .refine((time) => time.getTime() > 0)
  .nullable()
  .catch(null);

// Only `ip` and `timestamp` are documented. A row with no address or no time is not a visit.
const visitorRow = z
  .object({
    ip: z.string().min(1),
    timestamp: someTime,
    httpdate: text,
    method: text,
    url: text,
    status: text,
    referer: text,
    agent: text,
  })
  .transform((row, context): Visitor => {
    const time = row.timestamp ?? parseLogTime(row.httpdate);
    if (!time) {
      context.addIssue({ code: 'custom', path: ['timestamp'] });
      return z.NEVER;
    }
    const { ip, url, method, status } = row;
    return { ip, time, url, method, status, referrer: given(row.referer), agent: given(row.agent) };
  });

const given = (header: string) => (header === '-' ? '' : header);

/** A server that ignores `ssl` gives one log twice, so what is in both counts once. */
function merge(first: Visitor[], second: Visitor[]): Visitor[] {
  const keyOf = ({ time, ip, status, url }: Visitor) => `${time.getTime()} ${ip} ${status} ${url}`;
  const seen = new Set(first.map(keyOf));
  return first.concat(second.filter((visitor) => !seen.has(keyOf(visitor))));
}

export interface LatestVisitors {
  /** Newest first. */
  visitors: Visitor[];
  /** Why one of the two logs, HTTP's or HTTPS's, is not among them. */
  missing: Failure | null;
}

export async function listVisitors(panel: PanelClient, site: Site): Promise<LatestVisitors> {
  const domain = await logNameOf(panel, site);
  const logs = await Promise.all(
    [true, false].map((ssl) =>
      panel
        .read(api2('Stats::lastapachehits', { domain, ssl }), z.array(visitorRow))
        .catch(toFailure),
    ),
  );
  const missing = logs.find((log) => log instanceof Failure) ?? null;
  const [secure = [], plain = []] = logs.map((log) => (log instanceof Failure ? [] : log));
  const visitors = merge(secure, plain);
  if (missing && visitors.length === 0) throw missing;
  return { visitors: visitors.sort((a, b) => b.time.getTime() - a.time.getTime()), missing };
}

/** The web server's own log. PHP writes to files in the site's folders instead. */
export async function readServerErrors(panel: PanelClient, domain: string): Promise<LogEntry[]> {
  const rows = await panel.read(
    uapi('Stats::get_site_errors', { domain, log: 'error' }),
    z.array(z.object({ date: someTime, entry: z.string() })),
  );
  return rows.map(({ date, entry }) => ({ time: date, text: entry.trim() }));
}

export interface Report {
  https: boolean;
  /** The panel's page. */
  path: string;
}

const reportRow = z.object({ domain: z.string(), ssl: flag });

const reportLists = {
  async awstats(panel: PanelClient) {
    const rows = await panel.read(
      api2('Stats::listawstats'),
      z.array(reportRow.extend({ lang: text })),
    );
    return rows.map(({ domain, ssl, lang }) => {
      const query = new URLSearchParams({
        config: domain,
        ssl: ssl ? '1' : '',
        lang: lang || 'en',
      });
      return { domain, https: ssl, path: `/awstats.pl?${query}` };
    });
  },

  async webalizer(panel: PanelClient) {
    const rows = await panel.read(
      uapi('Stats::list_sites', { engine: 'webalizer' }),
      z.array(reportRow.extend({ path: z.string().includes('/webalizer/') })),
    );
    // The panel serves ~/tmp as /tmp/USER, and `path` may be spelled either way.
    return rows.map(({ domain, ssl, path }) => ({
      domain,
      https: ssl,
      path: `/tmp/${panel.username}${path.slice(path.indexOf('/webalizer/'))}`,
    }));
  },
};

export type ReportTool = keyof typeof reportLists;

/** A site has one report for HTTPS, which comes first, and one for HTTP. */
export async function listReports(
  panel: PanelClient,
  tool: ReportTool,
  site: Site,
): Promise<Report[]> {
  const [all, logName] = await Promise.all([reportLists[tool](panel), logNameOf(panel, site)]);
  const own = all.filter(({ domain }) => domain === site.name || domain === logName);
  return [true, false].flatMap((https) => {
    const path = own.find((report) => report.https === https)?.path;
    return path ? { https, path } : [];
  });
}
