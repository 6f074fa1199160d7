import type { ScreensOf, TabParams } from '@/components/screen/routes';

import { EditResponderScreen, NewResponderScreen } from './autoResponders/ResponderScreens';
import { EmailScreen } from './EmailScreen';
import { NewForwarderScreen } from './forwarders/NewForwarderScreen';
import { CleanUpScreen } from './mailboxes/CleanUpScreen';
import { MailboxScreen } from './mailboxes/MailboxScreen';
import { NewMailboxScreen } from './mailboxes/NewMailboxScreen';
import { SetupScreen } from './mailboxes/SetupScreen';
import { SecureMailboxScreen } from './secure/SecureMailboxScreen';

export type EmailRoutes = {
  Email: TabParams<'Mailboxes' | 'Forwarders' | 'DefaultAddress' | 'AutoResponders'>;
  NewMailbox: undefined;
  Mailbox: { email: string };
  MailboxSetup: { email: string };
  MailboxCleanUp: { email: string };
  SecureMailbox: { email: string };
  NewForwarder: { source: string } | undefined;
  NewAutoResponder: undefined;
  AutoResponder: { email: string };
};

export const emailScreens: ScreensOf<EmailRoutes> = {
  Email: EmailScreen,
  NewMailbox: NewMailboxScreen,
  Mailbox: MailboxScreen,
  MailboxSetup: SetupScreen,
  MailboxCleanUp: CleanUpScreen,
  SecureMailbox: SecureMailboxScreen,
  NewForwarder: NewForwarderScreen,
  NewAutoResponder: NewResponderScreen,
  AutoResponder: EditResponderScreen,
};
