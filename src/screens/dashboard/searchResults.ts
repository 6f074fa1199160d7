import { CommonActions } from '@react-navigation/native';

import type { IconName } from '@/components/Icon';
import { showActions, type Action } from '@/components/overlay/showActions';
import type { ScreenProps } from '@/components/screen/routes';
import type { Domain } from '@/domain/domain';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

import type { ACTIONS } from './places';
import { SECTIONS } from './sections';

type Navigation = ScreenProps<'Search'>['navigation'];

export interface SearchResult {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  open(navigation: Navigation): void;
}

export const sectionResults = (): SearchResult[] =>
  SECTIONS.map(({ route, icon, tone }) => ({
    title: t(`dashboard.sections.${route}`),
    icon,
    tone,
    open: (navigation) => navigation.navigate(route),
  }));

export const placeResults = (places: typeof ACTIONS): SearchResult[] =>
  SECTIONS.flatMap(({ route: section, tone }) =>
    (places[section] ?? []).map(([name, icon, route, params]) => ({
      title: t(`dashboard.places.${name}`),
      detail: t(`dashboard.sections.${section}`),
      icon,
      tone,
      open: (navigation) => navigation.dispatch(CommonActions.navigate(route, params)),
    })),
  );

interface Named {
  mailboxes?: readonly { email: string }[];
  domains?: readonly Domain[];
  databases?: readonly { name: string }[];
}

/** Domains come first: every mailbox holds a domain's name too. */
export function namedResults({ mailboxes = [], domains = [], databases = [] }: Named) {
  const [mailbox, database] = [t('dashboard.search.mailbox'), t('dashboard.search.database')];
  return [
    ...domains.map<SearchResult>((domain) => ({
      title: domain.name,
      detail: t(`dashboard.search.domainKinds.${domain.kind}`),
      icon: 'globe-outline',
      tone: 'accent',
      open: (navigation) => showDomain(domain, navigation),
    })),
    ...databases.map<SearchResult>(({ name }) => ({
      title: name,
      detail: database,
      icon: 'server-outline',
      tone: 'info',
      open: (navigation) => navigation.navigate('Database', { name }),
    })),
    ...mailboxes.map<SearchResult>(({ email }) => ({
      title: email,
      detail: mailbox,
      icon: 'mail-outline',
      tone: 'info',
      open: (navigation) => navigation.navigate('Mailbox', { email }),
    })),
  ];
}

const DOMAIN_TABS = { sub: 'Subdomains', parked: 'Parked', addon: 'Addon' } as const;

/** A domain has no page of its own, but a part in several sections. */
function showDomain({ name, kind, docRoot }: Domain, navigation: Navigation) {
  const actions: (Action | false)[] = [
    kind !== 'main' && {
      label: t('dashboard.search.showInDomains'),
      icon: 'globe-outline',
      onPress: () => navigation.navigate('Domains', { screen: DOMAIN_TABS[kind] }),
    },
    kind !== 'sub' && {
      label: t('dashboard.search.dnsRecords'),
      icon: 'git-network-outline',
      onPress: () => navigation.navigate('Dns', { zone: name }),
    },
    docRoot !== null && {
      label: t('dashboard.search.openFolder'),
      icon: 'folder-outline',
      onPress: () => navigation.navigate('Files', { path: docRoot }),
    },
    kind !== 'parked' && {
      label: t('dashboard.places.siteErrors'),
      icon: 'bug-outline',
      onPress: () => navigation.navigate('SiteErrors', { domain: name }),
    },
  ];
  showActions({
    title: name,
    subtitle: t(`dashboard.search.domainKinds.${kind}`),
    actions: actions.filter((action) => action !== false),
  });
}
