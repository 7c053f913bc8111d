import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';

import type { CloudLoader } from '@/lib/sync/cloudService';

import type { FirebaseConfig } from './firebase/firebaseCloud';

export const selectAsyncStoragePersistence: FirebaseConfig['selectPersistence'] = (authModule) =>
  authModule.getReactNativePersistence(AsyncStorage);

/**
 * Returns null if `config` names no project. The Firebase SDK is not evaluated before the first
 * call of the loader, so it never runs for a signed-out traveller.
 */
export function createCloudLoader(config: FirebaseConfig): CloudLoader | null {
  if (!config.options.apiKey || !config.options.projectId) return null;
  return once(async () => {
    const { createFirebaseCloud } = await import('./firebase/firebaseCloud');
    return createFirebaseCloud(config);
  });
}
