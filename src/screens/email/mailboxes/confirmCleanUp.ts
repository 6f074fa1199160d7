import { confirm } from '@/components/overlay/confirm';
import { folderTitle, MAIL_AGES_IN_DAYS, totalOf, type MailFolder } from '@/domain/mailFolder';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import { listMailFolders, removeMail } from '@/services/panel/mailFolders';
import { beginFreeingSpace, mailboxesQuery } from '@/stores/accountQueries';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { mailFoldersQuery } from '../queries';

export type MailAge = keyof typeof MAIL_AGES_IN_DAYS;

async function cleanUp(email: string, folders: MailFolder[], olderThanDays: number | null) {
  const freed = beginFreeingSpace();
  const query = mailFoldersQuery(email);
  const after = await changeServer(
    async ({ panel }) => {
      for (const folder of folders) await removeMail(panel, email, folder, olderThanDays);
      // Only the new sizes tell how much went.
      return listMailFolders(panel, email).catch(() => null);
    },
    [query, mailboxesQuery],
  );
  if (!after) return toast.done(t('mailboxes.cleanUp.done'));

  patchServerData(query, () => after);
  const left = after.filter(({ id }) => folders.some((folder) => folder.id === id));
  const bytes = totalOf(folders, 'bytes') - totalOf(left, 'bytes');
  if (bytes <= 0) return toast.note(t('mailboxes.cleanUp.nothingFreed'));
  freed({ bytes, files: 0 });
  toast.done(t('mailboxes.cleanUp.freed', { size: formatBytes(bytes) }));
}

export const confirmEmptying = (email: string, folders: MailFolder[]) =>
  confirm({
    title: t('mailboxes.cleanUp.emptyTitle', { folder: folders.map(folderTitle).join(', ') }),
    message: t('mailboxes.cleanUp.emptyMessage', {
      email,
      count: totalOf(folders, 'messages'),
      size: formatBytes(totalOf(folders, 'bytes')),
    }),
    confirmLabel: t('common.delete'),
    action: () => cleanUp(email, folders, null),
  });

export const confirmRemovingOld = (email: string, folder: MailFolder, age: MailAge) =>
  confirm({
    title: t('mailboxes.cleanUp.oldTitle', { folder: folderTitle(folder) }),
    message: t('mailboxes.cleanUp.oldMessage', { email, age: t(`mailboxes.cleanUp.ages.${age}`) }),
    confirmLabel: t('common.delete'),
    action: () => cleanUp(email, [folder], MAIL_AGES_IN_DAYS[age]),
  });
