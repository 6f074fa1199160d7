import { createHash } from 'node:crypto';

import { isUnder, partBefore } from '@/domain/domain';

import { accountState, type SandboxAccount } from './account';
import { sites } from './calls/siteDomains';
import { Refusal } from './module';

export interface ZoneEntry {
  dname: string;
  type: string;
  ttl: number;
  /** A buffer for bytes that are not UTF-8. */
  data: (string | Buffer)[];
}

export interface SandboxZone {
  serial: number;
  /** All but the SOA, which is made from the serial. */
  entries: ZoneEntry[];
  /** The name servers that the registrar points to, when they are not this host's. */
  delegatedTo?: string[];
}

export const NAME_SERVERS = ['ns1.example.net', 'ns2.example.net'];

export const entry = (dname: string, type: string, ...data: ZoneEntry['data']): ZoneEntry => ({
  dname,
  type,
  ttl: 14_400,
  data,
});

export const manyEntries = (count: number) =>
  Array.from({ length: count }, (_, n) => {
    const name = `host-${String(n + 1).padStart(4, '0')}`;
    if (n % 4 === 1) return entry(name, 'CNAME', 'sites.example.org.');
    if (n % 4 === 2) return entry(name, 'TXT', `site-verification=${n * 7919}`);
    return entry(name, 'A', `203.0.113.${n % 250}`);
  });

function usualEntries(account: SandboxAccount, zone: string): ZoneEntry[] {
  const [apex, { ip }] = [`${zone}.`, account];
  const key = createHash('shake256', { outputLength: 294 }).update(zone).digest('base64');
  const dkim = `v=DKIM1; k=rsa; p=${key};`;
  return [
    entry(apex, 'A', ip),
    entry(apex, 'MX', '0', apex),
    entry('mail', 'CNAME', apex),
    entry('www', 'CNAME', apex),
    entry('ftp', 'A', ip),
    entry('ipv6', 'AAAA', '2001:db8::7'),
    entry('_autodiscover._tcp', 'SRV', '0', '0', '443', `${account.serverName}.`),
    entry(apex, 'TXT', `v=spf1 +a +mx +ip4:${ip} ~all`),
    entry('default._domainkey', 'TXT', dkim.slice(0, 255), dkim.slice(255)),
    entry('_dmarc', 'TXT', 'v=DMARC1; p=none;'),
    ...sites(account)
      .filter(({ kind, name }) => kind === 'sub' && isUnder(name, zone))
      .map(({ name }) => entry(partBefore(name, zone), 'A', ip)),
  ];
}

const furtherEntries: Record<string, () => ZoneEntry[]> = {
  'example.com': () => [
    entry(
      'wholesale-enquiries-and-standing-orders-northern-region',
      'CNAME',
      'bakery-wholesale-portal.customers.eu-north.storefronts.example.org.',
    ),
  ],
  'example.net': () => manyEntries(2000),
};

function seedZone(account: SandboxAccount, name: string): SandboxZone {
  return {
    serial: 2027010401,
    entries: [
      ...NAME_SERVERS.map((server) => entry(`${name}.`, 'NS', `${server}.`)),
      ...(account.username === 'fresh' ? [] : usualEntries(account, name)),
      ...(furtherEntries[name]?.() ?? []),
    ],
    ...(name === 'cakes.example' && { delegatedTo: ['ada.dns.example', 'max.dns.example'] }),
  };
}

export const zones = accountState(() => new Map<string, SandboxZone>());

/** Refuses a subdomain, which has no zone, as it does a stranger's domain. */
export function ownZone(account: SandboxAccount, name: string): SandboxZone {
  if (!sites(account).some((site) => site.name === name && site.kind !== 'sub'))
    throw new Refusal(`You do not control a DNS zone named “${name}”.`);
  const zone = zones(account).get(name) ?? seedZone(account, name);
  zones(account).set(name, zone);
  return zone;
}
