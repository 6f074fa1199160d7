import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { TrustRecords } from '@/domain/certificate';
import type { Sockets } from '@/platform/network.types';
import { Credential } from '@/services/credential';
import { createFtpStore } from '@/services/files/ftpStore';
import { createFtpClient, type FtpClient } from '@/services/ftp/client';
import { createTrustGate } from '@/services/transport/trustGate';
import { makeCertificate, testAuthority } from '@dev/certificates';
import { availableFtpServers, type FtpServerKind, type FtpServerOptions } from '@dev/ftp';
import { handToFtpUser } from '@dev/ftp/owner';
import { startFtpServer } from '@dev/ftp/server';
import { memoryTrust } from '@dev/memoryTrust';
import { nodeNetwork } from '@dev/nodeNetwork';
import { emptyFolder, type Tree, writeTree } from '@dev/sandbox/disk';

export const FTP_PASSWORD = 'pass wörd-1';

type HostOptions = Partial<FtpServerOptions> & { quotaBytes?: number };
type ClientOptions = Partial<Parameters<typeof createFtpClient>[0]> & { trust?: TrustRecords };

export type FtpHost = Awaited<ReturnType<typeof startFtpHost>>;

/** A real server with one user, whose home is `folder`. */
export async function startFtpHost(kind: FtpServerKind, options: HostOptions = {}) {
  const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'hostkeel-ftp-')));
  const folder = join(root, 'home');
  fs.mkdirSync(folder);
  handToFtpUser(root);
  const users = [
    { name: 'site', password: FTP_PASSWORD, home: folder, quotaBytes: options.quotaBytes },
  ];
  const certificate = await makeCertificate('valid', { keyType: 'ec' });
  const server = await startFtpServer({ kind, users, certificate, ...options });
  const ca = (await testAuthority()).cert;
  const endpoint = { host: '127.0.0.1', port: server.port };
  const plainSockets: Sockets = nodeNetwork({ ca }).sockets;
  const clients: FtpClient[] = [];
  const disconnect = () => clients.splice(0).forEach((client) => client.close());

  function connect({ sockets = plainSockets, trust = memoryTrust(), ...rest }: ClientOptions = {}) {
    const client = createFtpClient({
      endpoint,
      username: 'site',
      credential: new Credential(FTP_PASSWORD),
      tls: true,
      passive: true,
      sockets,
      gate: createTrustGate(sockets, trust),
      serverName: () => null,
      ...rest,
    });
    clients.push(client);
    return { ...createFtpStore(client, randomBytes), client };
  }

  return {
    ...{ folder, endpoint, ca, server, connect, disconnect, sockets: plainSockets },
    add: (tree: Tree) => writeTree({ folder }, tree),
    async stop() {
      disconnect();
      await server.stop();
      emptyFolder(root);
      fs.rmdirSync(root);
    },
  };
}

/** A host for all tests of the enclosing block, with an empty home for each. */
export function withFtpHost(kind: FtpServerKind, options?: HostOptions): FtpHost {
  const host = {} as FtpHost;
  beforeAll(async () => void Object.assign(host, await startFtpHost(kind, options)));
  afterEach(() => {
    host.disconnect();
    emptyFolder(host.folder);
  });
  afterAll(() => host.stop?.());
  return host;
}

export const describeWith = (kind: FtpServerKind) =>
  availableFtpServers().includes(kind) ? describe : describe.skip;

/** Runs the block for both servers, as skipped where one cannot run. */
export function onEachFtpServer(block: (kind: FtpServerKind) => void) {
  for (const kind of ['pure-ftpd', 'proftpd'] as const) describeWith(kind)(kind, () => block(kind));
}
