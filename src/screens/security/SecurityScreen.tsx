import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { confirm } from '@/components/overlay/confirm';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { showEntry, spanOf, type IpDeny } from '@/domain/ipDeny';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { unblockAddress } from '@/services/panel/ipDeny';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { blockedQuery } from './queries';
import { describeCount } from './spanWords';

const bothSpellings = ({ entry }: IpDeny) => `${entry} ${showEntry(entry)}`;

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const blocked = useServerQuery(blockedQuery);
  const count = blocked.data?.length ?? 0;
  return (
    <Screen title={t('dashboard.sections.Security')}>
      <QueryList
        query={blocked}
        keyOf={({ entry }, index) => `${index} ${entry}`}
        renderRow={({ entry }) => <BlockedRow entry={entry} />}
        searchText={bothSpellings}
        searchPlaceholder={t('security.search', { count })}
        header={count > 0 && <Banner message={t('security.scope')} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('security.empty.title'),
          message: t('security.empty.message'),
        }}
        add={{ label: t('security.new'), onPress: () => navigation.navigate('BlockAddress') }}
      />
    </Screen>
  );
}

function BlockedRow({ entry }: IpDeny) {
  const online = useOnline();
  const span = spanOf(entry);
  const name = showEntry(entry);

  async function unblock() {
    const done = await confirm({
      title: t('security.unblockTitle', { name }),
      message: t('security.unblockMessage'),
      confirmLabel: t('security.unblock'),
      tone: 'accent',
      action: () => changeServer(({ panel }) => unblockAddress(panel, entry), [blockedQuery]),
    });
    if (!done) return;
    patchServerData(blockedQuery, (rows) => rows.filter((row) => row.entry !== entry));
    toast.done(t('security.unblocked', { name }));
  }

  return (
    <Row
      icon="ban-outline"
      tone="danger"
      title={name}
      detail={span ? describeCount(span) : t('security.otherRule')}
      control={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('security.unblockNamed', { name })}
          disabled={!online}
          onPress={unblock}
        />
      }
    />
  );
}
