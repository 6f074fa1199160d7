import { Failure, failedWith } from '@/domain/failure';
import { fileFailure } from '@/domain/file';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';
import type { Socket } from '@/platform/network.types';

import { eachChunk } from '../transport/body';
import { withDeadline } from '../transport/deadline';
import { createWatchdog, type Watchdog } from '../transport/watchdog';
import { REPLY_TIMEOUT_MS } from './control';
import { DATA_TIMEOUT_MS, type DataMode } from './dataConnection';
import { refusal } from './refusals';
import { isSuccess, type Reply } from './replies';
import type { Session } from './session';

// Small enough that one write finishes within the timeout on a very slow link.
const WRITE_BYTES = 64 * 1024;
// The system may still hold megabytes of an upload that it has taken from us.
const DRAIN_TIMEOUT_MS = 60_000;
// A server that drops a data connection explains itself on the control connection at once.
const EXPLANATION_TIMEOUT_MS = 5000;
// Pure-FTPd replies 425 when two sessions bind the same passive port at the same moment.
const MAX_CONNECT_ATTEMPTS = 3;

export interface Transfer {
  session: Session;
  mode: DataMode;
  command: string;
  /** Named in failures. */
  path: string;
  /** The byte at which a download starts. */
  offset?: number;
  signal?: AbortSignal;
  /** Called when the data has ended. True if it let other commands follow on this connection. */
  handOn?(): boolean;
}

function explain(reply: Reply, { mode, path }: Transfer, connected: boolean): Failure {
  const { code, lines } = reply;
  // So ProFTPD and vsftpd answer when they demand a resumed TLS session, which phones cannot give.
  if (code === 522 || (code === 425 && /not permitted/i.test(lines.join())))
    return new Failure('ftpDataNotSecured');
  if (code === 425 && !connected) return mode.failure();
  return code === 425 || code === 426
    ? fileFailure('transferIncomplete', path)
    : refusal(reply, path);
}

const isDataConnectionError = (error: unknown) =>
  failedWith(
    error,
    'connectionLost',
    'tlsFailed',
    'portClosed',
    'unreachable',
    'passiveDataFailed',
  );

async function sendCommand(transfer: Transfer, inStep: (reply: Reply) => boolean): Promise<Reply> {
  const { session, command, offset } = transfer;
  const restart = offset ? await session.control.send(`REST ${offset}`) : null;
  if (restart && restart.code !== 350) return restart;
  return session.control.send(command, { patient: true, inStep });
}

/** Succeeds only when the data has ended and the server has confirmed it, in either order. */
async function runTransfer(
  transfer: Transfer,
  confirmationMs: number,
  move: (data: Socket, watchdog: Watchdog) => Promise<void>,
  attempt = 1,
): Promise<Reply> {
  const { session, mode, signal } = transfer;
  const { control } = session;
  const state = { commandSent: false, connected: false, handedOn: false, answered: false };
  const watchdog = createWatchdog(DATA_TIMEOUT_MS, () =>
    state.connected ? control.failure('timeout') : mode.failure(),
  );

  let start = () => {};
  const confirmed = new Promise<Reply>((resolve) => {
    const inStep = (reply: Reply) => (state.handedOn ? isSuccess(reply) : reply.code !== 421);
    start = () => {
      state.commandSent = true;
      resolve(sendCommand(transfer, inStep));
    };
  }).then((reply) => {
    state.answered = true;
    if (isSuccess(reply)) return reply;
    // The server may still hold the offset, and apply it to the next file.
    if (transfer.offset) control.close();
    throw explain(reply, transfer, state.connected);
  });
  confirmed.catch(watchdog.stop);

  async function moveData() {
    const socket = await mode.open(session, start, watchdog);
    watchdog.onStop(() => socket.destroy());
    const data = await watchdog.guard(session.protect(socket));
    state.connected = true;
    await move(data, watchdog);
  }

  async function awaitExplanation(error: unknown): Promise<never> {
    if (!state.commandSent || !isDataConnectionError(error)) throw error;
    const unexplained = state.connected ? control.failure('connectionLost') : mode.failure();
    await withDeadline(confirmed, EXPLANATION_TIMEOUT_MS, () => unexplained);
    throw unexplained;
  }

  const cancel = () => watchdog.stop(new Failure('cancelled'));
  if (signal?.aborted) throw new Failure('cancelled');
  signal?.addEventListener('abort', cancel);
  try {
    watchdog.restart();
    await watchdog.guard(moveData().catch(awaitExplanation));
    watchdog.pause();
    state.handedOn = transfer.handOn?.() ?? false;
    // A cancel would now close a connection that others are using, and spare nothing.
    if (state.handedOn) signal?.removeEventListener('abort', cancel);
    return await watchdog.guard(
      withDeadline(confirmed, confirmationMs, () => control.failure('timeout')),
    );
  } catch (error) {
    // The server has answered and no data has moved, so the command is safe to repeat.
    const isRetryable = state.answered && failedWith(error, 'passiveDataFailed');
    if (!isRetryable || attempt === MAX_CONNECT_ATTEMPTS) throw error;
  } finally {
    signal?.removeEventListener('abort', cancel);
    cancel();
    // ABOR is answered in too many ways to be sure of staying in step.
    if (!state.answered) control.close();
  }
  return runTransfer(transfer, confirmationMs, move, attempt + 1);
}

export const receive = (transfer: Transfer, sink: ByteSink) =>
  runTransfer(transfer, REPLY_TIMEOUT_MS, async (data, watchdog) => {
    await eachChunk(data, async (chunk) => {
      watchdog.pause();
      await sink.write(chunk);
      watchdog.restart();
    });
    // Pure-FTPd confirms only after our side has closed too.
    data.destroy();
  });

export const transmit = (transfer: Transfer, source: ByteSource) =>
  runTransfer(transfer, DRAIN_TIMEOUT_MS, async (data, watchdog) => {
    // Closing with unread TLS tickets would reset the connection and lose the file's end.
    data.read().catch(() => {});
    await eachChunk(source, async (chunk) => {
      for (let start = 0; start < chunk.length; start += WRITE_BYTES) {
        watchdog.restart();
        await data.write(chunk.subarray(start, start + WRITE_BYTES));
      }
    });
    await data.end();
  });
