import type { ScreensOf } from '@/components/screen/routes';

export type BackupsRoutes = { Backups: undefined; NewBackup: undefined };

export const backupsScreens: ScreensOf<BackupsRoutes> = {};
