import { confirmReplace } from '@/components/files/confirmReplace';
import type { RemoteFile } from '@/domain/file';
import { baseName, joinPath, parentPath, showName } from '@/domain/remotePath';
import { t } from '@/i18n';
import { move } from '@/services/files/changes';
import { changeFiles, dropFromListing, showInListing } from '@/stores/fileQueries';
import { toast } from '@/stores/toasts';

import { askPlace } from './askPlace';
import { forEachFile, reportJob } from './bulkJobs';
import { nameFiles } from './describeFile';

/** Moves what it can, then asks once about the files that are in the way of the rest. */
async function moveAsking(files: RemoteFile[], targetOf: (file: RemoteFile) => string) {
  const moveAll = (some: RemoteFile[], overwrite: boolean) =>
    changeFiles((store) =>
      forEachFile(some, store.concurrency, (file) =>
        move(store, file.path, targetOf(file), { overwrite }),
      ),
    );

  const leftOut = await moveAll(files, false);
  const blocked = leftOut
    .filter(({ failure }) => failure.kind === 'alreadyExists')
    .map(({ file }) => file);
  const inTheWay = blocked.map((file) => ({ name: showName(targetOf(file)) }));
  if (blocked.length === 0 || !(await confirmReplace(inTheWay))) return leftOut;
  const others = leftOut.filter(({ failure }) => failure.kind !== 'alreadyExists');
  return [...others, ...(await moveAll(blocked, true))];
}

export const askRename = (file: RemoteFile) =>
  askPlace({
    title: t('files.rename.action'),
    subtitle: file.name,
    submitLabel: t('files.rename.action'),
    folder: parentPath(file.path),
    name: { label: t('files.name'), initial: file.name },
    async save({ folder, name }) {
      const path = joinPath(folder, name);
      const [left] = await moveAsking([file], () => path);
      if (left) throw left.failure;
      showInListing({ ...file, path, name }, file.path);
      if (path !== file.path) toast.done(t('files.rename.done', { name }));
    },
  });

export const askMove = (files: RemoteFile[], from: string) =>
  askPlace({
    title: t('files.move.action'),
    subtitle: nameFiles(files),
    submitLabel: t('files.move.action'),
    folder: from,
    asksFolder: true,
    async save({ folder }) {
      const leftOut = await moveAsking(files, ({ path }) => joinPath(folder, baseName(path)));
      const gone = new Set(files.map(({ path }) => path));
      for (const { file } of leftOut) gone.delete(file.path);
      dropFromListing(from, gone);
      reportJob('move', files, leftOut);
    },
  });
