import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';

import type { Reply } from './replies';

export const HOST = '127.0.0.1';
const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const GZIP_FROM_LENGTH = 4096;

interface ServerOptions {
  certificate: { key: string; cert: string };
  route(request: IncomingMessage): Promise<Reply>;
  port?: number;
  cors?: boolean;
}

function allowLocalPages({ headers }: IncomingMessage, response: ServerResponse) {
  if (!headers.origin || !LOCAL_ORIGIN.test(headers.origin)) return;
  response.setHeader('Access-Control-Allow-Origin', headers.origin);
  response.setHeader('Access-Control-Allow-Credentials', 'true');
  response.setHeader(
    'Access-Control-Allow-Headers',
    headers['access-control-request-headers'] ?? '',
  );
}

async function send(
  request: IncomingMessage,
  response: ServerResponse,
  { status, headers, body }: Reply,
) {
  if (typeof body !== 'string') return pipeline(body, response.writeHead(status, headers));
  const zipped =
    body.length >= GZIP_FROM_LENGTH && request.headers['accept-encoding']?.includes('gzip');
  const content = zipped ? gzipSync(body) : Buffer.from(body);
  if (zipped) response.setHeader('Content-Encoding', 'gzip');
  response.writeHead(status, { ...headers, 'Content-Length': content.length }).end(content);
}

export async function startServer({
  certificate: { key, cert },
  route,
  port = 0,
  cors,
}: ServerOptions) {
  const server = createServer({ key, cert, keepAliveTimeout: 60_000 }, (request, response) => {
    if (cors) allowLocalPages(request, response);
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();
    route(request)
      .then((reply) => send(request, response, reply))
      .catch(() => response.destroy());
  });
  const sockets = new Set<Duplex>();
  server.on('connection', (socket) =>
    sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  await once(server.listen(port, HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
  };
}
