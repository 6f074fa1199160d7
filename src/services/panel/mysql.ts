import { z } from 'zod';

import { Failure } from '@/domain/failure';
import type { Database, DbGrant, DbNaming, DbUser } from '@/domain/mysql';

import { api2, uapi } from './call';
import type { PanelClient } from './client';
import { writePassword } from './passwordStrength';
import { cleanServerText } from './serverText';
import { limit, number, text } from './values';

const names = z
  .array(z.string())
  .nullish()
  .transform((all) => [...new Set(all)].sort());

const byName = (a: { name: string }, b: { name: string }) => (a.name < b.name ? -1 : 1);

export async function readDbNaming(panel: PanelClient): Promise<DbNaming> {
  const rules = await panel.read(
    uapi('Mysql::get_restrictions'),
    z.object({ prefix: text, max_database_name_length: number, max_username_length: number }),
  );
  return {
    prefix: rules.prefix,
    longest: { database: rules.max_database_name_length, user: rules.max_username_length },
  };
}

export async function listDatabases(panel: PanelClient): Promise<Database[]> {
  const rows = await panel.read(
    uapi('Mysql::list_databases'),
    z.array(z.object({ database: z.string(), disk_usage: limit, users: names })),
  );
  return rows
    .map((row) => ({ name: row.database, sizeBytes: row.disk_usage ?? 0, users: row.users }))
    .sort(byName);
}

export const createDatabase = (panel: PanelClient, name: string) =>
  panel.write(uapi('Mysql::create_database', { name }));

export const deleteDatabase = (panel: PanelClient, name: string) =>
  panel.write(uapi('Mysql::delete_database', { name }));

export async function listDbUsers(panel: PanelClient): Promise<DbUser[]> {
  const rows = await panel.read(
    uapi('Mysql::list_users'),
    z.array(z.object({ user: z.string(), databases: names })),
  );
  return rows.map(({ user, databases }) => ({ name: user, databases })).sort(byName);
}

export const createDbUser = (panel: PanelClient, name: string, password: string) =>
  writePassword(panel, 'mysql', uapi('Mysql::create_user', { name, password }));

export const deleteDbUser = (panel: PanelClient, name: string) =>
  panel.write(uapi('Mysql::delete_user', { name }));

const passwordReply = z
  .object({ failures: z.array(z.object({ host: text, error: text })).nullish() })
  .nullable();

/** MySQL keeps a password per host, and the call succeeds even when some of them failed. */
export const changeDbPassword = (panel: PanelClient, user: string, password: string) =>
  writePassword(panel, 'mysql', uapi('Mysql::set_password', { user, password }), async (call) => {
    const failures = (await panel.write(call, passwordReply))?.failures ?? [];
    if (failures.length === 0) return;
    const reasons = failures.map(({ host, error }) => `${host}: ${error}`);
    throw new Failure('passwordPartlyChanged', {
      serverText: cleanServerText(reasons, [password]),
    });
  });

export const readPrivileges = (panel: PanelClient, user: string, database: string) =>
  panel.read(uapi('Mysql::get_privileges_on_database', { user, database }), names);

/** Replaces what the user had. No privileges at all revokes the access. */
export function setPrivileges(panel: PanelClient, { user, database, privileges }: DbGrant) {
  if (privileges.length === 0) {
    return panel.write(uapi('Mysql::revoke_access_to_database', { user, database }));
  }
  const params = { user, database, privileges: privileges.join(',') };
  return panel.write(uapi('Mysql::set_privileges_on_database', params));
}

export async function listRemoteHosts(panel: PanelClient): Promise<string[]> {
  const schema = z.array(z.object({ host: z.string() }));
  return names.parse((await panel.read(api2('MysqlFE::listhosts'), schema)).map((it) => it.host));
}

export const addRemoteHost = (panel: PanelClient, host: string) =>
  panel.write(uapi('Mysql::add_host', { host }));

export const deleteRemoteHost = (panel: PanelClient, host: string) =>
  panel.write(uapi('Mysql::delete_host', { host }));
