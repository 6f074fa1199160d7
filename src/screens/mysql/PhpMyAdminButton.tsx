import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { phpMyAdminPath } from '@/domain/mysql';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { featuresQuery } from '@/stores/accountQueries';

export function PhpMyAdminButton({ database }: { database?: string }) {
  const navigation = useNavigation();
  if (useServerQuery(featuresQuery).data?.phpmyadmin === false) return null;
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
