import { z } from 'zod';

import { readTogether } from './batch';
import { uapi } from './call';
import type { PanelClient } from './client';
import { flag, number } from './values';

export interface FtpService {
  enabled: boolean;
  /** Null when the panel names none. */
  port: number | null;
  hasQuotas: boolean;
}

const daemonReply = z.object({ enabled: flag, supports: z.object({ quota: flag }).nullish() });

export async function readFtpService(panel: PanelClient): Promise<FtpService> {
  const [daemon, listener] = await readTogether(
    panel,
    [uapi('Ftp::get_ftp_daemon_info'), daemonReply],
    [uapi('Ftp::get_port'), z.object({ port: number })],
  );
  // An older server names only its port; nothing is taken to be off unless the server says so.
  return {
    enabled: daemon?.enabled ?? true,
    port: listener?.port || null,
    hasQuotas: daemon?.supports?.quota ?? true,
  };
}
