import type { IconName } from '@/components/Icon';
import type { dashboard } from '@/i18n/strings';

import type { SectionName } from './sections';

type Routes = ReactNavigation.RootParamList;
type Destination = { [Name in keyof Routes]: [route: Name, params?: Routes[Name]] }[keyof Routes];
type Place = [name: keyof typeof dashboard.en.places, icon: IconName, ...Destination];

/** What search offers before anything is typed, by the section that each belongs to. */
export const ACTIONS: Partial<Record<SectionName, Place[]>> = {
  Email: [
    ['newMailbox', 'mail-outline', 'NewMailbox'],
    ['newForwarder', 'arrow-redo-outline', 'NewForwarder'],
  ],
  FtpAccounts: [['newFtpAccount', 'person-add-outline', 'NewFtpAccount']],
  Files: [['freeUpSpace', 'pie-chart-outline', 'FreeUpSpace']],
  Backups: [['newBackup', 'archive-outline', 'NewBackup']],
  Domains: [
    ['newSubdomain', 'globe-outline', 'NewSubdomain'],
    ['newRedirect', 'return-down-forward-outline', 'NewRedirect'],
  ],
  Mysql: [['newDatabase', 'server-outline', 'NewDatabase']],
  Stats: [['siteErrors', 'bug-outline', 'SiteErrors']],
  Security: [['blockAddress', 'ban-outline', 'BlockAddress']],
  Cron: [['newCronJob', 'time-outline', 'CronJob']],
};

/** The pages and tabs inside each section. */
export const PAGES: Partial<Record<SectionName, Place[]>> = {
  Account: [
    ['password', 'key-outline', 'AccountPassword'],
    ['contact', 'notifications-outline', 'ContactInfo'],
    ['provider', 'help-buoy-outline', 'ContactProvider'],
    ['details', 'hardware-chip-outline', 'ServerDetails'],
    ['certificates', 'ribbon-outline', 'SiteCertificates'],
  ],
  Email: [
    ['mailboxes', 'mail-outline', 'Email', { screen: 'Mailboxes' }],
    ['forwarders', 'arrow-redo-outline', 'Email', { screen: 'Forwarders' }],
    ['defaultAddress', 'at-outline', 'Email', { screen: 'DefaultAddress' }],
    ['autoResponders', 'airplane-outline', 'Email', { screen: 'AutoResponders' }],
  ],
  Domains: [
    ['subdomains', 'globe-outline', 'Domains', { screen: 'Subdomains' }],
    ['parked', 'globe-outline', 'Domains', { screen: 'Parked' }],
    ['addon', 'globe-outline', 'Domains', { screen: 'Addon' }],
    ['redirects', 'return-down-forward-outline', 'Domains', { screen: 'Redirects' }],
  ],
  Mysql: [
    ['databases', 'server-outline', 'Mysql', { screen: 'Databases' }],
    ['databaseUsers', 'people-outline', 'Mysql', { screen: 'Users' }],
    ['remoteHosts', 'cloud-outline', 'Mysql', { screen: 'RemoteHosts' }],
  ],
};
