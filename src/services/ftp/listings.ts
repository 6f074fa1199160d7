import { Failure, failedWith } from '@/domain/failure';
import { fileFailure } from '@/domain/file';
import { HOME, toServerPath } from '@/domain/remotePath';

import { tooLarge } from '../transport/body';
import type { DataMode } from './dataConnection';
import { workingFolder } from './dialect';
import { type Entry, parseFactsLine, parseLongLine } from './entries';
import { refusal } from './refusals';
import { byteString, isStatus, isSuccess, MAX_LISTING_BYTES, type Reply } from './replies';
import { ask, commandFor, type Session } from './session';
import { receive } from './transfer';

export interface RawListing {
  /** With "." and "..". */
  entries: Entry[];
  incomplete: boolean;
  /** The folder's path on the server, with links resolved. */
  realFolder: string;
}

/** STAT does not say when it cuts a listing. Limits are large or round, and ProFTPD has none. */
const couldBeCut = ({ dialect }: Session, count: number) =>
  dialect !== 'proftpd' && (count >= 1000 || count % 50 === 0);

const isEntry = (entry: Entry | null) => entry !== null;

/** Servers read a listing's argument as a pattern, so the folder is entered instead. */
async function sendInside(session: Session, folder: string, command: string) {
  const { control, dialect, home } = session;
  // Pure-FTPd hangs up when asked to list while it stands in a folder that has been deleted.
  void control.send(commandFor(session, 'CWD', HOME));
  const [entered, reply, where] = await Promise.all([
    control.send(commandFor(session, 'CWD', folder)),
    control.send(command),
    // A name with a line break in it could end the listing early and pose as later replies.
    control.send('PWD', { inStep: (pwd) => workingFolder(dialect, pwd) !== null }),
  ]);
  // After a failed CWD the reply is about some other folder.
  if (!isSuccess(entered)) throw refusal(entered, folder);
  return { reply, realFolder: workingFolder(dialect, where) ?? toServerPath(home, folder) };
}

function statusEntries(reply: Reply): (Entry | null)[] {
  const now = Date.now();
  return reply.lines.slice(1, -1).map((line) => parseLongLine(line.replace(/^21\d-/, ''), now));
}

/** One round trip and no data connection. Null when the server gives no usable STAT listing. */
export async function listByStatus(session: Session, folder: string): Promise<RawListing | null> {
  const { reply, realFolder } = await sendInside(session, folder, 'STAT -a .');
  const entries = isStatus(reply) ? statusEntries(reply) : [];
  // Without ".", the server either hides dotfiles here or could not read the folder.
  if (!entries.every(isEntry) || !entries.some(({ name }) => name === '.')) return null;
  if (!couldBeCut(session, entries.length)) return { entries, incomplete: false, realFolder };

  // In reverse order the last entry comes first, and a whole listing has it too.
  const reversed = (await sendInside(session, folder, 'STAT -ar .')).reply;
  const [last] = statusEntries({ ...reversed, lines: reversed.lines.slice(0, 3) });
  if (!last || last.name === entries[0]?.name) return null;
  return { entries, incomplete: !entries.some(({ name }) => name === last.name), realFolder };
}

async function receiveLines(session: Session, mode: DataMode, folder: string, command: string) {
  let text = '';
  const write = async (chunk: Uint8Array) => {
    text += byteString(chunk);
    if (text.length > MAX_LISTING_BYTES) throw tooLarge(MAX_LISTING_BYTES);
  };
  const reply = await receive({ session, mode, command, path: folder }, { write });
  return {
    lines: text.split('\r\n').filter((line) => !/^(total \d+)?$/.test(line)),
    incomplete: reply.lines.some((line) => /truncated/i.test(line)),
  };
}

/** Needs the connection to itself. */
export async function listByTransfer(
  session: Session,
  mode: DataMode,
  folder: string,
): Promise<RawListing> {
  const { reply, realFolder } = await sendInside(session, folder, 'FEAT');
  const hasFacts = reply.lines.some((line) => /^ ?MLS[TD]\b/i.test(line));
  const command = hasFacts ? 'MLSD' : 'LIST -a';
  const unreadable = fileFailure('permissionDenied', folder);
  const { lines, incomplete } = await receiveLines(session, mode, folder, command).catch(
    (error) => {
      throw failedWith(error, 'refused') ? unreadable : error;
    },
  );
  // Both servers list "." in any folder that they can read.
  if (lines.length === 0 && session.dialect !== 'unknown') throw unreadable;
  const now = Date.now();
  const entries = lines.map((line) => (hasFacts ? parseFactsLine(line) : parseLongLine(line, now)));
  const understood = entries.filter(isEntry);
  if (understood.length === 0 && lines.length > 0) throw new Failure('replyNotUnderstood');
  return {
    entries: understood,
    incomplete: incomplete || understood.length < lines.length,
    realFolder,
  };
}

/** One entry with its exact time. `missing` only when the server says so. */
export async function describe(session: Session, path: string) {
  try {
    const reply = await ask(session, 'MLST', path);
    const entry = isSuccess(reply) ? parseFactsLine(reply.lines[1] ?? '') : null;
    return { entry, missing: reply.code === 550 };
  } catch (error) {
    if (failedWith(error, 'nameUnsafe')) return { entry: null, missing: false };
    throw error;
  }
}
