import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { says } from '@/i18n';

import { cleanHostName, isHostName, isIpAddress, newPassword, requiredText } from './rules';

export interface Database {
  name: string;
  sizeBytes: number;
  users: string[];
}

export interface DbUser {
  name: string;
  databases: string[];
}

export interface DbGrant {
  user: string;
  database: string;
  privileges: string[];
}

export type DbKind = 'database' | 'user';

/** The longest names include the prefix, which is '' on a server that uses none. */
export interface DbNaming {
  prefix: string;
  longest: Record<DbKind, number>;
}

const withoutPrefix = (name: string, { prefix }: DbNaming) =>
  name.toLowerCase().startsWith(prefix.toLowerCase()) ? name.slice(prefix.length) : name;

const roomFor = (kind: DbKind, { longest, prefix }: DbNaming) => longest[kind] - prefix.length;

/** A name for a database's first user, as it would be typed after the prefix. */
export const suggestUserName = (database: string, naming: DbNaming) =>
  withoutPrefix(database, naming).slice(0, roomFor('user', naming));

/** Gives the whole name, whether or not its prefix was typed too. */
function dbName(kind: DbKind, naming: DbNaming) {
  const room = roomFor(kind, naming);
  return requiredText
    .transform((typed) => withoutPrefix(typed, naming))
    .pipe(
      requiredText
        .regex(/^[\w-]*$/, says('mysql.nameInvalid'))
        .max(room, says('rules.tooLong', { count: room })),
    )
    .transform((name) => naming.prefix + name);
}

export const newDatabaseForm = (naming: DbNaming) => z.object({ name: dbName('database', naming) });

export const newDbUserForm = (naming: DbNaming) =>
  z.object({ name: dbName('user', naming), password: newPassword });

function isRemoteHost(host: string): boolean {
  if (host.includes('/')) return isIpAddress(host.replace(/\/.*/, '')) && ipaddr.isValidCIDR(host);
  if (host.includes('%')) return isHostName(host.replaceAll('%', 'x'));
  return isIpAddress(host) || isHostName(host);
}

export const remoteHostForm = z.object({
  host: requiredText.transform(cleanHostName).refine(isRemoteHost, says('mysql.hosts.invalid')),
});

export const admitsAnyone = (host: string) => /^[._]*%[%._]*$|\/0+$/.test(cleanHostName(host));

export const ALL_PRIVILEGES = 'ALL PRIVILEGES';

export const PRIVILEGE_GROUPS = {
  data: ['SELECT', 'INSERT', 'UPDATE', 'DELETE'],
  tables: [
    'CREATE',
    'ALTER',
    'DROP',
    'INDEX',
    'REFERENCES',
    'LOCK TABLES',
    'CREATE TEMPORARY TABLES',
  ],
  programs: [
    'CREATE VIEW',
    'SHOW VIEW',
    'EVENT',
    'TRIGGER',
    'EXECUTE',
    'ALTER ROUTINE',
    'CREATE ROUTINE',
  ],
};
const LISTED = Object.values(PRIVILEGE_GROUPS).flat();

/** What a server grants beyond the checklist. Saving replaces the whole set, so these get boxes too. */
export const unlistedPrivileges = (held: string[]) =>
  held.filter((name) => name !== ALL_PRIVILEGES && !LISTED.includes(name));

export const hasPrivilege = (held: string[], name: string) =>
  held.includes(name) || held.includes(ALL_PRIVILEGES);

export function togglePrivilege(held: string[], name: string): string[] {
  if (name === ALL_PRIVILEGES) return held.includes(name) ? [] : [name];
  if (!hasPrivilege(held, name)) return [...held, name];
  const each = held.includes(ALL_PRIVILEGES) ? [...LISTED, ...unlistedPrivileges(held)] : held;
  return each.filter((other) => other !== name);
}

export function phpMyAdminPath(database?: string): string {
  const page = database ? `?route=/database/structure&db=${encodeURIComponent(database)}` : '';
  return `/3rdparty/phpMyAdmin/index.php${page}`;
}
