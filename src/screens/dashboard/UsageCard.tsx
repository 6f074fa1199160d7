import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { UsageMeter } from '@/components/Meter';
import { Touchable } from '@/components/Touchable';
import type { AccountInfo } from '@/domain/account';
import { useOnline } from '@/hooks/useOnline';
import { formatNumber, t } from '@/i18n';

export function UsageCard({ info }: { info: AccountInfo }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        accessibilityHint={t('dashboard.places.freeUpSpace')}
        disabled={!useOnline()}
        onPress={() => navigation.navigate('FreeUpSpace')}
        // A thumb-sized target that leaves the meters evenly spaced.
        style={{ paddingVertical: 8, marginVertical: -8 }}
      >
        <UsageMeter label={t('dashboard.disk')} used={info.diskUsedMB} limit={info.diskLimitMB} />
      </Touchable>
      <UsageMeter
        label={t('dashboard.bandwidth')}
        tone="info"
        used={info.bandwidthUsedMB}
        limit={info.bandwidthLimitMB}
      />
      {info.filesUsed !== null && (
        <UsageMeter
          label={t('dashboard.fileCount')}
          tone="success"
          unit={formatNumber}
          used={info.filesUsed}
          limit={info.filesLimit}
        />
      )}
    </Card>
  );
}
