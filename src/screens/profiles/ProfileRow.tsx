import { useNavigation } from '@react-navigation/native';

import { Meter, usageTone } from '@/components/Meter';
import { confirmDelete } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { SwipeRow } from '@/components/SwipeRow';
import type { Profile } from '@/domain/profile';
import { diskShare, isOverQuota, presentUsage } from '@/domain/usage';
import { t } from '@/i18n';
import { formatAge } from '@/i18n/format';
import { useKnownAccounts } from '@/stores/knownAccounts';
import { deleteProfile } from '@/stores/profiles';

export function ProfileRow({ profile }: { profile: Profile }) {
  const { id, label, username, host, lastUsedAt } = profile;
  const navigation = useNavigation();
  const known = useKnownAccounts((accounts) => accounts[id]);
  const info = known && presentUsage(known);
  const share = info ? diskShare(info) : 0;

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
          tone={usageTone(share)}
          title={label}
          badges={
            info && isOverQuota(info) ? [{ label: t('profiles.overQuota'), tone: 'danger' }] : []
          }
          detail={[
            username,
            host,
            lastUsedAt ? formatAge(lastUsedAt) : t('profiles.neverUsed'),
          ].join(' · ')}
          onPress={() => !swiped && navigation.navigate('Dashboard', { profileId: id })}
          onMore={() => showActions({ title: label, subtitle: host, actions })}
        >
          {info?.diskLimitMB != null && <Meter share={share} tone={usageTone(share)} />}
        </Row>
      )}
    </SwipeRow>
  );
}
