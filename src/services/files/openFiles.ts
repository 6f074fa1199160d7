import { Failure, failedWith, type FailureKind } from '@/domain/failure';
import type { FileRoute, ServerAddress } from '@/domain/profile';
import type { Sockets } from '@/platform/network.types';

import type { Credential } from '../credential';
import { createFtpClient } from '../ftp/client';
import type { PanelClient } from '../panel/client';
import type { TrustGate } from '../transport/trustGate';
import type { FileStore } from './fileStore';
import { createFtpStore } from './ftpStore';
import { createPanelFolders } from './panelFolders';
import { createPanelStore } from './panelStore';
import { createPanelTools, type PanelTools } from './panelTools';
import type { RandomBytes } from './temporaryPath';

export interface FilesOptions {
  address: ServerAddress;
  /** The FTP password. Null for a token profile that has none. */
  credential: Credential | null;
  sockets: Sockets;
  gate: TrustGate;
  panel: PanelClient;
  panelSignedIn(): boolean;
  randomBytes: RandomBytes;
  /** The server's own name, if the panel has given it already. */
  serverName(): string | null;
  /** Called with a route that has worked, for the profile to remember. */
  onRoute(route: FileRoute): void;
}

export interface Files {
  /** The store of the route in use. Without a remembered route, tries FTP and then the panel. */
  store(): Promise<FileStore>;
  /** Null until `store` has found one. */
  route(): FileRoute | null;
  /** Changes route once the new one has answered. */
  switchRoute(route: FileRoute): Promise<void>;
  /** Copy, compress and extract. They go through the panel on either route. */
  tools: PanelTools;
  /** Signs in to FTP and opens a data connection, or fails with the reason. */
  checkFtp(): Promise<void>;
  /** Call on return from the background, and after a password change. */
  dropIdle(): void;
  close(): void;
}

const FTP_IS_OFF: FailureKind[] = [
  'portClosed',
  'unreachable',
  'unknownHost',
  'notFtp',
  'ftpNoTls',
];
const FTP_MAY_RETURN: FailureKind[] = [
  'timeout',
  'connectionLost',
  'tlsFailed',
  'needsFullBuild',
  'ftpBusy',
  'ftpUnavailable',
  'ftpNeedsTls',
  'ftpDataNotSecured',
  'ftpNoPassword',
  'ftpPasswordRefused',
];

/** A token profile's FTP password is its own secret: its refusal must not read as the token's. */
function ftpPassword(options: FilesOptions): Pick<Credential, 'use'> {
  const { address, credential } = options;

  // A host can bar the account from FTP alone. Every new sign-in would then be refused in turn.
  function avoidIfBarred(error: unknown): never {
    const isShared = address.authMode === 'password' && failedWith(error, 'signInRefused');
    if (isShared && options.panelSignedIn()) options.onRoute('panel');
    throw error;
  }

  return {
    async use(attempt) {
      if (!credential) throw new Failure('ftpNoPassword');
      return credential
        .use((password) => attempt(password).catch(avoidIfBarred))
        .catch((error) => {
          const isOwn = address.authMode === 'token' && failedWith(error, 'signInRefused');
          throw isOwn ? new Failure('ftpPasswordRefused') : error;
        });
    },
  };
}

/** Connects to nothing until it is used. */
export function openFiles(options: FilesOptions): Files {
  const { address, credential, sockets, gate, panel, randomBytes, serverName, onRoute } = options;
  const ftp = createFtpClient({
    endpoint: { host: address.ftpHost ?? address.host, port: address.ftpPort },
    username: address.username,
    credential: ftpPassword(options),
    tls: address.ftpTls,
    passive: address.ftpPassive,
    sockets,
    gate,
    serverName,
  });
  const folders = createPanelFolders(panel);
  const stores = {
    ftp: createFtpStore(ftp, randomBytes),
    panel: createPanelStore(folders, randomBytes),
  };

  // A separate FTP password can go stale alone, so it is tried before its route is taken.
  const mustProve = address.fileRoute === 'ftp' && address.authMode === 'token';
  let current = mustProve ? null : address.fileRoute;
  let finding: Promise<FileRoute> | undefined;

  async function overFtp(work: () => Promise<void>) {
    if (!credential) throw new Failure('ftpNoPassword');
    await work();
  }

  const reach = (route: FileRoute) => (route === 'ftp' ? overFtp(ftp.signIn) : folders.home());

  function settleOn(route: FileRoute, { remember }: { remember: boolean }) {
    // The owner may have picked a route meanwhile.
    if (!current && remember) onRoute(route);
    return (current ??= route);
  }

  async function findRoute(): Promise<FileRoute> {
    try {
      await reach('ftp');
    } catch (error) {
      if (!failedWith(error, ...FTP_IS_OFF, ...FTP_MAY_RETURN)) throw error;
      await reach('panel');
      return settleOn('panel', { remember: failedWith(error, ...FTP_IS_OFF) });
    }
    return settleOn('ftp', { remember: true });
  }

  return {
    async store() {
      if (current) return stores[current];
      finding ??= findRoute().finally(() => (finding = undefined));
      return stores[await finding];
    },
    route: () => current,
    async switchRoute(route) {
      await reach(route);
      current = route;
      onRoute(route);
    },
    tools: createPanelTools(folders, stores.panel),
    checkFtp: () => overFtp(ftp.check),
    dropIdle: ftp.dropIdle,
    close: ftp.close,
  };
}
