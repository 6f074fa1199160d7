import type { ScreensOf } from '@/components/screen/routes';

export type BrowserRoutes = {
  /** A public `url`, a page of the `panel` (its path after the session token), or a mailbox's `webmail`. */
  Browser: { title: string } & ({ url: string } | { panel: string } | { webmail: string });
};

export const browserScreens: ScreensOf<BrowserRoutes> = {};
