import { Banner } from '@/components/Banner';
import { copyText } from '@/components/copyText';
import { confirm } from '@/components/overlay/confirm';
import { showActions } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { showEntry, spanOf, type IpDeny } from '@/domain/ipDeny';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { unblockAddress } from '@/services/panel/ipDeny';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { blockedQuery } from './queries';
import { describeCount, describeEnds } from './spanWords';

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

async function confirmUnblock(entry: string) {
  const name = showEntry(entry);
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

function BlockedRow({ entry }: IpDeny) {
  const span = spanOf(entry);
  const title = showEntry(entry);

  const showMenu = () =>
    showActions({
      title,
      subtitle: span ? describeEnds(span) : undefined,
      actions: [
        {
          label: t('security.copy'),
          icon: 'copy-outline',
          worksOffline: true,
          onPress: () => copyText(title),
        },
        {
          label: t('security.unblock'),
          icon: 'lock-open-outline',
          onPress: () => confirmUnblock(entry),
        },
      ],
    });

  return (
    <Row
      icon="ban-outline"
      tone="danger"
      title={title}
      detail={span ? describeCount(span) : t('security.otherRule')}
      onPress={showMenu}
    />
  );
}
