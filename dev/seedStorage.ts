import { ONBOARDING_DOCUMENT } from '@/lib/settings/onboardingDocument';
import { KEY_PREFIX, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createPendingMarker } from '@/lib/storage/localRecord';
import { writeDocument } from '@/lib/storage/storedDocument';
import { writeTripRecords } from '@/lib/storage/tripStorage';
import type { Trip } from '@/lib/trips/trip';

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Replaces the contents of `storage` with those of an onboarded user who has `trips`. */
export async function seedStorage(storage: KeyValueStorage, trips: readonly Trip[]): Promise<void> {
  await clearStorage(storage);
  await writeDocument(storage, ONBOARDING_DOCUMENT, { isCompleted: true });
  const records = trips.map((trip) => ({ value: trip, pending: createPendingMarker() }));
  if (records.length > 0) await writeTripRecords(storage, records);
}
