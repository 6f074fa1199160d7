import { failedWith } from '@/domain/failure';
import type { RemoteFile } from '@/domain/file';
import { HOME, parentPath } from '@/domain/remotePath';
import { deleteFiles, emptyFolder } from '@/services/files/deletion';

import { beginFreeingSpace } from './accountQueries';
import { dropFromListing, folderQuery, onFiles, refreshListings } from './fileQueries';
import { correctHomeScan, scanQuery, withEmptied, withoutFiles } from './scans';
import { patchServerData, refreshServerData } from './serverData';

// A delete corrects the scan by itself, which spares the server another one.
const removeFiles: typeof onFiles = (work) => onFiles(work).finally(refreshListings);

/** Deletes files, links and empty folders, and takes them out of every list and figure at once. */
export const deleteOnServer = (files: RemoteFile[]) =>
  removeFiles(async (store) => {
    const countFreed = beginFreeingSpace();
    const report = await deleteFiles(store, files);
    const stayed = new Set(report.failed.map(({ file }) => file.path));
    const gone = files.filter(({ path }) => !stayed.has(path));
    const gonePaths = new Set(gone.map(({ path }) => path));
    for (const folder of new Set(gone.map(({ path }) => parentPath(path))))
      dropFromListing(folder, gonePaths);
    // What was deleted elsewhere leaves the scan too, which is not read again by itself.
    const missing = report.failed.filter(({ failure }) => failedWith(failure, 'notFound'));
    correctHomeScan((scan) => withoutFiles(scan, [...gone, ...missing.map(({ file }) => file)]));
    countFreed({ bytes: report.freedBytes, files: report.deleted });
    return { ...report, gone: [...gonePaths] };
  });

export const emptyOnServer = (path: string, options: Parameters<typeof emptyFolder>[2] = {}) =>
  removeFiles(async (store) => {
    const { measured } = options;
    const countFreed = beginFreeingSpace();
    const report = await emptyFolder(store, path, options);
    if (measured && report.failed.length === 0 && !report.stoppedBy) {
      patchServerData(folderQuery(path), () => ({ files: [], incomplete: false }));
      correctHomeScan((scan) => withEmptied(scan, measured));
    } else if (report.deleted > 0) void refreshServerData([scanQuery(HOME)]);
    countFreed({ bytes: report.freedBytes, files: report.deleted });
    return report;
  });
