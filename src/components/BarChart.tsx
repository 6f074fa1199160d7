import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '@/theme';

import { Text } from './Text';

interface Props {
  bars: { label: string; value: number }[];
  unit: (value: number) => string;
  tone?: Tone;
}

const MOST_LABELS = 6;

export function BarChart({ bars, unit, tone = 'accent' }: Props) {
  const palette = usePalette();
  const highest = Math.max(0, ...bars.map(({ value }) => value));
  const labelsAll = bars.length <= MOST_LABELS;
  const labelled = labelsAll
    ? bars
    : bars.filter((_, index) => index === 0 || index === bars.length - 1);

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ label, value }) => `${label}: ${unit(value)}`).join(', ')}
      style={styles.chart}
    >
      <Text variant="detail" color="muted">
        {unit(highest)}
      </Text>
      <View style={[styles.plot, { borderColor: palette.divider }]}>
        {bars.map(({ value }, index) => (
          <View key={index} style={styles.slot}>
            {value > 0 && (
              <View
                style={[
                  styles.bar,
                  {
                    height: `${(value / highest) * 100}%`,
                    backgroundColor: palette.tones[tone].hue,
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        {labelled.map(({ label }, index) => (
          <Text
            key={index}
            variant="detail"
            color="muted"
            centered
            numberOfLines={1}
            style={labelsAll && styles.slot}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  plot: { height: 96, flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '68%',
    maxWidth: 40,
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
