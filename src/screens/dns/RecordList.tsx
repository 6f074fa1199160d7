import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Pills } from '@/components/Pills';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import {
  contentKey,
  inReadingOrder,
  RECORD_TYPES,
  shortName,
  valueLine,
  type DnsRecord,
  type RecordType,
} from '@/domain/dns';
import { readableName } from '@/domain/domain';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { authorityQuery, zoneQuery } from './queries';
import { useRecordMenu } from './useRecordMenu';

const LOOKS = {
  A: { icon: 'server-outline', tone: 'accent' },
  MX: { icon: 'mail-outline', tone: 'info' },
  CNAME: { icon: 'link-outline', tone: 'success' },
  TXT: { icon: 'document-text-outline', tone: 'warning' },
} as const;

const searchText = (record: DnsRecord) =>
  `${readableName(record.name)} ${record.type} ${valueLine(record)}`;

export function RecordList({ zoneName }: { zoneName: string }) {
  const navigation = useNavigation();
  const showMenu = useRecordMenu();
  const { data: zone, error, dataUpdatedAt, refetch } = useServerQuery(zoneQuery(zoneName));
  const otherServers = useServerQuery(authorityQuery(zoneName)).data;
  const [type, setType] = useState<RecordType>();
  const data = useMemo(() => zone && inReadingOrder(zone), [zone]);
  const ofType = useCallback(
    (records: readonly DnsRecord[]) => records.filter((record) => !type || record.type === type),
    [type],
  );
  const types = [undefined, ...RECORD_TYPES].map((value) => ({
    value,
    label: value ?? t('common.all'),
  }));

  return (
    <QueryList
      query={{ data, error, dataUpdatedAt, refetch }}
      keyOf={(record) => `${record.line} ${contentKey(record)}`}
      renderRow={(record) => (
        <Row
          {...LOOKS[record.type]}
          title={shortName(record, zoneName)}
          detail={valueLine(record)}
          mono="detail"
          value={<Badge label={record.type} tone={LOOKS[record.type].tone} />}
          onPress={() => zone && showMenu(zone, record)}
        />
      )}
      searchText={searchText}
      searchPlaceholder={t('dns.search', { count: data?.length ?? 0 })}
      arrange={ofType}
      viewKey={type}
      filters={
        <Pills scrolls label={t('dns.type')} options={types} value={type} onChange={setType} />
      }
      header={otherServers && <OtherAuthority servers={otherServers.join(', ')} />}
      empty={{
        icon: 'git-network-outline',
        title: t('dns.empty.title'),
        message: t('dns.empty.message'),
      }}
      add={{
        label: t('dns.new'),
        onPress: () => navigation.navigate('DnsRecord', { zone: zoneName, type }),
      }}
    />
  );
}

function OtherAuthority({ servers }: { servers: string }) {
  const message = servers ? t('dns.elsewhere.servers', { servers }) : t('dns.elsewhere.unknown');
  return <Banner tone="warning" title={t('dns.elsewhere.title')} message={message} />;
}
