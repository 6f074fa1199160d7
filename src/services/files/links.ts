import { failedWith } from '@/domain/failure';
import { fileFailure, type RemoteFile } from '@/domain/file';

import { requireEntry } from './lookups';
import type { FileStore } from './fileStore';

const MAX_HOPS = 8;

/** Follows links as far as the server says where they lead. The result may still be a link. */
export async function resolveLinks(store: FileStore, start: RemoteFile): Promise<RemoteFile> {
  let file = start;
  for (let hops = 0; file.linkTarget !== null; hops++) {
    if (hops === MAX_HOPS) throw fileFailure('linkUnresolved', start.path);
    file = await requireEntry(store, file.linkTarget);
  }
  return file;
}

/** The file or folder that a change to `file` would really touch. */
export async function realEntry(store: FileStore, file: RemoteFile): Promise<RemoteFile> {
  const real = await resolveLinks(store, file);
  if (real.isLink) throw fileFailure('linkUnresolved', file.path);
  return real;
}

/** What to open when the owner taps a link: go by the result's `isDir` and `path`. */
export async function followLink(store: FileStore, link: RemoteFile): Promise<RemoteFile> {
  const file = await resolveLinks(store, link);
  if (!file.isLink) return file;
  try {
    await store.list(file.path, { times: 'rough' });
    return { ...file, isDir: true };
  } catch (error) {
    if (failedWith(error, 'notAFolder', 'refused')) return file;
    throw error;
  }
}
