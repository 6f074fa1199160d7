import { z } from 'zod';

import type { MailRouting } from '@/domain/mailRouting';

import { uapi } from './call';
import { type PanelClient, unlessRefused } from './client';
import { text } from './values';

const routingRows = z.array(z.object({ domain: z.string(), mxcheck: text, detected: text }));

/** Null for a backup mail server, and where the server does not say. */
export async function readMailRouting(
  panel: PanelClient,
  domain: string,
): Promise<MailRouting | null> {
  const rows = await unlessRefused(panel.read(uapi('Email::list_mxs', { domain }), routingRows));
  const row = rows?.find((each) => each.domain === domain);
  const routing = row?.mxcheck === 'auto' ? row.detected : row?.mxcheck;
  return routing === 'local' || routing === 'remote' ? routing : null;
}

export const setMailRouting = (panel: PanelClient, domain: string, routing: MailRouting) =>
  panel.write(uapi('Email::set_always_accept', { domain, mxcheck: routing }));
