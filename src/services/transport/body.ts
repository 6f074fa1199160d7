import { Buffer } from 'buffer';
import { Gunzip } from 'fflate';

import { Failure } from '@/domain/failure';
import { formatBytes } from '@/i18n/format';
import type { ByteSource } from '@/platform/bytes.types';

/** A request's or a reply's bytes, read piece by piece. */
export type Body = Pick<ByteSource, 'read'>;

// Gzip expands about a thousandfold at most, so one step never takes more than 8 MB.
const GUNZIP_STEP_BYTES = 8 * 1024;
const EMPTY_GZIP_BYTES = 20;

export const tooLarge = (maxBytes: number) =>
  new Failure('replyTooLarge', { values: { limit: formatBytes(maxBytes) } });

export function capped(body: Body, maxBytes: number): Body {
  let size = 0;
  return {
    async read() {
      const chunk = await body.read();
      size += chunk?.length ?? 0;
      if (size > maxBytes) throw tooLarge(maxBytes);
      return chunk;
    },
  };
}

export function inPieces(body: Body, maxBytes: number): Body {
  let rest: Uint8Array | null = new Uint8Array();
  return {
    async read() {
      while (rest?.length === 0) rest = await body.read();
      const piece = rest && rest.subarray(0, maxBytes);
      rest &&= rest.subarray(maxBytes);
      return piece;
    },
  };
}

export function gunzipped(body: Body, damaged: () => Failure): Body {
  const packed = inPieces(body, GUNZIP_STEP_BYTES);
  const ready: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => chunk.length > 0 && ready.push(chunk));
  let [packedBytes, ended] = [0, false];
  return {
    async read() {
      while (ready.length === 0 && !ended) {
        const piece = await packed.read();
        ended = piece === null;
        packedBytes += piece?.length ?? 0;
        // The library takes a stream that stops within its header for an empty one.
        if (ended && packedBytes > 0 && packedBytes < EMPTY_GZIP_BYTES) throw damaged();
        try {
          gunzip.push(piece ?? new Uint8Array(), ended);
        } catch {
          throw damaged();
        }
      }
      return ready.shift() ?? null;
    },
  };
}

export async function eachChunk(body: Body, take: (chunk: Uint8Array) => unknown): Promise<void> {
  for (let chunk = await body.read(); chunk; chunk = await body.read()) await take(chunk);
}

export async function readAll(body: Body): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await eachChunk(body, (chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}
