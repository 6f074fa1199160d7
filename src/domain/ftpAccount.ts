import { z } from 'zod';

import { says } from '@/i18n';

import { typedPath } from './file';
import { HOME } from './remotePath';
import { newPassword, quotaMegabytes, requiredText } from './rules';

/** In the list's order. Only `sub` accounts are the owner's to change. */
export const FTP_ACCOUNT_KINDS = ['sub', 'main', 'logaccess', 'anonymous', 'other'] as const;

export interface FtpAccount {
  /** What an FTP program signs in with. */
  login: string;
  kind: (typeof FTP_ACCOUNT_KINDS)[number];
  /** From the account's home, or from the server's root when it is not `inHome`. */
  directory: string;
  inHome: boolean;
  quotaMB: number | null;
  usedMB: number;
}

const rank = ({ kind }: FtpAccount) => FTP_ACCOUNT_KINDS.indexOf(kind);

export const ownAccountsFirst = (all: readonly FtpAccount[]) =>
  [...all].sort((a, b) => rank(a) - rank(b) || (a.login < b.login ? -1 : 1));

const userName = requiredText
  .toLowerCase()
  .refine((name) => !name.includes('@'), says('ftpAccounts.userHasDomain'))
  .regex(/^[\w-]+(\.[\w-]+)*$/, says('ftpAccounts.userInvalid'));

/** Outside the websites, so that nothing uploaded there is public or can be run. */
export const suggestedFolder = (typedUser: string) =>
  `/ftp/${userName.safeParse(typedUser).data ?? ''}`;

export const newFtpAccountForm = z
  .object({
    user: userName,
    domain: requiredText,
    password: newPassword,
    directory: typedPath(HOME),
    quota: quotaMegabytes(),
  })
  .transform(({ user, domain, password, directory, quota }) => ({
    login: `${user}@${domain}`,
    password,
    directory,
    quotaMB: quota,
  }));

export type NewFtpAccount = z.output<typeof newFtpAccountForm>;
