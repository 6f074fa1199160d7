import { z } from 'zod';

import { says } from '@/i18n';

import { newPassword, quotaMegabytes, requiredText } from './rules';
import { shareUsed } from './usage';

export type MailboxAccess = 'login' | 'sending' | 'receiving';

export interface Mailbox {
  email: string;
  domain: string;
  quotaMB: number | null;
  usedMB: number;
  suspended: Record<MailboxAccess, boolean>;
}

export const mailboxShare = ({ usedMB, quotaMB }: Mailbox) => shareUsed(usedMB, quotaMB);

export const mailboxViews = {
  fullest: (all: readonly Mailbox[]) =>
    [...all].sort((a, b) => mailboxShare(b) - mailboxShare(a) || b.usedMB - a.usedMB),
  byName: (all: readonly Mailbox[]) => [...all].sort((a, b) => (a.email < b.email ? -1 : 1)),
};

export const newMailboxForm = (capMB?: number | null) =>
  z
    .object({
      name: requiredText.toLowerCase().regex(/^[\w-]+(\.[\w-]+)*$/, says('mailboxes.nameInvalid')),
      domain: requiredText,
      password: newPassword,
      quota: quotaMegabytes(capMB),
    })
    .transform(({ name, domain, password, quota }) => ({
      email: `${name}@${domain}`,
      password,
      quotaMB: quota,
    }));
