import { useNavigation } from '@react-navigation/native';

import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { DbUser } from '@/domain/mysql';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { dbUsersQuery } from './queries';

const wordsOf = ({ name, databases }: DbUser) => [name, ...databases].join(' ');

export function UsersTab() {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useServerQuery(dbUsersQuery)}
      keyOf={({ name }) => name}
      renderRow={({ name, databases }) => (
        <Row
          icon="person-outline"
          title={name}
          detail={databases.join(', ') || t('mysql.users.noDatabases')}
          onPress={() => navigation.navigate('DbUser', { name })}
        />
      )}
      searchText={wordsOf}
      empty={{
        icon: 'people-outline',
        title: t('mysql.users.empty.title'),
        message: t('mysql.users.empty.message'),
      }}
      add={{ label: t('mysql.users.new'), onPress: () => navigation.navigate('NewDbUser') }}
    />
  );
}
