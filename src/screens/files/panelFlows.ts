import { fileName, type RemoteFile } from '@/domain/file';
import { splitExtension } from '@/domain/fileKind';
import { baseName, HOME, joinPath, parentPath } from '@/domain/remotePath';
import { says, t } from '@/i18n';
import type { PanelTools } from '@/services/files/panelTools';
import { refreshFiles } from '@/stores/fileQueries';
import { onServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { askPlace } from './askPlace';
import { forEachFile, reportJob } from './bulkJobs';
import { nameFiles } from './describeFile';

const COPIES_AT_ONCE = 4;

const archiveName = fileName.regex(/\.(zip|tar\.gz|tgz)$/i, says('files.compress.ending'));

const withTools = <T>(job: (tools: PanelTools) => Promise<T>) =>
  onServer(({ files }) => job(files.tools)).finally(refreshFiles);

const creating =
  (job: (tools: PanelTools, path: string) => Promise<void>) =>
  async ({ folder, name }: { folder: string; name: string }) => {
    await withTools((tools) => job(tools, joinPath(folder, name)));
    toast.done(t('common.created', { name }));
  };

const headings = (job: 'copy' | 'compress' | 'extract', files: RemoteFile[]) => ({
  title: t(`files.${job}.action`),
  submitLabel: t(`files.${job}.action`),
  subtitle: nameFiles(files),
});

const onlyOne = (files: RemoteFile[]) => (files.length === 1 ? files[0] : undefined);

export function askCopy(files: RemoteFile[], from: string) {
  const question = { ...headings('copy', files), folder: from, asksFolder: true };
  const only = onlyOne(files);
  if (only) {
    // The extension stays last: a web server would hand out "config.php-copy" as plain text.
    const initial = splitExtension(only).join(t('files.copy.suffix'));
    return askPlace({
      ...question,
      name: { label: t('files.name'), initial },
      save: creating((tools, path) => tools.copy(only.path, path)),
    });
  }
  return askPlace({
    ...question,
    async save({ folder }) {
      const leftOut = await withTools((tools) =>
        forEachFile(files, COPIES_AT_ONCE, ({ path }) =>
          tools.copy(path, joinPath(folder, baseName(path))),
        ),
      );
      reportJob('copy', files, leftOut);
    },
  });
}

export function askCompress(files: RemoteFile[]) {
  const paths = files.map(({ path }) => path);
  return askPlace({
    ...headings('compress', files),
    // Inside a website, anyone could download the archive and read the code and passwords in it.
    folder: HOME,
    asksFolder: true,
    folderHint: t('files.compress.hint'),
    name: {
      label: t('files.name'),
      initial: `${onlyOne(files)?.name ?? t('files.compress.stem')}.zip`,
      rule: archiveName,
    },
    save: creating((tools, archive) => tools.compress(paths, archive)),
  });
}

export const askExtract = (archive: RemoteFile) =>
  askPlace({
    ...headings('extract', [archive]),
    folder: parentPath(archive.path),
    name: { label: t('files.extract.folder'), initial: splitExtension(archive)[0] },
    save: creating((tools, folder) => tools.extract(archive.path, folder)),
  });
