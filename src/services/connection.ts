import type { TrustRecords } from '@/domain/certificate';
import { Failure } from '@/domain/failure';
import type { FileRoute, Secrets, ServerAddress } from '@/domain/profile';
import type { Network } from '@/platform/network.types';

import { Credential } from './credential';
import { type Files, openFiles } from './files/openFiles';
import type { RandomBytes } from './files/temporaryPath';
import { changeAccountPassword, type PasswordHolder } from './panel/accountPassword';
import { createPanelClient, type PanelClient } from './panel/client';
import { createHttps } from './transport/https';
import { createTrustGate } from './transport/trustGate';

export interface ConnectionOptions {
  address: ServerAddress;
  secrets: Secrets;
  twoFactorCode?: string;
  network: Network;
  trust: TrustRecords;
  /** For temporary file names. */
  randomBytes: RandomBytes;
  /** The host name that the panel reported, which FTP's certificate is likely to carry. */
  serverName?: () => string | null;
  /** The secret is out of use (`signInRefused`, `passwordUncertain`): ask the owner for it. */
  onStopped?(failure: Failure): void;
  /** No request goes out until this has finished. */
  onSecretsChanged?(secrets: Secrets): Promise<void>;
  onFileRoute?(route: FileRoute): void;
  timeoutMs?: number;
}

export interface Connection {
  panel: PanelClient;
  files: Files;
  changePassword(current: string, next: string): Promise<void>;
  /** Lends the password once the server has accepted it. A token fails with `needsPassword`. */
  withPassword<T>(use: (password: string) => T | Promise<T>): Promise<T>;
  /** For when resting connections may have died unnoticed. */
  dropIdle(): void;
  close(): void;
}

/** One profile's way to its server. Nothing is sent before it is used, or after it is closed. */
export function openConnection(options: ConnectionOptions): Connection {
  const { address, network, trust, timeoutMs, twoFactorCode } = options;
  const { username, authMode } = address;
  const endpoint = { host: address.host, port: address.panelPort };
  let { secrets } = options;
  let closed: Failure | null = null;
  let ftpPasswordStopped = false;

  const credential = new Credential(secrets.secret, (reason) => {
    if (!closed) options.onStopped?.(reason);
  });
  const ftpCredential =
    authMode === 'token' && secrets.ftpPassword
      ? new Credential(secrets.ftpPassword, () => (ftpPasswordStopped = true))
      : null;

  const gate = createTrustGate(network.sockets, trust);
  const https = createHttps({ endpoint, network, gate, records: trust, timeoutMs });
  const { panel, hasSignedIn, withPassword, writeWith } = createPanelClient({
    https: { request: (request) => (closed ? Promise.reject(closed) : https.request(request)) },
    endpoint,
    username,
    authMode,
    twoFactorCode,
    credential,
  });

  const files = openFiles({
    address,
    credential: authMode === 'password' ? credential : ftpCredential,
    sockets: network.sockets,
    gate,
    panel,
    panelSignedIn: hasSignedIn,
    randomBytes: options.randomBytes,
    serverName: () => options.serverName?.() ?? null,
    onRoute: (route) => options.onFileRoute?.(route),
  });

  async function store(changed: Partial<Secrets>) {
    secrets = { ...secrets, ...changed };
    files.dropIdle();
    await options.onSecretsChanged?.(secrets);
  }

  function holderOf(password: string): PasswordHolder | null {
    if (authMode === 'password') {
      return { credential, write: writeWith, store: (secret) => store({ secret }) };
    }
    if (!ftpCredential || ftpPasswordStopped || secrets.ftpPassword !== password) return null;
    return {
      credential: ftpCredential,
      write: (_, call) => panel.write(call),
      store: (ftpPassword) => store({ ftpPassword }),
    };
  }

  return {
    panel,
    files,
    withPassword,
    changePassword: (current, next) =>
      changeAccountPassword(panel, { current, next }, holderOf(current)),
    dropIdle() {
      https.dropIdle();
      files.dropIdle();
    },
    close() {
      closed = new Failure('cancelled');
      credential.stop(closed);
      ftpCredential?.stop(closed);
      https.close();
      files.close();
    },
  };
}
