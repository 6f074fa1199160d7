import type { ScreensOf } from '@/components/screen/routes';

import { FtpAccountScreen } from './FtpAccountScreen';
import { FtpAccountsScreen } from './FtpAccountsScreen';
import { NewFtpAccountScreen } from './NewFtpAccountScreen';

export type FtpAccountsRoutes = {
  FtpAccounts: undefined;
  NewFtpAccount: undefined;
  FtpAccount: { login: string };
};

export const ftpAccountsScreens: ScreensOf<FtpAccountsRoutes> = {
  FtpAccounts: FtpAccountsScreen,
  NewFtpAccount: NewFtpAccountScreen,
  FtpAccount: FtpAccountScreen,
};
