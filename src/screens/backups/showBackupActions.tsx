import { Banner } from '@/components/Banner';
import { FactList } from '@/components/FactList';
import { confirmDeleteFiles } from '@/components/files/deleteFlows';
import { showActions, type Action } from '@/components/overlay/showActions';
import type { Backup } from '@/domain/backup';
import type { RemoteFile } from '@/domain/file';
import { HOME, joinPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes, formatDateTime } from '@/i18n/format';
import { requireNotRunning } from '@/services/panel/backups';
import { onServer, patchServerData, refreshServerData } from '@/stores/serverData';
import { startDownload } from '@/stores/transfers';

import { backupsQuery } from './queries';

const asFile = ({ file, sizeBytes, createdAt }: Backup): RemoteFile => ({
  path: joinPath(HOME, file),
  name: file,
  isDir: false,
  isLink: false,
  linkTarget: null,
  size: sizeBytes ?? 0,
  modifiedAt: createdAt,
  mode: '0600',
});

async function confirmDeleteBackup(backup: Backup) {
  const gone = await confirmDeleteFiles([asFile(backup)], {
    check: () => onServer(({ panel }) => requireNotRunning(panel, backup.file)),
  });
  if (gone.length > 0)
    patchServerData(backupsQuery, (all) => all.filter(({ file }) => file !== backup.file));
  refreshServerData([backupsQuery]);
}

export function showBackupActions(backup: Backup) {
  const { file, createdAt, sizeBytes, status } = backup;
  const download: Action = {
    label: t('backups.download'),
    icon: 'download-outline',
    onPress: () => startDownload(asFile(backup)),
  };
  const remove: Action = {
    label: t('common.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => confirmDeleteBackup(backup),
  };
  const facts = [
    { label: t('backups.file'), value: file },
    { label: t('backups.size'), value: sizeBytes === null ? '' : formatBytes(sizeBytes) },
  ];

  showActions({
    title: formatDateTime(createdAt),
    subtitle: t(`backups.status.${status}`),
    details: (
      <>
        <FactList facts={facts} copyable={false} />
        {status === 'in_progress' && <Banner message={t('backups.running')} />}
        {status === 'failed' && <Banner tone="warning" message={t('backups.failed')} />}
      </>
    ),
    actions: { complete: [download, remove], failed: [remove], in_progress: [] }[status],
  });
}
