import type { ScreensOf } from '@/components/screen/routes';
import type { DnsRecord, RecordType } from '@/domain/dns';

import { DnsRecordScreen } from './DnsRecordScreen';
import { DnsScreen } from './DnsScreen';

export type DnsRoutes = {
  Dns: { zone: string } | undefined;
  /** Edits `record`, or else adds one of that `type`. */
  DnsRecord: { zone: string; record?: DnsRecord; type?: RecordType };
};

export const dnsScreens: ScreensOf<DnsRoutes> = { Dns: DnsScreen, DnsRecord: DnsRecordScreen };
