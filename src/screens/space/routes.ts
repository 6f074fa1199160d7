import type { ScreensOf } from '@/components/screen/routes';

import { FreeUpSpaceScreen } from './FreeUpSpaceScreen';

export type SpaceRoutes = { FreeUpSpace: undefined };

export const spaceScreens: ScreensOf<SpaceRoutes> = { FreeUpSpace: FreeUpSpaceScreen };
