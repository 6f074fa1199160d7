import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { defaultTargetOf, type DefaultAddress } from '@/domain/defaultAddress';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { present } from '@/stores/overlays';

import { defaultAddressesQuery } from '../queries';
import { describeTarget, TARGET_LOOKS } from '../TargetLines';
import { DefaultAddressSheet } from './DefaultAddressSheet';

const nameOf = ({ domain }: DefaultAddress) => domain;

export function DefaultAddressTab() {
  const addresses = useServerQuery(defaultAddressesQuery);
  return (
    <QueryList
      query={addresses}
      keyOf={nameOf}
      header={!!addresses.data?.length && <Text color="muted">{t('email.default.intro')}</Text>}
      renderRow={(current) => <DefaultAddressRow current={current} />}
      searchText={nameOf}
      empty={{
        icon: 'at-outline',
        title: t('email.default.empty.title'),
        message: t('email.default.empty.message'),
      }}
    />
  );
}

function DefaultAddressRow({ current }: { current: DefaultAddress }) {
  const target = defaultTargetOf(current);
  return (
    <Row
      needsServer
      {...TARGET_LOOKS[target.kind]}
      title={current.domain}
      detail={describeTarget(target)}
      onPress={() => present((close) => <DefaultAddressSheet current={current} onClose={close} />)}
    />
  );
}
