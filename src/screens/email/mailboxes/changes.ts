import { domainOf } from '@/domain/mailAddress';
import type { Mailbox, MailboxAccess } from '@/domain/mailbox';
import { BYTES_PER_MB } from '@/i18n/format';
import type { PanelClient } from '@/services/panel/client';
import {
  changeMailboxPassword,
  changeMailboxQuota,
  createMailbox,
  deleteMailbox,
  setMailboxSuspended,
} from '@/services/panel/mailboxes';
import { beginFreeingSpace, mailboxesQuery } from '@/stores/accountQueries';
import { changeServer, patchServerData, refreshServerData } from '@/stores/serverData';

import { mailFoldersQuery } from '../queries';

const change = <T>(work: (panel: PanelClient) => Promise<T>) =>
  changeServer(({ panel }) => work(panel), [mailboxesQuery]);

const patchMailbox = (email: string, patch: (mailbox: Mailbox) => Partial<Mailbox>) =>
  patchServerData(mailboxesQuery, (all) =>
    all.map((mailbox) => (mailbox.email === email ? { ...mailbox, ...patch(mailbox) } : mailbox)),
  );

const without = (all: Mailbox[], email: string) => all.filter((each) => each.email !== email);

export async function addMailbox(wanted: Parameters<typeof createMailbox>[1]) {
  const { email, quotaMB } = wanted;
  await change((panel) => createMailbox(panel, wanted));
  const suspended = { login: false, sending: false, receiving: false };
  const created = { email, domain: domainOf(email), quotaMB, usedMB: 0, suspended };
  patchServerData(mailboxesQuery, (all) => [...without(all, email), created]);
  // A deleted mailbox may have had the same address.
  void refreshServerData([mailFoldersQuery(email)]);
}

export async function removeMailbox({ email, usedMB }: Mailbox) {
  const freed = beginFreeingSpace();
  await change((panel) => deleteMailbox(panel, email));
  freed({ bytes: usedMB * BYTES_PER_MB, files: 0 });
  patchServerData(mailboxesQuery, (all) => without(all, email));
}

export const setPassword = (email: string, password: string) =>
  change((panel) => changeMailboxPassword(panel, email, password));

export async function setQuota(email: string, wantedMB: number | null) {
  const quotaMB = await change((panel) => changeMailboxQuota(panel, email, wantedMB));
  patchMailbox(email, () => ({ quotaMB }));
  return quotaMB;
}

export async function setAccess(email: string, access: MailboxAccess, allowed: boolean) {
  await change((panel) => setMailboxSuspended(panel, email, access, !allowed));
  patchMailbox(email, ({ suspended }) => ({ suspended: { ...suspended, [access]: !allowed } }));
}
