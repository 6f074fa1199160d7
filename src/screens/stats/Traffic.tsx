import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import type { NoticeProps } from '@/components/state/Notice';
import { Text } from '@/components/Text';
import { addressOf, requestsOverTime } from '@/domain/visitor';
import { useOnline } from '@/hooks/useOnline';
import { formatNumber, t } from '@/i18n';
import { formatDateAs } from '@/i18n/format';
import type { LatestVisitors } from '@/services/panel/stats';

export const noVisitors = (): NoticeProps => ({
  icon: 'people-outline',
  title: t('stats.visitors.empty.title'),
  message: t('stats.visitors.empty.message'),
});

export const MissingVisits = ({ missing }: Pick<LatestVisitors, 'missing'>) =>
  missing && (
    <Banner tone="warning" title={t('stats.visitors.partial')} message={missing.message} />
  );

export function Traffic({ visitors, missing }: LatestVisitors) {
  const { addresses, bars } = useMemo(
    () => ({
      addresses: new Set(visitors.map(addressOf)).size,
      bars: requestsOverTime(visitors).map(({ start, count }) => ({
        label: formatDateAs(start, 'd MMM, HH:mm'),
        value: count,
      })),
    }),
    [visitors],
  );
  return (
    <Card>
      <View accessible style={styles.figures}>
        <Text variant="title">{t('stats.requests', { count: visitors.length })}</Text>
        <Text variant="detail" color="muted">
          {t('stats.fromAddresses', { count: addresses })}
        </Text>
      </View>
      <BarChart bars={bars} unit={formatNumber} tone={useOnline() ? 'accent' : 'neutral'} />
      <MissingVisits missing={missing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
