import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Meter, usageTone } from '@/components/Meter';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Notice, type NoticeProps } from '@/components/state/Notice';
import { Text } from '@/components/Text';
import { ownAccountsFirst, type FtpAccount } from '@/domain/ftpAccount';
import { shareUsed } from '@/domain/usage';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatUsage } from '@/i18n/format';

import { folderLabel } from './folderLabel';
import { ftpAccountsQuery, ftpServiceQuery } from './queries';

const loginAndFolder = ({ login, directory }: FtpAccount) => `${login} ${directory}`;

export function FtpAccountsScreen({ navigation }: ScreenProps<'FtpAccounts'>) {
  const accounts = useServerQuery(ftpAccountsQuery);
  const isOff = useServerQuery(ftpServiceQuery).data?.enabled === false;
  const onlyBuiltIn = accounts.data?.every(({ kind }) => kind !== 'sub');
  const empty: NoticeProps = {
    icon: 'swap-vertical-outline',
    title: t('ftpAccounts.empty.title'),
    message: t('ftpAccounts.empty.message'),
  };
  const add = { label: t('ftpAccounts.new'), onPress: () => navigation.navigate('NewFtpAccount') };

  return (
    <Screen title={t('dashboard.sections.FtpAccounts')}>
      <QueryList
        query={accounts}
        keyOf={({ login }) => login}
        renderRow={(account) => <AccountRow account={account} />}
        arrange={ownAccountsFirst}
        searchText={loginAndFolder}
        searchPlaceholder={t('ftpAccounts.search', { count: accounts.data?.length ?? 0 })}
        header={
          isOff && (
            <Banner
              tone="warning"
              title={t('ftpAccounts.off.title')}
              message={t('ftpAccounts.off.message')}
            />
          )
        }
        footer={onlyBuiltIn && !isOff && <Notice {...empty} />}
        empty={empty}
        add={isOff ? undefined : add}
      />
    </Screen>
  );
}

function AccountRow({ account }: { account: FtpAccount }) {
  const navigation = useNavigation();
  const { login, kind, usedMB, quotaMB } = account;
  const share = shareUsed(usedMB, quotaMB);
  const isOwn = kind === 'sub';
  return (
    <Row
      icon={isOwn ? 'person-outline' : 'lock-closed-outline'}
      tone={isOwn ? usageTone(share) : 'neutral'}
      title={login}
      badges={isOwn ? [] : [{ label: t(`ftpAccounts.kinds.${kind}`), tone: 'neutral' }]}
      detail={folderLabel(account)}
      onPress={() => navigation.navigate('FtpAccount', { login })}
    >
      {(isOwn || usedMB > 0) && (
        <>
          <Text variant="detail" color="muted">
            {formatUsage(usedMB, quotaMB)}
          </Text>
          {quotaMB !== null && <Meter share={share} tone={usageTone(share)} />}
        </>
      )}
    </Row>
  );
}
