import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={18} color="onFill" />}
    </View>
  );
}

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** In a grid whose headings already name the box. */
  labelHidden?: boolean;
}

export function Checkbox({ label, checked, onChange, labelHidden }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.target, labelHidden && styles.alone]}
    >
      <CheckMark checked={checked} />
      {!labelHidden && <Text>{label}</Text>}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  alone: { justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  checked: { borderColor: palette.tones.accent.fill, backgroundColor: palette.tones.accent.fill },
}));
