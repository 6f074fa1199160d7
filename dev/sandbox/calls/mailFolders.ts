import { createHash } from 'node:crypto';

import { BYTES_PER_MB } from '@/i18n/format';

import { call, defineModule, Refusal } from '../module';
import { ownMailbox, type SandboxMailbox, setMailboxUsage } from './mailboxes';

const feature = 'email_disk_usage';
const MESSAGES_PER_MB = 9;
const PARTS = 480;

/** How every mailbox's mail is spread: parts of the whole, by folder and by age in days. */
const SPREAD: Record<string, Record<number, number>> = {
  INBOX: { 5: 60, 120: 50, 500: 70 },
  'INBOX.Drafts': {},
  'INBOX.Junk': { 10: 62 },
  'INBOX.Sent': { 20: 30, 800: 40 },
  'INBOX.Suppliers.Flour, dairy and packaging invoices from earlier years': { 400: 18 },
  'INBOX.Trash': { 3: 50, 45: 100 },
};

const spread = ({ email, usedMB }: SandboxMailbox) =>
  Object.entries(SPREAD).map(([name, ages]) => ({
    name,
    guid: createHash('md5').update(`${email}/${name}`).digest('hex'),
    mail: Object.entries(ages).map(([days, parts]) => ({
      days: Number(days),
      megabytes: (usedMB * parts) / PARTS,
    })),
  }));

type Folder = ReturnType<typeof spread>[number];
const known = new WeakMap<SandboxMailbox, Folder[]>();

function foldersOf(box: SandboxMailbox): Folder[] {
  const folders = known.get(box) ?? spread(box);
  known.set(box, folders);
  return folders;
}

const megabytesIn = (...folders: Folder[]) =>
  folders.flatMap(({ mail }) => mail).reduce((sum, { megabytes }) => sum + megabytes, 0);

function daysKeptBy(query: string): number {
  if (query === 'all') return -1;
  const [, count, unit] = /^savedbefore (\d+)([dw])$/.exec(query) ?? [];
  if (!count) throw new Refusal(`“${query}” is not a valid search query.`);
  return Number(count) * (unit === 'w' ? 7 : 1);
}

export default defineModule({
  uapi: {
    'Mailboxes::get_mailbox_status_list': call({
      feature,
      required: ['account'],
      run: (account, params) =>
        foldersOf(ownMailbox(account, params.account)).map((folder) => ({
          mailbox: folder.name,
          guid: folder.guid,
          messages: Math.ceil(megabytesIn(folder) * MESSAGES_PER_MB),
          vsize: String(Math.round(megabytesIn(folder) * BYTES_PER_MB)),
        })),
    }),

    'Mailboxes::expunge_messages_for_mailbox_guid': call({
      feature,
      required: ['account', 'mailbox_guid', 'query'],
      run(account, params) {
        const box = ownMailbox(account, params.account);
        const folder = foldersOf(box).find(({ guid }) => guid === params.mailbox_guid);
        if (!folder) throw new Refusal('The mailbox does not exist.');
        const kept = daysKeptBy(params.query);
        folder.mail = folder.mail.filter(({ days }) => days <= kept);
        setMailboxUsage(account, box, megabytesIn(...foldersOf(box)));
      },
    }),
  },
});
