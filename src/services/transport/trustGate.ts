import { sha256 } from '@noble/hashes/sha2.js';

import type { Certificate, Endpoint, TrustRecords } from '@/domain/certificate';
import { Failure, toFailure } from '@/domain/failure';
import type { Handshake, Socket, Sockets } from '@/platform/network.types';

import { withDeadline } from './deadline';

export interface SecuredSocket extends Socket {
  readonly certificate: Certificate;
  readonly endpoint: Endpoint;
  /** The name that the handshake asked for. A server may pick its certificate by it. */
  readonly name: string;
}

/** The only source of sockets that a credential may be written to. A refused socket is closed. */
export interface TrustGate {
  /** `timeoutMs` covers the connection and its handshake together. */
  connect(endpoint: Endpoint, timeoutMs: number): Promise<SecuredSocket>;
  /** Secures an open socket. The certificate must be valid for `name`, or pinned for `endpoint`. */
  secure(socket: Socket, endpoint: Endpoint, name?: string): Promise<SecuredSocket>;
  /** Secures a data connection, which must show the certificate of its control connection. */
  secureLike(socket: Socket, control: SecuredSocket): Promise<SecuredSocket>;
}

type Peer = Pick<SecuredSocket, 'endpoint' | 'name'>;

const HANDSHAKE_TIMEOUT_MS = 20_000;

async function admit(
  socket: Socket,
  { endpoint, name }: Peer,
  judge: (handshake: Handshake, peer: Peer) => Promise<Certificate>,
  timeoutMs = HANDSHAKE_TIMEOUT_MS,
): Promise<SecuredSocket> {
  try {
    const handshake = await withDeadline(
      socket.upgrade(name),
      timeoutMs,
      () => new Failure('unreachable', { values: { host: endpoint.host, port: endpoint.port } }),
    );
    const certificate = await judge(handshake, { endpoint, name });
    return Object.assign(socket, { certificate, endpoint, name });
  } catch (error) {
    socket.destroy();
    throw toFailure(error);
  }
}

const fingerprintOf = (der: Uint8Array): string =>
  Array.from(sha256(der), (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(':');

async function identify(
  der: Uint8Array,
  { host, port }: Endpoint,
  known?: Certificate,
): Promise<Certificate> {
  try {
    const fingerprint = fingerprintOf(der);
    if (known?.fingerprint === fingerprint) return known;
    // The parser is slow to load, and only a certificate never seen before needs it.
    const { readCertificate } = await import('./readCertificate');
    return { fingerprint, ...readCertificate(der) };
  } catch {
    throw new Failure('tlsFailed', { values: { host, port } });
  }
}

export function createTrustGate(sockets: Sockets, records: TrustRecords): TrustGate {
  async function judge({ der, systemTrusted }: Handshake, { endpoint, name }: Peer) {
    const { host, port } = endpoint;
    const record = await records.find(endpoint);
    const certificate = await identify(der, endpoint, record?.certificate);
    const isKnown = certificate.fingerprint === record?.certificate.fingerprint;
    const isPinned = record?.trustedBy === 'owner';
    const isValid = systemTrusted === true;

    if (isPinned ? !isKnown : !isValid) {
      const previous = record && !isKnown ? record.certificate : null;
      throw new Failure(previous ? 'certificateChanged' : 'certificateUntrusted', {
        values: { host },
        question: { host, port, certificate, previous },
      });
    }
    // A pin on a certificate that is valid for this host would only block its next renewal.
    if (isPinned ? isValid && name === host : !isKnown) {
      await records.keep({ host, port, trustedBy: 'system', certificate });
    }
    return certificate;
  }

  return {
    async connect(endpoint, timeoutMs) {
      const due = Date.now() + timeoutMs;
      const socket = await sockets.connect(endpoint, timeoutMs);
      return admit(socket, { endpoint, name: endpoint.host }, judge, Math.max(0, due - Date.now()));
    },
    secure: (socket, endpoint, name = endpoint.host) => admit(socket, { endpoint, name }, judge),
    secureLike: (socket, control) =>
      admit(socket, control, async ({ der }, { endpoint }) => {
        const { fingerprint } = await identify(der, endpoint, control.certificate);
        if (fingerprint === control.certificate.fingerprint) return control.certificate;
        throw new Failure('certificateMismatch', { values: { host: endpoint.host } });
      }),
  };
}
