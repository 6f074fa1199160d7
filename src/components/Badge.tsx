import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '@/theme';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingVertical: 2, paddingHorizontal: 8, borderRadius: radius.pill },
});
