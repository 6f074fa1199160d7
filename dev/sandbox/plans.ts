import type { Plan } from './account';
import type { AccountName } from './logins';

const GB = 1024;

const starter: Plan = {
  domain: 'example.com',
  plan: 'Starter',
  ip: '192.0.2.7',
  serverName: 'web7.example.net',
  phpPackage: 'ea-php83',
  diskLimitMB: 10 * GB,
  filesLimit: 200_000,
  bandwidthUsedMB: 21 * GB,
  bandwidthLimitMB: 100 * GB,
  mailboxCapMB: null,
  hasFtp: true,
};

export const plans: Record<AccountName, Plan> = {
  bakery: starter,
  photos: {
    ...starter,
    domain: 'example.org',
    ip: '198.51.100.2',
    serverName: 'host2.example.org',
    phpPackage: 'alt-php74',
    bandwidthUsedMB: 64 * GB,
    mailboxCapMB: 2 * GB,
  },
  agency: {
    ...starter,
    domain: 'example.net',
    plan: 'Business',
    ip: '203.0.113.40',
    serverName: 'web12.example.net',
    diskLimitMB: null,
    filesLimit: null,
    bandwidthUsedMB: 742 * GB,
    bandwidthLimitMB: null,
  },
  club: {
    ...starter,
    domain: 'club.example',
    plan: 'Mini',
    ip: '192.0.2.3',
    serverName: 'web3.example.net',
    phpPackage: 'ea-php82',
    diskLimitMB: 2 * GB,
    bandwidthUsedMB: 1.5 * GB,
    bandwidthLimitMB: 20 * GB,
    mailboxCapMB: 1 * GB,
    hasFtp: false,
  },
  fresh: { ...starter, domain: 'fresh.example', bandwidthUsedMB: 0 },
};
