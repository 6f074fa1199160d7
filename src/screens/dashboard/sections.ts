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
