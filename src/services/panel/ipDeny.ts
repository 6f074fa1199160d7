import { z } from 'zod';

import type { IpDeny } from '@/domain/ipDeny';

import { api2, uapi } from './call';
import type { PanelClient } from './client';

export async function listBlocked(panel: PanelClient): Promise<IpDeny[]> {
  const rows = await panel.read(api2('DenyIp::listdenyips'), z.array(z.object({ ip: z.string() })));
  return rows.map(({ ip }) => ({ entry: ip }));
}

/** Gives the rows as stored, where the server names them: one range can become several. */
export async function blockAddress(panel: PanelClient, entry: string): Promise<IpDeny[]> {
  const call = uapi('BlockIP::add_ip', { ip: entry });
  const stored = await panel.write(call, z.array(z.string()).catch([]));
  return stored.map((ip) => ({ entry: ip }));
}

export const unblockAddress = (panel: PanelClient, entry: string) =>
  panel.write(uapi('BlockIP::remove_ip', { ip: entry }));
