import { TransferStrip } from '@/components/files/TransferStrip';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import type { Backup } from '@/domain/backup';
import { t } from '@/i18n';
import { formatAge, formatBytes, formatDateTime } from '@/i18n/format';
import { GUTTER } from '@/theme';

import { useWatchedBackups } from './queries';
import { showBackupActions } from './showBackupActions';

const LOOKS = {
  complete: { icon: 'archive-outline', tone: 'success' },
  in_progress: { icon: 'hourglass-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

const nameAndDate = ({ file, createdAt }: Backup) => `${file} ${formatDateTime(createdAt)}`;

export function BackupsScreen({ navigation }: ScreenProps<'Backups'>) {
  const backups = useWatchedBackups();
  return (
    <Screen title={t('dashboard.sections.Backups')}>
      <TransferStrip style={{ marginHorizontal: GUTTER, marginBottom: 12 }} />
      <QueryList
        query={backups}
        keyOf={({ file }) => file}
        renderRow={(backup) => <BackupRow backup={backup} />}
        searchText={nameAndDate}
        searchPlaceholder={t('backups.search', { count: backups.data?.length ?? 0 })}
        footer={
          <Text variant="detail" color="muted" centered>
            {t('backups.note')}
          </Text>
        }
        empty={{
          icon: 'archive-outline',
          title: t('backups.empty.title'),
          message: t('backups.empty.message'),
        }}
        add={{ label: t('backups.new'), onPress: () => navigation.navigate('NewBackup') }}
      />
    </Screen>
  );
}

function BackupRow({ backup }: { backup: Backup }) {
  const { file, createdAt, sizeBytes, status } = backup;
  const { icon, tone } = LOOKS[status];
  const size = sizeBytes === null ? [] : [formatBytes(sizeBytes)];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={formatDateTime(createdAt)}
      badges={[{ label: t(`backups.status.${status}`), tone }]}
      detail={[...size, formatAge(createdAt)].join(' · ')}
      onPress={() => showBackupActions(backup)}
    >
      <Text variant="detail" color="muted" numberOfLines={1} ellipsizeMode="middle">
        {file}
      </Text>
    </Row>
  );
}
