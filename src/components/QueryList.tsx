import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchIn } from '@/domain/search';
import { t } from '@/i18n';
import { GUTTER } from '@/theme';

import { AddButton, type AddAction } from './AddButton';
import { List, type ListProps } from './List';
import { Body } from './screen/Body';
import { SearchField } from './SearchField';
import { Notice, type NoticeProps } from './state/Notice';
import { NoData, StaleBanner, type Loadable } from './state/QueryState';

// Fewer rows than this fit on the screen, and need no search.
const SEARCH_FROM = 7;

interface Props<T> extends Omit<ListProps<T>, 'items' | 'whenEmpty' | 'onRefresh'> {
  query: Loadable<readonly T[]>;
  /** Says what the feature is for. */
  empty: NoticeProps;
  /** Turns search on. Pass a function that outlives the render, as `arrange` too. */
  searchText?: (item: T) => string;
  searchPlaceholder?: string;
  /** Filters and sorts the loaded rows. */
  arrange?: (items: readonly T[]) => readonly T[];
  /** Pills that stay under the search field. */
  filters?: ReactNode;
  /** Sums up the whole list in the header's place, and makes way for a search's results. */
  overview?: ReactNode;
  add?: AddAction;
}

/** A list from the server: loading, empty, failed, offline, search, pull to refresh and its add button. */
export function QueryList<T>(props: Props<T>) {
  const {
    query,
    empty,
    searchText,
    searchPlaceholder,
    arrange,
    filters,
    add,
    viewKey,
    overview,
    ...list
  } = props;
  const [typed, setTyped] = useState('');
  const { data } = query;
  const search = useMemo(() => {
    const items = data && arrange ? arrange(data) : (data ?? []);
    return searchText ? searchIn(items, searchText) : () => items;
  }, [data, arrange, searchText]);
  const shown = useMemo(() => search(typed), [search, typed]);

  if (!data) {
    return (
      <Body onRefresh={query.refetch}>
        <NoData isList query={query} />
      </Body>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.tools}>
        <StaleBanner query={query} />
        {searchText && (data.length >= SEARCH_FROM || typed !== '') && (
          <SearchField value={typed} onChange={setTyped} placeholder={searchPlaceholder} />
        )}
        {data.length > 0 && filters}
        {/* Gives the gap below only when something is above. */}
        <View />
      </View>
      <List
        {...list}
        header={(typed === '' && overview) || list.header}
        items={shown}
        viewKey={`${viewKey}/${typed}`}
        onRefresh={query.refetch}
        whenEmpty={data.length === 0 ? <Notice {...empty} /> : <NoMatches />}
      />
      {add && <AddButton {...add} />}
    </View>
  );
}

export function NoMatches() {
  return (
    <Notice
      icon="search-outline"
      tone="neutral"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { gap: 8, paddingHorizontal: GUTTER },
});
