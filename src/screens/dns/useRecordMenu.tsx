import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import type { DnsRecord, Zone } from '@/domain/dns';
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
    const [name, type] = [readableName(record.name), record.type];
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
        confirmDelete(t('dns.record', { type, name }), {
          message: t('dns.deleteMessage'),
          details: <RecordFacts record={record} copyable={false} />,
          async action() {
            const after = await changeZone(zone.name, (panel) => deleteRecord(panel, zone, record));
            offerRouting(record, zone, after);
          },
        }),
    };
    showActions({
      title: name,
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
