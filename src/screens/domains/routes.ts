import type { ScreensOf, TabParams } from '@/components/screen/routes';

import { DomainsScreen } from './DomainsScreen';
import { NewAddonScreen, NewParkedScreen, NewSubdomainScreen } from './NewDomainScreen';
import { NewRedirectScreen } from './NewRedirectScreen';

export type DomainsRoutes = {
  Domains: TabParams<'Subdomains' | 'Parked' | 'Addon' | 'Redirects'>;
  NewSubdomain: undefined;
  NewParkedDomain: undefined;
  NewAddonDomain: undefined;
  NewRedirect: undefined;
};

export const domainsScreens: ScreensOf<DomainsRoutes> = {
  Domains: DomainsScreen,
  NewSubdomain: NewSubdomainScreen,
  NewParkedDomain: NewParkedScreen,
  NewAddonDomain: NewAddonScreen,
  NewRedirect: NewRedirectScreen,
};
