import type { TrustRecords } from '@/domain/certificate';
import type { Profile } from '@/domain/profile';
import { readCertificate } from '@/services/transport/readCertificate';
import { nodeNetwork } from '@dev/nodeNetwork';
import type { Sandbox } from '@dev/sandbox';
import type { AccountName } from '@dev/sandbox/logins';

export function secretFor({ accounts }: Sandbox, { username, authMode }: Profile): string {
  return accounts[username as AccountName][authMode];
}

/** As if the owner had trusted the self-signed certificate, on the panel and on FTP. */
export async function pinSandbox(sandbox: Sandbox, profile: Profile, trust: TrustRecords) {
  const { host, panelPort, fingerprint } = sandbox;
  const socket = await nodeNetwork().sockets.connect({ host, port: panelPort }, 20_000);
  const certificate = { fingerprint, ...readCertificate((await socket.upgrade(host)).der) };
  socket.destroy();
  for (const endpoint of [
    { host: profile.host, port: panelPort },
    { host: profile.ftpHost ?? profile.host, port: profile.ftpPort },
  ]) {
    await trust.keep({ ...endpoint, trustedBy: 'owner', certificate });
  }
}
