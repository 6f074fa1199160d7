import type { ScreensOf } from '@/components/screen/routes';

export type StatsRoutes = { Stats: undefined; SiteErrors: { domain: string } | undefined };

export const statsScreens: ScreensOf<StatsRoutes> = {};
