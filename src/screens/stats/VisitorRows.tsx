import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/Badge';
import { FactList } from '@/components/FactList';
import { Meter } from '@/components/Meter';
import { showActions } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { isIpAddress } from '@/domain/rules';
import type { Tally, Visitor } from '@/domain/visitor';
import { t } from '@/i18n';
import { formatDateAs } from '@/i18n/format';
import type { Tone } from '@/theme';

import { formatMoment } from './formatMoment';

const STATUS_TONES: Record<string, Tone> = { 2: 'success', 4: 'warning', 5: 'danger' };
const UNKNOWN = '—';

function useDetails(
  { ip, time, method, url, status, referrer, agent }: Visitor,
  subtitle?: string,
) {
  const navigation = useNavigation();
  return () => {
    const facts = [
      { label: t('stats.visitors.time'), value: formatDateAs(time, 'd MMM yyyy, HH:mm:ss') },
      { label: t('stats.visitors.request'), value: `${method} ${url}`.trim(), mono: true },
      { label: t('stats.visitors.status'), value: status },
      { label: t('stats.visitors.referrer'), value: referrer, mono: true },
      { label: t('stats.visitors.agent'), value: agent },
    ];
    const block = {
      label: t('stats.visitors.block'),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => navigation.navigate('BlockAddress', { entry: ip }),
    } as const;
    showActions({
      title: ip,
      subtitle,
      details: <FactList facts={facts} copyable={false} />,
      actions: isIpAddress(ip) ? [block] : [],
    });
  };
}

export function VisitorRow({ visitor }: { visitor: Visitor }) {
  const { ip, time, url, status, referrer, agent } = visitor;
  const origin = [referrer, agent].filter(Boolean).join(' · ');
  return (
    <Row
      lines={1}
      mono="title"
      title={url || UNKNOWN}
      detail={`${formatMoment(time)} · ${ip}`}
      value={
        status ? <Badge label={status} tone={STATUS_TONES[status.charAt(0)] ?? 'neutral'} /> : null
      }
      onPress={useDetails(visitor)}
    >
      {origin !== '' && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {origin}
        </Text>
      )}
    </Row>
  );
}

export function TallyRow({
  name,
  count,
  share,
  latest,
  isAddress,
}: Tally & { isAddress: boolean }) {
  const subtitle = t(`stats.visitors.${isAddress ? 'latestOf' : 'latestFor'}`, { count, name });
  return (
    <Row
      mono="title"
      title={name || UNKNOWN}
      detail={t('stats.requests', { count })}
      onPress={useDetails(latest, subtitle)}
    >
      <Meter share={share} />
    </Row>
  );
}
