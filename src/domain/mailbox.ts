export type MailboxAccess = 'login' | 'sending' | 'receiving';

export interface Mailbox {
  email: string;
  domain: string;
  quotaMB: number | null;
  usedMB: number;
  suspended: Record<MailboxAccess, boolean>;
}
