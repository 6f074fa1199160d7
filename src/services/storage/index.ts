import { z } from 'zod';

import { sameEndpoint, type Endpoint, type TrustRecord } from '@/domain/certificate';
import { defaultPreferences, preferencesSchema } from '@/domain/preferences';
import type { KeyValueStore } from '@/platform/keyValue.types';

import { storedAccount, storedProfile, storedSecrets, storedTrust } from './formats';
import { valuesIn } from './storedValue';

export function createStorage(stores: { plain: KeyValueStore; secure: KeyValueStore }) {
  const plain = valuesIn(stores.plain);
  const secure = valuesIn(stores.secure);

  const profiles = plain('profiles', z.array(storedProfile), []);
  const preferences = plain('preferences', preferencesSchema, defaultPreferences);
  const secrets = (id: string) => secure(`secrets.${id}`, storedSecrets.nullable(), null);
  const accountCache = (id: string) => plain(`account.${id}`, storedAccount.nullable(), null);
  const trustList = (id: string) => plain(`trust.${id}`, z.array(storedTrust), []);

  function trust(id: string) {
    const { read, update } = trustList(id);
    const except = (records: TrustRecord[], endpoint: Endpoint) =>
      records.filter((record) => !sameEndpoint(record, endpoint));
    return {
      list: read,
      find: async (endpoint: Endpoint) =>
        (await read()).find((record) => sameEndpoint(record, endpoint)),
      keep: async (record: TrustRecord) =>
        void (await update((all) => [...except(all, record), record])),
      forget: (endpoint: Endpoint) => update((all) => except(all, endpoint)),
    };
  }

  /** The profile goes last, so that a failure leaves nothing behind without a way to delete it. */
  async function removeProfile(id: string) {
    await Promise.all([secrets, trustList, accountCache].map((kept) => kept(id).remove()));
    return profiles.update((all) => all.filter((profile) => profile.id !== id));
  }

  return { profiles, preferences, secrets, accountCache, trust, removeProfile };
}
