import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { OverQuotaBanner } from '@/components/OverQuotaBanner';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

import { OpenServer } from '../signIn/OpenServer';
import { useEditServer } from '../signIn/useEditServer';
import { DashboardHeader } from './DashboardHeader';
import { refreshDashboard } from './extras';
import { NeedsAttention } from './NeedsAttention';
import { SectionGrid } from './SectionGrid';
import { ServerFacts } from './ServerFacts';
import { UsageCard } from './UsageCard';

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>) {
  const { profileId } = route.params;
  return (
    <OpenServer profileId={profileId}>
      <Dashboard profileId={profileId} />
    </OpenServer>
  );
}

function Dashboard({ profileId }: { profileId: string }) {
  const navigation = useNavigation();
  const editServer = useEditServer(profileId);
  const online = useOnline();
  const account = useAccountInfo();
  const info = account.data;
  const { height, fontScale } = useWindowDimensions();
  // Where room is short, the facts leave the fixed header and scroll with the page.
  const isRoomy = !useIsNarrow() && height / fontScale >= 700;

  // A full account may be unable to sign in to the panel, while FTP still deletes.
  const waysOut = [
    { label: t('dashboard.openFiles'), onPress: () => navigation.navigate('Files') },
    { label: t('profiles.edit'), onPress: editServer },
  ].map((way) => <Button key={way.label} variant={info ? 'tinted' : 'plain'} {...way} />);

  if (!info) {
    return (
      <Screen title={t('dashboard.title')}>
        <Body>
          <NoData query={account}>{waysOut}</NoData>
        </Body>
      </Screen>
    );
  }
  return (
    <>
      <DashboardHeader info={info}>
        {isRoomy && <ServerFacts onGradient info={info} />}
      </DashboardHeader>
      <Body onRefresh={refreshDashboard}>
        <StaleBanner query={account} />
        {online && account.error && <ButtonRow>{waysOut}</ButtonRow>}
        <OverQuotaBanner
          info={info}
          onPress={online ? () => navigation.navigate('FreeUpSpace') : undefined}
        />
        {!isRoomy && <ServerFacts info={info} />}
        <UsageCard info={info} />
        <NeedsAttention info={info} />
        <Section title={t('dashboard.manage')}>
          <SectionGrid />
        </Section>
      </Body>
    </>
  );
}
