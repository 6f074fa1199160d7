import { BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { Body } from '@/components/screen/Body';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import type { ServerDetails } from '@/domain/serverDetails';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatBytes, formatDateAs } from '@/i18n/format';
import { accountQuery } from '@/stores/accountQueries';
import { refreshServerData } from '@/stores/serverData';

import { PlanLimits } from './PlanLimits';
import { serverDetailsQuery } from './queries';
import { ServiceHealth } from './ServiceHealth';
import { useAccountFacts } from './useAccountFacts';

const refresh = () => refreshServerData([accountQuery, serverDetailsQuery]);

export function ServerDetailsScreen() {
  const account = useAccountInfo();
  const details = useServerQuery(serverDetailsQuery);
  const facts = [
    ...useAccountFacts(),
    { label: t('account.details.sitePhp'), value: account.data?.phpVersion ?? '' },
    { label: t('account.details.home'), value: account.data?.home ?? '', mono: true },
  ];

  return (
    <Screen title={t('account.details.title')}>
      <Body onRefresh={refresh}>
        <StaleBanner query={details.data ? details : account} />
        <FactList facts={facts} />
        {details.data ? <Reported {...details.data} /> : <NoData query={details} />}
      </Body>
    </Screen>
  );
}

function Reported({ bandwidth, limits, software, health }: ServerDetails) {
  return (
    <>
      {bandwidth.length > 0 && (
        <Section title={t('account.details.bandwidth')}>
          <Card>
            <BarChart
              tone="info"
              unit={formatBytes}
              bars={bandwidth.map(({ month, bytes }) => ({
                label: formatDateAs(month, 'MMM'),
                value: bytes,
              }))}
            />
          </Card>
        </Section>
      )}
      {limits.length > 0 && <PlanLimits limits={limits} />}
      {software.length > 0 && (
        <Section title={t('account.details.software')}>
          <FactList
            facts={software.map(({ name, value }) => ({
              label: t(`account.software.${name}`),
              value,
              mono: value.startsWith('/'),
            }))}
          />
        </Section>
      )}
      {health.length > 0 && <ServiceHealth checks={health} />}
    </>
  );
}
