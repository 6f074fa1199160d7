import { TabbedScreen } from '@/components/screen/TabbedScreen';
import { t } from '@/i18n';

import { DatabasesTab } from './DatabasesTab';
import { HostsTab } from './HostsTab';
import { UsersTab } from './UsersTab';

export function MysqlScreen() {
  return (
    <TabbedScreen
      title={t('dashboard.sections.Mysql')}
      tabs={[
        {
          name: 'Databases',
          label: t('mysql.databases.title'),
          icon: 'server',
          component: DatabasesTab,
        },
        { name: 'Users', label: t('mysql.users.title'), icon: 'people', component: UsersTab },
        { name: 'RemoteHosts', label: t('mysql.hosts.title'), icon: 'globe', component: HostsTab },
      ]}
    />
  );
}
