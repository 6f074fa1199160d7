import type { ScreensOf } from '@/components/screen/routes';

import { SiteErrorsScreen } from './SiteErrorsScreen';
import { StatsScreen } from './StatsScreen';
import { VisitorsScreen } from './VisitorsScreen';

export type StatsRoutes = {
  Stats: undefined;
  Visitors: { domain: string };
  /** The main domain's, unless another is named. */
  SiteErrors: { domain: string } | undefined;
};

export const statsScreens: ScreensOf<StatsRoutes> = {
  Stats: StatsScreen,
  Visitors: VisitorsScreen,
  SiteErrors: SiteErrorsScreen,
};
