import { create } from 'zustand';

import type { KnownAccount } from '@/domain/usage';

import { storage } from './storage';

/** Each profile's last known figures, by its id. */
export const useKnownAccounts = create<Partial<Record<string, KnownAccount>>>(() => ({}));

// These figures are only a cache: without it the app asks the server, so its failures pass.
const ignore = () => null;

export async function loadKnownAccounts(profileIds: string[]) {
  await Promise.all(
    profileIds.map(async (id) => {
      const known = await storage.accountCache(id).read().catch(ignore);
      if (known) useKnownAccounts.setState({ [id]: known });
    }),
  );
}

export function keepAccount(profileId: string, known: KnownAccount) {
  useKnownAccounts.setState({ [profileId]: known });
  storage
    .accountCache(profileId)
    .update(() => known)
    .catch(ignore);
}

export async function forgetAccount(profileId: string) {
  useKnownAccounts.setState({ [profileId]: undefined });
  await storage.accountCache(profileId).remove();
}
