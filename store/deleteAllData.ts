import { union } from 'es-toolkit';

import type { ProgressListener } from '@/lib/batches';
import type { AppServices } from '@/lib/services';
import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { SETTINGS_DOCUMENT } from '@/lib/settings/settingsDocument';
import { KEY_PREFIX, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { planTombstones } from '@/lib/storage/tripRecords';
import { TRIP_KEY_PREFIX } from '@/lib/storage/tripStorage';
import { SESSION_DOCUMENT } from '@/lib/sync/sessionDocument';

import type { AppStores } from './appStores';

/** The keys that hold no data of the user's. */
const SIGNED_OUT_RETAINED_PREFIXES = [KEY_PREFIX + ONBOARDING_DOCUMENT.name];

/** Adds the keys that carry the deletion to the account. */
const SIGNED_IN_RETAINED_PREFIXES = [
  ...SIGNED_OUT_RETAINED_PREFIXES,
  KEY_PREFIX + SESSION_DOCUMENT.name,
  KEY_PREFIX + SETTINGS_DOCUMENT.name,
  TRIP_KEY_PREFIX,
];

function purgeAllTrips({ tripStore }: AppStores, onProgress?: ProgressListener): Promise<void> {
  return tripStore.applyChanges(
    (records) => ({
      writes: [],
      purgedIds: [...records.keys(), ...tripStore.getState().unreadableRecords.keys()],
    }),
    onProgress,
  );
}

/** Queues the default settings, and a tombstone for every trip, readable or not. */
async function deleteAccountData(
  { sessionStore, settingsStore, syncStore, tripStore }: AppStores,
  onProgress?: ProgressListener,
): Promise<void> {
  await syncStore.queueRemoteDeletion();
  const unreadableIds = [
    ...tripStore.getState().unreadableRecords.keys(),
    ...sessionStore.getState().skippedIds,
  ];
  // The store never overwrites a record of a newer format, so it is purged first.
  await tripStore.applyChanges(() => ({ writes: [], purgedIds: unreadableIds }));
  await tripStore.applyChanges(
    (records, context) =>
      planTombstones(records, union([...records.keys()], unreadableIds), context),
    onProgress,
  );
  await settingsStore.updateSettings(DEFAULT_SETTINGS);
}

async function removeRemainingKeys(
  storage: KeyValueStorage,
  retainedPrefixes: string[],
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(KEY_PREFIX) && !retainedPrefixes.some((prefix) => key.startsWith(prefix)),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * Deletes every trip, setting, widget snapshot and exported file. While signed in, the deletion
 * syncs to every device. Safe to repeat after a failure.
 */
export async function deleteAllData(
  stores: AppStores,
  { files, storage, widgetPublisher }: AppServices,
  onProgress?: ProgressListener,
): Promise<void> {
  const { backupStore, sessionStore, settingsStore, tripListStore } = stores;
  if (sessionStore.getState().account) {
    await deleteAccountData(stores, onProgress);
    await removeRemainingKeys(storage, SIGNED_IN_RETAINED_PREFIXES);
  } else {
    await purgeAllTrips(stores, onProgress);
    await removeRemainingKeys(storage, SIGNED_OUT_RETAINED_PREFIXES);
  }
  await Promise.all([backupStore.loadDocument(), settingsStore.loadDocument()]);
  tripListStore.setState(tripListStore.getInitialState());
  await Promise.all([widgetPublisher.publishSnapshots([]), files.deleteExportedFiles()]);
}
