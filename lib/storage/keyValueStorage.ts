/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic across keys on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The prefix of every key that the app itself writes. */
export const KEY_PREFIX = 'daybound:';
