import { FactList } from '@/components/FactList';
import { readableValue, type RecordContent } from '@/domain/dns';
import { t } from '@/i18n';

export function RecordFacts({ record, copyable }: { record: RecordContent; copyable?: boolean }) {
  return (
    <FactList
      copyable={copyable}
      facts={[
        { label: t('dns.value'), value: readableValue(record), mono: true },
        { label: t('dns.priority'), value: String(record.priority ?? '') },
        { label: `${t('dns.ttl')} (${t('dns.seconds')})`, value: String(record.ttl) },
      ]}
    />
  );
}
