import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '@/theme';

import { inkColor, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: Ink;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(usePalette(), color)} />;
}

export function IconTile({
  icon,
  tone = 'accent',
  large,
}: {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={large ? 28 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 60, height: 60, borderRadius: radius.large },
});
