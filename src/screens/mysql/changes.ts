import type { DbGrant } from '@/domain/mysql';
import type { PanelClient } from '@/services/panel/client';
import * as mysql from '@/services/panel/mysql';
import { changeServer, patchServerData } from '@/stores/serverData';

import { databasesQuery, dbUsersQuery, remoteHostsQuery } from './queries';

// Databases list their users and users their databases, so a change to one concerns both.
const change = (write: (panel: PanelClient) => Promise<unknown>) =>
  changeServer(({ panel }) => write(panel), [databasesQuery, dbUsersQuery]);

const except = (names: string[], name: string) => names.filter((other) => other !== name);
const without = <T extends { name: string }>(rows: T[], name: string) =>
  rows.filter((row) => row.name !== name);

export async function addDatabase(name: string) {
  await change((panel) => mysql.createDatabase(panel, name));
  patchServerData(databasesQuery, (all) => [
    ...without(all, name),
    { name, sizeBytes: 0, users: [] },
  ]);
}

export async function removeDatabase(name: string) {
  await change((panel) => mysql.deleteDatabase(panel, name));
  patchServerData(databasesQuery, (all) => without(all, name));
}

export async function addUser(name: string, password: string) {
  await change((panel) => mysql.createDbUser(panel, name, password));
  patchServerData(dbUsersQuery, (all) => [...without(all, name), { name, databases: [] }]);
}

export async function removeUser(name: string) {
  await change((panel) => mysql.deleteDbUser(panel, name));
  patchServerData(dbUsersQuery, (all) => without(all, name));
}

export async function saveGrant(grant: DbGrant) {
  const { user, database, privileges } = grant;
  const link = (names: string[], name: string) =>
    privileges.length > 0 ? [...except(names, name), name].sort() : except(names, name);

  await change((panel) => mysql.setPrivileges(panel, grant));
  patchServerData(databasesQuery, (all) =>
    all.map((it) => (it.name === database ? { ...it, users: link(it.users, user) } : it)),
  );
  patchServerData(dbUsersQuery, (all) =>
    all.map((it) => (it.name === user ? { ...it, databases: link(it.databases, database) } : it)),
  );
}

export async function addHost(host: string) {
  await changeServer(({ panel }) => mysql.addRemoteHost(panel, host), [remoteHostsQuery]);
  patchServerData(remoteHostsQuery, (all) => [...except(all, host), host].sort());
}

export async function removeHost(host: string) {
  await changeServer(({ panel }) => mysql.deleteRemoteHost(panel, host), [remoteHostsQuery]);
  patchServerData(remoteHostsQuery, (all) => except(all, host));
}
