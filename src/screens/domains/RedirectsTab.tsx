import { useFocusEffect, useNavigation } from '@react-navigation/native';

import type { BadgeProps } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { FactList } from '@/components/FactList';
import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import {
  readableTarget,
  REDIRECT_TYPES,
  sourceKey,
  sourceOf,
  type Redirect,
} from '@/domain/redirect';
import { fromServerPath } from '@/domain/remotePath';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { deleteRedirect } from '@/services/panel/redirects';
import { allFolders } from '@/stores/fileQueries';
import { changeServer, patchServerData, refreshServerData } from '@/stores/serverData';

import { redirectsQuery } from './queries';

const titleOf = (redirect: Redirect) =>
  redirect.allDomains
    ? `${t('domains.redirects.allDomains')} ${redirect.path}`.replace(/ \/$/, '')
    : sourceOf(redirect);

const searchText = (redirect: Redirect) => `${sourceOf(redirect)} ${readableTarget(redirect)}`;

function badgesOf({ type, wildcard, isSiteRule }: Redirect): BadgeProps[] {
  if (isSiteRule) return [{ label: t('domains.redirects.siteRule'), tone: 'neutral' }];
  const status: BadgeProps = { label: String(type), tone: type === 301 ? 'accent' : 'warning' };
  return wildcard ? [status, { label: t('domains.redirects.wildcard'), tone: 'info' }] : [status];
}

function askToDelete(redirect: Redirect, all: Redirect[]) {
  const goingToo = all.filter((each) => sourceKey(each) === sourceKey(redirect));
  return confirmDelete(titleOf(redirect), {
    message: t('domains.redirects.deleteMessage', {
      target: goingToo.map(readableTarget).join(', '),
    }),
    async action() {
      const left = await changeServer(
        ({ panel }) => deleteRedirect(panel, redirect),
        [redirectsQuery, allFolders],
      );
      patchServerData(redirectsQuery, () => left);
    },
  });
}

function showRedirect(redirect: Redirect, actions: Action[]) {
  showActions({
    title: titleOf(redirect),
    subtitle: t(`domains.redirects.types.${REDIRECT_TYPES[redirect.type]}`),
    details: (
      <>
        <FactList
          facts={[
            { label: t('domains.redirects.target'), value: readableTarget(redirect), mono: true },
          ]}
        />
        {redirect.isSiteRule && <Banner message={t('domains.redirects.siteRuleMessage')} />}
      </>
    ),
    actions,
  });
}

// The editor can change the rules while this list is out of sight.
const refreshRedirects = () => void refreshServerData([redirectsQuery]);

export function RedirectsTab() {
  const navigation = useNavigation();
  const redirects = useServerQuery(redirectsQuery);
  const home = useAccountInfo().data?.home;

  function actionsFor(redirect: Redirect): Action[] {
    if (!redirect.isSiteRule) {
      const onPress = () => askToDelete(redirect, redirects.data ?? []);
      return [{ label: t('common.delete'), icon: 'trash-outline', destructive: true, onPress }];
    }
    const path = home && fromServerPath(home, `${redirect.folder}/.htaccess`);
    if (!path) return [];
    const onPress = () => navigation.navigate('TextFile', { path });
    return [{ label: t('domains.redirects.openRules'), icon: 'code-slash-outline', onPress }];
  }

  useFocusEffect(refreshRedirects);

  return (
    <QueryList
      query={redirects}
      keyOf={(redirect, index) => `${index} ${sourceKey(redirect)}`}
      renderRow={(redirect) => (
        <Row
          icon={redirect.isSiteRule ? 'code-slash-outline' : 'arrow-redo-outline'}
          tone={redirect.isSiteRule ? 'neutral' : 'accent'}
          title={titleOf(redirect)}
          detail={readableTarget(redirect)}
          badges={badgesOf(redirect)}
          onPress={() => showRedirect(redirect, actionsFor(redirect))}
        />
      )}
      searchText={searchText}
      empty={{
        icon: 'arrow-redo-outline',
        title: t('domains.redirects.emptyTitle'),
        message: t('domains.redirects.about'),
      }}
      add={{ label: t('domains.redirects.new'), onPress: () => navigation.navigate('NewRedirect') }}
    />
  );
}
