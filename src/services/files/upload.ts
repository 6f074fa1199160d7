import { Failure, failedWith } from '@/domain/failure';
import {
  fileFailure,
  type RemoteFile,
  throwIfCancelled,
  type TransferOptions,
} from '@/domain/file';
import { showName } from '@/domain/remotePath';
import type { ByteSource } from '@/platform/bytes.types';

import { checkDestination, type Overwriting, requireEntry } from './lookups';
import type { FileStore } from './fileStore';
import { clearLeftovers } from './leftovers';
import { realEntry } from './links';

const OWNER_READ_WRITE = 0o600;

interface UploadOptions extends TransferOptions, Overwriting {
  /** The last word before the new content takes the place of `old`. Throw to keep the old. */
  beforeReplacing?(old: RemoteFile | null): Promise<void>;
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  const pieces = bytes.length > 0 ? [bytes] : [];
  return { size: bytes.length, read: async () => pieces.pop() ?? null };
}

function watched(source: ByteSource, { onProgress }: TransferOptions): ByteSource {
  let sent = 0;
  return {
    size: source.size,
    async read() {
      onProgress?.(sent, source.size);
      const chunk = await source.read();
      sent += chunk?.length ?? 0;
      if (chunk ? sent > source.size : sent < source.size) throw new Failure('sourceChanged');
      return chunk;
    },
  };
}

async function copyMode(store: FileStore, { mode }: RemoteFile, copy: RemoteFile) {
  if (copy.mode === mode) return copy;
  await store.chmod(copy.path, mode);
  const changed = await requireEntry(store, copy.path);
  // cPanel's Pure-FTPd always leaves the owner reading and writing, which exposes nothing.
  const difference = parseInt(changed.mode, 8) ^ parseInt(mode, 8);
  if ((difference & ~OWNER_READ_WRITE) === 0) return changed;
  const values = { wanted: mode, actual: changed.mode };
  throw fileFailure('modeNotApplied', copy.path, { values });
}

/** Renames, and when the answer is lost, looks at whether it happened. */
export async function renameSurely(
  store: Pick<FileStore, 'rename' | 'stat'>,
  from: string,
  to: string,
) {
  try {
    await store.rename(from, to);
  } catch (error) {
    if (!failedWith(error, 'outcomeUnknown')) throw error;
    const [source, target] = await Promise.all([store.stat(from), store.stat(to)]).catch(() => []);
    if (source || !target) throw error;
  }
}

/** The owner knows the file by its own name, not the temporary one. */
function renamed(error: unknown, temporary: string, path: string): unknown {
  if (!(error instanceof Failure) || error.detail.values?.name !== showName(temporary))
    return error;
  const values = { ...error.detail.values, name: showName(path) };
  return new Failure(error.kind, { ...error.detail, values });
}

/**
 * The safe save behind every write: send under a temporary name, verify, copy the mode, rename.
 * A failure at any point leaves the old file whole. A link stays, and its target is replaced.
 */
export async function upload(
  store: FileStore,
  path: string,
  source: ByteSource,
  options: UploadOptions = {},
): Promise<RemoteFile> {
  const { signal, overwrite, beforeReplacing } = options;
  const existing = await checkDestination(store, path, options);
  const old = existing && (await realEntry(store, existing));
  const target = old?.path ?? path;
  const temporary = store.temporaryBeside(target);
  await clearLeftovers(store);
  throwIfCancelled(signal);
  try {
    await store.put(temporary, watched(source, options), { signal }).catch((error) => {
      // Only the temporary file is in doubt, and that will be deleted.
      throw failedWith(error, 'outcomeUnknown') ? fileFailure('transferIncomplete', path) : error;
    });
    const [sent, newcomer] = await Promise.all([
      store.stat(temporary),
      overwrite ? null : store.stat(target),
    ]);
    // ProFTPD confirms an upload that passes the quota, and then deletes it.
    if (!sent) throw fileFailure('accountFull', path);
    if (sent.size !== source.size) throw fileFailure('transferIncomplete', path);
    if (newcomer) throw fileFailure('alreadyExists', path);
    const ready = old ? await copyMode(store, old, sent) : sent;
    await beforeReplacing?.(old);
    throwIfCancelled(signal);
    await renameSurely(store, temporary, target);
    return { ...ready, path: target, name: showName(target) };
  } catch (error) {
    await clearLeftovers(store, temporary);
    throw renamed(error, temporary, path);
  }
}
