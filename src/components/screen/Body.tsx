import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { contentColumn, GUTTER } from '@/theme';

import { usePullToRefresh, type Refresh } from './usePullToRefresh';

interface Props {
  /** Scrolls with the page, at its full width. */
  top?: ReactNode;
  children: ReactNode;
  onRefresh?: Refresh;
}

/** A scrolling page of cards and sections. */
export function Body({ top, children, onRefresh }: Props) {
  const paddingBottom = useBottomInset() + 24;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.page}
    >
      {top}
      <View style={[styles.column, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  column: { ...contentColumn, flexGrow: 1, gap: 12, paddingHorizontal: GUTTER },
});
