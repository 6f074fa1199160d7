import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Body } from '@/components/screen/Body';
import { Section } from '@/components/Section';
import { Notice } from '@/components/state/Notice';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import type { Domain } from '@/domain/domain';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useFeatures } from '@/hooks/useFeatures';
import { t } from '@/i18n';
import { refreshServerData } from '@/stores/serverData';

import { allStatsOf, useVisitors } from './queries';
import { ReportRow } from './ReportRow';
import { SiteScreen } from './SiteScreen';
import { noVisitors, Traffic } from './Traffic';

const TOOLS = ['awstats', 'webalizer'] as const;

export function StatsScreen() {
  // The main domain is known already, so its visitors need not wait for the list of sites.
  useVisitors({ name: useAccountInfo().data?.mainDomain ?? '', kind: 'main' });
  return (
    <SiteScreen title={t('dashboard.sections.Stats')}>
      {(site, picker) => <SiteStats site={site} picker={picker} />}
    </SiteScreen>
  );
}

function SiteStats({ site, picker }: { site: Domain; picker: ReactNode }) {
  const navigation = useNavigation();
  const allows = useFeatures();
  const tools = TOOLS.filter(allows);
  return (
    <Body onRefresh={() => refreshServerData([allStatsOf(site)])}>
      {picker}
      {allows('lastvisits') && <LatestTraffic site={site} />}
      <Row
        icon="bug-outline"
        tone="danger"
        title={t('stats.errors.title')}
        detail={t('stats.errors.detail')}
        onPress={() => navigation.navigate('SiteErrors', { domain: site.name })}
      />
      {tools.length > 0 && (
        <Section title={t('stats.reports.title')}>
          {tools.map((tool) => (
            <ReportRow key={tool} tool={tool} site={site} />
          ))}
        </Section>
      )}
    </Body>
  );
}

function LatestTraffic({ site }: { site: Domain }) {
  const navigation = useNavigation();
  const latest = useVisitors(site);
  const { data } = latest;
  return (
    <>
      {data && <StaleBanner query={latest} />}
      {data?.visitors.length ? (
        <Traffic {...data} />
      ) : (
        <Card style={styles.placeholder}>
          {data ? <Notice {...noVisitors()} /> : <NoData query={latest} />}
        </Card>
      )}
      <Row
        icon="people-outline"
        title={t('stats.visitors.title')}
        detail={t('stats.visitors.detail')}
        onPress={() => navigation.navigate('Visitors', { domain: site.name })}
      />
    </>
  );
}

// As tall as the chart's card, so that the rows under it stay put when it arrives.
const styles = StyleSheet.create({ placeholder: { minHeight: 207, padding: 0 } });
