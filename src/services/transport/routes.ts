import type { Endpoint, TrustRecords } from '@/domain/certificate';
import { failedWith, toFailure, type Failure } from '@/domain/failure';
import type { Network } from '@/platform/network.types';

import { createConnectionPool, type Connection } from './connectionPool';
import type { HttpsRequest } from './request';
import type { TrustGate } from './trustGate';

export interface RouteOptions {
  endpoint: Endpoint;
  network: Network;
  gate: TrustGate;
  records: TrustRecords;
}

function passwordIn({ headers = {} }: HttpsRequest): string | undefined {
  const value = Object.entries(headers).find(([name]) => /^authorization$/i.test(name))?.[1];
  return value?.startsWith('Basic ') ? value : undefined;
}

/** Chooses between a socket and the system's HTTPS, and finds out why the latter failed. */
export function createRoutes(
  { endpoint, network, gate, records }: RouteOptions,
  timeoutMs: number,
) {
  const pool = createConnectionPool(() => gate.connect(endpoint, timeoutMs));
  let [hasAnswered, systemOnly] = [false, false];
  let acceptedPassword: string | undefined;

  /** The system may still get through: it needs no socket module, and on iOS it alone has TLS 1.3. */
  function leaveToSystem(error: unknown): null {
    systemOnly = failedWith(error, 'needsFullBuild', 'tlsFailed');
    if (systemOnly) return null;
    throw error;
  }

  /** Carries no credential. */
  const handshake = async () => (await gate.connect(endpoint, timeoutMs)).destroy();

  /** iOS sends a refused password again, which brings a ban closer, or never reports the refusal. */
  function risksHiddenRefusal(request: HttpsRequest): boolean {
    const password = passwordIn(request);
    const isUnproven = password !== undefined && password !== acceptedPassword;
    return isUnproven && network.fetchResendsOn === 'refusedPassword';
  }

  const systemFallsShort = (request: HttpsRequest) =>
    request.usesCookies ||
    typeof request.body === 'object' ||
    request.sink !== undefined ||
    (!request.repeatable && network.fetchResendsOn === 'lostConnection') ||
    risksHiddenRefusal(request);

  return {
    dropIdle: pool.dropIdle,
    mayHaveHiddenRefusal: (request: HttpsRequest) => systemOnly && risksHiddenRefusal(request),

    /** A connection for the socket route, or null for the system's. */
    async choose(request: HttpsRequest): Promise<Connection | null> {
      const record = await records.find(endpoint);
      if (record) systemOnly = false;
      if (record?.trustedBy === 'owner') return pool.take();
      // A connection must not outlive the trust that the owner has withdrawn.
      if (!record) pool.dropIdle();
      if (systemFallsShort(request)) return pool.take().catch(leaveToSystem);
      // The system never shows a certificate, and only one that was seen can later be "changed".
      if (!record) await handshake().catch(leaveToSystem);
      return null;
    },

    noteAnswer(request: HttpsRequest, status: number) {
      hasAnswered = true;
      const password = passwordIn(request);
      if (password) acceptedPassword = status === 200 ? password : undefined;
    },

    /** The password may have been changed elsewhere, so the next request proves it again. */
    noteSilence() {
      acceptedPassword = undefined;
    },

    /** The system reports a bad certificate and a dead host alike. Null when neither is the case. */
    async explainSystemFailure(): Promise<Failure | null> {
      const failure = await handshake().then(() => null, toFailure);
      return hasAnswered && failedWith(failure, 'needsFullBuild', 'tlsFailed') ? null : failure;
    },
  };
}
