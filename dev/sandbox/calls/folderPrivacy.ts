import fs from 'node:fs';

import { accountState, type SandboxAccount } from '../account';
import { realPath } from '../disk';
import { call, defineModule, Refusal } from '../module';
import { requireStrong } from './passwords';

const feature = 'webprotect';

interface Privacy {
  /** Null while the folder is open to all. */
  realm: string | null;
  passwords: Map<string, string>;
}

const MEMBERS = [
  'corner-cafe',
  'hotel.kitchen',
  'purchasing.department@riverside-restaurant-group.example',
];

const folders = accountState(({ username, home }) => {
  const passwords = new Map(MEMBERS.map((user) => [user, 'Trade-prices-1']));
  return new Map<string, Privacy>(
    username === 'bakery' ? [[`${home}/public_html/members`, { realm: 'Trade', passwords }]] : [],
  );
});

export function privacyOf(account: SandboxAccount, dir: string): Privacy {
  const stats =
    dir.startsWith('/') && fs.statSync(realPath(account, dir), { throwIfNoEntry: false });
  if (!stats || !stats.isDirectory()) throw new Refusal(`The directory “${dir}” does not exist.`);
  const privacy = folders(account).get(dir) ?? { realm: null, passwords: new Map() };
  folders(account).set(dir, privacy);
  return privacy;
}

function stateOf(account: SandboxAccount, dir: string) {
  const { realm } = privacyOf(account, dir);
  return {
    protected: Number(realm !== null),
    auth_name: realm ?? '',
    auth_type: realm === null ? 'None' : 'Basic',
    passwd_file: `${account.home}/.htpasswds${dir.slice(account.home.length)}/passwd`,
  };
}

export default defineModule({
  uapi: {
    'DirectoryPrivacy::is_directory_protected': call({
      feature,
      required: ['dir'],
      run: (account, { dir }) => stateOf(account, dir),
    }),

    'DirectoryPrivacy::list_directories': call({
      feature,
      required: ['dir'],
      run(account, { dir }) {
        const describe = (path: string) => ({ path, state: stateOf(account, path) });
        return {
          current: describe(dir),
          children: fs
            .readdirSync(realPath(account, dir), { withFileTypes: true })
            .filter((entry) => entry.isDirectory())
            .map(({ name }) => describe(`${dir}/${name}`)),
        };
      },
    }),

    'DirectoryPrivacy::configure_directory_protection': call({
      feature,
      required: ['dir', 'enabled', 'authname'],
      run(account, { dir, enabled, authname }) {
        privacyOf(account, dir).realm = enabled === '1' ? authname : null;
        return stateOf(account, dir);
      },
    }),

    'DirectoryPrivacy::list_users': call({
      feature,
      required: ['dir'],
      run: (account, { dir }) => [...privacyOf(account, dir).passwords.keys()],
    }),

    'DirectoryPrivacy::add_user': call({
      feature,
      required: ['dir', 'user', 'password'],
      run(account, { dir, user, password }) {
        requireStrong(password);
        privacyOf(account, dir).passwords.set(user, password);
      },
    }),

    'DirectoryPrivacy::delete_user': call({
      feature,
      required: ['dir', 'user'],
      run: (account, { dir, user }) => void privacyOf(account, dir).passwords.delete(user),
    }),
  },
});
