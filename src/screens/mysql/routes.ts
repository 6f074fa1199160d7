import type { ScreensOf, TabParams } from '@/components/screen/routes';

export type MysqlRoutes = {
  Mysql: TabParams<'Databases' | 'Users' | 'RemoteHosts'>;
  NewDatabase: undefined;
  Database: { name: string };
};

export const mysqlScreens: ScreensOf<MysqlRoutes> = {};
