import {
  checkFits,
  findAgain,
  NO_MAIL,
  sameValue,
  toZoneName,
  type DnsRecord,
  type RecordContent,
  type Zone,
} from '@/domain/dns';
import { splitText } from '@/domain/dnsText';
import { readableName } from '@/domain/domain';
import { Failure, failedWith } from '@/domain/failure';

import { type Params, uapi } from './call';
import type { PanelClient } from './client';
import { readZone } from './dnsZone';

const MOST_ATTEMPTS = 3;

/** The edit that suits one version of the zone, and the records that it leaves. */
type Plan = (zone: Zone) => { edit: Params; records: DnsRecord[] };

/**
 * Gives the zone with the change in it, but under its former serial: its lines are now guesses, so
 * the server must refuse any edit that is based on them.
 */
async function editZone(panel: PanelClient, zone: Zone, plan: Plan, attempt = 1): Promise<Zone> {
  const { edit, records } = plan(zone);
  try {
    await panel.write(
      uapi('DNS::mass_edit_zone', { zone: zone.name, serial: zone.serial, ...edit }),
    );
    return { ...zone, records };
  } catch (error) {
    if (!failedWith(error, 'refused') || attempt === MOST_ATTEMPTS) throw error;
    // The refusal's words follow the account's language, so only the serial shows its cause.
    const current = await readZone(panel, zone.name).catch(() => zone);
    if (current.serial === zone.serial) throw error;
    return editZone(panel, current, plan, attempt + 1);
  }
}

function locate(zone: Zone, record: DnsRecord): DnsRecord {
  const found = findAgain(zone, record);
  if (!found)
    throw new Failure('changedMeanwhile', { values: { name: readableName(record.name) } });
  return found;
}

function dataFor(content: RecordContent, replaced?: DnsRecord): string[] {
  if (replaced?.data === null) throw new Failure('recordNotText');
  if (replaced && sameValue(replaced, content)) return replaced.data;
  const { type, value, priority } = content;
  if (type === 'A') return [value];
  if (type === 'TXT') return splitText(value);
  const host = value === NO_MAIL ? value : `${value}.`;
  return type === 'MX' ? [String(priority), host] : [host];
}

/** Adds a record, or puts it in the place of `original`. */
export const saveRecord = (
  panel: PanelClient,
  known: Zone,
  content: RecordContent,
  original?: DnsRecord,
) =>
  editZone(panel, known, (zone) => {
    const replaced = original && locate(zone, original);
    checkFits(zone, content, replaced);
    const data = dataFor(content, replaced);
    const item = JSON.stringify({
      line_index: replaced?.line,
      dname: toZoneName(content.name, zone.name),
      ttl: content.ttl,
      record_type: content.type,
      data,
    });
    const saved = { ...content, data, line: replaced?.line ?? 0 };
    return {
      edit: replaced ? { edit: item } : { add: item },
      records: [...zone.records.filter((record) => record !== replaced), saved],
    };
  });

export const deleteRecord = (panel: PanelClient, known: Zone, record: DnsRecord) =>
  editZone(panel, known, (zone) => {
    const found = locate(zone, record);
    return { edit: { remove: found.line }, records: zone.records.filter((each) => each !== found) };
  });
