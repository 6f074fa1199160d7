import type { ScreensOf } from '@/components/screen/routes';

export type FilesRoutes = {
  /** `path` starts at the account's home, written "/". */
  Files: { path: string } | undefined;
  ProtectFolder: { path: string };
};

export const filesScreens: ScreensOf<FilesRoutes> = {};
