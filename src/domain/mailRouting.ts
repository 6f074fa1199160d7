import { NO_MAIL, type Zone } from './dns';
import { isUnder } from './domain';

/** Whether the server keeps a domain's mail for its own mailboxes, or sends it on to the MX. */
export type MailRouting = 'local' | 'remote';

interface ThisServer {
  ip: string;
  /** Its own name, and the account's domains. */
  names: string[];
}

const MOST_ALIASES = 8;

function isThisServer(host: string, zone: Zone, server: ThisServer, aliases = 0): boolean {
  const records = zone.records.filter(({ name }) => name === host);
  const alias = records.find(({ type }) => type === 'CNAME');
  if (alias && aliases < MOST_ALIASES) return isThisServer(alias.value, zone, server, aliases + 1);
  const addresses = records.filter(({ type }) => type === 'A');
  return addresses.length > 0 && server.ip !== ''
    ? addresses.some(({ value }) => value === server.ip)
    : server.names.some((name) => isUnder(host, name));
}

/** The routing that suits the domain's first-choice MX. Null when it has none. */
export function routingFor(domain: string, zone: Zone, server: ThisServer): MailRouting | null {
  const exchangers = zone.records
    .filter(({ name, type, value }) => type === 'MX' && name === domain && value !== NO_MAIL)
    .sort((a, b) => (a.priority ?? 0) - (b.priority ?? 0));
  const first = exchangers.filter(({ priority }) => priority === exchangers[0]?.priority);
  if (first.length === 0) return null;
  return first.some(({ value }) => isThisServer(value, zone, server)) ? 'local' : 'remote';
}
