import type { RemoteFile } from '@/domain/file';
import type { FileRoute } from '@/domain/profile';
import { parentPath } from '@/domain/remotePath';
import type { FileStore } from '@/services/files/fileStore';

import { accountQuery } from './accountQueries';
import { queryClient } from './queryClient';
import { allScans } from './scans';
import { onServer, patchServerData, refreshServerData, serverQuery } from './serverData';

export const allFolders = { key: ['folder'] };

export const folderQuery = (path: string) =>
  serverQuery([...allFolders.key, path], async ({ files }) => (await files.store()).list(path));

/** Works on the open server's files, over whichever route is in use. */
export const onFiles = <T>(work: (store: FileStore) => Promise<T>) =>
  onServer(async ({ files }) => work(await files.store()));

export const refreshListings = () => void refreshServerData([allFolders, accountQuery]);

export function refreshFiles() {
  refreshListings();
  void refreshServerData([allScans]);
}

/** Listings, scans and disk figures are read again even on failure, since the change may have happened. */
export const changeFiles = <T>(change: (store: FileStore) => Promise<T>) =>
  onFiles(change).finally(refreshFiles);

/** Shows a new or changed entry at once, in place of the one that was at `oldPath`. */
export const showInListing = (file: RemoteFile, oldPath = file.path) =>
  patchServerData(folderQuery(parentPath(file.path)), (listing) => ({
    ...listing,
    files: [...listing.files.filter(({ path }) => path !== oldPath && path !== file.path), file],
  }));

export const dropFromListing = (folder: string, gone: ReadonlySet<string>) =>
  patchServerData(folderQuery(folder), (listing) => ({
    ...listing,
    files: listing.files.filter(({ path }) => !gone.has(path)),
  }));

export async function switchRoute(route: FileRoute) {
  await onServer(({ files }) => files.switchRoute(route));
  // A first listing that still hangs on the old route would otherwise be waited for.
  await queryClient.cancelQueries({
    predicate: ({ queryKey }) => queryKey[1] === allFolders.key[0],
  });
  refreshServerData([allFolders]);
}
