import type { ScreensOf } from '@/components/screen/routes';

import { FilesScreen } from './FilesScreen';
import { ProtectFolderScreen } from './ProtectFolderScreen';

export type FilesRoutes = {
  /** `path` starts at the account's home, written "/". */
  Files: { path: string } | undefined;
  ProtectFolder: { path: string };
};

export const filesScreens: ScreensOf<FilesRoutes> = {
  Files: FilesScreen,
  ProtectFolder: ProtectFolderScreen,
};
