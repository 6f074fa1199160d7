import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Meter, usageTone } from '@/components/Meter';
import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import type { AccountInfo } from '@/domain/account';
import { percentOf, shortagesOf, type Shortage } from '@/domain/attention';
import type { Profile } from '@/domain/profile';
import { diskShare, presentUsage } from '@/domain/usage';
import { t } from '@/i18n';
import { formatAge, formatUsage } from '@/i18n/format';
import { useKnownAccounts } from '@/stores/knownAccounts';
import { deleteProfile } from '@/stores/profiles';

const badgeFor = ({ of, share, level }: Shortage) => ({
  tone: usageTone(share),
  label:
    of === 'disk' && level === 'full'
      ? t('profiles.overQuota')
      : t(`dashboard.attention.${of}.badge`, { percent: percentOf(share) }),
});

export function ProfileRow({ profile }: { profile: Profile }) {
  const { id, label, username, host, lastUsedAt } = profile;
  const navigation = useNavigation();
  const known = useKnownAccounts((accounts) => accounts[id]);
  const info = known && presentUsage(known);
  const shortages = info ? shortagesOf(info) : [];

  const actions: Action[] = [
    {
      label: t('common.edit'),
      icon: 'create-outline',
      worksOffline: true,
      onPress: () => navigation.navigate('ProfileEditor', { profileId: id }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      worksOffline: true,
      onPress: () =>
        confirmDelete(label, {
          message: t('profiles.deleteMessage'),
          action: () => deleteProfile(id),
        }),
    },
  ];

  return (
    <SwipeRow itemKey={id} actions={actions}>
      {(swiped) => (
        <Row
          icon="server-outline"
          tone={usageTone(shortages[0]?.share ?? 0)}
          title={label}
          badges={shortages.map(badgeFor)}
          detail={[
            username,
            host,
            lastUsedAt ? formatAge(lastUsedAt) : t('profiles.neverUsed'),
          ].join(' · ')}
          onPress={() => !swiped && navigation.navigate('Dashboard', { profileId: id })}
          onMore={() => showActions({ title: label, subtitle: host, actions })}
        >
          {info && <DiskUse info={info} />}
        </Row>
      )}
    </SwipeRow>
  );
}

function DiskUse({ info }: { info: AccountInfo }) {
  const share = diskShare(info);
  if (info.diskUsedMB === null) return null;
  return (
    <View style={styles.use}>
      {info.diskLimitMB !== null && (
        <View style={styles.meter}>
          <Meter share={share} tone={usageTone(share)} />
        </View>
      )}
      <Text variant="detail" color="muted">
        {formatUsage(info.diskUsedMB, info.diskLimitMB)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  use: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  meter: { flexGrow: 1, flexBasis: 64 },
});
