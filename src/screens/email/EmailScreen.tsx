import { TabbedScreen } from '@/components/screen/TabbedScreen';
import { t } from '@/i18n';

import { MailboxesTab } from './mailboxes/MailboxesTab';

export function EmailScreen() {
  return (
    <TabbedScreen
      title={t('dashboard.sections.Email')}
      tabs={[
        { name: 'Mailboxes', label: t('mailboxes.title'), icon: 'mail', component: MailboxesTab },
      ]}
    />
  );
}
