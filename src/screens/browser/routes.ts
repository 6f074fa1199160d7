import type { ScreensOf } from '@/components/screen/routes';
import type { BrowserTarget } from '@/domain/browser';

import { BrowserScreen } from './BrowserScreen';

export type BrowserRoutes = { Browser: { title: string } & BrowserTarget };

export const browserScreens: ScreensOf<BrowserRoutes> = { Browser: BrowserScreen };
