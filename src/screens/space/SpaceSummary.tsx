import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { bytesByUse, SPACE_USES, type SpaceUse } from '@/domain/spaceUse';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import { domainsQuery } from '@/stores/accountQueries';
import type { Scan } from '@/stores/scans';
import { themedStyles, usePalette, type Tone } from '@/theme';

const TONES: Record<SpaceUse, Tone> = {
  websites: 'accent',
  backups: 'warning',
  mail: 'info',
  clutter: 'success',
  other: 'neutral',
};

const THINNEST_SHARE = 0.005;

/** What fills the account. Every line is always there, so nothing below moves as the scan runs. */
export function SpaceSummary({ scan, running }: { scan: Scan; running: boolean }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const bytes = bytesByUse(scan, useServerQuery(domainsQuery).data);
  const colorOf = (use: SpaceUse) => ({ backgroundColor: tones[TONES[use]].hue });

  return (
    <Card>
      <View aria-hidden style={[styles.bar, scan.bytes === 0 && styles.track]}>
        {SPACE_USES.filter((use) => bytes[use] > scan.bytes * THINNEST_SHARE).map((use) => (
          <View key={use} style={[styles.part, colorOf(use), { flexGrow: bytes[use] }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {SPACE_USES.map((use) => (
          <View key={use} accessible style={styles.entry}>
            <View style={[styles.dot, colorOf(use)]} />
            <Text variant="detail" numberOfLines={1}>
              {t(`space.uses.${use}`, { size: formatBytes(bytes[use]) })}
            </Text>
          </View>
        ))}
        <View style={styles.entry}>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {t('space.files', { count: scan.files })}
          </Text>
          {running && <ActivityIndicator aria-hidden color={tones.accent.text} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: 7, overflow: 'hidden' },
  track: { backgroundColor: palette.divider },
  part: { minWidth: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  entry: {
    minWidth: '50%',
    paddingRight: 4,
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
}));
