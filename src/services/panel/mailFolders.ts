import { z } from 'zod';

import type { MailFolder } from '@/domain/mailFolder';

import { uapi } from './call';
import type { PanelClient } from './client';
import { number, text } from './values';

const folderRows = z.array(
  z.object({ guid: z.string().min(1), mailbox: text, messages: number, vsize: number }),
);

/** The largest first. */
export async function listMailFolders(panel: PanelClient, email: string): Promise<MailFolder[]> {
  const call = uapi('Mailboxes::get_mailbox_status_list', { account: email });
  return (await panel.read(call, folderRows))
    .map((row) => ({ id: row.guid, name: row.mailbox, messages: row.messages, bytes: row.vsize }))
    .sort((a, b) => b.bytes - a.bytes);
}

/** Permanent; without an age it empties the folder. By id, as the server expands wildcards in names. */
export const removeMail = (
  panel: PanelClient,
  email: string,
  folder: MailFolder,
  olderThanDays: number | null,
) =>
  panel.write(
    uapi('Mailboxes::expunge_messages_for_mailbox_guid', {
      account: email,
      mailbox_guid: folder.id,
      query: olderThanDays === null ? 'all' : `savedbefore ${olderThanDays}d`,
    }),
  );
