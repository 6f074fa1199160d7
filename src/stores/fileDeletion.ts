import { failedWith } from '@/domain/failure';
import type { RemoteFile } from '@/domain/file';
import { HOME } from '@/domain/remotePath';
import { deleteFiles, emptyFolder } from '@/services/files/deletion';

import { accountQuery, beginFreeingSpace } from './accountQueries';
import { scanQuery, withEmptied, withoutFiles } from './scans';
import { changeServer, patchServerData, refreshServerData } from './serverData';

const homeScan = scanQuery(HOME);

/** Deletes files, links and empty folders, and takes them out of every list and figure at once. */
export const deleteOnServer = (files: RemoteFile[]) =>
  changeServer(
    async (connection) => {
      const store = await connection.files.store();
      const countFreed = beginFreeingSpace();
      const report = await deleteFiles(store, files);
      const stayed = new Set(report.failed.map(({ file }) => file.path));
      const gone = files.filter(({ path }) => !stayed.has(path));
      const gonePaths = new Set(gone.map(({ path }) => path));
      // What was deleted elsewhere leaves the scan too, which is not read again by itself.
      const missing = report.failed.filter(({ failure }) => failedWith(failure, 'notFound'));
      patchServerData(homeScan, (scan) =>
        withoutFiles(scan, [...gone, ...missing.map(({ file }) => file)]),
      );
      countFreed({ bytes: report.freedBytes, files: report.deleted });
      return { ...report, gone: [...gonePaths] };
    },
    [accountQuery],
  );

export const emptyOnServer = (path: string, options: Parameters<typeof emptyFolder>[2] = {}) =>
  changeServer(
    async (connection) => {
      const store = await connection.files.store();
      const { measured } = options;
      const countFreed = beginFreeingSpace();
      const report = await emptyFolder(store, path, options);
      if (measured && report.failed.length === 0 && !report.stoppedBy) {
        patchServerData(homeScan, (scan) => withEmptied(scan, measured));
      } else if (report.deleted > 0) void refreshServerData([homeScan]);
      countFreed({ bytes: report.freedBytes, files: report.deleted });
      return report;
    },
    [accountQuery],
  );
