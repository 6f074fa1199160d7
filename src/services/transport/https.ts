import axios, { type AxiosAdapter } from 'axios';
import pLimit from 'p-limit';

import { failedWith, Failure, toFailure } from '@/domain/failure';

import type { OpenReply } from './adapter';
import {
  isWellFormed,
  paced,
  receive,
  textLimitOf,
  type HttpsReply,
  type HttpsRequest,
} from './request';
import { createRoutes, type RouteOptions } from './routes';
import { socketAdapter } from './socketAdapter';
import { systemAdapter } from './systemAdapter';
import { createWatchdog, type Watchdog } from './watchdog';

export type { HttpsReply, HttpsRequest };

export interface Https {
  /**
   * Any status resolves, and no redirect is followed. The server surely has not acted on a write
   * after unknownHost, portClosed, unreachable, tlsFailed, certificate…, needsFullBuild,
   * uploadNeedsFullBuild, unsendable or sourceChanged. After any other failure it may have.
   */
  request(request: HttpsRequest): Promise<HttpsReply>;
  dropIdle(): void;
  /** Closes every connection, and cancels the requests under way. */
  close(): void;
}

const MAX_PARALLEL_REQUESTS = 8;
// The system reports no progress on an upload, so it gets the time that a slow link would need.
const SLOW_LINK_BYTES_PER_MS = 50;

export function createHttps(options: RouteOptions & { timeoutMs?: number }): Https {
  const { endpoint, network, timeoutMs = 20_000 } = options;
  const routes = createRoutes(options, timeoutMs);
  const client = axios.create({
    headers: { Accept: '*/*' },
    transformRequest: [],
    transformResponse: [],
  });
  const limit = pLimit(MAX_PARALLEL_REQUESTS);
  const underWay = new Set<Watchdog>();
  const sent = new WeakSet<Watchdog>();

  async function send(
    request: HttpsRequest,
    watchdog: Watchdog,
    adapter: AxiosAdapter,
    extraMs = 0,
  ) {
    const { method, path, headers, body, sink } = request;
    sent.add(watchdog);
    const { data } = await client.request<OpenReply>({
      adapter,
      method,
      url: path,
      // A download must arrive as it is stored, even if it is itself a .gz file.
      headers: { ...(sink && { 'Accept-Encoding': 'identity' }), ...headers },
      data: typeof body === 'object' ? paced(body, () => watchdog.restart(extraMs)) : body,
      maxContentLength: textLimitOf(request),
      signal: watchdog.signal,
    });
    routes.noteAnswer(request, data.head.status);
    return data;
  }

  async function open(request: HttpsRequest, watchdog: Watchdog): Promise<OpenReply> {
    const upload = typeof request.body === 'object' ? request.body : undefined;
    const connection = await routes.choose(request);
    try {
      if (!connection) {
        const extraMs = (upload?.size ?? 0) / SLOW_LINK_BYTES_PER_MS;
        return await send(request, watchdog, systemAdapter(network, endpoint), extraMs);
      }
      watchdog.onStop(connection.destroy);
      return await send(request, watchdog, socketAdapter(connection, endpoint));
    } catch (error) {
      const isLostRead = request.repeatable && !upload && failedWith(error, 'connectionLost');
      if (!isLostRead) throw error;
      if (!connection) throw (await routes.explainSystemFailure()) ?? error;
      if (!connection.reused) throw error;
      routes.dropIdle();
      return open(request, watchdog);
    }
  }

  /** The turn is held until the watchdog stops. */
  const takeTurn = (watchdog: Watchdog) =>
    new Promise<void>((start) =>
      limit(() => {
        start();
        return new Promise(watchdog.onStop);
      }),
    );

  async function exchange(request: HttpsRequest): Promise<HttpsReply> {
    const values = { host: endpoint.host, port: endpoint.port };
    const expire = (): Failure =>
      new Failure(sent.has(watchdog) ? 'timeout' : 'unreachable', { values });
    const watchdog = createWatchdog(timeoutMs, expire, request.signal);
    underWay.add(watchdog);
    try {
      await watchdog.guard(takeTurn(watchdog));
      watchdog.restart();
      return await receive(await watchdog.guard(open(request, watchdog)), request, watchdog);
    } catch (error) {
      throw toFailure(error);
    } finally {
      // Also closes a connection that was not handed back.
      watchdog.cancel();
      underWay.delete(watchdog);
    }
  }

  /** Silence on a password, from a host that answers without one, is how iOS shows a refusal. */
  async function wasRefused(request: HttpsRequest): Promise<boolean> {
    if (!request.repeatable || !routes.mayHaveHiddenRefusal(request)) return false;
    const frontPage = { method: 'GET', path: '/', repeatable: true } as const;
    return exchange({ ...frontPage, signal: request.signal }).then(Boolean, () => false);
  }

  return {
    async request(request) {
      if (!isWellFormed(request)) throw new Failure('unsendable');
      try {
        return await exchange(request);
      } catch (error) {
        if (!failedWith(error, 'timeout')) throw error;
        if (await wasRefused(request))
          return { status: 401, headers: {}, setCookies: [], text: '' };
        routes.noteSilence();
        throw error;
      }
    },
    dropIdle: routes.dropIdle,
    close() {
      underWay.forEach((watchdog) => watchdog.cancel());
      routes.dropIdle();
    },
  };
}
