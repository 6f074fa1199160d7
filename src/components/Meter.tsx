import { View } from 'react-native';

import { fullness, shareUsed } from '@/domain/usage';
import { useOnline } from '@/hooks/useOnline';
import { formatUsage } from '@/i18n/format';
import { themedStyles, usePalette, type Tone } from '@/theme';

import { Text } from './Text';

/** Amber from 90%, red when full. */
export const usageTone = (share: number, usual: Tone = 'accent'): Tone =>
  (({ fine: usual, almostFull: 'warning', full: 'danger' }) as const)[fullness(share)];

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  /** Leave it out where the text beside the bar already says it all. */
  label?: string;
  tone?: Tone;
  onGradient?: boolean;
}

export function Meter({ share, label, tone = 'accent', onGradient }: MeterProps) {
  const palette = usePalette();
  const styles = useStyles();
  const { hue } = palette.tones[useOnline() ? tone : 'neutral'];
  const percent = Math.min(100, Math.max(0, share * 100));
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, onGradient && { backgroundColor: palette.shade }]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: onGradient ? palette.onFill : hue },
          ]}
        />
      )}
    </View>
  );
}

interface UsageProps {
  label: string;
  /** Null when the server gave no figure. */
  used: number | null;
  limit: number | null;
  tone?: Tone;
  /** Megabytes unless told otherwise. */
  unit?: (value: number) => string;
}

export function UsageMeter({ label, used, limit, tone, unit }: UsageProps) {
  const styles = useStyles();
  const share = shareUsed(used, limit);
  return (
    <View style={styles.usage}>
      <View style={styles.figures}>
        <Text variant="label" color={useOnline() ? 'ink' : 'muted'}>
          {label}
        </Text>
        <Text variant="detail" color="muted">
          {used === null ? '—' : formatUsage(used, limit, unit)}
        </Text>
      </View>
      <Meter share={share} label={label} tone={usageTone(share, tone)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.divider },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
  usage: { gap: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
