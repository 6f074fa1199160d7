import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToasts, type ToastMessage } from '@/stores/toasts';
import { GUTTER, radius, usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', duration: 3000 },
  info: { icon: 'information-circle', duration: 5000 },
  danger: { icon: 'alert-circle', duration: 7000 },
} as const;

// A toast lies over the header, whose buttons must keep working.
const Untouchable = ({ children }: { children: ReactNode }) => (
  <View style={[styles.untouchable, Platform.OS === 'web' && styles.flat]}>{children}</View>
);
const useToast = createToastHook(Untouchable, Untouchable);

export function ToastHost() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <OverlayProvider>
        <ToastProvider>
          <LatestToast />
        </ToastProvider>
      </OverlayProvider>
    </View>
  );
}

function LatestToast() {
  const { show, close } = useToast();
  const latest = useToasts((state) => state.latest);
  useEffect(() => {
    if (!latest) return;
    AccessibilityInfo.announceForAccessibility(latest.text);
    const id = show({
      placement: 'top',
      duration: LOOKS[latest.tone].duration,
      render: () => <Toast {...latest} />,
    });
    return () => close(id);
  }, [latest, show, close]);
  return null;
}

function Toast({ tone, text }: ToastMessage) {
  const backgroundColor = usePalette().tones[tone].fill;
  const width = Math.min(480, useWindowDimensions().width - 2 * GUTTER);
  const { top } = useSafeAreaInsets();
  // The library keeps clear of the status bar on iOS only.
  const marginTop = 14 + (Platform.OS === 'android' ? top : 0);
  return (
    <Animated.View
      role="status"
      entering={FadeInUp}
      style={[styles.toast, { backgroundColor, width, marginTop }]}
    >
      <Icon name={LOOKS[tone].icon} color="onFill" />
      <Text variant="label" color="onFill" numberOfLines={8}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  // In a browser the library's own frame takes clicks, unless it has no height.
  flat: { height: 0 },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderRadius: radius.card,
  },
});
