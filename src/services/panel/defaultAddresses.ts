import { z } from 'zod';

import type { DefaultAddress } from '@/domain/defaultAddress';
import { readMailTarget } from '@/domain/mailTarget';

import { uapi } from './call';
import type { PanelClient } from './client';
import { text } from './values';

const addressRows = z.array(z.object({ domain: z.string(), defaultaddress: text }));

export async function listDefaultAddresses(panel: PanelClient): Promise<DefaultAddress[]> {
  const rows = await panel.read(uapi('Email::list_default_address'), addressRows);
  return rows.map(({ domain, defaultaddress }) => {
    const { kind, text } = readMailTarget(defaultaddress);
    return kind === 'fail' || kind === 'blackhole'
      ? { domain, action: kind, target: text || null }
      : { domain, action: 'forward', target: defaultaddress.trim() || panel.username };
  });
}

export function setDefaultAddress(panel: PanelClient, { domain, action, target }: DefaultAddress) {
  const params = {
    forward: { fwdopt: 'fwd', fwdemail: target ?? undefined },
    fail: { fwdopt: 'fail', failmsgs: target ?? undefined },
    blackhole: { fwdopt: 'blackhole' },
  }[action];
  return panel.write(uapi('Email::set_default_address', { domain, ...params }));
}
