import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { GUTTER } from '@/theme';

import { Body } from './screen/Body';
import { usePullToRefresh, type Refresh } from './screen/usePullToRefresh';

// Lets the last row scroll clear of a floating button.
const END_ROOM = 88;

export interface ListProps<T> {
  items: readonly T[];
  keyOf: (item: T, index: number) => string;
  renderRow: (item: T) => ReactElement;
  whenEmpty: ReactNode;
  /** These two scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The list returns to its top when this changes, as it should for a new order or filter. */
  viewKey?: string;
  onRefresh?: Refresh;
}

export function List<T>({
  items,
  keyOf,
  renderRow,
  whenEmpty,
  header,
  footer,
  viewKey,
  onRefresh,
}: ListProps<T>) {
  const list = useRef<FlashListRef<T>>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + END_ROOM;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);

  if (items.length === 0) {
    return (
      <Body onRefresh={onRefresh}>
        {header}
        {whenEmpty}
      </Body>
    );
  }
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: 8 },
  header: { gap: 12, paddingBottom: 12 },
  footer: { gap: 12, paddingTop: 8 },
});
