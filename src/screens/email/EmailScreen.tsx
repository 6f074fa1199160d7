import { TabbedScreen } from '@/components/screen/TabbedScreen';
import { FORWARDER_FEATURES } from '@/domain/forwarder';
import { useFeatures } from '@/hooks/useFeatures';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { RespondersTab } from './autoResponders/RespondersTab';
import { DefaultAddressTab } from './defaultAddress/DefaultAddressTab';
import { ForwardersTab } from './forwarders/ForwardersTab';
import { MailboxesTab } from './mailboxes/MailboxesTab';
import { mailDomainsQuery, quotaCapQuery } from './queries';

const TABS = [
  { name: 'Mailboxes', icon: 'mail', component: MailboxesTab, features: ['popaccts'] },
  {
    name: 'Forwarders',
    icon: 'arrow-redo',
    component: ForwardersTab,
    features: Object.values(FORWARDER_FEATURES),
  },
  {
    name: 'DefaultAddress',
    icon: 'at',
    component: DefaultAddressTab,
    features: ['defaultaddress'],
  },
  {
    name: 'AutoResponders',
    icon: 'airplane',
    component: RespondersTab,
    features: ['autoresponders'],
  },
] as const;

export function EmailScreen() {
  // Read ahead, so that every form here opens at once.
  useServerQuery(mailDomainsQuery);
  useServerQuery(quotaCapQuery);
  const allows = useFeatures();
  const allowed = TABS.filter(({ features }) => features.some((feature) => allows(feature)));
  // With none allowed, each tab shows the server's own refusal.
  const tabs = allowed.length > 0 ? allowed : TABS;
  return (
    <TabbedScreen
      title={t('dashboard.sections.Email')}
      tabs={tabs.map((tab) => ({ ...tab, label: t(`email.tabs.${tab.name}`) }))}
    />
  );
}
