import { Buffer } from 'buffer';
import { z } from 'zod';

import { fromZoneName, RECORD_TYPES, type RecordType, type Zone } from '@/domain/dns';
import { splitText } from '@/domain/dnsText';
import { Failure } from '@/domain/failure';

import { uapi } from './call';
import { type PanelClient, unlessRefused } from './client';
import { flag, number, text } from './values';

// Comments and directives are rows too, without the fields of a record.
const zoneRows = z.array(
  z.object({
    line_index: number,
    type: z.string(),
    record_type: text,
    ttl: number.nullish(),
    dname_b64: text,
    data_b64: z.array(z.string()).nullish(),
  }),
);

const bytesOf = (base64: string) => Buffer.from(base64, 'base64');
const decode = (base64 = '') => bytesOf(base64).toString();
const isUtf8 = (bytes: Buffer) => Buffer.from(bytes.toString()).equals(bytes);

function readText(encoded: string[]) {
  const pieces = encoded.map(bytesOf);
  if (pieces.every(isUtf8)) {
    const data = pieces.map((piece) => piece.toString());
    return { value: data.join(''), data };
  }
  // Another program may have cut the pieces inside a character.
  const whole = Buffer.concat(pieces);
  if (isUtf8(whole)) return { value: whole.toString(), data: splitText(whole.toString()) };
  const escape = (byte: string) => `\\${byte.charCodeAt(0)}`;
  return { value: whole.toString('latin1').replace(/[\x80-\xff]/g, escape), data: null };
}

function readValue(type: RecordType, encoded: string[], zone: string) {
  if (type === 'TXT') return { ...readText(encoded), priority: null };
  const data = encoded.map(decode);
  const last = data.at(-1) ?? '';
  const value = type === 'A' ? last : fromZoneName(last, zone);
  return { value, priority: type === 'MX' ? Number(data[0]) : null, data };
}

export async function readZone(panel: PanelClient, zoneName: string): Promise<Zone> {
  const rows = await panel.read(uapi('DNS::parse_zone', { zone: zoneName }), zoneRows);
  const zone: Zone = { name: zoneName, serial: '', records: [], others: [] };
  let name = zoneName;
  for (const row of rows) {
    if (row.type !== 'record') continue;
    // A record without a name has that of the one before it.
    if (row.dname_b64) name = fromZoneName(decode(row.dname_b64), zoneName);
    const encoded = row.data_b64 ?? [];
    const type = RECORD_TYPES.find((each) => each === row.record_type);
    if (type) {
      const value = readValue(type, encoded, zoneName);
      zone.records.push({ line: row.line_index, name, type, ttl: row.ttl ?? 0, ...value });
    } else {
      zone.others.push({ name, type: row.record_type });
      if (row.record_type === 'SOA') zone.serial = decode(encoded[2]);
    }
  }
  if (zone.serial === '') throw new Failure('replyNotUnderstood');
  return zone;
}

const authorityRows = z.array(
  z.object({ local_authority: flag, nameservers: z.array(z.string()).nullish() }),
);

/** The name servers that answer for the zone instead of this one. Null if it does, or cannot say. */
export async function readOtherAuthority(panel: PanelClient, zone: string) {
  const call = uapi('DNS::has_local_authority', { domain: zone });
  const row = (await unlessRefused(panel.read(call, authorityRows)))?.[0];
  return !row || row.local_authority ? null : (row.nameservers ?? []);
}
