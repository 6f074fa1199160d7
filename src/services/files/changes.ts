import { fileFailure, type RemoteFile } from '@/domain/file';
import { permissions, permissionsOf } from '@/domain/fileMode';
import { isWithin } from '@/domain/remotePath';

import { checkDestination, type Overwriting, requireEntry } from './lookups';
import type { FileStore } from './fileStore';
import { realEntry } from './links';
import { renameSurely, sourceOf, upload } from './upload';

export const createFile = (store: FileStore, path: string, options?: Overwriting) =>
  upload(store, path, sourceOf(new Uint8Array()), options);

export async function createFolder(store: FileStore, path: string): Promise<void> {
  await checkDestination(store, path);
  await store.mkdir(path);
}

/**
 * Renames or moves; `to` is the whole new path. Fails with `alreadyExists` where the owner may
 * choose to overwrite, and with `cannotReplace` where a folder or a link is in the way.
 */
export async function move(store: FileStore, from: string, to: string, options?: Overwriting) {
  if (from === to) return;
  if (isWithin(to, from)) throw fileFailure('intoItself', from);
  const [source, obstacle] = await Promise.all([
    requireEntry(store, from),
    checkDestination(store, to, { overwrite: true }),
  ]);
  // A link moved onto its own target would leave only a link to itself.
  if (obstacle && (source.isDir || source.isLink || obstacle.isLink))
    throw fileFailure('cannotReplace', to);
  if (obstacle && !options?.overwrite) throw fileFailure('alreadyExists', to);
  await renameSurely(store, from, to);
}

/** `digits` is "644" or "0644". Setgid and the like are kept. Gives the entry as read back. */
export async function setPermissions(
  store: FileStore,
  path: string,
  digits: string,
): Promise<RemoteFile> {
  const wanted = permissions.safeParse(digits).data;
  if (!wanted) throw fileFailure('modeInvalid', path);
  const file = await realEntry(store, await requireEntry(store, path));
  await store.chmod(file.path, file.mode.charAt(0) + wanted);
  const changed = await requireEntry(store, file.path);
  const actual = permissionsOf(changed.mode);
  if (actual !== wanted) throw fileFailure('modeNotApplied', path, { values: { wanted, actual } });
  return changed;
}
