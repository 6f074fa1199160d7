import { ActivityIndicator, Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import { lightTap } from '@/platform/haptics';
import { TOUCH_TARGET, usePalette, type Tone } from '@/theme';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => unknown;
  busy?: boolean;
  /** Disables it while offline. */
  needsServer?: boolean;
}

export function SwitchRow({
  label,
  detail,
  icon,
  tone,
  value,
  onChange,
  busy,
  needsServer,
}: SwitchRowProps) {
  const palette = usePalette();
  const offline = !useOnline() && needsServer;
  const disabled = offline || busy;
  const toggle = () => {
    lightTap();
    onChange(!value);
  };

  return (
    <Card style={styles.card}>
      {/* Widens the switch's target; a screen reader meets only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : toggle}
        style={styles.body}
      >
        {icon && <IconTile icon={icon} tone={offline ? 'neutral' : tone} />}
        <View style={styles.texts}>
          <Text aria-hidden variant="label" color={offline ? 'muted' : 'ink'}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {busy && <ActivityIndicator aria-hidden color={palette.muted} />}
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={label}
          value={value}
          disabled={disabled}
          onValueChange={toggle}
          trackColor={{ false: palette.outline, true: palette.tones.accent.fill }}
          thumbColor={palette.onFill}
          {...Platform.select({ web: { activeThumbColor: palette.onFill } })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 14 },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET + 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
  },
  texts: { flex: 1, gap: 2 },
});
