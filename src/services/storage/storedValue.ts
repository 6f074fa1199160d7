import pLimit from 'p-limit';
import { z } from 'zod';

import { Failure } from '@/domain/failure';
import type { KeyValueStore } from '@/platform/keyValue.types';

const FORMAT_VERSION = 1;

export interface StoredValue<T> {
  read(): Promise<T>;
  /** Reads first, so that data which cannot be read is never overwritten. */
  update(change: (current: T) => T): Promise<T>;
  remove(): Promise<void>;
}

/** Versioned values in one store, changed one at a time so that no update is lost. */
export function valuesIn(store: KeyValueStore) {
  const inTurn = pLimit(1);

  return <T>(name: string, schema: z.ZodType<T>, whenMissing: T): StoredValue<T> => {
    const key = `hostkeel.${name}`;
    const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

    async function read() {
      try {
        const text = await store.getItem(key);
        return text === null ? whenMissing : schema.parse(envelope.parse(JSON.parse(text)).data);
      } catch {
        throw new Failure('storageUnreadable');
      }
    }

    return {
      read: () => inTurn(read),
      update: (change) =>
        inTurn(async () => {
          // Parsing drops any field that the format does not name, such as a stray secret.
          const data = schema.parse(change(await read()));
          await store.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
          return data;
        }),
      remove: () => inTurn(() => store.removeItem(key)),
    };
  };
}
