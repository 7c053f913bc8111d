import type { ProgressListener } from '@/lib/batches';
import type { AppServices } from '@/lib/services';
import { clearAccountData } from '@/lib/sync/clearAccountData';

import type { AppStores } from './appStores';
import { removeLocalData } from './removeLocalData';

/**
 * Deletes the user's data from the device. While signed in, it first deletes the account's data, and
 * rejects without changing the device if the server cannot confirm that. Safe to repeat.
 */
export function deleteAllData(
  stores: AppStores,
  services: AppServices,
  onProgress?: ProgressListener,
): Promise<void> {
  if (!stores.sessionStore.getState().account) {
    return removeLocalData(stores, services, { keepsUnownedTrips: false, onProgress });
  }
  return stores.syncStore.runWithConnection(async (context) => {
    await clearAccountData(context, onProgress);
    await removeLocalData(stores, services, { keepsUnownedTrips: false });
  });
}
