import { isUnder, partBefore, readableName } from './domain';
import { Failure } from './failure';

export const RECORD_TYPES = ['A', 'MX', 'CNAME', 'TXT'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Names, in `value` too, are whole, in ASCII and without the final dot. */
export interface RecordContent {
  name: string;
  type: RecordType;
  ttl: number;
  value: string;
  priority: number | null;
}

export interface DnsRecord extends RecordContent {
  /** Means something only together with the serial of the zone that it was read from. */
  line: number;
  /** The value in the server's own pieces. Null when its bytes are not text. */
  data: string[] | null;
}

export interface Zone {
  name: string;
  serial: string;
  records: DnsRecord[];
  /** Records of the types that the app leaves alone. */
  others: { name: string; type: string }[];
}

/** An MX with this value says that the domain takes no mail. */
export const NO_MAIL = '.';

/** A name as a zone file writes it, made whole. */
export function fromZoneName(written: string, zone: string): string {
  const name = written.toLowerCase();
  if (name === '@') return zone;
  return name.endsWith('.') ? name.slice(0, -1) || NO_MAIL : `${name}.${zone}`;
}

/** The server refuses `@`, so the zone's own name is written out with its dot. */
export const toZoneName = (name: string, zone: string) =>
  (isUnder(name, zone) && partBefore(name, zone)) || `${name}.`;

export const sameValue = (a: RecordContent, b: RecordContent) =>
  a.type === b.type && a.value === b.value && a.priority === b.priority;

export const contentKey = ({ name, type, ttl, priority, value }: RecordContent) =>
  `${name} ${ttl} ${type} ${priority} ${value}`;

/** Finds a record by its content, since lines shift. Undefined if it was changed or deleted. */
export function findAgain(zone: Zone, record: DnsRecord): DnsRecord | undefined {
  const key = contentKey(record);
  const twins = zone.records.filter((each) => contentKey(each) === key);
  return twins.find(({ line }) => line === record.line) ?? twins[0];
}

/** What `record` has become, if exactly one record of its name and type is new. */
export function successorOf(record: DnsRecord, before: Zone, now: Zone): DnsRecord | undefined {
  const known = new Set(before.records.map(contentKey));
  const added = now.records.filter(
    (each) =>
      each.name === record.name && each.type === record.type && !known.has(contentKey(each)),
  );
  return added.length === 1 ? added[0] : undefined;
}

/** An edit of `original`, made to its successor: what the owner left alone stays as it is now. */
export function carryOver(
  edited: RecordContent,
  original: RecordContent,
  successor: RecordContent,
): RecordContent {
  const latest = <Field extends keyof RecordContent>(field: Field) =>
    (edited[field] === original[field] ? successor : edited)[field];
  if (edited.type !== original.type) return edited;
  return { ...edited, ttl: latest('ttl'), value: latest('value'), priority: latest('priority') };
}

/** Refuses a new duplicate or CNAME clash. One that was there already does not block an edit. */
export function checkFits(zone: Zone, content: RecordContent, replaced?: DnsRecord) {
  const name = readableName(content.name);
  const isNeighbour = (each: { name: string }) => each !== replaced && each.name === content.name;
  const neighbours = zone.records.filter(isNeighbour);
  const staysPut = replaced?.name === content.name && replaced.type === content.type;
  if (staysPut && sameValue(replaced, content)) return;
  if (neighbours.some((each) => sameValue(each, content)))
    throw new Failure('alreadyExists', { values: { name: `${name} (${content.type})` } });

  const clash = [...neighbours, ...zone.others.filter(isNeighbour)].find(
    ({ type }) => type === 'CNAME' || content.type === 'CNAME',
  );
  if (clash && !staysPut) throw new Failure('cnameClash', { values: { name, type: clash.type } });
}

/** The zone's own name first, then by name, type and priority. */
export function inReadingOrder({ name: zone, records }: Zone): DnsRecord[] {
  return [...records].sort((a, b) => {
    if (a.name !== b.name) return a.name === zone || (b.name !== zone && a.name < b.name) ? -1 : 1;
    const byType = RECORD_TYPES.indexOf(a.type) - RECORD_TYPES.indexOf(b.type);
    return byType || (a.priority ?? 0) - (b.priority ?? 0);
  });
}

export const readableValue = ({ type, value }: RecordContent) =>
  type === 'TXT' ? value : readableName(value);

/** With an MX's priority before it. */
export const valueLine = (record: RecordContent) =>
  `${record.priority ?? ''} ${readableValue(record)}`.trim();

/** `www` for `www.example.com`. The zone's own name stays whole. */
export const shortName = ({ name }: RecordContent, zone: string) =>
  readableName(toZoneName(name, zone).replace(/\.$/, ''));
