import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';

import type { CloudLoader } from '@/lib/sync/cloudService';

import type * as FirebaseAdapter from './firebase/firebaseCloud';

type FirebaseConfig = FirebaseAdapter.FirebaseConfig;

export const selectAsyncStoragePersistence: FirebaseConfig['selectPersistence'] = (authModule) =>
  authModule.getReactNativePersistence(AsyncStorage);

/**
 * Returns null if `config` names no project. The Firebase SDK is not evaluated before the first
 * call of the loader, so it never runs for a signed-out user.
 */
export function createCloudLoader(config: FirebaseConfig): CloudLoader | null {
  if (!config.options.apiKey || !config.options.projectId) return null;
  return once(async () => {
    // Metro's dev server cannot serve an `import()` chunk from outside the entry's directory.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const adapter: typeof FirebaseAdapter = require('./firebase/firebaseCloud');
    return adapter.createFirebaseCloud(config);
  });
}
