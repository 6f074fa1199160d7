import { BYTES_PER_MB } from '@/i18n/format';

import { accountState, type SandboxAccount } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { escapeHtml, htmlPage } from '../replies';
import { requireStrong } from './passwords';

const feature = 'mysql';
const ALL = ['ALL PRIVILEGES'];
const LONGEST = { database: 64, user: 32 };

/** Names here lack the account's prefix. */
type Seed = [database: string, megabytes: number, users: Record<string, string[]>];

const seeds: Record<AccountName, () => Seed[]> = {
  bakery: () => [
    ['wordpress', 84.2, { wp: ALL, reports: ['SELECT'] }],
    ['shop', 212, { shop: ALL, reports: ['SELECT', 'SHOW VIEW'] }],
    ['staging', 61.7, { wp: ['SELECT', 'INSERT', 'UPDATE', 'DELETE', 'DELETE HISTORY'] }],
    ['wholesale_standing_orders_northern_region_archive_2024', 0.3, {}],
  ],
  photos: () => [['gallery', 38, { gallery: ALL }]],
  agency: () =>
    Array.from({ length: 300 }, (_, n): Seed => {
      const name = `client${String(n + 1).padStart(3, '0')}`;
      return [name, (n * 37) % 940, { [name]: ALL }];
    }),
  club: () => [['members', 2.4, { site: ALL }]],
  fresh: () => [],
};

export const mysql = accountState(({ username }) => {
  const own = (name: string) => `${username}_${name}`;
  const rows = seeds[username]();
  const grants = rows.flatMap(([database, , users]) =>
    Object.entries(users).map(([user, privileges]) => ({
      database: own(database),
      user: own(user),
      privileges,
    })),
  );
  return {
    /** Each name with its size in bytes. */
    databases: new Map(rows.map(([name, size]) => [own(name), Math.round(size * BYTES_PER_MB)])),
    /** Each name with its password. */
    users: new Map(grants.map(({ user }) => [user, 'Database-Sandbox-1'])),
    grants,
    hosts: new Set(username === 'bakery' ? ['198.51.100.%', 'office.example.com'] : []),
    /** Hosts for which a password change fails. */
    stuckHosts: [] as string[],
    prefix: own('') as string | null,
  };
});

type Kind = keyof typeof LONGEST;
type Pair = Record<Kind, string>;

function requireOwn(account: SandboxAccount, kind: Kind, name: string) {
  if (!mysql(account)[`${kind}s`].has(name)) {
    throw new Refusal(`You do not own a ${kind} named “${name}”.`);
  }
}

function requireNew(account: SandboxAccount, kind: Kind, name: string) {
  const state = mysql(account);
  if (!name.startsWith(state.prefix ?? '')) {
    throw new Refusal(`The name “${name}” does not begin with the prefix “${state.prefix}”.`);
  }
  if (name.length > LONGEST[kind]) throw new Refusal(`The name “${name}” is too long.`);
  if (state[`${kind}s`].has(name)) throw new Refusal(`The ${kind} “${name}” already exists.`);
}

const deletion = (kind: Kind) =>
  call({
    feature,
    required: ['name'],
    run(account, { name }) {
      const state = mysql(account);
      requireOwn(account, kind, name);
      state[`${kind}s`].delete(name);
      state.grants = state.grants.filter((grant) => grant[kind] !== name);
    },
  });

export function grantOf(account: SandboxAccount, { user, database }: Pair) {
  requireOwn(account, 'user', user);
  requireOwn(account, 'database', database);
  return mysql(account).grants.find((it) => it.user === user && it.database === database);
}

function revoke(account: SandboxAccount, pair: Pair) {
  const revoked = grantOf(account, pair);
  mysql(account).grants = mysql(account).grants.filter((grant) => grant !== revoked);
}

const grantsOf = (account: SandboxAccount, kind: Kind, name: string) =>
  mysql(account).grants.filter((grant) => grant[kind] === name);

export default defineModule({
  pages: {
    '/3rdparty/phpMyAdmin/index.php'(account, { searchParams }) {
      const chosen = searchParams.get('db');
      const links = [...mysql(account).databases.keys()].map(
        (name) => `<li><a href="?db=${encodeURIComponent(name)}">${escapeHtml(name)}</a>`,
      );
      const content = chosen
        ? `<p>Tables of ${escapeHtml(chosen)}`
        : `<ul style="overflow-wrap: anywhere">${links.join('')}</ul>`;
      return htmlPage('Sandbox phpMyAdmin', content);
    },
  },
  uapi: {
    'Mysql::get_restrictions': call({
      feature,
      run: (account) => ({
        prefix: mysql(account).prefix,
        max_database_name_length: LONGEST.database,
        max_username_length: String(LONGEST.user),
      }),
    }),

    'Mysql::list_databases': call({
      feature,
      run: (account) =>
        [...mysql(account).databases].map(([database, bytes]) => ({
          database,
          disk_usage: bytes ? String(bytes) : 0,
          users: grantsOf(account, 'database', database).map(({ user }) => user),
        })),
    }),

    'Mysql::list_users': call({
      feature,
      run: (account) =>
        [...mysql(account).users.keys()].map((user) => ({
          user,
          databases: grantsOf(account, 'user', user).map(({ database }) => database),
        })),
    }),

    'Mysql::create_database': call({
      feature,
      required: ['name'],
      run(account, { name }) {
        requireNew(account, 'database', name);
        mysql(account).databases.set(name, 0);
      },
    }),

    'Mysql::create_user': call({
      feature,
      required: ['name', 'password'],
      run(account, { name, password }) {
        requireNew(account, 'user', name);
        requireStrong(password);
        mysql(account).users.set(name, password);
      },
    }),

    'Mysql::delete_database': deletion('database'),
    'Mysql::delete_user': deletion('user'),

    'Mysql::set_password': call({
      feature,
      required: ['user', 'password'],
      run(account, { user, password }) {
        const { users, stuckHosts } = mysql(account);
        requireOwn(account, 'user', user);
        requireStrong(password);
        users.set(user, password);
        return { failures: stuckHosts.map((host) => ({ host, error: 'No matching row.' })) };
      },
    }),

    'Mysql::get_privileges_on_database': call({
      feature,
      required: ['user', 'database'],
      run: (account, pair) => grantOf(account, pair)?.privileges ?? [],
    }),

    'Mysql::set_privileges_on_database': call({
      feature,
      required: ['user', 'database', 'privileges'],
      run(account, { privileges, ...pair }) {
        revoke(account, pair);
        mysql(account).grants.push({ ...pair, privileges: privileges.split(',') });
      },
    }),

    'Mysql::revoke_access_to_database': call({
      feature,
      required: ['user', 'database'],
      run: revoke,
    }),

    'Mysql::add_host': call({
      feature,
      required: ['host'],
      run: (account, { host }) => void mysql(account).hosts.add(host),
    }),

    'Mysql::delete_host': call({
      feature,
      required: ['host'],
      run: (account, { host }) => void mysql(account).hosts.delete(host),
    }),
  },
  api2: {
    'MysqlFE::listhosts': call({
      feature,
      run: (account) => [...mysql(account).hosts].map((host) => ({ host })),
    }),
  },
});
