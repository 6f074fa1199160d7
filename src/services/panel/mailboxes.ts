import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { domainOf } from '@/domain/mailAddress';
import type { Mailbox, MailboxAccess, MailSettings } from '@/domain/mailbox';
import { BYTES_PER_MB } from '@/i18n/format';

import { type Params, uapi } from './call';
import { type PanelClient, unlessRefused } from './client';
import { writePassword } from './passwordStrength';
import { flag, limit, number, text } from './values';

const NO_CAP_MB = 2 ** 32;
const SWITCHES = { login: 'login', sending: 'outgoing', receiving: 'incoming' };

// Fields with an underscore are bytes; their twins are megabytes, rounded.
const mailboxRow = z.object({
  email: z.string(),
  _diskused: limit,
  _diskquota: limit,
  diskused: limit,
  diskquota: limit,
  suspended_login: flag,
  suspended_outgoing: flag,
  suspended_incoming: flag,
});

/** Most mail calls take an address as its local part, named `email`, and its domain. */
export function addressParams(address: string) {
  return { email: address.slice(0, address.lastIndexOf('@')), domain: domainOf(address) };
}

const toMailbox = (row: z.infer<typeof mailboxRow>): Mailbox => ({
  email: row.email,
  domain: domainOf(row.email),
  quotaMB: row._diskquota ? row._diskquota / BYTES_PER_MB : row.diskquota,
  usedMB: row._diskused ? row._diskused / BYTES_PER_MB : (row.diskused ?? 0),
  suspended: {
    login: row.suspended_login,
    sending: row.suspended_outgoing,
    receiving: row.suspended_incoming,
  },
});

async function findMailboxes(panel: PanelClient, filter: Params): Promise<Mailbox[]> {
  const call = uapi('Email::list_pops_with_disk', { ...filter, get_restrictions: true });
  const rows = await panel.read(call, z.array(mailboxRow));
  // The row without an @ is the hosting account itself, which none of these calls can change.
  return rows.filter((row) => row.email.includes('@')).map(toMailbox);
}

export const listMailboxes = (panel: PanelClient) => findMailboxes(panel, {});

export async function listMailDomains(panel: PanelClient): Promise<string[]> {
  const schema = z.array(z.object({ domain: z.string() }));
  return (await panel.read(uapi('Email::list_mail_domains'), schema)).map((row) => row.domain);
}

/** The largest quota that the plan allows, in megabytes, or null when there is no cap. */
export async function readQuotaCap(panel: PanelClient): Promise<number | null> {
  const cap = await unlessRefused(panel.read(uapi('Email::get_max_email_quota_mib'), limit));
  return cap !== null && cap < NO_CAP_MB ? Math.floor(cap) : null;
}

export function createMailbox(
  panel: PanelClient,
  { email, password, quotaMB }: { email: string; password: string; quotaMB: number | null },
) {
  // Leaving the quota out would mean the server's default, not unlimited.
  const params = { ...addressParams(email), password, quota: quotaMB ?? 0 };
  return writePassword(panel, 'mailbox', uapi('Email::add_pop', params));
}

export const deleteMailbox = (panel: PanelClient, email: string) =>
  panel.write(uapi('Email::delete_pop', addressParams(email)));

export const changeMailboxPassword = (panel: PanelClient, email: string, password: string) =>
  writePassword(panel, 'mailbox', uapi('Email::passwd_pop', { ...addressParams(email), password }));

/** Gives the quota that was really stored: a server lowers one above its cap without a word. */
export async function changeMailboxQuota(
  panel: PanelClient,
  email: string,
  quotaMB: number | null,
): Promise<number | null> {
  const address = addressParams(email);
  await panel.write(uapi('Email::edit_pop_quota', { ...address, quota: quotaMB ?? 0 }));
  const found = await findMailboxes(panel, address).catch(() => []);
  const stored = found.find((mailbox) => mailbox.email === email);
  if (!stored) throw new Failure('outcomeUnknown');
  return stored.quotaMB;
}

export const setMailboxSuspended = (
  panel: PanelClient,
  email: string,
  access: MailboxAccess,
  suspended: boolean,
) =>
  panel.write(uapi(`Email::${suspended ? 'suspend' : 'unsuspend'}_${SWITCHES[access]}`, { email }));

const clientSettings = z.object({
  inbox_service: text,
  inbox_host: z.string(),
  inbox_port: number,
  inbox_username: text,
  smtp_host: z.string(),
  smtp_port: number,
  smtp_username: text,
});

export async function readMailSettings(panel: PanelClient, email: string): Promise<MailSettings> {
  const row = await panel.read(
    uapi('Email::get_client_settings', { account: email }),
    clientSettings,
  );
  const server = (side: 'inbox' | 'smtp', protocol: string) => ({
    protocol,
    host: row[`${side}_host`],
    port: row[`${side}_port`],
    username: row[`${side}_username`] || email,
  });
  return {
    incoming: server('inbox', /pop/i.test(row.inbox_service) ? 'POP3' : 'IMAP'),
    outgoing: server('smtp', 'SMTP'),
  };
}
