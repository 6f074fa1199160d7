import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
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

// Clear of a tab bar with its floating button, and of the bar that rides on the keyboard.
const ABOVE_BARS = 138;
const ABOVE_KEYBOARD = 84;

// What lies under a toast must keep working.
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
      placement: 'bottom',
      duration: LOOKS[latest.tone].duration,
      render: () => <Toast {...latest} />,
    });
    return () => close(id);
  }, [latest, show, close]);
  return null;
}

function Toast({ tone, text }: ToastMessage) {
  const { tones, shade } = usePalette();
  const colors = { backgroundColor: tones[tone].fill, boxShadow: `0 4px 16px ${shade}` };
  const maxWidth = Math.min(480, useWindowDimensions().width - 2 * GUTTER);
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const lift = Math.max(bottom + ABOVE_BARS, keyboard + ABOVE_KEYBOARD);
  // The library keeps clear of the home bar on iOS only.
  const marginBottom = lift - (Platform.OS === 'ios' ? bottom : 0);
  return (
    <Animated.View
      role="status"
      entering={FadeInDown}
      style={[styles.toast, colors, { maxWidth, marginBottom }]}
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
  flat: { height: 0, justifyContent: 'flex-end' },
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
