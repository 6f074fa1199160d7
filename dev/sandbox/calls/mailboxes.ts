import { rmSync } from 'node:fs';

import type { MailboxAccess } from '@/domain/mailbox';
import { BYTES_PER_MB } from '@/i18n/format';

import { accountState, type SandboxAccount } from '../account';
import { realPath, type Tree, writeTree } from '../disk';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { requireStrong } from './passwords';
import { ownSite, sites } from './siteDomains';

const feature = 'popaccts';
const DEFAULT_QUOTA_MB = '1024';
const NO_CAP_MB = 2 ** 32;

const mailbox = (email: string, usedMB: number, quotaMB: number | null, locked = false) => ({
  email,
  usedMB,
  quotaMB,
  password: 'Mailbox-Sandbox-1',
  suspended: { login: locked, sending: false, receiving: false },
});

export type SandboxMailbox = ReturnType<typeof mailbox>;

const seeds: Record<AccountName, () => SandboxMailbox[]> = {
  bakery: () => [
    mailbox('info@example.com', 1229, 2048),
    mailbox('orders@example.com', 480, 500),
    mailbox('jobs@example.com', 310, 1024, true),
    mailbox('billing@example.com', 44, 500),
    mailbox('archive@example.com', 2150, null),
    mailbox('catering@example.com', 18, 250),
    mailbox('deliveries@example.com', 12.5, 250),
    mailbox('newsletter@example.com', 6, 250),
    mailbox('press@example.com', 0, 250),
    mailbox('suppliers@example.com', 21, 1024),
    mailbox('webmaster@example.com', 0.4, 100),
    mailbox('wholesale-enquiries-and-standing-orders-northern-region@example.com', 3, 250),
    mailbox('hello@cakes.example', 27, 1024),
    mailbox('support@shop.example.com', 9, 250),
  ],
  photos: () => [
    mailbox('studio@example.org', 1500, 2048),
    mailbox('prints@example.org', 343, 1024),
  ],
  agency: () =>
    Array.from({ length: 2000 }, (_, n) =>
      mailbox(
        `client-${String(n + 1).padStart(4, '0')}@example.net`,
        (n * 37) % 940,
        n % 9 ? 1024 : null,
      ),
    ),
  club: () => [mailbox('secretary@club.example', 48, 250), mailbox('walks@club.example', 7, 250)],
  fresh: () => [],
};

export const mailboxes = accountState((account) => seeds[account.username]());

export const addressOf = (
  account: SandboxAccount,
  { email, domain = account.domain }: { email: string; domain?: string },
) => (email.includes('@') ? email : `${email}@${domain}`);

/** Refuses an address that is none of the account's mailboxes. */
export function ownMailbox(account: SandboxAccount, address: string): SandboxMailbox {
  const found = mailboxes(account).find(({ email }) => email === address);
  if (!found) throw new Refusal(`You do not have an email account named “${address}”.`);
  return found;
}

const folderOf = ({ email }: SandboxMailbox) => `mail/${email.split('@').reverse().join('/')}`;
const storeOf = (box: SandboxMailbox): Tree => ({
  [`${folderOf(box)}/m.1`]: { megabytes: box.usedMB },
});

/** Changes the account's disk usage with it. */
export function setMailboxUsage(account: SandboxAccount, box: SandboxMailbox, usedMB: number) {
  box.usedMB = usedMB;
  writeTree(account, storeOf(box));
}

/** A quota above the plan's cap is lowered to it without a word. */
function allowedQuota({ mailboxCapMB }: SandboxAccount, quota = DEFAULT_QUOTA_MB): number | null {
  if (!/^(\d+|unlimited)$/.test(quota)) throw new Refusal(`“${quota}” is not a valid quota.`);
  const wanted = Number(quota) || null;
  return mailboxCapMB === null ? wanted : Math.min(wanted ?? Infinity, mailboxCapMB);
}

