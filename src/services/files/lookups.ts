import { fileFailure, type RemoteFile } from '@/domain/file';
import { parentPath } from '@/domain/remotePath';

import type { FileStore } from './fileStore';

export interface Overwriting {
  /** Set only after the owner has answered an `alreadyExists` or `changedMeanwhile` failure. */
  overwrite?: boolean;
}

export async function requireEntry(store: Pick<FileStore, 'stat'>, path: string) {
  const file = await store.stat(path);
  if (!file) throw fileFailure('notFound', path);
  return file;
}

/** Looks many files up, reading each folder once. */
export function freshLook(store: Pick<FileStore, 'list'>) {
  const folders = new Map<string, Promise<Map<string, RemoteFile>>>();
  async function index(folder: string) {
    const { files } = await store.list(folder, { times: 'rough' });
    return new Map(files.map((file) => [file.path, file]));
  }
  return async (path: string) => {
    const folder = parentPath(path);
    if (!folders.has(folder)) folders.set(folder, index(folder));
    return (await folders.get(folder))?.get(path);
  };
}

/** Makes sure that something may be put at `path`, and gives the file that it would replace. */
export async function checkDestination(
  store: Pick<FileStore, 'stat'>,
  path: string,
  { overwrite }: Overwriting = {},
): Promise<RemoteFile | null> {
  const [existing, parent] = await Promise.all([
    store.stat(path),
    requireEntry(store, parentPath(path)),
  ]);
  if (!parent.isDir && !parent.isLink) throw fileFailure('notAFolder', parent.path);
  if (existing && !overwrite) throw fileFailure('alreadyExists', path);
  if (existing?.isDir) throw fileFailure('cannotReplace', path);
  return existing;
}
