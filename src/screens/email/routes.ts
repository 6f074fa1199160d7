import type { ScreensOf, TabParams } from '@/components/screen/routes';

import { EmailScreen } from './EmailScreen';
import { MailboxScreen } from './mailboxes/MailboxScreen';
import { NewMailboxScreen } from './mailboxes/NewMailboxScreen';

export type EmailRoutes = {
  Email: TabParams<'Mailboxes' | 'Forwarders' | 'DefaultAddress' | 'AutoResponders'>;
  NewMailbox: undefined;
  Mailbox: { email: string };
  NewForwarder: undefined;
};

export const emailScreens: ScreensOf<EmailRoutes> = {
  Email: EmailScreen,
  NewMailbox: NewMailboxScreen,
  Mailbox: MailboxScreen,
};
