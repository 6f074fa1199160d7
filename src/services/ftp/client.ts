import { Failure, failedWith } from '@/domain/failure';
import { type Cancellable, fileFailure, type GetOptions } from '@/domain/file';
import { HOME } from '@/domain/remotePath';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';

import { createBrowser } from './browse';
import { activeMode, passiveMode } from './dataConnection';
import { createLogin, type LoginOptions } from './login';
import { refusal } from './refusals';
import { isSuccess } from './replies';
import { ask, commandFor } from './session';
import { SessionPool, type Use, type Work } from './sessionPool';
import { receive, transmit } from './transfer';

const SHORT_TRANSFER_BYTES = 256 * 1024;

const lengthOf = (bytes = Infinity): Use => (bytes <= SHORT_TRANSFER_BYTES ? 'short' : 'long');

export type FtpClient = ReturnType<typeof createFtpClient>;

/** Connects when first used, and again whenever a connection has gone. Paths are remote paths. */
export function createFtpClient(options: LoginOptions & { passive: boolean }) {
  const pool = new SessionPool(createLogin(options));
  const mode = (options.passive ? passiveMode : activeMode)(options.sockets);

  /** Tries once more when the connection turns out to be dead, if `isRepeatable` still holds. */
  async function read<T>(use: Use, work: Work<T>, signal?: AbortSignal, isRepeatable = () => true) {
    let signedIn = false;
    const firstTry: Work<T> = (session, release) => {
      signedIn = true;
      return work(session, release);
    };
    try {
      return await pool.run(use, firstTry, signal);
    } catch (error) {
      if (!signedIn || !failedWith(error, 'connectionLost') || !isRepeatable()) throw error;
      return pool.run(use, work, signal);
    }
  }

  /** Never sent twice. */
  const change = (use: Use, work: Work<void>) =>
    pool.run(use, (session, release) =>
      work(session, release).catch((error) => {
        const lost = failedWith(error, 'connectionLost', 'timeout', 'replyNotUnderstood');
        throw lost ? new Failure('outcomeUnknown') : error;
      }),
    );

  const command = (verb: string, path: string) =>
    change('shared', async (session) => {
      const reply = await ask(session, verb, path);
      if (!isSuccess(reply)) throw refusal(reply, path);
    });

  const rename = (from: string, to: string) =>
    change('short', async (session) => {
      const { control } = session;
      const [first, second] = [commandFor(session, 'RNFR', from), commandFor(session, 'RNTO', to)];
      const [source, target] = await Promise.all([control.send(first), control.send(second)]);
      if (source.code !== 350) throw refusal(source, from);
      if (isSuccess(target)) return;
      // Pure-FTPd can keep this source in mind, and would move it if a later RNFR failed.
      control.close();
      throw refusal(target, to);
    });

  function get(path: string, sink: ByteSink, { offset = 0, ...wanted }: GetOptions = {}) {
    const { signal, expectedBytes } = wanted;
    let position = offset;
    const write = (chunk: Uint8Array) => {
      position += chunk.length;
      return sink.write(chunk);
    };
    const work: Work<void> = async (session, release) => {
      const command = commandFor(session, 'RETR', path);
      let size = NaN;
      session.control.send(commandFor(session, 'SIZE', path)).then(
        ({ lines }) => (size = Number(/^213 (\d+)$/.exec(lines[0] ?? '')?.[1])),
        () => {},
      );
      // With every byte here, the next transfer need not wait a round trip for the confirmation.
      const handOn = () => {
        if (position === size) release();
        return position === size;
      };
      await receive({ session, mode, command, path, offset, signal, handOn }, { write });
      if (position < size) throw fileFailure('transferIncomplete', path);
    };
    return read(lengthOf(expectedBytes), work, signal, () => position === offset);
  }

  function put(path: string, source: ByteSource, { signal }: Cancellable = {}) {
    const work: Work<void> = async (session) => {
      const command = commandFor(session, 'STOR', path);
      await transmit({ session, mode, command, path, signal }, source);
    };
    return pool.run(lengthOf(source.size), work, signal);
  }

  const { list, listOverData, stat } = createBrowser(mode, read);

  return {
    list,
    stat,
    get,
    put,
    rename,
    delete: (path: string) => command('DELE', path),
    rmdir: (path: string) => command('RMD', path),
    mkdir: (path: string) => command('MKD', path),
    chmod: (path: string, octal: string) => command(`SITE CHMOD ${octal}`, path),
    signIn: () => pool.run('shared', async () => {}),
    /** Signs in and opens a data connection, which listings alone would never try. */
    async check() {
      await listOverData(HOME, { times: 'rough' });
    },
    dropIdle: () => pool.dropIdle(),
    close: () => pool.close(),
  };
}
