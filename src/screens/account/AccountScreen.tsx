import { Row } from '@/components/Row';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { StaleBanner } from '@/components/state/QueryState';
import { UsageSummary } from '@/components/UsageSummary';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useFeatures } from '@/hooks/useFeatures';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const profile = useOpenProfile();
  const account = useAccountInfo();
  const info = account.data;
  const allows = useFeatures();
  const ifOff = (feature: string) =>
    !allows(feature) && ({ tone: 'neutral', detail: t('dashboard.offByHost') } as const);

  return (
    <Screen title={t('dashboard.sections.Account')}>
      <Body onRefresh={account.refetch}>
        <StaleBanner query={account} />
        {info && info.diskUsedMB !== null && (
          <UsageSummary
            name={[profile?.username, info.mainDomain].filter(Boolean).join(' · ')}
            usedMB={info.diskUsedMB}
            quotaMB={info.diskLimitMB}
          />
        )}
        <Section title={t('account.you')}>
          <Row
            needsServer
            icon="key-outline"
            title={t('common.password.change')}
            detail={t('account.password.detail')}
            {...ifOff('password')}
            onPress={() => navigation.navigate('AccountPassword')}
          />
          <Row
            needsServer
            icon="notifications-outline"
            tone="info"
            title={t('account.contact.title')}
            detail={info?.contactEmail || t('account.contact.none')}
            {...ifOff('updatecontact')}
            onPress={() => navigation.navigate('ContactInfo')}
          />
        </Section>
        <Section title={t('account.hosting')}>
          <Row
            icon="hardware-chip-outline"
            title={t('account.details.title')}
            detail={t('account.details.detail')}
            onPress={() => navigation.navigate('ServerDetails')}
          />
          <Row
            icon="ribbon-outline"
            tone="success"
            title={t('account.certificates.title')}
            detail={t('account.certificates.detail')}
            onPress={() => navigation.navigate('SiteCertificates')}
          />
          <Row
            icon="help-buoy-outline"
            tone="warning"
            title={t('account.provider.title')}
            detail={profile?.providerEmail ?? t('account.provider.detail')}
            onPress={() => navigation.navigate('ContactProvider')}
          />
        </Section>
      </Body>
    </Screen>
  );
}
