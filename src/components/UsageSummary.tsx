import { StyleSheet, View } from 'react-native';

import { shareUsed } from '@/domain/usage';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { formatMegabytes } from '@/i18n/format';
import { radius } from '@/theme';

import { Gradient } from './Gradient';
import { Meter } from './Meter';
import { Text } from './Text';

/** The gradient card that opens the page of anything that takes space. */
export function UsageSummary({
  name,
  usedMB,
  quotaMB,
}: {
  name: string;
  usedMB: number;
  /** Null is unlimited. Left out where there is no quota to speak of. */
  quotaMB?: number | null;
}) {
  return (
    <Gradient kind={useOnline() ? 'summary' : 'offline'} style={styles.card}>
      <Text variant="label" color="onFill" selectable>
        {name}
      </Text>
      <View style={styles.figures}>
        <Text variant="figure" color="onFill">
          {formatMegabytes(usedMB)}
        </Text>
        {quotaMB !== undefined && (
          <Text color="onFill">
            {quotaMB === null
              ? t('common.noLimit')
              : t('common.ofLimit', { limit: formatMegabytes(quotaMB) })}
          </Text>
        )}
      </View>
      {!!quotaMB && <Meter share={shareUsed(usedMB, quotaMB)} onGradient />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 20, borderRadius: radius.large },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
