import { Buffer } from 'buffer';

import { failedWith } from '@/domain/failure';
import {
  type Cancellable,
  fileFailure,
  isBinary,
  MAX_TEXT_BYTES,
  type RemoteFile,
} from '@/domain/file';

import { type Overwriting, requireEntry } from './lookups';
import { readBytes } from './download';
import type { FileStore } from './fileStore';
import { resolveLinks } from './links';
import { sourceOf, upload } from './upload';

const BYTE_ORDER_MARK = '\ufeff';

/** Can hold passwords: keep it in memory only. */
export interface TextFile {
  /** Behind a link, this is the link's target. */
  file: RemoteFile;
  /** With its line ends as they are, and without a byte order mark. Saving puts the mark back. */
  text: string;
  /** When false, `text` is a Latin-1 reading, and the file cannot be saved. */
  isUtf8: boolean;
  /** What the server held when the file was opened or last saved. */
  bytes: Buffer;
  /** What the last save replaced. Null when there is nothing to undo. */
  previous: Buffer | null;
}

const markOf = (bytes: Buffer) =>
  bytes.toString('utf8', 0, 3) === BYTE_ORDER_MARK ? BYTE_ORDER_MARK : '';

function toTextFile(file: RemoteFile, bytes: Buffer, previous: Buffer | null): TextFile {
  const decoded = bytes.toString('utf8');
  const isUtf8 = !decoded.includes('\ufffd') || Buffer.from(decoded).equals(bytes);
  const text = isUtf8 ? decoded.slice(markOf(bytes).length) : bytes.toString('latin1');
  return { file, text, isUtf8, bytes, previous };
}

/** Fails with `fileTooLarge` or `binaryFile` where only a download will do. */
export async function openText(
  store: FileStore,
  path: string,
  options?: Cancellable,
): Promise<TextFile> {
  const file = await resolveLinks(store, await requireEntry(store, path));
  const bytes = await readBytes(store, file, MAX_TEXT_BYTES, options);
  if (isBinary(bytes)) throw fileFailure('binaryFile', path);
  return toTextFile(file, bytes, null);
}

async function save(store: FileStore, opened: TextFile, bytes: Buffer, { overwrite }: Overwriting) {
  const { path } = opened.file;
  let previous: Buffer | null = null;

  // Contents are compared, since a size and a time can both survive an edit.
  async function beforeReplacing(old: RemoteFile | null) {
    const current =
      old &&
      (await readBytes(store, old, Math.max(MAX_TEXT_BYTES, opened.bytes.length)).catch((error) => {
        if (failedWith(error, 'fileTooLarge')) return null;
        throw error;
      }));
    // An earlier try may have landed although its answer was lost.
    previous = current?.equals(bytes) ? opened.bytes : current;
    if (!overwrite && !previous?.equals(opened.bytes)) throw fileFailure('changedMeanwhile', path);
  }

  const file = await upload(store, path, sourceOf(bytes), { overwrite: true, beforeReplacing });
  return toTextFile(file, bytes, previous);
}

/** Fails with `changedMeanwhile` when the server no longer holds what was opened. */
export async function saveText(
  store: FileStore,
  opened: TextFile,
  text: string,
  options: Overwriting = {},
): Promise<TextFile> {
  if (!opened.isUtf8) throw fileFailure('notUtf8', opened.file.path);
  return save(store, opened, Buffer.from(markOf(opened.bytes) + text), options);
}

/** Puts back, byte for byte, what the last save replaced. */
export async function undoSave(
  store: FileStore,
  saved: TextFile,
  options: Overwriting = {},
): Promise<TextFile> {
  if (!saved.previous) return saved;
  return { ...(await save(store, saved, saved.previous, options)), previous: null };
}
