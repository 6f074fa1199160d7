import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Text } from '@/components/Text';
import { shortName, valueLine, type DnsRecord, type Zone } from '@/domain/dns';
import { readableName } from '@/domain/domain';
import { t } from '@/i18n';
import { deleteRecord } from '@/services/panel/dnsChanges';

import { changeZone } from './queries';
import { RecordFacts } from './RecordFacts';
import { useRoutingOffer } from './useRoutingOffer';

/** Shows a record in full, with what can be done to it. */
export function useRecordMenu() {
  const navigation = useNavigation();
  const offerRouting = useRoutingOffer();

  return (zone: Zone, record: DnsRecord) => {
    const { type } = record;
    const edit: Action = {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('DnsRecord', { zone: zone.name, record }),
    };
    const remove: Action = {
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () =>
        confirmDelete(t('dns.record', { type, name: shortName(record, zone.name) }), {
          message: t('dns.deleteMessage'),
          details: (
            <Card>
              <Text mono numberOfLines={3}>
                {valueLine(record)}
              </Text>
            </Card>
          ),
          async action() {
            const after = await changeZone(zone.name, (panel) => deleteRecord(panel, zone, record));
            offerRouting(zone, after, [record]);
          },
        }),
    };
    showActions({
      title: readableName(record.name),
      subtitle: t('dns.ofType', { type }),
      details: (
        <>
          <RecordFacts record={record} />
          {!record.data && <Banner message={t('panelFailures.recordNotText')} />}
        </>
      ),
      actions: record.data ? [edit, remove] : [remove],
    });
  };
}
