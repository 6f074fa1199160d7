import type { Endpoint, TrustRecords } from '@/domain/certificate';
import { failedWith, toFailure, type Failure } from '@/domain/failure';

import { createConnectionPool, type Connection } from './connectionPool';
import type { TrustGate } from './trustGate';

interface RouteOptions {
  endpoint: Endpoint;
  gate: TrustGate;
  records: TrustRecords;
  timeoutMs: number;
}

/** Chooses between a socket and the system's HTTPS, and finds out why the latter failed. */
export function createRoutes({ endpoint, gate, records, timeoutMs }: RouteOptions) {
  const pool = createConnectionPool(() => gate.connect(endpoint, timeoutMs));
  let systemAnswered = false;

  /** A handshake that carries no credential. */
  const handshake = async () => (await gate.connect(endpoint, timeoutMs)).destroy();

  // The system may still get through: it needs no socket module, and on iOS only it has TLS 1.3.
  const leaveToSystem = (error: unknown) =>
    failedWith(error, 'needsFullBuild', 'tlsFailed') ? null : Promise.reject(error);

  return {
    dropIdle: pool.dropIdle,
    /** A connection for the socket route, or null for the system's. */
    async choose(prefersSocket: boolean): Promise<Connection | null> {
      const record = await records.find(endpoint);
      if (record?.trustedBy === 'owner') return pool.take();
      if (prefersSocket) return pool.take().catch(leaveToSystem);
      // The system never shows a certificate, and only one that was seen can later be "changed".
      if (!record && !systemAnswered) await handshake().catch(leaveToSystem);
      return null;
    },
    noteSystemAnswer() {
      systemAnswered = true;
    },
    /** The system reports a bad certificate and a dead host alike. Null when neither is the case. */
    async explainSystemFailure(): Promise<Failure | null> {
      const failure = await handshake().then(() => null, toFailure);
      return systemAnswered && failedWith(failure, 'needsFullBuild') ? null : failure;
    },
  };
}
