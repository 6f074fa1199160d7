import { useNavigation } from '@react-navigation/native';

import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { Database } from '@/domain/mysql';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';

import { PhpMyAdminButton } from './PhpMyAdminButton';
import { databasesQuery } from './queries';

const wordsOf = ({ name, users }: Database) => [name, ...users].join(' ');

export function DatabasesTab() {
  const navigation = useNavigation();
  const databases = useServerQuery(databasesQuery);
  return (
    <QueryList
      query={databases}
      keyOf={({ name }) => name}
      renderRow={({ name, sizeBytes, users }) => (
        <Row
          icon="server-outline"
          tone="info"
          title={name}
          detail={`${formatBytes(sizeBytes)} · ${users.join(', ') || t('mysql.databases.noUsers')}`}
          onPress={() => navigation.navigate('Database', { name })}
        />
      )}
      searchText={wordsOf}
      header={!!databases.data?.length && <PhpMyAdminButton />}
      empty={{
        icon: 'server-outline',
        title: t('mysql.databases.empty.title'),
        message: t('mysql.databases.empty.message'),
      }}
      add={{ label: t('mysql.databases.new'), onPress: () => navigation.navigate('NewDatabase') }}
    />
  );
}
