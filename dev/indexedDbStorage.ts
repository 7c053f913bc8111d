import { delMany, get, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** In a browser AsyncStorage uses localStorage, whose 5 MB quota cannot hold 10,000 trips. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => listKeys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  async multiGet(keys) {
    const values = await getMany<string>([...keys]);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (keys) => delMany([...keys]),
};
