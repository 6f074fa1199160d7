import { Buffer } from 'buffer';

import { fileFailure, type RemoteFile, type TransferOptions } from '@/domain/file';
import { formatBytes } from '@/i18n/format';
import type { ByteSink } from '@/platform/bytes.types';

import { requireEntry } from './lookups';
import type { FileStore } from './fileStore';
import { resolveLinks } from './links';

const TAIL_BYTES = 128 * 1024;

/** Streams a listed file into `sink`. */
export async function download(
  store: FileStore,
  listed: RemoteFile,
  sink: ByteSink,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  const { path, size, isDir, isLink } = await resolveLinks(store, listed);
  if (isDir) throw fileFailure('notAFile', path);
  let done = 0;
  const write = async (chunk: Uint8Array) => {
    await sink.write(chunk);
    done += chunk.length;
    onProgress?.(done, Math.max(done, size));
  };
  await store.get(path, { write }, { signal, expectedBytes: isLink ? undefined : size });
}

/** A whole file in memory, such as an image. Fails with `fileTooLarge` above `maxBytes`. */
export async function readBytes(
  store: FileStore,
  listed: RemoteFile,
  maxBytes: number,
  options?: TransferOptions,
): Promise<Buffer> {
  const checkSize = (size: number) => {
    if (size <= maxBytes) return;
    throw fileFailure('fileTooLarge', listed.path, { values: { limit: formatBytes(maxBytes) } });
  };
  checkSize(listed.size);
  const chunks: Uint8Array[] = [];
  let size = 0;
  const write = async (chunk: Uint8Array) => {
    checkSize((size += chunk.length));
    chunks.push(chunk);
  };
  await download(store, listed, { write }, options);
  return Buffer.concat(chunks);
}

export interface FileTail {
  file: RemoteFile;
  /** Oldest first. */
  lines: string[];
  /** The file holds more before these lines. */
  hasEarlier: boolean;
}

/** The last whole lines of a log of any size, from its final 128 KB. */
export async function lastLines(store: FileStore, path: string, count = 200): Promise<FileTail> {
  const file = await resolveLinks(store, await requireEntry(store, path));
  const offset = Math.max(0, file.size - TAIL_BYTES);
  let tail: Buffer = Buffer.alloc(0);
  let end = offset;
  // The log may be growing, so the end is kept rather than all that arrives.
  const write = async (chunk: Uint8Array) => {
    tail = Buffer.from(Buffer.concat([tail, chunk]).subarray(-TAIL_BYTES));
    end += chunk.length;
  };
  await store.get(file.path, { write }, { offset, expectedBytes: TAIL_BYTES });

  const startsMidFile = end > tail.length;
  const lines = tail.toString('utf8').split(/\r?\n/);
  if (lines[lines.length - 1] === '') lines.pop();
  if (startsMidFile && lines.length > 1) lines.shift();
  return { file, lines: lines.slice(-count), hasEarlier: startsMidFile || lines.length > count };
}
