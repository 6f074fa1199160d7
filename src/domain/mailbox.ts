import { z } from 'zod';

import { says, t } from '@/i18n';

import { ownAddress, wholeAddress } from './mailAddress';
import { newPassword, quotaMegabytes, requiredText } from './rules';
import { shareUsed } from './usage';

const USUAL_QUOTA_MB = 1024;

export const MAILBOX_ACCESS = ['login', 'sending', 'receiving'] as const;
export type MailboxAccess = (typeof MAILBOX_ACCESS)[number];

export interface Mailbox {
  email: string;
  domain: string;
  quotaMB: number | null;
  usedMB: number;
  suspended: Record<MailboxAccess, boolean>;
}

export interface MailServer {
  protocol: string;
  host: string;
  port: number;
  username: string;
}

export type MailSettings = Record<'incoming' | 'outgoing', MailServer>;

export const mailboxShare = ({ usedMB, quotaMB }: Mailbox) => shareUsed(usedMB, quotaMB);

export const restrictionsOf = ({ suspended }: Mailbox) =>
  MAILBOX_ACCESS.filter((access) => suspended[access]);

const byName = (all: readonly Mailbox[]) => [...all].sort((a, b) => (a.email < b.email ? -1 : 1));

export const mailboxViews = {
  fullest: (all: readonly Mailbox[]) =>
    [...all].sort((a, b) => mailboxShare(b) - mailboxShare(a) || b.usedMB - a.usedMB),
  byName,
  restricted: (all: readonly Mailbox[]) =>
    byName(all.filter((mailbox) => restrictionsOf(mailbox).length > 0)),
};

export const defaultQuotaMB = (capMB: number | null) => Math.min(USUAL_QUOTA_MB, capMB ?? Infinity);

/** The standard plain ports start without encryption and then switch to it. */
export const encryptionOf = ({ port }: MailServer) =>
  [25, 110, 143, 587].includes(port) ? 'STARTTLS' : 'SSL/TLS';

export const newMailboxForm = (
  domains: readonly string[],
  capMB: number | null,
  existing: readonly Mailbox[] = [],
) =>
  z
    .object({
      name: ownAddress(domains).refine(({ name }) => name !== 'cpanel', says('mailboxes.reserved')),
      domain: requiredText,
      password: newPassword,
      quota: quotaMegabytes(capMB),
    })
    .transform(({ password, quota, ...address }) => ({
      email: wholeAddress(address),
      password,
      quotaMB: quota,
    }))
    .superRefine(({ email }, context) => {
      if (!existing.some((mailbox) => mailbox.email === email)) return;
      const message = t('panelFailures.alreadyExists', { name: email });
      context.addIssue({ code: 'custom', path: ['name'], message });
    });
