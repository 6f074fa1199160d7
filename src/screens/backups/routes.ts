import type { ScreensOf } from '@/components/screen/routes';

import { BackupsScreen } from './BackupsScreen';
import { NewBackupScreen } from './NewBackupScreen';

export type BackupsRoutes = { Backups: undefined; NewBackup: undefined };

export const backupsScreens: ScreensOf<BackupsRoutes> = {
  Backups: BackupsScreen,
  NewBackup: NewBackupScreen,
};
