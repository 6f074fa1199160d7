import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { contentColumn, GUTTER } from '@/theme';

import { usePullToRefresh, type Refresh } from './usePullToRefresh';

/** A scrolling page of cards and sections. */
export function Body({ children, onRefresh }: { children: ReactNode; onRefresh?: Refresh }) {
  const paddingBottom = useBottomInset() + 24;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{
        ...contentColumn,
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingBottom,
      }}
    >
      {children}
    </ScrollView>
  );
}
