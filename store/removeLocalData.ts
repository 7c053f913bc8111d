import type { ProgressListener } from '@/lib/batches';
import { runStorageOperation } from '@/lib/errors/storageError';
import type { AppServices } from '@/lib/services';
import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import { KEY_PREFIX, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { TRIP_KEY_PREFIX } from '@/lib/storage/tripStorage';
import { SESSION_DOCUMENT } from '@/lib/sync/sessionDocument';

import type { BackupStore } from './backupStore';
import type { SettingsStore } from './settingsStore';
import type { TripListStore } from './tripListStore';
import type { TripStore } from './tripStore';

/** Trip keys are removed through the trip store, and the session by signing out. */
const RETAINED_KEY_PREFIXES = [
  KEY_PREFIX + ONBOARDING_DOCUMENT.name,
  KEY_PREFIX + SESSION_DOCUMENT.name,
  TRIP_KEY_PREFIX,
];

interface LocalDataStores {
  backupStore: BackupStore;
  settingsStore: SettingsStore;
  tripListStore: TripListStore;
  tripStore: TripStore;
}

interface RemovalOptions {
  keepsUnownedTrips: boolean;
  onProgress?: ProgressListener;
}

async function removeRemainingKeys(storage: KeyValueStorage): Promise<void> {
  const keys = (await runStorageOperation(() => storage.getAllKeys())).filter(
    (key) =>
      key.startsWith(KEY_PREFIX) && !RETAINED_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)),
  );
  if (keys.length > 0) await runStorageOperation(() => storage.multiRemove(keys));
}

/**
 * Removes the user's data from the device, leaving no tombstone: trips, readable or not, settings,
 * search, backup status, widget snapshots and choices, and exported files. Safe to repeat after a
 * failure.
 */
export async function removeLocalData(
  { backupStore, settingsStore, tripListStore, tripStore }: LocalDataStores,
  { files, storage, widgetPublisher }: AppServices,
  { keepsUnownedTrips, onProgress }: RemovalOptions,
): Promise<void> {
  await tripStore.applyChanges((records) => {
    const readableIds = [...records.values()]
      .filter(({ value }) => value.ownerId !== null || !keepsUnownedTrips)
      .map(({ value }) => value.id);
    const unreadableIds = tripStore.getState().unreadableRecords.keys();
    return { writes: [], purgedIds: [...readableIds, ...unreadableIds] };
  }, onProgress);
  await removeRemainingKeys(storage);
  await Promise.all([backupStore.loadDocument(), settingsStore.loadDocument()]);
  tripListStore.setState(tripListStore.getInitialState());
  await Promise.all([widgetPublisher.publishSnapshots([]), files.deleteExportedFiles()]);
}
