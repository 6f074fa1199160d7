import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { UsageMeter } from '@/components/Meter';
import { OverQuotaBanner } from '@/components/OverQuotaBanner';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import { Touchable } from '@/components/Touchable';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useOnline } from '@/hooks/useOnline';
import { formatNumber, t } from '@/i18n';
import { refreshServerData } from '@/stores/serverData';

import { OpenServer } from '../signIn/OpenServer';
import { useEditServer } from '../signIn/useEditServer';
import { DashboardHeader } from './DashboardHeader';
import { SectionGrid } from './SectionGrid';

const refreshEverything = () => refreshServerData([{ key: [] }]);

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
  const freeUpSpace = () => navigation.navigate('FreeUpSpace');

  if (!info) {
    return (
      <Screen title={t('dashboard.title')}>
        <Body>
          <NoData query={account}>
            {/* A full account may be unable to sign in to the panel, while FTP still deletes. */}
            <Button
              variant="plain"
              label={t('dashboard.openFiles')}
              onPress={() => navigation.navigate('Files')}
            />
            <Button variant="plain" label={t('profiles.edit')} onPress={editServer} />
          </NoData>
        </Body>
      </Screen>
    );
  }
  return (
    <>
      <DashboardHeader info={info} />
      <Body onRefresh={refreshEverything}>
        <StaleBanner query={account} />
        <OverQuotaBanner info={info} onPress={online ? freeUpSpace : undefined} />
        <Card>
          <Touchable
            accessibilityHint={t('dashboard.freeUpSpace')}
            disabled={!online}
            onPress={freeUpSpace}
            style={{ marginBottom: -12 }}
          >
            <UsageMeter
              label={t('dashboard.disk')}
              used={info.diskUsedMB}
              limit={info.diskLimitMB}
            />
          </Touchable>
          <UsageMeter
            label={t('dashboard.bandwidth')}
            tone="info"
            used={info.bandwidthUsedMB}
            limit={info.bandwidthLimitMB}
          />
          {info.filesUsed !== null && (
            <UsageMeter
              label={t('dashboard.fileCount')}
              tone="success"
              unit={formatNumber}
              used={info.filesUsed}
              limit={info.filesLimit}
            />
          )}
        </Card>
        <Section title={t('dashboard.manage')}>
          <SectionGrid />
        </Section>
      </Body>
    </>
  );
}
