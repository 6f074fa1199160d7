import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FactList } from '@/components/FactList';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ItemBody } from '@/components/state/QueryState';
import { UsageSummary } from '@/components/UsageSummary';
import type { FtpAccount } from '@/domain/ftpAccount';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatQuota } from '@/i18n/format';

import { askFtpPassword, askFtpQuota, confirmDeleteAccount } from './accountActions';
import { folderLabel } from './folderLabel';
import { ftpAccountsQuery, ftpServiceQuery } from './queries';

export function FtpAccountScreen({ route }: ScreenProps<'FtpAccount'>) {
  const { login } = route.params;
  const accounts = useServerQuery(ftpAccountsQuery);
  return (
    <Screen title={t('ftpAccounts.one')}>
      <ItemBody query={accounts} name={login} find={(account) => account.login === login}>
        {(account) => <AccountDetails account={account} />}
      </ItemBody>
    </Screen>
  );
}

function AccountDetails({ account }: { account: FtpAccount }) {
  const navigation = useNavigation();
  const service = useServerQuery(ftpServiceQuery).data;
  const { login, directory, usedMB, quotaMB } = account;
  const isOwn = account.kind === 'sub';

  async function remove() {
    if (await confirmDeleteAccount(account)) navigation.goBack();
  }

  return (
    <>
      <UsageSummary name={login} usedMB={usedMB} quotaMB={quotaMB} />
      {!isOwn && <Banner message={t('ftpAccounts.builtIn')} />}
      {account.inHome && (
        <Row
          needsServer
          icon="folder-outline"
          tone="warning"
          title={t('ftpAccounts.openFolder')}
          detail={folderLabel(account)}
          onPress={() => navigation.navigate('Files', { path: directory })}
        />
      )}
      {isOwn && service?.hasQuotas !== false && (
        <Row
          needsServer
          icon="speedometer-outline"
          title={t('common.quota.change')}
          detail={formatQuota(quotaMB)}
          onPress={() => askFtpQuota(account)}
        />
      )}
      {isOwn && (
        <Row
          needsServer
          icon="key-outline"
          title={t('common.password.change')}
          detail={t('common.password.changeDetail')}
          onPress={() => askFtpPassword(account)}
        />
      )}
      <ConnectionSettings login={login} port={service?.port} />
      {isOwn && (
        <Button
          needsServer
          variant="tinted"
          tone="danger"
          label={t('ftpAccounts.delete')}
          onPress={remove}
        />
      )}
    </>
  );
}

function ConnectionSettings({ login, port }: { login: string; port?: number | null }) {
  const profile = useOpenProfile();
  if (!profile) return null;
  const encryption = profile.ftpTls ? t('ftpAccounts.settings.explicitTls') : '';
  return (
    <Section title={t('ftpAccounts.settings.title')}>
      <FactList
        facts={[
          { label: t('ftpAccounts.settings.server'), value: profile.ftpHost ?? profile.host },
          { label: t('ftpAccounts.settings.port'), value: String(port ?? profile.ftpPort) },
          { label: t('ftpAccounts.user'), value: login },
          { label: t('ftpAccounts.settings.encryption'), value: encryption },
        ]}
      />
    </Section>
  );
}
