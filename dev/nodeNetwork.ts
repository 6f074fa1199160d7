import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

import type { RequestInit } from 'undici';

import type { Endpoint } from '@/domain/certificate';
import { Failure, type FailureKind } from '@/domain/failure';
import { createArrivals } from '@/platform/sockets/arrivals';
import type { Network, Socket, SocketListener } from '@/platform/network.types';

import { nodeSocket } from './nodeSocket';

const CONNECT_FAILURES: Record<string, FailureKind> = {
  ENOTFOUND: 'unknownHost',
  EAI_AGAIN: 'unknownHost',
  ECONNREFUSED: 'portClosed',
};

// A server that takes only P-256 would otherwise ask for a second hello, which costs a round trip.
const CURVES = 'P-256:X25519:P-384:P-521';

type SecureContext = () => tls.SecureContext;

function connect({ host, port }: Endpoint, timeoutMs: number, secureContext: SecureContext) {
  return new Promise<Socket>((resolve, reject) => {
    const raw = net.connect({ host, port });
    const timer = setTimeout(() => raw.destroy(new Error('Timed out')), timeoutMs);
    raw.once('error', ({ code = '' }: NodeJS.ErrnoException) => {
      clearTimeout(timer);
      reject(new Failure(CONNECT_FAILURES[code] ?? 'unreachable', { values: { host, port } }));
    });
    raw.once('connect', () => {
      clearTimeout(timer);
      resolve(nodeSocket(raw, { host, port }, secureContext));
    });
  });
}

async function listen(host: string, secureContext: SecureContext): Promise<SocketListener> {
  const arrivals = createArrivals(host);
  const server = net.createServer((raw) => {
    const peer = { host: raw.remoteAddress ?? '', port: raw.remotePort ?? 0 };
    arrivals.add(nodeSocket(raw, peer, secureContext));
  });
  await once(server.listen(0, host), 'listening').catch(() => {
    throw new Failure('cannotListen');
  });
  return {
    port: (server.address() as net.AddressInfo).port,
    accept: arrivals.accept,
    close() {
      server.close();
      arrivals.close();
    },
  };
}

async function fetchTrusting(secureContext: SecureContext) {
  const { Agent, fetch } = await import('undici');
  const dispatcher = new Agent({
    connect: { secureContext: secureContext(), maxCachedSessions: 0 },
  });
  return (url: string, init: RequestInit) => fetch(url, { ...init, dispatcher });
}

/** The network of a terminal. `ca` is trusted beside the system's roots. */
export function nodeNetwork({ ca }: { ca?: string } = {}): Network {
  let context: tls.SecureContext | undefined;
  let trusting: ReturnType<typeof fetchTrusting> | undefined;
  const secureContext = () =>
    (context ??= tls.createSecureContext({
      ca: ca === undefined ? undefined : [...tls.rootCertificates, ca],
      ecdhCurve: CURVES,
    }));
  const fetchWithCa = async (url: string, init: RequestInit) =>
    (await (trusting ??= fetchTrusting(secureContext)))(url, init);

  return {
    sockets: {
      connect: (endpoint, timeoutMs) => connect(endpoint, timeoutMs, secureContext),
      listen: (localAddress) => listen(localAddress, secureContext),
    },
    fetch: ca === undefined ? fetch : (fetchWithCa as unknown as typeof fetch),
  };
}
