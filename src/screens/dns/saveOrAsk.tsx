import { confirm } from '@/components/overlay/confirm';
import {
  carryOver,
  successorOf,
  type DnsRecord,
  type RecordContent,
  type Zone,
} from '@/domain/dns';
import { Failure, failedWith } from '@/domain/failure';
import { t } from '@/i18n';
import { saveRecord } from '@/services/panel/dnsChanges';
import { readServer } from '@/stores/serverData';

import { changeZone, zoneQuery } from './queries';
import { RecordFacts } from './RecordFacts';

interface Edit {
  /** The zone as last read, and as it was when the owner saw `original`. */
  zone: Zone;
  seen: Zone;
  content: RecordContent;
  original?: DnsRecord;
}

/** Saves a record. If someone else has changed that same record, the owner decides. */
export async function saveOrAsk({ zone, seen, content, original }: Edit): Promise<Zone> {
  try {
    return await changeZone(zone.name, (panel) => saveRecord(panel, zone, content, original));
  } catch (error) {
    if (!original || !failedWith(error, 'changedMeanwhile')) throw error;
    const now = await readServer(zoneQuery(zone.name));
    const successor = successorOf(original, seen, now);
    const fate = successor ? 'changed' : 'gone';
    const agreed = await confirm({
      tone: 'accent',
      title: t(`dns.${fate}.title`),
      message: t(`dns.${fate}.message`),
      details: successor && <RecordFacts record={successor} copyable={false} />,
      confirmLabel: t(`dns.${fate}.confirm`),
    });
    if (!agreed) throw new Failure('cancelled');
    const carried = successor ? carryOver(content, original, successor) : content;
    return saveOrAsk({ zone: now, seen: now, content: carried, original: successor });
  }
}
