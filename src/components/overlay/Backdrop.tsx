import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { themedStyles } from '@/theme';

interface Props {
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app. A tap outside, Android's back and VoiceOver's escape all close. */
export function Backdrop({ position, onClose, children }: Props) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 24;
  useAndroidBack(onClose);
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { justifyContent: position, paddingTop }]}>
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  fill: { flex: 1 },
}));
