import { radius, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: 'well' | 'plain' | 'onGradient';
  disabled?: boolean;
}

const INKS = { well: 'ink', plain: 'muted', onGradient: 'onFill' } as const;

export function IconButton({ icon, label, onPress, variant = 'well', disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={INKS[variant]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  plain: { alignItems: 'center', justifyContent: 'center' },
  well: { borderRadius: radius.card, backgroundColor: palette.well },
  onGradient: { borderRadius: radius.pill, backgroundColor: palette.shade },
  disabled: { opacity: 0.4 },
}));
