import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import type { SettingsContent } from '@/lib/settings/settings';
import { KEY_PREFIX, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createPendingMarker } from '@/lib/storage/localRecord';
import { writeDocument } from '@/lib/storage/storedDocument';
import { writeTripRecords } from '@/lib/storage/tripStorage';
import type { Trip } from '@/lib/trips/trip';
import { createSettingsStore } from '@/store/settingsStore';

import { CREATED_AT } from './createTrip';

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Replaces the contents of `storage` with those of an onboarded user with `trips` and `settings`. */
export async function seedStorage(
  storage: KeyValueStorage,
  trips: readonly Trip[],
  settings?: Partial<SettingsContent>,
): Promise<void> {
  await clearStorage(storage);
  await writeDocument(storage, ONBOARDING_DOCUMENT, { isCompleted: true });
  const records = trips.map((trip) => ({ value: trip, pending: createPendingMarker() }));
  if (records.length > 0) await writeTripRecords(storage, records);
  if (settings) {
    const settingsStore = createSettingsStore(storage, () => ({ ownerId: null, now: CREATED_AT }));
    await settingsStore.updateSettings(settings);
  }
}
