import { Buffer } from 'buffer';

import { Failure } from '@/domain/failure';

import { tooLarge } from '../transport/body';

export const MAX_LISTING_BYTES = 32 * 1024 * 1024;
const MAX_REPLY_BYTES = 64 * 1024;

export interface Reply {
  code: number;
  /** As sent, one byte per character. */
  lines: string[];
}

export const isSuccess = ({ code }: Reply) => code >= 200 && code < 300;
export const isStatus = ({ code }: Reply) => code >= 211 && code <= 213;

export const byteString = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');

/** Takes bytes split anywhere. Only CRLF ends a line, since a listed name can hold a bare LF. */
export class ReplyParser {
  private partialLine = '';
  private heldReturn = '';
  private open: Reply | null = null;
  private openBytes = 0;

  get isBetweenReplies() {
    return !this.open && !this.partialLine && !this.heldReturn;
  }

  push(chunk: Uint8Array): Reply[] {
    const text = this.heldReturn + byteString(chunk);
    this.heldReturn = text.endsWith('\r') ? '\r' : '';
    const lines = (this.heldReturn ? text.slice(0, -1) : text).split('\r\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';

    const replies: Reply[] = [];
    for (const line of lines) {
      const reply = this.add(line);
      if (reply) replies.push(reply);
    }
    this.checkSize(this.openBytes + this.partialLine.length);
    return replies;
  }

  private add(line: string): Reply | null {
    if (!this.open && !/^[1-5]\d\d([ -]|$)/.test(line)) throw new Failure('replyNotUnderstood');
    const reply = (this.open ??= { code: Number(line.slice(0, 3)), lines: [] });
    reply.lines.push(line);
    this.checkSize((this.openBytes += line.length + 2));
    if ((line[3] ?? ' ') !== ' ' || !line.startsWith(String(reply.code))) return null;
    this.open = null;
    this.openBytes = 0;
    return reply;
  }

  private checkSize(bytes: number) {
    const limit = this.open && isStatus(this.open) ? MAX_LISTING_BYTES : MAX_REPLY_BYTES;
    if (bytes > limit) throw tooLarge(limit);
  }
}

/** The port of an EPSV or PASV reply. The address in a 227 is ignored: it may name anyone. */
export function passivePort({ code, lines }: Reply): number {
  const line = lines[lines.length - 1] ?? '';
  const [, high, low] = /(?:\d{1,3},){4}(\d{1,3}),(\d{1,3})/.exec(line) ?? [];
  const port =
    code === 229
      ? Number(/\((.)\1\1(\d{1,5})\1\)/.exec(line)?.[2])
      : Number(high) * 256 + Number(low);
  if (port >= 1 && port <= 65535) return port;
  throw new Failure('replyNotUnderstood');
}
