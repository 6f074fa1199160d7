import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const SECTIONS = [
  { route: 'Account', icon: 'person-outline', tone: 'accent' },
  { route: 'Email', icon: 'mail-outline', tone: 'info' },
  { route: 'FtpAccounts', icon: 'swap-vertical-outline', tone: 'success' },
  { route: 'Files', icon: 'folder-outline', tone: 'warning' },
  { route: 'Backups', icon: 'archive-outline', tone: 'success' },
  { route: 'Domains', icon: 'globe-outline', tone: 'accent' },
  { route: 'Dns', icon: 'git-network-outline', tone: 'warning' },
  { route: 'Mysql', icon: 'server-outline', tone: 'info' },
  { route: 'Stats', icon: 'stats-chart-outline', tone: 'info' },
  { route: 'Security', icon: 'shield-checkmark-outline', tone: 'danger' },
  { route: 'Cron', icon: 'time-outline', tone: 'accent' },
  { route: 'Feedback', icon: 'chatbubble-outline', tone: 'success' },
] as const satisfies { route: keyof ReactNavigation.RootParamList; icon: IconName; tone: Tone }[];

export type SectionName = (typeof SECTIONS)[number]['route'];

/** A section is off when all of its features are. Files is not here: FTP needs none. */
export const FEATURES_OF: Partial<Record<SectionName, string[]>> = {
  Email: ['popaccts', 'forwarders', 'emaildomainfwd', 'defaultaddress', 'autoresponders'],
  FtpAccounts: ['ftpaccts'],
  Backups: ['backup'],
  Domains: ['subdomains', 'parkeddomains', 'addondomains', 'redirects'],
  Dns: ['simplezoneedit', 'zoneedit', 'changemx'],
  Mysql: ['mysql'],
  Stats: ['awstats', 'webalizer', 'lastvisits', 'rawlog', 'errlog'],
  Security: ['ipdeny'],
  Cron: ['cron'],
};
