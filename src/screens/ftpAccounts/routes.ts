import type { ScreensOf } from '@/components/screen/routes';

export type FtpAccountsRoutes = { FtpAccounts: undefined; NewFtpAccount: undefined };

export const ftpAccountsScreens: ScreensOf<FtpAccountsRoutes> = {};
