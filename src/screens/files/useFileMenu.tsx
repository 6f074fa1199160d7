import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { copyText } from '@/components/copyText';
import { confirmDeleteFiles, confirmEmptyFolder } from '@/components/files/deleteFlows';
import { showActions } from '@/components/overlay/showActions';
import { MAX_IMAGE_BYTES, type RemoteFile } from '@/domain/file';
import { fileKind } from '@/domain/fileKind';
import { publicUrl } from '@/domain/publicUrl';
import { parentPath, showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import { toast } from '@/stores/toasts';
import { startDownload } from '@/stores/transfers';

import { askPermissions } from './askPermissions';
import { describeFile } from './describeFile';
import { action, offered } from './menuActions';
import { askMove, askRename } from './moveFlows';
import { askCompress, askCopy, askExtract } from './panelFlows';
import type { Folder } from './useFolder';
import { useOpening } from './useOpening';
import type { Selection } from './useSelection';

const whyNotShown = (file: RemoteFile) =>
  fileKind(file) === 'image'
    ? t('fileFailures.fileTooLarge', { name: file.name, limit: formatBytes(MAX_IMAGE_BYTES) })
    : t('files.notShown');

/** What a tap on a row does, and what its "…" offers. */
export function useFileMenu({ domains, panelIsDown }: Folder, selection: Selection) {
  const navigation = useNavigation();
  const opening = useOpening();
  const [following, setFollowing] = useState<string | null>(null);

  function actionsFor(file: RemoteFile) {
    const { name, path, isDir, isLink } = file;
    const folder = parentPath(path);
    const url = domains && publicUrl(domains, file);
    const hasTools = !panelIsDown && !isLink;
    const isArchive = fileKind(file) === 'archive';
    return offered([
      !isDir && action('download', () => startDownload(file)),
      hasTools && isArchive && action('extract', () => askExtract(file)),
      !!url && action('browse', () => navigation.navigate('Browser', { title: name, url })),
      action('rename', () => askRename(file)),
      action('move', () => askMove([file], folder)),
      hasTools && action('copy', () => askCopy([file], folder)),
      hasTools && !isArchive && action('compress', () => askCompress([file])),
      !isLink && action('permissions', () => askPermissions(file)),
      hasTools &&
        isDir &&
        url !== null &&
        action('protect', () => navigation.navigate('ProtectFolder', { path })),
      action('copyPath', () => copyText(showPath(path))),
      action('select', () => selection.toggle(file)),
      isDir && action('empty', () => confirmEmptyFolder(file)),
      action('delete', () => confirmDeleteFiles([file])),
    ]);
  }

  const show = (file: RemoteFile, reason?: string) =>
    showActions({
      title: file.name,
      subtitle: describeFile(file),
      details: reason && <Banner message={reason} />,
      actions: actionsFor(file),
    });

  function open(file: RemoteFile) {
    if (file.isLink) setFollowing(file.path);
    opening
      .open(file)
      .then((isShown) => isShown || show(file, whyNotShown(file)), toast.failed)
      .finally(() => setFollowing(null));
  }

  return { show, open, following };
}

export type FileMenu = ReturnType<typeof useFileMenu>;
