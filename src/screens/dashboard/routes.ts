import type { ScreensOf } from '@/components/screen/routes';

import { DashboardScreen } from './DashboardScreen';

export type DashboardRoutes = { Dashboard: { profileId: string } };

export const dashboardScreens: ScreensOf<DashboardRoutes> = { Dashboard: DashboardScreen };
