import {
  listDatabases,
  listDbUsers,
  listRemoteHosts,
  readDbNaming,
  readPrivileges,
} from '@/services/panel/mysql';

import { defineKinds } from '../commands';

export default defineKinds({
  lists: { databases: async (panel) => (await listDatabases(panel)).map(({ name }) => ({ name })) },
  checks: [
    readDbNaming,
    listRemoteHosts,
    async (panel) => {
      for (const { name, databases } of await listDbUsers(panel)) {
        if (databases[0]) return readPrivileges(panel, name, databases[0]);
      }
    },
  ],
});
