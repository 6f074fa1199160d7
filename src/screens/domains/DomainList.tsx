import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { isWildcard, readableName, zoneOf, type Domain, type ExtraKind } from '@/domain/domain';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { deleteDomain } from '@/services/panel/domainChanges';
import { domainsQuery } from '@/stores/accountQueries';

import { changeDomains } from './queries';

const KINDS = {
  sub: { icon: 'git-branch-outline', tone: 'accent', form: 'NewSubdomain' },
  parked: { icon: 'link-outline', tone: 'info', form: 'NewParkedDomain' },
  addon: { icon: 'globe-outline', tone: 'success', form: 'NewAddonDomain' },
} as const;

const searchText = ({ name, docRoot }: Domain) => `${readableName(name)} ${name} ${docRoot ?? ''}`;

const askToDelete = (kind: ExtraKind, name: string) =>
  confirmDelete(readableName(name), {
    message: t(`domains.${kind}.deleteMessage`),
    action: () =>
      changeDomains(
        (panel) => deleteDomain(panel, kind, name),
        (all) => all.filter((domain) => domain.name !== name),
      ),
  });

export function DomainList({ kind }: { kind: ExtraKind }) {
  const { navigate } = useNavigation();
  const { data: all, error, dataUpdatedAt, refetch } = useServerQuery(domainsQuery);
  const data = useMemo(() => all?.filter((domain) => domain.kind === kind), [all, kind]);
  const { form, ...look } = KINDS[kind];

  function showMenu({ name, docRoot: path }: Domain) {
    const title = readableName(name);
    const zone = zoneOf(name, all ?? []) ?? name;
    const actions: (Action | false)[] = [
      !isWildcard(name) && {
        label: t('domains.openSite'),
        icon: 'open-outline',
        onPress: () => navigate('Browser', { title, url: `https://${name}/` }),
      },
      path !== null && {
        label: t('domains.showFiles'),
        icon: 'folder-outline',
        onPress: () => navigate('Files', { path }),
      },
      {
        label: t('domains.dnsRecords'),
        icon: 'git-network-outline',
        worksOffline: true,
        onPress: () => navigate('Dns', { zone }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => askToDelete(kind, name),
      },
    ];
    const subtitle = title === name ? undefined : name;
    showActions({ title, subtitle, actions: actions.filter((action) => action !== false) });
  }

  function describe({ docRoot }: Domain) {
    if (kind === 'parked') return { detail: t('domains.showsMain') };
    return docRoot
      ? ({ detail: docRoot, mono: 'detail' } as const)
      : { detail: t('domains.outsideHome') };
  }

  return (
    <QueryList
      query={{ data, error, dataUpdatedAt, refetch }}
      keyOf={({ name }) => name}
      renderRow={(domain) => (
        <Row
          {...look}
          {...describe(domain)}
          title={readableName(domain.name)}
          onPress={() => showMenu(domain)}
        />
      )}
      searchText={searchText}
      empty={{
        ...look,
        title: t(`domains.${kind}.emptyTitle`),
        message: t(`domains.${kind}.about`),
      }}
      add={{ label: t(`domains.${kind}.new`), onPress: () => navigate(form) }}
    />
  );
}
