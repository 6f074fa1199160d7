import type { ScreensOf, TabParams } from '@/components/screen/routes';

import { DatabaseScreen } from './DatabaseScreen';
import { DbUserScreen } from './DbUserScreen';
import { MysqlScreen } from './MysqlScreen';
import { NewDatabaseScreen } from './NewDatabaseScreen';
import { NewDbUserScreen } from './NewDbUserScreen';
import { PrivilegesScreen } from './PrivilegesScreen';

export type MysqlRoutes = {
  Mysql: TabParams<'Databases' | 'Users' | 'RemoteHosts'>;
  NewDatabase: undefined;
  Database: { name: string };
  /** With a `database`, it leads on to the new user's privileges there. */
  NewDbUser: { database: string } | undefined;
  DbUser: { name: string };
  DbPrivileges: { user: string; database: string };
};

export const mysqlScreens: ScreensOf<MysqlRoutes> = {
  Mysql: MysqlScreen,
  NewDatabase: NewDatabaseScreen,
  Database: DatabaseScreen,
  NewDbUser: NewDbUserScreen,
  DbUser: DbUserScreen,
  DbPrivileges: PrivilegesScreen,
};
