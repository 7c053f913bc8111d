import type { ProgressListener } from '@/lib/batches';
import type { AppServices } from '@/lib/services';
import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import { KEY_PREFIX, type KeyValueStorage } from '@/lib/storage/keyValueStorage';

import type { AppStores } from './appStores';
import type { TripStore } from './tripStore';

/** The keys that hold no data of the traveller's. */
const RETAINED_KEYS = [ONBOARDING_DOCUMENT].map(({ name }) => KEY_PREFIX + name);

function purgeAllTrips(tripStore: TripStore, onProgress?: ProgressListener): Promise<void> {
  return tripStore.applyChanges(
    (records) => ({
      writes: [],
      purgedIds: [...records.keys(), ...tripStore.getState().unreadableRecords.keys()],
    }),
    onProgress,
  );
}

async function removeRemainingKeys(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !RETAINED_KEYS.includes(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Deletes every trip, setting, widget snapshot and exported file. Safe to repeat after a failure. */
export async function deleteAllData(
  { backupStore, settingsStore, tripListStore, tripStore }: AppStores,
  { files, storage, widgetPublisher }: AppServices,
  onProgress?: ProgressListener,
): Promise<void> {
  await purgeAllTrips(tripStore, onProgress);
  await removeRemainingKeys(storage);
  await Promise.all([backupStore.loadDocument(), settingsStore.loadDocument()]);
  tripListStore.setState(tripListStore.getInitialState());
  await Promise.all([widgetPublisher.publishSnapshots([]), files.deleteExportedFiles()]);
}
