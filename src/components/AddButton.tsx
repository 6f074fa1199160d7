import { useBottomInset } from '@/hooks/useBottomInset';
import { useOnline } from '@/hooks/useOnline';
import { GUTTER, radius, themedStyles } from '@/theme';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface AddAction {
  label: string;
  onPress: () => unknown;
  worksOffline?: boolean;
  /** The icon alone, where something else shares the bottom of the screen. */
  compact?: boolean;
}

/** A list's main action, floating over its lower corner. */
export function AddButton({ label, onPress, worksOffline, compact }: AddAction) {
  const styles = useStyles();
  const disabled = !useOnline() && !worksOffline;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { bottom: useBottomInset() + 16 }]}
    >
      <Gradient
        kind={disabled ? 'offline' : 'action'}
        style={[styles.face, compact && styles.square, !disabled && styles.glow]}
      >
        <Icon
          name={disabled ? 'cloud-offline-outline' : 'add'}
          size={compact ? 26 : 20}
          color="onFill"
        />
        {!compact && (
          <Text variant="label" color="onFill" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </Gradient>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { position: 'absolute', right: GUTTER, maxWidth: '88%' },
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: radius.large,
  },
  square: { width: 54, height: 54, paddingHorizontal: 0, justifyContent: 'center' },
  glow: { boxShadow: `0 6px 16px ${palette.glow}` },
}));
