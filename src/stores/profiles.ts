import { create } from 'zustand';

import type { TrustRecord } from '@/domain/certificate';
import type { Profile, SavedSecrets } from '@/domain/profile';
import { sameLogin } from '@/domain/profileForm';

import { forgetAccount, loadKnownAccounts } from './knownAccounts';
import { storage } from './storage';

export const useProfiles = create<{ profiles: Profile[] }>(() => ({ profiles: [] }));

export const findProfile = (id: string | null | undefined) =>
  useProfiles.getState().profiles.find((profile) => profile.id === id);

export async function loadProfiles() {
  const profiles = await storage.profiles.read();
  await loadKnownAccounts(profiles.map(({ id }) => id));
  useProfiles.setState({ profiles });
}

async function updateProfiles(change: (all: Profile[]) => Profile[]) {
  useProfiles.setState({ profiles: await storage.profiles.update(change) });
}

export const changeProfile = (id: string, change: Partial<Profile>) =>
  updateProfiles((all) =>
    all.map((profile) => (profile.id === id ? { ...profile, ...change } : profile)),
  );

/** Secrets that are null, or that the profile does not remember, leave the secure store. */
export async function keepSecrets({ id, rememberSecret }: Profile, secrets: SavedSecrets | null) {
  const saved = storage.secrets(id);
  await (rememberSecret && secrets ? saved.update(() => secrets) : saved.remove());
}

export async function saveProfile(
  profile: Profile,
  secrets: SavedSecrets | null,
  trusted: TrustRecord[],
) {
  const before = findProfile(profile.id);
  if (before) {
    // First, so that no failure below can leave the old secret pointed at a new host.
    if (!sameLogin(before, profile))
      await Promise.all([keepSecrets(before, null), forgetAccount(before.id)]);
    await changeProfile(profile.id, profile);
  } else {
    await updateProfiles((all) => [...all, profile]);
  }
  await Promise.all([
    keepSecrets(profile, secrets),
    ...trusted.map(storage.trust(profile.id).keep),
  ]);
}

export async function deleteProfile(id: string) {
  useProfiles.setState({ profiles: await storage.removeProfile(id) });
}
