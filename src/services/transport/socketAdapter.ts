import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { Buffer } from 'buffer';

import type { Endpoint } from '@/domain/certificate';
import { failedWith, Failure } from '@/domain/failure';
import type { ByteSource } from '@/platform/bytes.types';

import { authorityOf, toResponse, type RequestBody } from './adapter';
import { capped, eachChunk, gunzipped, type Body } from './body';
import type { Connection } from './connectionPool';
import { readReply } from './httpReply';

type Request = InternalAxiosRequestConfig<RequestBody>;

function headOf({ method = 'get', url, headers }: Request, endpoint: Endpoint, size: number) {
  const lines = [
    `${method.toUpperCase()} ${url} HTTP/1.1`,
    `Host: ${authorityOf(endpoint)}`,
    'User-Agent: Hostkeel',
    'Connection: keep-alive',
    ...Object.entries(headers.toJSON(true)).map(([name, value]) => `${name}: ${value}`),
    ...(method === 'get' ? [] : [`Content-Length: ${size}`]),
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}

/** The last piece waits for the source's end, so a file that changed size never arrives as whole. */
async function stream(source: ByteSource, connection: Connection) {
  let left = source.size;
  let last: Uint8Array | undefined;
  await eachChunk(source, async (chunk) => {
    left -= chunk.length;
    if (left < 0) throw new Failure('sourceChanged');
    if (left > 0) await connection.write(chunk);
    else last ??= Uint8Array.from(chunk);
  });
  if (left > 0) throw new Failure('sourceChanged');
  if (last) await connection.write(last);
}

async function send(request: Request, endpoint: Endpoint, connection: Connection) {
  const { data = '' } = request;
  if (typeof data === 'string') {
    const bytes = Buffer.from(data);
    return connection.write(Buffer.concat([headOf(request, endpoint, bytes.length), bytes]));
  }
  await connection.write(headOf(request, endpoint, data.size));
  await stream(data, connection);
}

/** HTTP/1.1 over a connection that has passed the trust gate. */
export function socketAdapter(connection: Connection, endpoint: Endpoint): AxiosAdapter {
  const { host } = endpoint;
  return async (request: Request) => {
    const offersGzip = !request.headers.has('Accept-Encoding');
    if (offersGzip) request.headers.set('Accept-Encoding', 'gzip');

    let sentAll = false;
    const replying = readReply(connection, host);
    const sending = send(request, endpoint, connection).then(
      () => (sentAll = true),
      // A server may refuse an upload and hang up halfway. Its reply then says why.
      (error) => failedWith(error, 'connectionLost') || Promise.reject(error),
    );
    const reply = await Promise.race([replying, sending.then(() => replying)]);

    const body: Body = {
      async read() {
        const chunk = await reply.read();
        if (!chunk && sentAll && reply.leavesConnectionClean()) connection.keep();
        return chunk;
      },
    };
    const isGzip = reply.headers.some(
      ([name, value]) => name === 'content-encoding' && value.toLowerCase() === 'gzip',
    );
    const damaged = () => new Failure('replyDamaged', { values: { host } });
    const content =
      offersGzip && isGzip
        ? gunzipped(capped(body, request.maxContentLength ?? Infinity), damaged)
        : body;
    return toResponse(request, reply.status, reply.headers, content);
  };
}
