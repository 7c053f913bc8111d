import { createPendingMarker, markPending } from '@/lib/storage/localRecord';
import {
  listTrips,
  type TripChanges,
  type TripRecord,
  type TripRecords,
} from '@/lib/storage/tripRecords';
import type { Trip } from '@/lib/trips/trip';

function planOwnerChange(trips: readonly Trip[], ownerId: string | null): TripChanges {
  return {
    writes: trips.map((trip) => ({ value: { ...trip, ownerId }, pending: createPendingMarker() })),
    purgedIds: [],
  };
}

/** Queues the trips that have no owner for account `uid`. Their `updatedAt` does not change. */
export function planOwnerAssignment(records: TripRecords, uid: string): TripChanges {
  const unownedTrips = listTrips(records).filter(({ ownerId }) => ownerId === null);
  return planOwnerChange(unownedTrips, uid);
}

/** Marks every record as pending. Owners and `updatedAt` do not change. */
export function planFullUpload(records: TripRecords): TripChanges {
  return { writes: [...records.values()].map(markPending), purgedIds: [] };
}

/** Removes the owner of every trip, and purges the tombstones. */
export function planOwnerRemoval(records: TripRecords): TripChanges {
  const { writes } = planOwnerChange(listTrips(records), null);
  const { purgedIds } = planPurge(records, ({ value }) => value.deletedAt !== null);
  return { writes, purgedIds };
}

/** Removes the records that match `predicate` from the device only, leaving no tombstone. */
export function planPurge(
  records: TripRecords,
  predicate: (record: TripRecord) => boolean,
): TripChanges {
  const purgedIds = [...records.values()].filter(predicate).map(({ value }) => value.id);
  return { writes: [], purgedIds };
}

export function hasOtherOwner({ value }: TripRecord, uid: string): boolean {
  return value.ownerId !== null && value.ownerId !== uid;
}

/** Returns the upload queue of account `uid`, which never holds another account's record. */
export function listPendingRecords(records: TripRecords, uid: string): TripRecord[] {
  return [...records.values()].filter(({ value, pending }) => pending && value.ownerId === uid);
}
