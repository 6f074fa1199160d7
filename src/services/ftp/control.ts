import { Buffer } from 'buffer';

import { Failure, toFailure } from '@/domain/failure';
import type { Socket } from '@/platform/network.types';

import { eachChunk } from '../transport/body';
import { createWatchdog, type Watchdog } from '../transport/watchdog';
import { type Reply, ReplyParser } from './replies';

export const REPLY_TIMEOUT_MS = 20_000;

// Both servers stall on a TLS record that holds more than 4,096 bytes of commands.
const MAX_WRITE_BYTES = 4000;

export const fitsInCommand = (text: string) =>
  text.length <= MAX_WRITE_BYTES && !/[\r\n\0]/.test(text);

interface SendOptions {
  /** The reply comes only after a transfer, which keeps its own time. */
  patient?: boolean;
  /** A reply that fails this means that replies no longer match commands: the connection ends. */
  inStep?(reply: Reply): boolean;
}

interface Waiting extends SendOptions {
  started?: boolean;
  resolve(reply: Reply): void;
  reject(reason: Failure): void;
}

/** A control connection. Commands go out without waiting, and replies are matched in order. */
export class Control {
  isOpen = true;
  private readonly socket: Socket;
  private readonly host: string;
  private readonly watchdog: Watchdog;
  private readonly waiting: Waiting[] = [];
  private readonly writes: string[] = [];
  private writing = false;

  constructor(socket: Socket, host: string) {
    this.socket = socket;
    this.host = host;
    this.watchdog = createWatchdog(REPLY_TIMEOUT_MS, () => this.failure('timeout'));
    this.watchdog.onStop((reason) => {
      this.isOpen = false;
      socket.destroy();
      this.waiting.splice(0).forEach(({ reject }) => reject(reason));
    });
    const parser = new ReplyParser();
    eachChunk(socket, (chunk) => {
      for (const reply of parser.push(chunk)) this.deliver(reply);
      this.keepTime();
    }).then(
      () => this.close(),
      (error) => this.close(toFailure(error)),
    );
  }

  /** `command` holds one byte per character. Resolves with its final reply, whatever the code. */
  send(command: string, options: SendOptions = {}): Promise<Reply> {
    const reply = new Promise<Reply>((resolve, reject) => {
      if (!fitsInCommand(command)) throw new Failure('unsendable');
      if (!this.isOpen) throw this.failure('connectionLost');
      if (this.waiting.push({ ...options, resolve, reject }) === 1) this.keepTime();
      this.queue(`${command}\r\n`);
    });
    // A caller that stops at one failed reply never awaits those behind it.
    reply.catch(() => {});
    return reply;
  }

  close(reason = this.failure('connectionLost')) {
    this.watchdog.stop(reason);
  }

  failure(kind: 'timeout' | 'connectionLost') {
    return new Failure(kind, { values: { host: this.host } });
  }

  private keepTime() {
    if (this.waiting[0] && !this.waiting[0].patient) this.watchdog.restart();
    else this.watchdog.pause();
  }

  private deliver(reply: Reply) {
    const next = this.waiting[0];
    if (!next) return this.close();
    if (reply.code < 200 && !next.started) {
      next.started = true;
    } else if (reply.code === 421 && !next.inStep?.(reply)) {
      this.close();
    } else if (reply.code < 200 || next.inStep?.(reply) === false) {
      this.close(new Failure('replyNotUnderstood'));
    } else {
      this.waiting.shift();
      next.resolve(reply);
    }
  }

  private queue(line: string) {
    const last = this.writes.length - 1;
    const fits = (this.writes[last]?.length ?? Infinity) + line.length <= MAX_WRITE_BYTES;
    if (fits) this.writes[last] += line;
    else this.writes.push(line);
    if (!this.writing) this.flush().catch((error) => this.close(toFailure(error)));
  }

  private async flush() {
    this.writing = true;
    // Lets the commands of this tick share a packet.
    await Promise.resolve();
    for (let text; this.isOpen && (text = this.writes.shift());)
      await this.socket.write(Buffer.from(text, 'latin1'));
    this.writing = false;
  }
}
