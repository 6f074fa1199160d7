import { t } from '@/i18n';

export interface MailFolder {
  id: string;
  /** As the server has it: `INBOX`, `INBOX.Trash`, `INBOX.Clients.2026`. */
  name: string;
  messages: number;
  bytes: number;
}

export const MAIL_AGES_IN_DAYS = { month: 30, quarter: 90, year: 365, twoYears: 730 };

const STANDARD = ['INBOX', 'Sent', 'Drafts', 'Archive', 'Trash', 'Junk', 'spam'] as const;
// The server's own names, and those that Apple Mail and Outlook create.
const DISPOSABLE = /^(trash|junk|spam|deleted (messages|items)|junk e-?mail)$/i;

const ownName = ({ name }: MailFolder) => name.replace(/^INBOX\./, '');

export const isDisposable = (folder: MailFolder) => DISPOSABLE.test(ownName(folder));

export function folderTitle(folder: MailFolder): string {
  const name = ownName(folder);
  const standard = STANDARD.find((each) => each === name);
  return standard ? t(`mailboxes.folders.${standard}`) : name.replaceAll('.', ' / ');
}

/** The Trash and Junk folders that hold anything. */
export const disposableFolders = (folders: readonly MailFolder[]) =>
  folders.filter((folder) => folder.messages > 0 && isDisposable(folder));

export const totalOf = (folders: readonly MailFolder[], measure: 'bytes' | 'messages') =>
  folders.reduce((sum, folder) => sum + folder[measure], 0);
