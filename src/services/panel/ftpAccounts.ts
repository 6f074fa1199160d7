import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { FTP_ACCOUNT_KINDS, type FtpAccount, type NewFtpAccount } from '@/domain/ftpAccount';
import { HOME, pathParts } from '@/domain/remotePath';

import { uapi } from './call';
import type { PanelClient } from './client';
import { writePassword } from './passwordStrength';
import { limit, text } from './values';

// Unlike a mailbox's, all four figures are megabytes.
const accountRow = z.object({
  login: z.string(),
  serverlogin: text,
  accttype: z.enum(FTP_ACCOUNT_KINDS).catch('other'),
  dir: z.string(),
  reldir: z.string().nullish(),
  _diskused: limit,
  _diskquota: limit,
  diskused: limit,
  diskquota: limit,
});

const rooted = (path: string) => `/${pathParts(path).join('/')}`;

function toAccount(row: z.infer<typeof accountRow>): FtpAccount {
  // For a folder outside the home, `reldir` is the whole path again.
  const directory = rooted(row.reldir ?? row.dir);
  return {
    login: row.serverlogin || row.login,
    kind: row.accttype,
    directory,
    inHome: directory !== rooted(row.dir),
    quotaMB: row._diskquota ?? row.diskquota,
    usedMB: row._diskused ?? row.diskused ?? 0,
  };
}

function loginParams(login: string) {
  const [user, domain] = login.split('@');
  return { user, domain };
}

export const listFtpAccounts = async (panel: PanelClient) =>
  (await panel.read(uapi('Ftp::list_ftp_with_disk'), z.array(accountRow))).map(toAccount);

export function createFtpAccount(panel: PanelClient, account: NewFtpAccount) {
  const call = uapi('Ftp::add_ftp', {
    ...loginParams(account.login),
    pass: account.password,
    // An empty one would mean a new folder named after the user.
    homedir: account.directory.slice(1) || HOME,
    quota: account.quotaMB ?? 0,
    // Or else the server drops the dots from the name.
    disallowdot: false,
  });
  return writePassword(panel, 'ftp', call);
}

export const changeFtpPassword = (panel: PanelClient, login: string, pass: string) =>
  writePassword(panel, 'ftp', uapi('Ftp::passwd', { ...loginParams(login), pass }));

/** Gives the quota that was really stored. */
export async function changeFtpQuota(panel: PanelClient, login: string, quotaMB: number | null) {
  await panel.write(uapi('Ftp::set_quota', { ...loginParams(login), quota: quotaMB ?? 0 }));
  const accounts = await listFtpAccounts(panel).catch(() => []);
  const stored = accounts.find((account) => account.login === login);
  if (!stored) throw new Failure('outcomeUnknown');
  return stored.quotaMB;
}

/** Never with its folder, which can be the whole home. */
export const deleteFtpAccount = (panel: PanelClient, login: string) =>
  panel.write(uapi('Ftp::delete_ftp', { ...loginParams(login), destroy: false }));
