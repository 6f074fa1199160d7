import type { ScreensOf } from '@/components/screen/routes';

import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens: ScreensOf<SettingsRoutes> = { Settings: SettingsScreen };
