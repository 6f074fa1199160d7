import type { AuthMode } from '@/domain/profile';

function login<Name extends string>(
  username: Name,
  label: string,
  about: string,
  authMode: AuthMode = 'password',
) {
  const password = `${username}-Sandbox-1`;
  const token = `SANDBOX${username.toUpperCase()}`.padEnd(32, '0');
  /** What the owner types in: the password or the token, as `authMode` says. */
  const secret = authMode === 'token' ? token : password;
  return { username, label, about, authMode, secret, password, token };
}

export const logins = {
  bakery: login('bakery', 'Bakery site', 'an ordinary account'),
  photos: login('photos', 'Photo shop', 'over its disk quota'),
  agency: login('agency', 'Agency', '2,000 mailboxes and a folder of 10,000 files'),
  club: login('club', 'Club pages', 'an API token and no FTP', 'token'),
  fresh: login('fresh', 'New site', 'nothing in it yet'),
};

export type AccountName = keyof typeof logins;
