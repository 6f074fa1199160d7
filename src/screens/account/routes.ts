import type { ScreensOf } from '@/components/screen/routes';

import { AccountPasswordScreen } from './AccountPasswordScreen';
import { AccountScreen } from './AccountScreen';
import { ContactInfoScreen } from './ContactInfoScreen';
import { ContactProviderScreen } from './ContactProviderScreen';
import { ServerDetailsScreen } from './ServerDetailsScreen';
import { SiteCertificatesScreen } from './SiteCertificatesScreen';

export type AccountRoutes = {
  Account: undefined;
  AccountPassword: undefined;
  ContactInfo: undefined;
  ContactProvider: { subject: string } | undefined;
  ServerDetails: undefined;
  SiteCertificates: undefined;
};

export const accountScreens: ScreensOf<AccountRoutes> = {
  Account: AccountScreen,
  AccountPassword: AccountPasswordScreen,
  ContactInfo: ContactInfoScreen,
  ContactProvider: ContactProviderScreen,
  ServerDetails: ServerDetailsScreen,
  SiteCertificates: SiteCertificatesScreen,
};
