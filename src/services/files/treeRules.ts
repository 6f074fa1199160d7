import { failedWith } from '@/domain/failure';
import { fileFailure, type Listing } from '@/domain/file';
import { pathParts } from '@/domain/remotePath';

import type { FileStore } from './fileStore';

const MAX_DEPTH = 100;

/** A bulk job carries on after these. Any other failure would strike every item that is left. */
export const concernsOneItem = (error: unknown) =>
  failedWith(
    error,
    'refused',
    'notFound',
    'notAFile',
    'notAFolder',
    'permissionDenied',
    'folderNotEmpty',
    'folderIsLink',
    'nameUnsafe',
    'nestedTooDeep',
    'replyTooLarge',
  );

/** The listing for a job that walks a tree, which must never pass through a link. */
export async function listRealFolder(store: FileStore, folder: string): Promise<Listing> {
  if (pathParts(folder).length > MAX_DEPTH)
    throw fileFailure('nestedTooDeep', folder, { values: { count: MAX_DEPTH } });
  const listing = await store.list(folder, { times: 'rough' });
  if (listing.behindLink) throw fileFailure('folderIsLink', folder);
  return listing;
}
