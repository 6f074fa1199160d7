import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';

import { Failure } from '@/domain/failure';

import { tooLarge, type Body } from './body';

interface ReplyHead {
  status: number;
  /** Names are in lower case, and may repeat. */
  headers: [string, string][];
}

interface HttpReply extends ReplyHead, Body {
  /** Once the body is read: whether the connection can carry another request. */
  leavesConnectionClean(): boolean;
}

/** The most that may arrive with no byte of body in it: headers, chunk sizes, trailers. */
const MAX_FRAMING_BYTES = 16 * 1024;

// The parser counts the whole step that ends a reply against its own 80 KB limit on headers.
const PARSE_STEP_BYTES = 16 * 1024;

const inPairs = (flat: string[]): [string, string][] =>
  flat.flatMap((name, at) => (at % 2 === 0 ? [[name.toLowerCase(), flat[at + 1] ?? '']] : []));

/** Reads one HTTP/1 reply as far as its headers. The body follows only as fast as it is read. */
export async function readReply(wire: Body, host: string): Promise<HttpReply> {
  const parser = new HTTPParser(HTTPParser.RESPONSE);
  const pieces: Uint8Array[] = [];
  let head: ReplyHead | undefined;
  let [complete, clean, framingBytes] = [false, false, 0];

  parser[HTTPParser.kOnHeadersComplete] = ({ statusCode, headers, shouldKeepAlive }) => {
    clean = !head && shouldKeepAlive;
    if (statusCode >= 200) head ??= { status: statusCode, headers: inPairs(headers) };
  };
  parser[HTTPParser.kOnBody] = (chunk, start, length) => {
    if (head && !complete) pieces.push(chunk.subarray(start, start + length));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    complete = head !== undefined;
  };

  function parse(bytes: Buffer) {
    const piecesBefore = pieces.length;
    if (parser.execute(bytes) instanceof Error) {
      clean = false;
      if (!complete) throw new Failure('replyDamaged', { values: { host } });
    }
    framingBytes = pieces.length > piecesBefore ? 0 : framingBytes + bytes.length;
    if (!complete && framingBytes > MAX_FRAMING_BYTES) throw tooLarge(MAX_FRAMING_BYTES);
  }

  async function advance() {
    const chunk = await wire.read();
    if (chunk) {
      for (let at = 0; at < chunk.length; at += PARSE_STEP_BYTES) {
        const length = Math.min(PARSE_STEP_BYTES, chunk.length - at);
        parse(Buffer.from(chunk.buffer, chunk.byteOffset + at, length));
      }
      return;
    }
    clean = false;
    if (parser.finish() || !complete) throw new Failure('connectionLost', { values: { host } });
  }

  while (!head) await advance();
  const { status, headers } = head;
  return {
    status,
    headers,
    leavesConnectionClean: () => complete && clean,
    async read() {
      while (pieces.length === 0 && !complete) await advance();
      return pieces.length > 1 ? Buffer.concat(pieces.splice(0)) : (pieces.pop() ?? null);
    },
  };
}
