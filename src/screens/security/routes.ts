import type { ScreensOf } from '@/components/screen/routes';

export type SecurityRoutes = { Security: undefined; BlockAddress: { entry: string } | undefined };

export const securityScreens: ScreensOf<SecurityRoutes> = {};
