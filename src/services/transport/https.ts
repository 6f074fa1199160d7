import axios, { type AxiosAdapter } from 'axios';
import pLimit from 'p-limit';

import type { Endpoint, TrustRecords } from '@/domain/certificate';
import { failedWith, Failure, toFailure } from '@/domain/failure';
import { BYTES_PER_MB } from '@/i18n/format';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';
import type { Network } from '@/platform/network.types';

import type { OpenReply, ReplyHead } from './adapter';
import { capped, eachChunk, readAll } from './body';
import { createRoutes } from './routes';
import { socketAdapter } from './socketAdapter';
import { systemAdapter } from './systemAdapter';
import type { TrustGate } from './trustGate';
import { createWatchdog, type Watchdog } from './watchdog';

export interface HttpsRequest {
  method: 'GET' | 'POST';
  /** From the first slash on, with any query, already percent-encoded. */
  path: string;
  headers?: Record<string, string>;
  body?: string | ByteSource;
  /** Takes the body of a 200 reply, in place of `text`. */
  sink?: ByteSink;
  /** Looks at a 200 reply before `sink` gets any of it. On false, the body goes to `text`. */
  sinkIf?(head: ReplyHead): boolean;
  signal?: AbortSignal;
  /** The largest body to take, once unpacked. By default 32 MB of text, and any size for a sink. */
  maxBytes?: number;
  /** True for a read, which may be sent again when a kept connection turns out to be dead. */
  repeatable?: boolean;
  /** Asks for the socket route where there is one, as browsers hide cookies from `fetch`. */
  usesCookies?: boolean;
}

export interface HttpsReply extends ReplyHead {
  text: string;
}

export interface Https {
  /**
   * Any status resolves, and no redirect is followed. The server surely has not acted after
   * unknownHost, portClosed, unreachable, tlsFailed, certificate…, needsFullBuild,
   * uploadNeedsFullBuild or sourceChanged. After any other failure it may have.
   */
  request(request: HttpsRequest): Promise<HttpsReply>;
  /** Closes every connection, and cancels the requests under way. */
  close(): void;
}

interface HttpsOptions {
  endpoint: Endpoint;
  network: Network;
  gate: TrustGate;
  records: TrustRecords;
  timeoutMs?: number;
}

const MAX_TEXT_BYTES = 32 * BYTES_PER_MB;
const MAX_PARALLEL_REQUESTS = 8;

const isWellFormed = ({ method, path, headers = {}, body }: HttpsRequest) =>
  (method === 'POST' || body === undefined) &&
  /^\/[!-~]*$/.test(path) &&
  Object.entries(headers).every(([name, value]) => /^[\w-]+$/.test(name) && /^[ -~]*$/.test(value));

/** An upload has no overall deadline: each piece that is taken starts it again. */
const watched = (source: ByteSource, watchdog: Watchdog): ByteSource => ({
  size: source.size,
  read: () => watchdog.guard(source.read()).finally(watchdog.restart),
});

async function receive({ head, body }: OpenReply, request: HttpsRequest, watchdog: Watchdog) {
  const { sink, sinkIf = () => true, maxBytes } = request;
  const guarded = { read: () => watchdog.guard(body.read()) };
  if (!sink || head.status !== 200 || !sinkIf(head)) {
    const limit = Math.min(maxBytes ?? MAX_TEXT_BYTES, sink ? MAX_TEXT_BYTES : Infinity);
    const bytes = await readAll(capped(guarded, limit));
    return { ...head, text: bytes.toString() };
  }
  watchdog.restart();
  await eachChunk(capped(guarded, maxBytes ?? Infinity), async (chunk) => {
    watchdog.pause();
    await sink.write(chunk);
    watchdog.restart();
  });
  return { ...head, text: '' };
}

export function createHttps({ network, timeoutMs = 20_000, ...trust }: HttpsOptions): Https {
  const { endpoint } = trust;
  const values = { host: endpoint.host, port: endpoint.port };
  const routes = createRoutes({ ...trust, timeoutMs });
  const client = axios.create({
    headers: { Accept: '*/*' },
    transformRequest: [],
    transformResponse: [],
  });
  const inTurn = pLimit(MAX_PARALLEL_REQUESTS);
  const underWay = new Set<() => void>();

  async function open(request: HttpsRequest, watchdog: Watchdog, onSend: () => void) {
    const { method, path: url, headers, body, repeatable, usesCookies = false } = request;
    const streams = typeof body === 'object';

    async function send(adapter: AxiosAdapter) {
      onSend();
      const data = streams ? watched(body, watchdog) : body;
      const { signal } = watchdog;
      return (await client.request<OpenReply>({ adapter, method, url, headers, data, signal }))
        .data;
    }

    for (let mayRepeat = repeatable && !streams; ; mayRepeat = false) {
      const connection = await routes.choose(streams || usesCookies);
      try {
        if (connection) {
          watchdog.onStop(connection.destroy);
          return await send(socketAdapter(connection, endpoint));
        }
        const reply = await send(systemAdapter(network, endpoint));
        routes.noteSystemAnswer();
        return reply;
      } catch (error) {
        if (!mayRepeat || !failedWith(error, 'connectionLost')) throw error;
        if (!connection) throw (await routes.explainSystemFailure()) ?? error;
        if (!connection.reused) throw error;
        routes.dropIdle();
      }
    }
  }

  return {
    async request(request) {
      if (!isWellFormed(request)) throw new Failure('unsendable');
      let sent = false;
      const expire = () => new Failure(sent ? 'timeout' : 'unreachable', { values });
      const watchdog = createWatchdog(timeoutMs, expire);
      const cancel = () => watchdog.stop(new Failure('cancelled'));
      underWay.add(cancel);
      request.signal?.addEventListener('abort', cancel);
      if (request.signal?.aborted) cancel();
      try {
        await watchdog.guard(
          new Promise<void>((start) =>
            inTurn(() => {
              start();
              return new Promise(watchdog.onStop);
            }),
          ),
        );
        watchdog.restart();
        const reply = await watchdog.guard(open(request, watchdog, () => (sent = true)));
        return await receive(reply, request, watchdog);
      } catch (error) {
        throw toFailure(error);
      } finally {
        // Frees the turn, and closes a connection that was not handed back.
        cancel();
        underWay.delete(cancel);
        request.signal?.removeEventListener('abort', cancel);
      }
    },
    close() {
      underWay.forEach((cancel) => cancel());
      routes.dropIdle();
    },
  };
}
