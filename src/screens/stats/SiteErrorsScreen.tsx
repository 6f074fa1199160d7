import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { QueryList } from '@/components/QueryList';
import type { ScreenProps } from '@/components/screen/routes';
import { nextStep, type Loadable } from '@/components/state/QueryState';
import type { Domain } from '@/domain/domain';
import { groupErrors, type LogEntry, type SiteError } from '@/domain/siteError';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { GUTTER } from '@/theme';

import { phpErrorsQuery, serverErrorsQuery } from './queries';
import { SiteErrorRow } from './SiteErrorRow';
import { SiteScreen } from './SiteScreen';

const messageOf = ({ message }: SiteError) => message;

export function SiteErrorsScreen({ route }: ScreenProps<'SiteErrors'>) {
  return (
    <SiteScreen title={t('stats.errors.title')} domain={route.params?.domain}>
      {(site, picker) => (
        <>
          {picker && !route.params && <View style={styles.picker}>{picker}</View>}
          <ErrorList site={site} />
        </>
      )}
    </SiteScreen>
  );
}

function ErrorList({ site }: { site: Domain }) {
  // Read again on every return, which is how the owner sees whether a repair worked.
  const fresh = { staleTime: 0, enabled: useIsFocused() };
  const server = useServerQuery(serverErrorsQuery(site), fresh);
  const php = useServerQuery(phpErrorsQuery(site), fresh);
  const home = useAccountInfo().data?.home ?? '';
  const errors = useMemo(
    () => groupErrors([...(php.data ?? []), ...(server.data ?? [])]),
    [php.data, server.data],
  );
  const complete = server.isSuccess && php.isSuccess;
  const waiting = errors.length === 0 && (server.isPending || php.isPending);

  return (
    <QueryList
      query={{
        data: waiting ? undefined : errors,
        error: null,
        dataUpdatedAt: Math.max(server.dataUpdatedAt, php.dataUpdatedAt),
        refetch: () => Promise.all([server.refetch(), php.refetch()]),
      }}
      keyOf={messageOf}
      renderRow={(error) => <SiteErrorRow error={error} home={home} docRoot={site.docRoot} />}
      searchText={messageOf}
      header={
        !complete && (
          <>
            <LogState source="server" log={server} />
            <LogState source="php" log={php} />
          </>
        )
      }
      empty={{
        icon: complete ? 'checkmark-circle-outline' : 'help-outline',
        tone: complete ? 'success' : 'neutral',
        title: t(`stats.errors.${complete ? 'empty' : 'unknown'}.title`),
        message: t(`stats.errors.${complete ? 'empty' : 'unknown'}.message`),
      }}
    />
  );
}

function LogState({ source, log }: { source: 'server' | 'php'; log: Loadable<LogEntry[]> }) {
  const { data, error } = log;
  if (!useOnline()) return null;
  if (!error) {
    return (
      !data && (
        <Banner
          tone="neutral"
          icon="hourglass-outline"
          message={t(`stats.errors.${source}.reading`)}
        />
      )
    );
  }
  return (
    <Banner
      tone="warning"
      title={t(`stats.errors.${source}.failed`)}
      message={error.message}
      onPress={nextStep(log).onPress}
    />
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
