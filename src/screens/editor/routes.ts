import type { ScreensOf } from '@/components/screen/routes';

export type EditorRoutes = { TextFile: { path: string }; ImageFile: { path: string } };

export const editorScreens: ScreensOf<EditorRoutes> = {};
