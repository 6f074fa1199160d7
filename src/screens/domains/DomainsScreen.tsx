import { TabbedScreen } from '@/components/screen/TabbedScreen';
import { t } from '@/i18n';

import { DomainList } from './DomainList';
import { RedirectsTab } from './RedirectsTab';

const SubdomainsTab = () => <DomainList kind="sub" />;
const ParkedTab = () => <DomainList kind="parked" />;
const AddonTab = () => <DomainList kind="addon" />;

export function DomainsScreen() {
  return (
    <TabbedScreen
      title={t('dashboard.sections.Domains')}
      tabs={[
        {
          name: 'Subdomains',
          label: t('domains.sub.tab'),
          icon: 'git-branch',
          component: SubdomainsTab,
        },
        { name: 'Parked', label: t('domains.parked.tab'), icon: 'link', component: ParkedTab },
        { name: 'Addon', label: t('domains.addon.tab'), icon: 'globe', component: AddonTab },
        {
          name: 'Redirects',
          label: t('domains.redirects.tab'),
          icon: 'arrow-redo',
          component: RedirectsTab,
        },
      ]}
    />
  );
}
