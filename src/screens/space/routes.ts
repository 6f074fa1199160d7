import type { ScreensOf } from '@/components/screen/routes';

export type SpaceRoutes = { FreeUpSpace: undefined };

export const spaceScreens: ScreensOf<SpaceRoutes> = {};
