import { ScrollView, View } from 'react-native';

import { lightTap } from '@/platform/haptics';
import { GUTTER, radius, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface PillProps {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  role?: 'radio' | 'button';
  icon?: IconName;
}

export function Pill({ label, selected, onPress, role = 'button', icon }: PillProps) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={() => {
        lightTap();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="small" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

interface Props<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** One line that scrolls sideways, for filters above a list. Otherwise they wrap. */
  scrolls?: boolean;
  /** Further pills after the choices. */
  children?: React.ReactNode;
}

export function Pills<T>({ label, options, value, onChange, scrolls, children }: Props<T>) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? styles.line : styles.wrapped]}
    >
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  group: { flexDirection: 'row', columnGap: 8 },
  line: { paddingHorizontal: GUTTER },
  wrapped: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: 280 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingHorizontal: 15,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.well,
  },
  selected: { borderColor: palette.tones.accent.hue, backgroundColor: palette.tones.accent.tint },
}));
