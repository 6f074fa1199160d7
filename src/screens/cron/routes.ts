import type { ScreensOf } from '@/components/screen/routes';

export type CronRoutes = { Cron: undefined; CronJob: { id: string } | undefined };

export const cronScreens: ScreensOf<CronRoutes> = {};
