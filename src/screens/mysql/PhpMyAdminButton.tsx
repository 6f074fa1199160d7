import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { phpMyAdminPath } from '@/domain/mysql';
import { useFeatures } from '@/hooks/useFeatures';
import { t } from '@/i18n';

export function PhpMyAdminButton({ database }: { database?: string }) {
  const navigation = useNavigation();
  if (!useFeatures()('phpmyadmin')) return null;
  return (
    <Button
      needsServer
      variant="tinted"
      icon="grid-outline"
      label={t('mysql.openAdmin')}
      onPress={() =>
        navigation.navigate('Browser', { title: 'phpMyAdmin', panel: phpMyAdminPath(database) })
      }
    />
  );
}