function listRow({ email, usedMB, quotaMB, suspended }: SandboxMailbox, withRestrictions: boolean) {
  const [user, domain] = email.split('@');
  return {
    email,
    login: email,
    user,
    domain,
    _diskused: usedMB ? String(Math.round(usedMB * BYTES_PER_MB)) : 0,
    _diskquota: quotaMB ? String(quotaMB * BYTES_PER_MB) : null,
    diskused: usedMB ? usedMB.toFixed(2) : 0,
    diskquota: quotaMB?.toFixed(2) ?? 'unlimited',
    humandiskquota: quotaMB ? `${quotaMB}\u00a0MB` : 'None',
    suspended_login: suspended.login ? 1 : null,
    suspended_incoming: suspended.receiving ? '1' : '0',
    ...(withRestrictions && { suspended_outgoing: Number(suspended.sending) }),
  };
}

const suspension = (access: MailboxAccess, suspended: boolean) =>
  call({
    feature,
    required: ['email'],
    run(account, { email }) {
      ownMailbox(account, email).suspended[access] = suspended;
    },
  });

export default defineModule({
  // Only the first few have a folder, which keeps a reset of the large account quick.
  files: (account) => Object.assign({}, ...mailboxes(account).slice(0, 14).map(storeOf)),
  uapi: {
    'Email::list_mail_domains': call({
      run: (account) => sites(account).map(({ name }) => ({ domain: name })),
    }),

    'Email::get_max_email_quota_mib': call({ run: (account) => account.mailboxCapMB ?? NO_CAP_MB }),

    'Email::list_pops_with_disk': call({
      feature,
      optional: ['email', 'domain', 'get_restrictions'],
      run: (account, { email, domain, get_restrictions }) =>
        [mailbox(account.username, 0, null), ...mailboxes(account)]
          .map((box) => listRow(box, get_restrictions === '1'))
          .filter((row) => (!email || row.user === email) && (!domain || row.domain === domain)),
    }),

    'Email::add_pop': call({
      feature,
      required: ['email', 'password'],
      optional: ['domain', 'quota'],
      run(account, params) {
        const address = addressOf(account, params).toLowerCase();
        const [, user, domain = ''] = /^(\w[\w.-]*)@(.*)$/.exec(address) ?? [];
        if (!user || user === 'cpanel')
          throw new Refusal(`You cannot use “${params.email}” as an account name.`);
        ownSite(account, domain);
        if (mailboxes(account).some(({ email }) => email === address)) {
          throw new Refusal(`The account ${address} already exists!`);
        }
        requireStrong(params.password);
        const quotaMB = allowedQuota(account, params.quota);
        mailboxes(account).push({ ...mailbox(address, 0, quotaMB), password: params.password });
        return `${user}+${domain}`;
      },
    }),

    'Email::delete_pop': call({
      feature,
      required: ['email'],
      optional: ['domain'],
      run(account, params) {
        const box = ownMailbox(account, addressOf(account, params));
        mailboxes(account).splice(mailboxes(account).indexOf(box), 1);
        rmSync(realPath(account, folderOf(box)), { recursive: true, force: true });
      },
    }),

    'Email::passwd_pop': call({
      feature,
      required: ['email', 'password'],
      optional: ['domain'],
      run(account, params) {
        const box = ownMailbox(account, addressOf(account, params));
        requireStrong(params.password);
        box.password = params.password;
      },
    }),

    'Email::suspend_login': suspension('login', true),
    'Email::unsuspend_login': suspension('login', false),
    'Email::suspend_outgoing': suspension('sending', true),
    'Email::unsuspend_outgoing': suspension('sending', false),
    'Email::suspend_incoming': suspension('receiving', true),
    'Email::unsuspend_incoming': suspension('receiving', false),

    'Email::get_client_settings': call({
      required: ['account'],
      run(account, params) {
        const { email } = ownMailbox(account, params.account);
        const host = `mail.${email.split('@')[1]}`;
        return {
          account: email,
          inbox_service: 'imap',
          inbox_host: host,
          inbox_port: 993,
          inbox_insecure_port: 143,
          inbox_username: email,
          smtp_host: host,
          smtp_port: '465',
          smtp_insecure_port: 25,
          smtp_username: email,
        };
      },
    }),

    'Email::edit_pop_quota': call({
      feature,
      required: ['email', 'domain'],
      optional: ['quota'],
      run(account, params) {
        ownMailbox(account, addressOf(account, params)).quotaMB = allowedQuota(
          account,
          params.quota,
        );
      },
    }),
  },
});
