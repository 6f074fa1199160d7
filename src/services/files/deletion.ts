import pLimit from 'p-limit';

import { Failure, failedWith, toFailure } from '@/domain/failure';
import { type Cancellable, fileFailure, type RemoteFile } from '@/domain/file';
import { HOME } from '@/domain/remotePath';

import { requireEntry } from './lookups';
import type { FileStore } from './fileStore';
import { scanTree, type TreeScan } from './scan';
import { concernsOneItem, listRealFolder } from './treeRules';

const BATCH_SIZE = 250;
const MAX_FOLDERS_AT_ONCE = 32;

export interface DeleteReport {
  /** How many files, links and folders are gone. */
  deleted: number;
  freedBytes: number;
  /** Each item that stayed, and why. */
  failed: { file: RemoteFile; failure: Failure }[];
  /** What ended the job early: `cancelled`, or a failure of the connection. */
  stoppedBy: Failure | null;
}

interface DeleteOptions extends Cancellable {
  onProgress?(progress: Pick<DeleteReport, 'deleted' | 'freedBytes'>): void;
}

function createJob(remove: FileStore['remove'], options: DeleteOptions, measured?: TreeScan) {
  const report: DeleteReport = { deleted: 0, freedBytes: 0, failed: [], stoppedBy: null };
  const contents = new Map(measured?.topFolders.map((usage) => [usage.path, usage]));

  function isStopped() {
    if (options.signal?.aborted) report.stoppedBy ??= new Failure('cancelled');
    return report.stoppedBy !== null;
  }

  function fail(file: RemoteFile, failure: Failure) {
    report.failed.push({ file, failure });
    if (!concernsOneItem(failure)) report.stoppedBy ??= failure;
  }

  function count({ path, size, isLink }: RemoteFile) {
    const inside = contents.get(path);
    report.deleted += 1 + (inside ? inside.files + inside.folders : 0);
    report.freedBytes += inside?.bytes ?? (isLink ? 0 : size);
  }

  /** Gives the files that were never tried, because the job had stopped. */
  async function removeAll(files: RemoteFile[]): Promise<RemoteFile[]> {
    for (let start = 0; start < files.length; start += BATCH_SIZE) {
      if (isStopped()) return files.slice(start);
      const batch = files.slice(start, start + BATCH_SIZE);
      const outcomes = await remove(batch);
      batch.forEach((file, at) => (outcomes[at] ? fail(file, outcomes[at]) : count(file)));
      options.onProgress?.({ deleted: report.deleted, freedBytes: report.freedBytes });
    }
    return [];
  }

  return { report, isStopped, fail, removeAll };
}

/** Deletes files, links and empty folders. Never rejects: what is not in `failed` is gone. */
export async function deleteFiles(
  store: FileStore,
  files: RemoteFile[],
  options: DeleteOptions = {},
): Promise<DeleteReport> {
  const job = createJob((batch) => store.remove(batch), options);
  const untried = await job.removeAll(files);
  const failure = new Failure('notTried');
  for (const file of untried) job.fail(file, failure);
  return job.report;
}

/**
 * Deletes all that is in a folder, and leaves the folder. Links are deleted, never followed.
 * It is empty when `failed` is empty and `stoppedBy` is null. Rejects only before it has begun.
 * `measured` is a scan of this folder, if there is one: it spares the panel route a second.
 */
export async function emptyFolder(
  store: FileStore,
  path: string,
  options: DeleteOptions & { measured?: TreeScan } = {},
): Promise<DeleteReport> {
  if (path === HOME) throw new Failure('homeNotEmptied');
  const root = await requireEntry(store, path);
  if (!root.isDir) throw fileFailure(root.isLink ? 'folderIsLink' : 'notAFolder', path);

  // The panel may list a link as a folder, so there we never descend, and let the server do it.
  const removeWhole = store.removeWhole?.bind(store);
  const measured =
    removeWhole && (options.measured ?? (await scanTree(store, path, { signal: options.signal })));
  const job = createJob(removeWhole ?? ((batch) => store.remove(batch)), options, measured);
  const inTurn = pLimit(Math.min(store.concurrency, MAX_FOLDERS_AT_ONCE));

  /** Deletes the files of one listing. `seen` holds those of the listing before. */
  async function sweep(folder: RemoteFile, seen: Set<string>) {
    if (job.isStopped()) return { subfolders: [], listed: null };
    const { files, incomplete } = await listRealFolder(store, folder.path);
    const fresh = files.filter((file) => !seen.has(file.path));
    const descends = (file: RemoteFile) => file.isDir && !removeWhole;
    if (incomplete && fresh.length === 0) throw fileFailure('folderNotEmpty', folder.path);
    await job.removeAll(fresh.filter((file) => !descends(file)));
    const listed = incomplete ? new Set(files.map((file) => file.path)) : null;
    return { subfolders: fresh.filter(descends), listed };
  }

  async function clear(folder: RemoteFile): Promise<void> {
    try {
      // A listing that the server cut is read again, until the folder has nothing new to show.
      for (let seen: Set<string> | null = new Set(); seen;) {
        const swept: Awaited<ReturnType<typeof sweep>> = await inTurn(sweep, folder, seen);
        await Promise.all(swept.subfolders.map(clear));
        seen = swept.listed;
      }
      if (folder !== root) await job.removeAll([folder]);
    } catch (error) {
      job.fail(folder, toFailure(error));
    }
  }

  await clear(root);
  // Caches and sessions delete their own files meanwhile, which is what was asked for.
  const failed = job.report.failed.filter(({ failure }) => !failedWith(failure, 'notFound'));
  return { ...job.report, failed };
}
