import type { RemoteFile } from '@/domain/file';
import { showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes, formatDate } from '@/i18n/format';

export function describeFile({ isDir, isLink, linkTarget, size, modifiedAt }: RemoteFile): string {
  if (linkTarget !== null) return t('files.linkTo', { path: showPath(linkTarget) });
  if (isLink) return t('files.link');
  return isDir ? formatDate(modifiedAt) : `${formatBytes(size)} · ${formatDate(modifiedAt)}`;
}

/** One file's name, or "3 items". */
export const nameFiles = ([first, ...others]: RemoteFile[]) =>
  first && others.length === 0 ? first.name : t('space.items', { count: others.length + 1 });
