import type { ScreensOf } from '@/components/screen/routes';

import { ImageFileScreen } from './ImageFileScreen';
import { TextFileScreen } from './TextFileScreen';

export type EditorRoutes = {
  /** `line` counts from 1. */
  TextFile: { path: string; line?: number };
  ImageFile: { path: string };
};

export const editorScreens: ScreensOf<EditorRoutes> = {
  TextFile: TextFileScreen,
  ImageFile: ImageFileScreen,
};
