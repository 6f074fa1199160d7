import {
  listDatabases,
  listDbUsers,
  listRemoteHosts,
  readDbNaming,
  readPrivileges,
} from '@/services/panel/mysql';
import { serverQuery } from '@/stores/serverData';

export const databasesQuery = serverQuery(['databases'], ({ panel }) => listDatabases(panel));
export const dbUsersQuery = serverQuery(['dbUsers'], ({ panel }) => listDbUsers(panel));
export const dbNamingQuery = serverQuery(['dbNaming'], ({ panel }) => readDbNaming(panel));
export const remoteHostsQuery = serverQuery(['dbHosts'], ({ panel }) => listRemoteHosts(panel));

export const privilegesQuery = (user: string, database: string) =>
  serverQuery(['dbPrivileges', user, database], ({ panel }) =>
    readPrivileges(panel, user, database),
  );
