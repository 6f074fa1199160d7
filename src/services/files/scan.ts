import { Failure, failedWith } from '@/domain/failure';
import type { Cancellable, Listing, RemoteFile } from '@/domain/file';
import { showName } from '@/domain/remotePath';

import type { FileStore } from './fileStore';
import { concernsOneItem, listRealFolder } from './treeRules';

const RANKED = 50;
const PROGRESS_INTERVAL_MS = 150;
// A folder is not ranked when one subfolder accounts for this much of it: that one says more.
const DOMINANT_SHARE = 0.8;

/** Totals of everything below the folder. Links are neither followed nor counted. */
export interface FolderUsage {
  path: string;
  name: string;
  bytes: number;
  files: number;
  folders: number;
}

export interface TreeScan extends FolderUsage {
  /** The folders directly inside, largest first. */
  topFolders: FolderUsage[];
  largestFiles: RemoteFile[];
  /** In these two, one folder can lie inside another. */
  largestFolders: FolderUsage[];
  mostFiles: FolderUsage[];
  /** Some folder was cut short or could not be read, so the totals are lower bounds. */
  incomplete: boolean;
}

interface ScanOptions extends Cancellable {
  /** Gets the picture so far, several times a second. */
  onProgress?(scan: TreeScan): void;
}

interface Node {
  usage: FolderUsage;
  parent: Node | null;
  /** Its own listing, and each subfolder that is not finished. */
  unfinished: number;
  largestChild: { bytes: number; files: number };
}

const nodeFor = (path: string, parent: Node | null): Node => ({
  usage: { path, name: showName(path), bytes: 0, files: 0, folders: 0 },
  parent,
  unfinished: 1,
  largestChild: { bytes: 0, files: 0 },
});

function rank<K extends string, T extends Record<K, number>>(ranking: T[], item: T, by: K) {
  if (item[by] <= (ranking[RANKED - 1]?.[by] ?? 0)) return;
  const place = ranking.findIndex((other) => other[by] < item[by]);
  ranking.splice(place < 0 ? ranking.length : place, 0, item);
  ranking.splice(RANKED);
}

/** Keeps rankings and unfinished folders, never the files that it has seen. */
function createTally(root: Node) {
  const top: Node[] = [];
  const largestFiles: RemoteFile[] = [];
  const folders = { bytes: [] as FolderUsage[], files: [] as FolderUsage[] };
  let incomplete = false;

  function finish(node: Node) {
    const { usage, parent, largestChild } = node;
    if (--node.unfinished > 0 || !parent) return;
    for (const by of ['bytes', 'files'] as const) {
      if (largestChild[by] < usage[by] * DOMINANT_SHARE) rank(folders[by], usage, by);
      parent.largestChild[by] = Math.max(parent.largestChild[by], usage[by]);
    }
    finish(parent);
  }

  /** Gives the subfolders to visit next. */
  function add(node: Node, listing: Listing): Node[] {
    const files = listing.files.filter((file) => !file.isDir && !file.isLink);
    const bytes = files.reduce((sum, file) => sum + file.size, 0);
    const children = listing.files.filter((f) => f.isDir).map(({ path }) => nodeFor(path, node));
    for (const file of files) rank(largestFiles, file, 'size');
    for (let above: Node | null = node; above; above = above.parent) {
      above.usage.bytes += bytes;
      above.usage.files += files.length;
      above.usage.folders += children.length;
    }
    if (node === root) children.forEach((child) => top.push(child));
    incomplete ||= listing.incomplete;
    node.unfinished += children.length;
    finish(node);
    return children;
  }

  const picture = (): TreeScan => ({
    ...root.usage,
    topFolders: top.map(({ usage }) => ({ ...usage })).sort((a, b) => b.bytes - a.bytes),
    largestFiles: [...largestFiles],
    largestFolders: [...folders.bytes],
    mostFiles: [...folders.files],
    incomplete,
  });

  return { add, picture };
}

/** Measures everything below `folder`. A subfolder that cannot be read is left out. */
export function scanTree(
  store: FileStore,
  folder: string,
  { signal, onProgress }: ScanOptions = {},
): Promise<TreeScan> {
  const root = nodeFor(folder, null);
  const tally = createTally(root);
  // Deepest first, so that folders finish early and few wait in memory.
  const waiting = [root];
  let [running, reportedAt, stopped] = [0, 0, false];
  let cancel = () => {};

  async function visit(node: Node) {
    const listing = await listRealFolder(store, node.usage.path).catch((error) => {
      if (node === root || !concernsOneItem(error)) throw error;
      return { files: [], incomplete: !failedWith(error, 'folderIsLink', 'notFound') };
    });
    if (stopped) return;
    for (const child of tally.add(node, listing)) waiting.push(child);
    if (!onProgress || Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();
    onProgress(tally.picture());
  }

  return new Promise<TreeScan>((resolve, reject) => {
    function stop(reason: unknown) {
      stopped = true;
      reject(reason);
    }
    function advance() {
      for (let node; !stopped && running < store.concurrency && (node = waiting.pop());) {
        running++;
        visit(node).then(() => {
          running--;
          advance();
        }, stop);
      }
      if (running === 0) resolve(tally.picture());
    }
    cancel = () => stop(new Failure('cancelled'));
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) cancel();
    else advance();
  }).finally(() => signal?.removeEventListener('abort', cancel));
}
