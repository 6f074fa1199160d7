import type { ScreensOf, TabParams } from '@/components/screen/routes';

export type DomainsRoutes = {
  Domains: TabParams<'Subdomains' | 'Parked' | 'Addon' | 'Redirects'>;
  NewSubdomain: undefined;
  NewRedirect: undefined;
};

export const domainsScreens: ScreensOf<DomainsRoutes> = {};
