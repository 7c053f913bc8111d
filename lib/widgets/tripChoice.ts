import { z } from 'zod';

import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { runStorageOperation } from '@/lib/errors/storageError';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import {
  readDocument,
  removeDocument,
  writeDocument,
  type StoredDocument,
} from '@/lib/storage/storedDocument';
import { parseStoredValue } from '@/lib/storage/storedValue';
import { TRIP_RECORD_FORMAT } from '@/lib/storage/tripRecords';
import { getTripKey } from '@/lib/storage/tripStorage';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';

import { createWidgetSnapshot, type WidgetSnapshot } from './widgetSnapshot';

/** Android assigns `widgetId`, which means nothing on another device, so a choice never syncs. */
function getChoiceDocument(widgetId: number): StoredDocument<{ tripId: string | null }> {
  return {
    name: `widgetTrip:${widgetId}`,
    schema: z.object({ tripId: z.guid() }),
    defaultValue: { tripId: null },
  };
}

/** Returns the id of the trip chosen for widget `widgetId`, or null if it is automatic. */
export async function readTripChoice(
  storage: KeyValueStorage,
  widgetId: number,
): Promise<string | null> {
  return (await readDocument(storage, getChoiceDocument(widgetId))).value.tripId;
}

/** A null `tripId` removes the storage key. */
export function writeTripChoice(
  storage: KeyValueStorage,
  widgetId: number,
  tripId: string | null,
): Promise<void> {
  const document = getChoiceDocument(widgetId);
  return tripId === null
    ? removeDocument(storage, document)
    : writeDocument(storage, document, { tripId });
}

async function readTrip(storage: KeyValueStorage, tripId: string): Promise<Trip | undefined> {
  const text = await runStorageOperation(() => storage.getItem(getTripKey(tripId)));
  const result = parseStoredValue(text ?? '', TRIP_RECORD_FORMAT);
  return result.success && result.data.value.deletedAt === null ? result.data.value : undefined;
}

/**
 * Returns the snapshot of the trip chosen for widget `widgetId`, unless it has ended or is deleted.
 * It reads the trip's own record, because the published snapshots omit a distant trip.
 */
export async function readChosenSnapshot(
  storage: KeyValueStorage,
  widgetId: number,
  now: Date,
): Promise<WidgetSnapshot | undefined> {
  const tripId = await readTripChoice(storage, widgetId);
  if (tripId === null) return undefined;

  const trip = await readTrip(storage, tripId);
  const today = getDeviceTimeZone().getDate(now);
  if (!trip || getTripStatus(trip, today) === 'completed') return undefined;
  return createWidgetSnapshot(trip, { pinnedTripId: tripId, today, writtenAt: now.getTime() });
}
