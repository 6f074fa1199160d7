import type { ScreensOf } from '@/components/screen/routes';

import { CronJobScreen } from './CronJobScreen';
import { CronScreen } from './CronScreen';

export type CronRoutes = { Cron: undefined; CronJob: { id: string } | undefined };

export const cronScreens: ScreensOf<CronRoutes> = { Cron: CronScreen, CronJob: CronJobScreen };
