import { failedWith } from '@/domain/failure';
import type { RemoteFile } from '@/domain/file';
import { HOME, isWithin, parentPath } from '@/domain/remotePath';
import { scanTree, type FolderUsage, type TreeScan } from '@/services/files/scan';

import { patchServerData, serverQuery } from './serverData';

export interface Scan extends TreeScan {
  /** It was cancelled, and holds what it had found by then. */
  stopped?: boolean;
}

type Amount = Pick<FolderUsage, 'bytes' | 'files' | 'folders'>;

// A running scan has already counted what is deleted from its lists meanwhile.
let sinceHomeScanBegan: ((scan: Scan) => Scan)[] = [];

export const allScans = { key: ['scan'] };

/** `begin` is called at the start of each scan, for its signal and its progress. */
export const scanQuery = (folder: string, begin?: () => Parameters<typeof scanTree>[2]) =>
  serverQuery([...allScans.key, folder], async ({ files }): Promise<Scan> => {
    const options = begin?.();
    const corrections: typeof sinceHomeScanBegan = [];
    if (folder === HOME) sinceHomeScanBegan = corrections;
    const correct = (scan: Scan) => corrections.reduce((soFar, next) => next(soFar), scan);
    let latest: TreeScan | undefined;
    const onProgress = (picture: TreeScan) => options?.onProgress?.(correct((latest = picture)));
    const store = await files.store();
    return scanTree(store, folder, { ...options, onProgress }).then(correct, (error) => {
      if (latest && failedWith(error, 'cancelled')) return correct({ ...latest, stopped: true });
      throw error;
    });
  });

/** Shows a delete in Free up space, whether its scan is finished or not. */
export function correctHomeScan(correction: (scan: Scan) => Scan) {
  sinceHomeScanBegan.push(correction);
  patchServerData(scanQuery(HOME), correction);
}

/** Takes each loss off its folder, and off every folder above it. */
function subtract(
  scan: Scan,
  losses: (Amount & { path: string })[],
  isGone: (path: string) => boolean,
): Scan {
  const lost = new Map<string, Amount>();
  for (const loss of losses) {
    for (let path = loss.path, below = ''; path !== below; below = path, path = parentPath(path)) {
      const { bytes = 0, files = 0, folders = 0 } = lost.get(path) ?? {};
      lost.set(path, {
        bytes: bytes + loss.bytes,
        files: files + loss.files,
        folders: folders + loss.folders,
      });
    }
  }
  function reduce<T extends FolderUsage>(usage: T): T {
    const less = (by: keyof Amount) => Math.max(0, usage[by] - (lost.get(usage.path)?.[by] ?? 0));
    return { ...usage, bytes: less('bytes'), files: less('files'), folders: less('folders') };
  }
  const rerank = (ranking: FolderUsage[], by: keyof Amount) =>
    ranking
      .map(reduce)
      .filter((usage) => usage[by] > 0 && !isGone(usage.path))
      .sort((a, b) => b[by] - a[by]);
  return {
    ...reduce(scan),
    topFolders: rerank(scan.topFolders, 'bytes'),
    largestFiles: scan.largestFiles.filter(({ path }) => !isGone(path)),
    largestFolders: rerank(scan.largestFolders, 'bytes'),
    mostFiles: rerank(scan.mostFiles, 'files'),
  };
}

export function withoutFiles(scan: Scan, files: RemoteFile[]): Scan {
  const gone = new Set(files.map(({ path }) => path));
  const losses = files
    .filter(({ isLink }) => !isLink)
    .map(({ path, size, isDir }) => ({
      path: parentPath(path),
      bytes: size,
      files: Number(!isDir),
      folders: Number(isDir),
    }));
  return subtract(scan, losses, (path) => gone.has(path));
}

export const withEmptied = (scan: Scan, folder: FolderUsage): Scan =>
  subtract(scan, [folder], (path) => isWithin(path, folder.path));
