import { BYTES_PER_MB } from '@/i18n/format';

import { accountState, type SandboxAccount } from '../account';
import { diskUsage } from '../disk';
import { call, defineModule } from '../module';
import { htmlPage } from '../replies';
import { sites } from './siteDomains';

const FEATURES =
  `addondomains apitokens autoresponders autossl awstats backup bandwidth changemx cron
  defaultaddress diskusageviewer email_disk_usage emailauth emaildomainfwd errlog filemanager
  forwarders ftpaccts ipdeny lastvisits multiphp mysql parkeddomains password phpmyadmin popaccts
  rawlog redirects serverstatus simplezoneedit sslinstall sslmanager subdomains twofactorauth
  updatecontact updatenotificationprefs webalizer webmail webprotect zoneedit`.split(/\s+/);

export const contactEmails = accountState(({ username }) => ({
  first: username === 'fresh' ? '' : `${username}-owner@example.net`,
  second: '',
}));

export function usageOf(account: SandboxAccount) {
  const { bytes, entries } = diskUsage(account.folder);
  return { usedMB: Number((bytes / BYTES_PER_MB).toFixed(2)), entries };
}

const meter = (usedMB: number, limitMB: number | null) => ({
  _count: usedMB.toFixed(2),
  _max: limitMB?.toFixed(2) ?? 'unlimited',
  count: `${usedMB}\u00a0MB`,
  max: limitMB ? `${limitMB}\u00a0MB` : 'unlimited',
  units: 'MB',
  zeroisunlimited: 1,
});

const stats: Record<string, (account: SandboxAccount) => object> = {
  diskusage: (account) => meter(usageOf(account).usedMB, account.diskLimitMB),
  bandwidthusage: (account) => meter(account.bandwidthUsedMB, account.bandwidthLimitMB),
  hostname: ({ serverName }) => ({ value: serverName }),
  sharedip: ({ ip }) => ({ value: ip }),
  hostingpackage: ({ plan }) => ({ value: plan }),
  phpversion: () => ({ value: '8.1.33' }),
  mysqlversion: () => ({ value: '10.11.14-MariaDB' }),
  apacheversion: () => ({ value: '2.4.65' }),
  cpanelversion: () => ({ value: '134.0 (build 45)' }),
  operatingsystem: () => ({ value: 'linux' }),
  perlversion: () => ({ value: '5.32.1' }),
  sendmailpath: () => ({ value: '/usr/sbin/sendmail' }),
};

export default defineModule({
  uapi: {
    'Variables::get_user_information': call({
      lists: ['name'],
      run(account, { name: names }) {
        const facts = {
          user: account.username,
          domain: account.domain,
          home: account.home,
          ip: account.ip,
          plan: account.plan,
          theme: 'jupiter',
          owner: account.username === 'photos' ? 'harbourhost' : 'root',
          contact_email: contactEmails(account).first,
          contact_email_2: contactEmails(account).second,
          bandwidth_limit: String((account.bandwidthLimitMB ?? 0) * BYTES_PER_MB),
          pushbullet_access_token: '',
        };
        const wanted = ([name]: [string, string]) => names.length === 0 || names.includes(name);
        return Object.fromEntries(Object.entries(facts).filter(wanted));
      },
    }),

    'Quota::get_quota_info': call({
      run(account) {
        const { diskLimitMB, filesLimit } = account;
        const { usedMB, entries } = usageOf(account);
        const hasSpace = usedMB < (diskLimitMB ?? Infinity) ? '1' : 0;
        const hasInodes = entries < (filesLimit ?? Infinity) ? '1' : 0;
        return {
          megabytes_used: usedMB,
          megabyte_limit: diskLimitMB ?? '0.00',
          megabytes_remain: diskLimitMB ? Math.max(0, diskLimitMB - usedMB) : '0.00',
          inodes_used: entries,
          inode_limit: filesLimit ?? '0',
          under_megabyte_limit: hasSpace,
          under_inode_limit: hasInodes,
          under_quota_overall: hasSpace && hasInodes,
        };
      },
    }),

    'StatsBar::get_stats': call({
      required: ['display'],
      run: (account, { display }) =>
        display
          .split('|')
          .flatMap((name) => (stats[name] ? { name, id: name, ...stats[name](account) } : [])),
    }),

    'LangPHP::php_get_vhost_versions': call({
      feature: 'multiphp',
      optional: ['vhost'],
      run: (account, { vhost }) =>
        sites(account)
          .filter(({ name, kind }) => kind !== 'parked' && (!vhost || name === vhost))
          .map(({ name, kind, dir }) => ({
            vhost: name,
            version: kind === 'main' ? account.phpPackage : 'ea-php81',
            main_domain: Number(kind === 'main'),
            documentroot: `${account.home}/${dir}`,
          }))
          .reverse(),
    }),

    'Features::list_features': call({
      run: (_account, _params, { featuresOff }) =>
        Object.fromEntries(FEATURES.map((name) => [name, featuresOff.has(name) ? 0 : 1])),
    }),
  },
  pages: { '/': ({ username }) => htmlPage('Sandbox panel', `<p>Signed in as ${username}.</p>`) },
});
