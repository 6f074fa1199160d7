import type { ScreensOf } from '@/components/screen/routes';

export type AccountRoutes = { Account: undefined };

export const accountScreens: ScreensOf<AccountRoutes> = {};
