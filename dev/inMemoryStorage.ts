import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export interface InMemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** AsyncStorage rejects an empty batch, so this implementation does too. */
function assertNotEmpty(batch: readonly unknown[]): void {
  if (batch.length === 0) throw new RangeError('batch must not be empty');
}

export function createInMemoryStorage(values = new Map<string, string>()): InMemoryStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      assertNotEmpty(entries);
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      assertNotEmpty(keys);
      for (const key of keys) values.delete(key);
    },
  };
}
