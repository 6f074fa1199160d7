import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { contentColumn, GUTTER, radius, themedStyles } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to its child, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

/** Show one with `present((close) => <Sheet onClose={close} …/>)`. */
export function Sheet({ title, subtitle, onClose, footer, tall, children }: Props) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <Backdrop position="flex-end" onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={SlideInDown.duration(220)}
        style={[styles.sheet, tall && styles.tall, (!tall || !!footer) && { paddingBottom }]}
      >
        <View style={styles.header}>
          <View style={styles.tall}>
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="detail" color="muted" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    paddingBottom: 12,
  },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { paddingTop: 16 },
}));
