import type { ScreensOf } from '@/components/screen/routes';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens: ScreensOf<SettingsRoutes> = {};
