import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, themedStyles } from '@/theme';

import { Header, type HeaderProps } from './Header';

/** The page and its header. Its child scrolls: a `List`, a `QueryList` or a `Body`. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top + 4, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        <Header {...header} />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, ...contentColumn },
}));
