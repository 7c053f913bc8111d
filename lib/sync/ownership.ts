import type { SettingsRecord } from '@/lib/settings/settingsDocument';
import { hasTravelHistory } from '@/lib/settings/settingsGroups';
import { createPendingMarker, getNextMarker } from '@/lib/storage/localRecord';
import {
  listTrips,
  type TripChanges,
  type TripRecord,
  type TripRecords,
} from '@/lib/storage/tripRecords';
import type { Trip } from '@/lib/trips/trip';

/** Preferences alone are not private, so settings without travel history belong to no account. */
function getHistoryOwnerId({ value, ownerId }: SettingsRecord): string | null {
  return hasTravelHistory(value) ? ownerId : null;
}

/** Returns the account whose trips or travel history the device holds, or null. */
export function findLocalOwnerId(records: TripRecords, settings: SettingsRecord): string | null {
  for (const { value } of records.values()) {
    if (value.ownerId !== null) return value.ownerId;
  }
  return getHistoryOwnerId(settings);
}

function listUnownedTrips(records: TripRecords): Trip[] {
  return listTrips(records).filter(({ ownerId }) => ownerId === null);
}

/** The data with no owner, which a sign-in uploads. */
export interface UnownedCounts {
  tripCount: number;
  countryCount: number;
  limitCount: number;
}

export function countUnownedData(
  records: TripRecords,
  { value, ownerId }: SettingsRecord,
): UnownedCounts {
  const countEntries = (entries: object): number =>
    ownerId === null ? Object.keys(entries).length : 0;
  return {
    tripCount: listUnownedTrips(records).length,
    countryCount: countEntries(value.visitedCountries),
    limitCount: countEntries(value.stayLimits),
  };
}

function changeOwner(records: TripRecords, trip: Trip, ownerId: string | null): TripRecord {
  const record = records.get(trip.id);
  return { ...record, value: { ...trip, ownerId }, pending: getNextMarker(record) };
}

/** Queues the trips that have no owner for account `uid`. Their timestamps do not change. */
export function planOwnerAssignment(records: TripRecords, uid: string): TripChanges {
  const writes = listUnownedTrips(records).map((trip) => changeOwner(records, trip, uid));
  return { writes, purgedIds: [] };
}

/** Removes the owner of every trip, and purges the tombstones. */
export function planOwnerRemoval(records: TripRecords): TripChanges {
  const tombstones = [...records.values()].filter(({ value }) => value.deletedAt !== null);
  return {
    writes: listTrips(records).map((trip) => changeOwner(records, trip, null)),
    purgedIds: tombstones.map(({ value }) => value.id),
  };
}

/** Resets a pending marker, which can name a version in another account. */
export function assignSettingsOwner(record: SettingsRecord, uid: string): SettingsRecord {
  if (record.ownerId === uid) return record;
  return { value: record.value, pending: record.pending && createPendingMarker(), ownerId: uid };
}

export function removeSettingsOwner({ value }: SettingsRecord): SettingsRecord {
  return { value, pending: value.updatedAt > 0 ? createPendingMarker() : null, ownerId: null };
}
