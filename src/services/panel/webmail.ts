import { z } from 'zod';

import { hostAddress, optional } from '@/domain/rules';

import { uapi } from './call';
import type { PanelClient } from './client';
import { addressParams } from './mailboxes';
import { text } from './values';

// The token and the host become an address, so anything else in them could lead it elsewhere.
const sessionReply = z.object({
  session: z.string().min(1),
  token: z.string().regex(/^\/cpsess\d+$/),
  hostname: text.pipe(optional(hostAddress)),
});

/** A login to one mailbox's webmail. `hostname` is null when that is on the panel's own host. */
export function createWebmailSession(panel: PanelClient, address: string) {
  const { email: login, domain } = addressParams(address);
  const call = uapi('Session::create_webmail_session_for_mail_user', { login, domain });
  return panel.write(call, sessionReply);
}
