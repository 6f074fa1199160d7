import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import { radius, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { inkColor, Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows the icon alone. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while offline. */
  needsServer?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const online = useOnline();
  const disabled = props.disabled || (props.needsServer && !online);
  const { fill, tint } = palette.tones[tone];
  const backgroundColor = { filled: fill, tinted: tint, plain: undefined }[variant];
  const ink = variant === 'filled' ? 'onFill' : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor },
        props.compact && styles.compact,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(palette, ink)} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      {!props.compact && (
        <Text variant="label" color={ink} centered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: 0 },
  disabled: { opacity: 0.5 },
});
