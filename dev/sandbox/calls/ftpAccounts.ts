import { existsSync } from 'node:fs';

import { pathParts } from '@/domain/remotePath';
import { BYTES_PER_MB } from '@/i18n/format';

import { accountState, type SandboxAccount } from '../account';
import { diskUsage, emptyFolder, realPath, writeTree } from '../disk';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { requireStrong } from './passwords';
import { ownSite } from './siteDomains';

const feature = 'ftpaccts';

/** `reldir` starts at the home, without a slash. The sandbox's FTP server does not know these. */
const ftpLogin = (login: string, reldir: string, usedMB: number, quotaMB: number | null) => ({
  login,
  reldir,
  usedMB,
  quotaMB,
  password: 'Ftp-Sandbox-1',
});
type FtpLogin = ReturnType<typeof ftpLogin>;

export const clientLogins = (count: number, domain: string) =>
  Array.from({ length: count }, (_, n) => {
    const user = `client-${String(n + 1).padStart(4, '0')}`;
    return ftpLogin(`${user}@${domain}`, `clients/${user}`, (n * 53) % 980, n % 7 ? 1024 : null);
  });

const seeds: Partial<Record<AccountName, () => FtpLogin[]>> = {
  bakery: () => [
    ftpLogin('designer@example.com', 'public_html', 2255, 5120),
    ftpLogin('photos@example.com', 'public_html/images', 238, 250),
    ftpLogin(
      'seasonal-catalogue-and-wedding-gallery-uploads@cakes.example',
      'cakes.example',
      12.4,
      null,
    ),
  ],
  agency: () => clientLogins(500, 'example.net'),
};

export const ftpLogins = accountState((account) => seeds[account.username]?.() ?? []);

function listRow({ home, domain }: SandboxAccount, accttype: string, entry: FtpLogin) {
  const { login, reldir, usedMB, quotaMB } = entry;
  return {
    login: login.replace(`@${domain}`, ''),
    serverlogin: login,
    accttype,
    dir: accttype === 'logaccess' ? `/${reldir}` : [home, ...pathParts(reldir)].join('/'),
    reldir,
    diskused: usedMB ? usedMB.toFixed(2) : 0,
    _diskused: String(usedMB),
    diskquota: quotaMB?.toFixed(2) ?? 'unlimited',
    _diskquota: String(quotaMB ?? 0),
    deleteable: 1,
  };
}

function ownLogin(
  account: SandboxAccount,
  { user, domain = account.domain }: { user: string; domain?: string },
) {
  const found = ftpLogins(account).find(({ login }) => login === `${user}@${domain}`);
  if (!found) throw new Refusal(`The FTP user “${user}@${domain}” does not exist.`);
  return found;
}

export default defineModule({
  uapi: {
    'Ftp::list_ftp_with_disk': call({
      feature,
      run(account) {
        const { username, folder, diskLimitMB } = account;
        const usedMB = Math.round(diskUsage(folder).bytes / BYTES_PER_MB);
        const logs = ftpLogin(`${username}_logs`, `usr/local/apache/domlogs/${username}`, 0, null);
        return [
          listRow(account, 'main', ftpLogin(username, '', usedMB, diskLimitMB)),
          ...ftpLogins(account).map((entry) => listRow(account, 'sub', entry)),
          listRow(account, 'logaccess', logs),
        ];
      },
    }),

    'Ftp::add_ftp': call({
      feature,
      required: ['user', 'pass'],
      optional: ['domain', 'homedir', 'quota', 'disallowdot'],
      run(account, { user: typed, pass, domain = account.domain, homedir, quota, disallowdot }) {
        const user = disallowdot === '0' ? typed : typed.replaceAll('.', '');
        const login = `${user}@${ownSite(account, domain).name}`;
        if (ftpLogins(account).some((entry) => entry.login === login))
          throw new Refusal(`The FTP user “${login}” already exists.`);
        requireStrong(pass);
        const reldir = pathParts(homedir || user).join('/');
        if (!existsSync(realPath(account, reldir))) writeTree(account, { [`${reldir}/`]: {} });
        const entry = ftpLogin(login, reldir, 0, Number(quota) || null);
        ftpLogins(account).push({ ...entry, password: pass });
      },
    }),

    'Ftp::passwd': call({
      feature,
      required: ['user', 'pass'],
      optional: ['domain'],
      run(account, params) {
        requireStrong(params.pass);
        ownLogin(account, params).password = params.pass;
      },
    }),

    'Ftp::set_quota': call({
      feature,
      required: ['user'],
      optional: ['domain', 'quota'],
      run(account, params) {
        ownLogin(account, params).quotaMB = Number(params.quota) || null;
      },
    }),

    'Ftp::delete_ftp': call({
      feature,
      required: ['user'],
      optional: ['domain', 'destroy'],
      run(account, params) {
        const entry = ownLogin(account, params);
        ftpLogins(account).splice(ftpLogins(account).indexOf(entry), 1);
        if (params.destroy === '1') emptyFolder(realPath(account, entry.reldir));
      },
    }),
  },
});
