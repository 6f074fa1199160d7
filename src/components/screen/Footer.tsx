import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';
import { GUTTER, themedStyles } from '@/theme';

/** Holds a screen's main button clear of the home bar, and above the keyboard. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const inset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: inset }}>
      <View {...props} style={[useStyles().footer, { paddingBottom: inset + 16 }]} />
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { gap: 12, paddingTop: 12, paddingHorizontal: GUTTER, backgroundColor: palette.page },
}));
