import type { ScreensOf } from '@/components/screen/routes';

import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ProfilesScreen } from './ProfilesScreen';

export type ProfilesRoutes = {
  Profiles: undefined;
  ProfileEditor: { profileId: string } | undefined;
};

export const profilesScreens: ScreensOf<ProfilesRoutes> = {
  Profiles: ProfilesScreen,
  ProfileEditor: ProfileEditorScreen,
};
