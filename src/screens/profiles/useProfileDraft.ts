import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { sameEndpoint, type TrustRecord, type TrustRecords } from '@/domain/certificate';
import type { Profile, SavedSecrets } from '@/domain/profile';
import { profileFrom, sameLogin, secretsFrom, type CleanProfile } from '@/domain/profileForm';
import { saveProfile } from '@/stores/profiles';
import { storage } from '@/stores/storage';

function startDraft(before: Profile | undefined) {
  const id = before?.id ?? randomUUID();
  // Held here until Save, so that a profile which is never saved leaves nothing behind.
  const trusted: TrustRecord[] = [];
  const trust: TrustRecords = {
    find: async (endpoint) =>
      trusted.findLast((record) => sameEndpoint(record, endpoint)) ??
      storage.trust(id).find(endpoint),
    keep: async (record) => void trusted.push(record),
  };

  async function resolve(values: CleanProfile) {
    const profile = profileFrom(values, id, before);
    const saved = before && sameLogin(before, profile) ? await storage.secrets(id).read() : null;
    const typed = secretsFrom(values, profile.authMode, saved);
    const askFirst = (typed?.secret === saved?.secret && saved?.askFirst) || null;
    return { profile, secrets: typed && { ...typed, askFirst } };
  }

  const save = (profile: Profile, secrets: SavedSecrets | null) =>
    saveProfile(profile, secrets, trusted);

  return { id, trust, resolve, save };
}

/** A profile while it is being edited and tested. */
export const useProfileDraft = (before: Profile | undefined) =>
  useState(() => startDraft(before))[0];
