import { chunk } from 'es-toolkit';

import { runStorageOperation } from '@/lib/errors/storageError';
import type { UnreadableReason } from '@/lib/formats/migrations';

import { KEY_PREFIX, type KeyValueStorage } from './keyValueStorage';
import { parseStoredValue, serializeStoredValue } from './storedValue';
import { TRIP_RECORD_FORMAT, type TripRecord } from './tripRecords';

export const TRIP_KEY_PREFIX = `${KEY_PREFIX}trip:`;

/** AsyncStorage's `multiGet` takes time that is quadratic in the number of keys. */
const READ_BATCH_SIZE = 100;

export interface StoredTrips {
  records: Map<string, TripRecord>;
  /** By trip id, the records that failed to parse. They stay in storage unchanged. */
  unreadableRecords: Map<string, UnreadableReason>;
}

export function getTripKey(id: string): string {
  return TRIP_KEY_PREFIX + id;
}

export async function readTripRecords(storage: KeyValueStorage): Promise<StoredTrips> {
  const allKeys = await runStorageOperation(() => storage.getAllKeys());
  const keys = allKeys.filter((key) => key.startsWith(TRIP_KEY_PREFIX));
  const storedTrips: StoredTrips = { records: new Map(), unreadableRecords: new Map() };
  // The batches are read one after another, because AsyncStorage merges concurrent calls.
  for (const batchKeys of chunk(keys, READ_BATCH_SIZE)) {
    for (const [key, text] of await runStorageOperation(() => storage.multiGet(batchKeys))) {
      const id = key.slice(TRIP_KEY_PREFIX.length);
      const result = parseStoredValue(text ?? '', TRIP_RECORD_FORMAT);
      if (!result.success) storedTrips.unreadableRecords.set(id, result.reason);
      else if (result.data.value.id !== id) storedTrips.unreadableRecords.set(id, 'corrupt');
      else storedTrips.records.set(id, result.data);
    }
  }
  return storedTrips;
}

/** `records` must not be empty: AsyncStorage rejects an empty batch. */
export function writeTripRecords(
  storage: KeyValueStorage,
  records: readonly TripRecord[],
): Promise<void> {
  const entries = records.map((record): [string, string] => [
    getTripKey(record.value.id),
    serializeStoredValue(record),
  ]);
  return runStorageOperation(() => storage.multiSet(entries));
}

export function removeTripRecords(storage: KeyValueStorage, ids: readonly string[]): Promise<void> {
  return runStorageOperation(() => storage.multiRemove(ids.map(getTripKey)));
}
