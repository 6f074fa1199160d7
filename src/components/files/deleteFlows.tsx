import { failedWith } from '@/domain/failure';
import type { RemoteFile } from '@/domain/file';
import { showName } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import type { DeleteReport } from '@/services/files/deletion';
import { deleteOnServer } from '@/stores/fileDeletion';
import { ask } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

import { confirm } from '../overlay/confirm';
import { Text } from '../Text';
import { EmptyFolderSheet } from './EmptyFolderSheet';
import { showUndeleted } from './showUndeleted';

const NAMES_SHOWN = 5;

export const totalSize = (files: RemoteFile[]) =>
  files.reduce((sum, { size, isLink }) => sum + (isLink ? 0 : size), 0);

const withFreed = (text: string, bytes: number) =>
  bytes > 0 ? t('space.delete.freed', { text, size: formatBytes(bytes) }) : text;

function consequence(files: RemoteFile[]) {
  const bytes = totalSize(files);
  if (bytes > 0) return t('space.delete.frees', { size: formatBytes(bytes) });
  if (files.some(({ isDir }) => isDir)) return t('space.delete.onlyEmpty');
  return t(files.every(({ isLink }) => isLink) ? 'space.delete.onlyLink' : 'space.delete.final');
}

function someNames(files: RemoteFile[]) {
  const names = files.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const count = files.length - names.length;
  return (count > 0 ? [...names, t('space.delete.more', { count })] : names).join('\n');
}

/**
 * Asks, deletes files, links and empty folders, and says how it went. Gives the paths now gone.
 * `check` runs once the owner has agreed, and stops the delete by failing.
 */
export async function confirmDeleteFiles(
  files: RemoteFile[],
  { check }: { check?: () => Promise<unknown> } = {},
): Promise<string[]> {
  const only = files.length === 1 ? files[0] : undefined;
  const name = only?.name ?? t('space.items', { count: files.length });
  const done: { report?: Awaited<ReturnType<typeof deleteOnServer>> } = {};
  await confirm({
    title: t('common.deleteTitle', { name }),
    message: consequence(files),
    details: !only && (
      <Text variant="detail" mono>
        {someNames(files)}
      </Text>
    ),
    confirmLabel: t('common.delete'),
    action: async () => {
      await check?.();
      done.report = await deleteOnServer(files);
    },
  });
  const { report } = done;
  if (!report) return [];

  const [left] = report.failed;
  if (!left) {
    const text = only
      ? t('common.deleted', { name })
      : t('space.delete.done', { count: files.length });
    toast.done(withFreed(text, report.freedBytes));
  } else if (only && failedWith(left.failure, 'folderNotEmpty')) void offerEmptying(only);
  else showUndeleted(report);
  return report.gone;
}

async function offerEmptying(folder: RemoteFile) {
  const wanted = await confirm({
    title: t('fileFailures.folderNotEmpty'),
    message: t('space.delete.notEmpty', { name: folder.name }),
    confirmLabel: t('space.empty.action'),
    cancelLabel: t('common.close'),
    tone: 'accent',
  });
  if (wanted) await confirmEmptyFolder(folder);
}

/** Counts, asks for the typed name, and deletes all that is inside. True when it is now empty. */
export async function confirmEmptyFolder({ path }: Pick<RemoteFile, 'path'>): Promise<boolean> {
  const report = await ask<DeleteReport>((answer) => <EmptyFolderSheet {...{ path, answer }} />);
  if (!report) return false;
  const { failed, stoppedBy, deleted, freedBytes } = report;
  if (failed.length > 0) showUndeleted(report);
  else if (stoppedBy)
    toast.note(withFreed(t('space.empty.stopped', { count: deleted }), freedBytes));
  else toast.done(withFreed(t('space.empty.done', { name: showName(path) }), freedBytes));
  return failed.length === 0 && !stoppedBy;
}
