import { Button } from '@/components/Button';
import { Meter } from '@/components/Meter';
import { showActions, type Action } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Footer } from '@/components/screen/Footer';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { UsageSummary } from '@/components/UsageSummary';
import {
  disposableFolders,
  folderTitle,
  isDisposable,
  MAIL_AGES_IN_DAYS,
  totalOf,
  type MailFolder,
} from '@/domain/mailFolder';
import { shareUsed } from '@/domain/usage';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import { mailboxesQuery } from '@/stores/accountQueries';

import { mailFoldersQuery } from '../queries';
import { confirmEmptying, confirmRemovingOld, type MailAge } from './confirmCleanUp';

export function CleanUpScreen({ route }: ScreenProps<'MailboxCleanUp'>) {
  const { email } = route.params;
  const mailbox = useServerQuery(mailboxesQuery).data?.find((each) => each.email === email);
  const folders = useServerQuery(mailFoldersQuery(email));
  const totalBytes = totalOf(folders.data ?? [], 'bytes');
  const waste = disposableFolders(folders.data ?? []);

  return (
    <Screen title={t('mailboxes.cleanUp.title')}>
      <QueryList
        query={folders}
        keyOf={({ id }) => id}
        header={
          mailbox && <UsageSummary name={email} usedMB={mailbox.usedMB} quotaMB={mailbox.quotaMB} />
        }
        renderRow={(folder) => <FolderRow {...{ email, folder, totalBytes }} />}
        searchText={folderTitle}
        empty={{
          icon: 'sparkles-outline',
          title: t('mailboxes.cleanUp.none.title'),
          message: t('mailboxes.cleanUp.none.message'),
        }}
      />
      {waste.length > 0 && (
        <Footer>
          <Button
            needsServer
            tone="danger"
            label={t('mailboxes.cleanUp.emptyAll', { size: formatBytes(totalOf(waste, 'bytes')) })}
            onPress={() => confirmEmptying(email, waste)}
          />
        </Footer>
      )}
    </Screen>
  );
}

function actionsFor(email: string, folder: MailFolder): Action[] {
  const byAge = (Object.keys(MAIL_AGES_IN_DAYS) as MailAge[]).map((age): Action => ({
    label: t('mailboxes.cleanUp.olderThan', { age: t(`mailboxes.cleanUp.ages.${age}`) }),
    icon: 'time-outline',
    onPress: () => confirmRemovingOld(email, folder, age),
  }));
  const empty: Action = {
    label: t('mailboxes.cleanUp.empty'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => confirmEmptying(email, [folder]),
  };
  return isDisposable(folder) ? [...byAge, empty] : byAge;
}

function FolderRow(props: { email: string; folder: MailFolder; totalBytes: number }) {
  const { email, folder, totalBytes } = props;
  const title = folderTitle(folder);
  const icon = isDisposable(folder) ? 'trash-outline' : 'folder-outline';
  if (folder.messages === 0)
    return <Row {...{ title, icon }} tone="neutral" detail={t('mailboxes.cleanUp.noMail')} />;

  const tone = isDisposable(folder) ? 'warning' : 'accent';
  const detail = t('mailboxes.cleanUp.holds', {
    count: folder.messages,
    size: formatBytes(folder.bytes),
  });
  return (
    <Row
      needsServer
      {...{ title, detail, icon, tone }}
      onPress={() => showActions({ title, subtitle: detail, actions: actionsFor(email, folder) })}
    >
      <Meter share={shareUsed(folder.bytes, totalBytes)} tone={tone} />
    </Row>
  );
}
