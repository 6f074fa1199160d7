import type { ScreensOf } from '@/components/screen/routes';

import { DashboardScreen } from './DashboardScreen';
import { SearchScreen } from './SearchScreen';

export type DashboardRoutes = { Dashboard: { profileId: string }; Search: undefined };

export const dashboardScreens: ScreensOf<DashboardRoutes> = {
  Dashboard: DashboardScreen,
  Search: SearchScreen,
};
