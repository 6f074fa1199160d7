import { StyleSheet, View } from 'react-native';

import { Select } from '@/components/form/Select';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { domainOptions, zoneNames } from '@/domain/domain';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { domainsQuery } from '@/stores/accountQueries';
import { GUTTER } from '@/theme';

import { zoneQuery } from './queries';
import { RecordList } from './RecordList';

export function DnsScreen({ route, navigation }: ScreenProps<'Dns'>) {
  const title = t('dashboard.sections.Dns');
  const mainDomain = useAccountInfo().data?.mainDomain ?? '';
  const wanted = route.params?.zone ?? mainDomain;
  // Read beside the list of domains rather than after it.
  useServerQuery(zoneQuery(wanted), { enabled: wanted !== '' });

  return (
    <AwaitData title={title} query={useServerQuery(domainsQuery)}>
      {(domains) => {
        const zones = zoneNames(domains);
        const zone = wanted || (zones[0] ?? '');
        return (
          <Screen title={title}>
            <View style={styles.picker}>
              <Select
                label={t('common.domain')}
                options={domainOptions(zones)}
                value={zone}
                onChange={(chosen) => navigation.setParams({ zone: chosen })}
              />
            </View>
            <RecordList key={zone} zoneName={zone} />
          </Screen>
        );
      }}
    </AwaitData>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
