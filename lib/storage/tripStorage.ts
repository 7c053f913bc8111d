import { KEY_PREFIX, type KeyValueStorage } from './keyValueStorage';
import { parseStoredValue, serializeStoredValue, type UnreadableReason } from './storedValue';
import { tripRecordSchema, type TripRecord } from './tripRecords';

export const TRIP_KEY_PREFIX = `${KEY_PREFIX}trip:`;

export interface StoredTrips {
  records: Map<string, TripRecord>;
  /** By trip id, the records that failed to parse. They stay in storage unchanged. */
  unreadableRecords: Map<string, UnreadableReason>;
}

export function getTripKey(id: string): string {
  return TRIP_KEY_PREFIX + id;
}

export async function readTripRecords(storage: KeyValueStorage): Promise<StoredTrips> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(TRIP_KEY_PREFIX));
  const storedTrips: StoredTrips = { records: new Map(), unreadableRecords: new Map() };
  for (const [key, text] of await storage.multiGet(keys)) {
    const id = key.slice(TRIP_KEY_PREFIX.length);
    const result = parseStoredValue(text ?? '', tripRecordSchema);
    if (!result.success) storedTrips.unreadableRecords.set(id, result.reason);
    else if (result.data.value.id !== id) storedTrips.unreadableRecords.set(id, 'corrupt');
    else storedTrips.records.set(id, result.data);
  }
  return storedTrips;
}

/** `records` must not be empty: AsyncStorage rejects an empty batch. */
export function writeTripRecords(
  storage: KeyValueStorage,
  records: readonly TripRecord[],
): Promise<void> {
  return storage.multiSet(
    records.map((record) => [getTripKey(record.value.id), serializeStoredValue(record)]),
  );
}

export function removeTripRecords(storage: KeyValueStorage, ids: readonly string[]): Promise<void> {
  return storage.multiRemove(ids.map(getTripKey));
}
