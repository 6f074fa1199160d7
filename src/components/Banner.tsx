import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the whole banner a button that leads on. */
  onPress?: () => unknown;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export function Banner({ tone = 'info', icon, title, message, onPress }: Props) {
  const { tint } = usePalette().tones[tone];
  const style = [styles.banner, { backgroundColor: tint, borderColor: tint }];
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={24} color={tone} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text variant="detail">{message}</Text>}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  ) : (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2 },
});
