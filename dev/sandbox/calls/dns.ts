import { isIPv4 } from 'node:net';

import { accountState } from '../account';
import { call, defineModule, Refusal } from '../module';
import { entry, NAME_SERVERS, ownZone, type SandboxZone, type ZoneEntry } from '../zones';
import { ownSite, sites } from './siteDomains';

// A comment, a directive and an SOA of seven lines come first.
const FIRST_ENTRY_LINE = 9;

/** By domain. One that is missing here is `local`. */
export const mailRouting = accountState(() => new Map<string, string>());

const base64 = (value: string | Buffer) => Buffer.from(value).toString('base64');

const recordRow = ({ dname, type, ttl, data }: ZoneEntry, line: number) => ({
  type: 'record',
  line_index: line,
  record_type: type,
  ttl,
  dname_b64: base64(dname),
  data_b64: data.map(base64),
});

function zoneRows(name: string, { serial, entries }: SandboxZone) {
  const soa = `${NAME_SERVERS[0]}. hostmaster.example.net. ${serial} 3600 1800 1209600 86400`;
  return [
    { type: 'comment', line_index: 0, text_b64: base64(`; Zone file for ${name}`) },
    { type: 'control', line_index: 1, text_b64: base64('$TTL 14400') },
    recordRow(entry(`${name}.`, 'SOA', ...soa.split(' ')), 2),
    ...entries.map((each, index) => recordRow(each, FIRST_ENTRY_LINE + index)),
  ];
}

const dataRules: Record<string, (data: string[]) => boolean> = {
  A: (data) => isIPv4(data.join(' ')),
  CNAME: (data) => /^[\w.-]+$/.test(data.join(' ')),
  MX: (data) => data.length === 2 && /^\d+ [\w.-]+$/.test(data.join(' ')),
  TXT: (data) => data.every((piece) => Buffer.byteLength(piece) <= 255),
};

function parseItem(json: string): { line: unknown; entry: ZoneEntry } {
  const { line_index: line, dname, ttl, record_type: type, data } = JSON.parse(json);
  if (!/^[\w*.-]+$/.test(dname ?? '') || !Number.isInteger(ttl) || !dataRules[type]?.(data))
    throw new Refusal('The request failed. (Error ID: 7kq2xd) Ask your hosting provider.');
  return { line, entry: { dname, type, ttl, data } };
}

/** Any one of these lets an owner change records of the type. */
function featuresFor(type: string) {
  if (type === 'MX') return ['changemx'];
  return type === 'A' || type === 'CNAME' ? ['zoneedit', 'simplezoneedit'] : ['zoneedit'];
}

export default defineModule({
  uapi: {
    'DNS::parse_zone': call({
      required: ['zone'],
      run: (account, { zone }) => zoneRows(zone, ownZone(account, zone)),
    }),

    'DNS::mass_edit_zone': call({
      required: ['zone', 'serial'],
      lists: ['add', 'edit', 'remove'],
      run(account, { zone: name, serial, add, edit, remove }, { featuresOff }) {
        const zone = ownZone(account, name);
        if (serial !== String(zone.serial)) {
          throw new Refusal(
            `The given serial number (${serial}) does not match the DNS zone’s serial number (${zone.serial}).`,
          );
        }
        function at(line: unknown) {
          const found = zone.entries[Number(line) - FIRST_ENTRY_LINE];
          if (!found) throw new Refusal(`No record starts at line ${line}.`);
          return found;
        }
        const added = add.map((item) => parseItem(item).entry);
        const edited = new Map(edit.map(parseItem).map((item) => [at(item.line), item.entry]));
        const removed = remove.map(at);
        for (const { type } of [...added, ...edited.values(), ...removed]) {
          const features = featuresFor(type);
          if (features.every((feature) => featuresOff.has(feature)))
            throw new Refusal(`You do not have the feature “${features[0]}”.`);
        }
        const kept = zone.entries.filter((each) => !removed.includes(each));
        zone.entries = [...kept.map((each) => edited.get(each) ?? each), ...added];
        return { new_serial: String(++zone.serial) };
      },
    }),

    'DNS::has_local_authority': call({
      required: ['domain'],
      run(account, { domain }) {
        const { delegatedTo } = ownZone(account, domain);
        const nameservers = delegatedTo ?? NAME_SERVERS;
        return [{ domain, zone: domain, local_authority: delegatedTo ? 0 : 1, nameservers }];
      },
    }),

    'Email::list_mxs': call({
      feature: 'changemx',
      optional: ['domain'],
      run: (account, { domain }) =>
        (domain ? [ownSite(account, domain)] : sites(account)).map(({ name }) => {
          const mxcheck = mailRouting(account).get(name) ?? 'local';
          return { domain: name, mxcheck, detected: mxcheck === 'auto' ? 'local' : mxcheck };
        }),
    }),

    'Email::set_always_accept': call({
      feature: 'changemx',
      required: ['domain'],
      optional: ['mxcheck'],
      run(account, { domain, mxcheck = 'auto' }) {
        mailRouting(account).set(ownSite(account, domain).name, mxcheck);
      },
    }),
  },
});
