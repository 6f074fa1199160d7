import { BYTES_PER_MB } from '@/i18n/format';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';

import type { OpenReply, ReplyHead } from './adapter';
import { capped, eachChunk, inPieces, readAll } from './body';
import type { Watchdog } from './watchdog';

export interface HttpsRequest {
  method: 'GET' | 'POST';
  /** From the first slash on, with any query, already percent-encoded. */
  path: string;
  headers?: Record<string, string>;
  body?: string | ByteSource;
  /** Takes the body of a 200 reply, in place of `text`. */
  sink?: ByteSink;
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

const MAX_TEXT_BYTES = 32 * BYTES_PER_MB;
const UPLOAD_PIECE_BYTES = 64 * 1024;

export const textLimitOf = ({ maxBytes = MAX_TEXT_BYTES }: HttpsRequest) => maxBytes;

export const isWellFormed = ({ method, path, headers = {}, body }: HttpsRequest) =>
  (method === 'POST' || body === undefined) &&
  /^\/[!-~]*$/.test(path) &&
  Object.entries(headers).every(([name, value]) => /^[\w-]+$/.test(name) && /^[ -~]*$/.test(value));

/** Hands the source out in small pieces and reports each, so that a slow link still shows life. */
export function paced(source: ByteSource, onProgress: () => void): ByteSource {
  const pieces = inPieces(source, UPLOAD_PIECE_BYTES);
  return { size: source.size, read: () => pieces.read().finally(onProgress) };
}

export async function receive(
  { head, body }: OpenReply,
  request: HttpsRequest,
  watchdog: Watchdog,
): Promise<HttpsReply> {
  const { sink, maxBytes = Infinity } = request;
  const guarded = { read: () => watchdog.guard(body.read()) };
  if (!sink || head.status !== 200) {
    const bytes = await readAll(capped(guarded, textLimitOf(request)));
    return { ...head, text: bytes.toString() };
  }
  watchdog.restart();
  await eachChunk(capped(guarded, maxBytes), async (chunk) => {
    watchdog.pause();
    await sink.write(chunk);
    watchdog.restart();
  });
  return { ...head, text: '' };
}
