import type { Zone } from '@/domain/dns';
import type { PanelClient } from '@/services/panel/client';
import { readOtherAuthority, readZone } from '@/services/panel/dnsZone';
import { changeServer, patchServerData, serverQuery } from '@/stores/serverData';

export const zoneQuery = (zone: string) =>
  serverQuery(['zone', zone], ({ panel }) => readZone(panel, zone));

export const authorityQuery = (zone: string) =>
  serverQuery(['zoneAuthority', zone], ({ panel }) => readOtherAuthority(panel, zone));

export async function changeZone(name: string, change: (panel: PanelClient) => Promise<Zone>) {
  const changed = await changeServer(({ panel }) => change(panel), [zoneQuery(name)]);
  patchServerData(zoneQuery(name), () => changed);
  return changed;
}
