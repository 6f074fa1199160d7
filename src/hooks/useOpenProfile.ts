import { useProfiles } from '@/stores/profiles';
import { useSession } from '@/stores/session';

export function useOpenProfile() {
  const id = useSession((session) => session.profileId);
  return useProfiles(({ profiles }) => profiles.find((profile) => profile.id === id));
}
