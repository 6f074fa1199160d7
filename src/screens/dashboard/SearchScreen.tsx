import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { SearchField } from '@/components/SearchField';
import { Loading } from '@/components/state/Loading';
import { Notice } from '@/components/state/Notice';
import { OfflineBanner } from '@/components/state/QueryState';
import { searchIn } from '@/domain/search';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { domainsQuery, mailboxesQuery } from '@/stores/accountQueries';
import { GUTTER } from '@/theme';

import { databasesQuery } from '../mysql/queries';
import { ACTIONS, PAGES } from './places';
import { namedResults, placeResults, sectionResults } from './searchResults';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const [typed, setTyped] = useState('');
  const online = useOnline();
  const lists = [
    useServerQuery(mailboxesQuery),
    useServerQuery(domainsQuery),
    useServerQuery(databasesQuery),
  ] as const;
  const [{ data: mailboxes }, { data: domains }, { data: databases }] = lists;
  const missing = lists.filter(({ data, error }) => !data && error);

  const search = useMemo(() => {
    const actions = placeResults(ACTIONS);
    const named = namedResults({ mailboxes, domains, databases });
    const all = [...sectionResults(), ...placeResults(PAGES), ...actions, ...named];
    const find = searchIn(all, ({ title }) => title);
    return (text: string) => (text.trim() === '' ? actions : find(text));
  }, [mailboxes, domains, databases]);

  return (
    <Screen title={t('common.search')}>
      <View style={styles.tools}>
        {!online && <OfflineBanner />}
        <SearchField
          autoFocus
          value={typed}
          onChange={setTyped}
          placeholder={t('dashboard.search.placeholder')}
        />
        {online && typed !== '' && missing.length > 0 && (
          <Banner
            tone="warning"
            title={t('dashboard.search.incomplete')}
            message={missing[0]?.error?.message}
            onPress={() => missing.forEach(({ refetch }) => refetch())}
          />
        )}
      </View>
      <List
        items={search(typed)}
        keyOf={({ title, detail }) => `${detail}/${title}`}
        viewKey={typed}
        renderRow={({ open, ...row }) => (
          <Row
            {...row}
            needsServer
            onPress={() => {
              Keyboard.dismiss();
              open(navigation);
            }}
          />
        )}
        whenEmpty={
          lists.some(({ isLoading }) => isLoading) ? (
            <Loading />
          ) : (
            <Notice
              icon="search-outline"
              tone="neutral"
              title={t('common.noMatches.title')}
              message={t('dashboard.search.noMatches')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
