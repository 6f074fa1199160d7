import { randomUUID } from 'node:crypto';

import type { Profile } from '@/domain/profile';
import type { Sandbox } from '@dev/sandbox';

type Login = Pick<Profile, 'username' | 'authMode'> & { label?: string };

export function profileFor(
  sandbox: Sandbox,
  { username, authMode, label = username }: Login,
  changes?: Partial<Profile>,
): Profile {
  return {
    id: randomUUID(),
    label,
    username,
    authMode,
    host: sandbox.host,
    panelPort: sandbox.panelPort,
    // Nothing listens on port 1, as on a host with FTP off.
    ftpPort: sandbox.ftpPort ?? 1,
    ftpHost: null,
    ftpPassive: true,
    ftpTls: true,
    fileRoute: null,
    rememberSecret: true,
    providerEmail: null,
    lastUsedAt: null,
    createdAt: new Date(),
    ...changes,
  };
}
