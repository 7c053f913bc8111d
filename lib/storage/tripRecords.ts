import { z } from 'zod';

import {
  tombstoneSchema,
  tripSchema,
  type Tombstone,
  type Trip,
  type TripContent,
} from '@/lib/trips/trip';
import { tripInputSchema } from '@/lib/trips/tripInput';

import {
  createLocalRecordSchema,
  createPendingRecord,
  type EditContext,
  type LocalRecord,
} from './localRecord';

export type TripRecord = LocalRecord<Trip | Tombstone>;

/** Trip records by trip id. */
export type TripRecords = ReadonlyMap<string, TripRecord>;

export interface TripChanges {
  writes: readonly TripRecord[];
  purgedIds: readonly string[];
}

export const tripValueSchema = z.union([tripSchema, tombstoneSchema]);
/** Compiled, because validating every record is the largest cost of a launch. */
export const tripRecordSchema = z.compile(createLocalRecordSchema(tripValueSchema));

export function listTrips(records: TripRecords): Trip[] {
  const trips: Trip[] = [];
  for (const { value } of records.values()) {
    if (value.deletedAt === null) trips.push(value);
  }
  return trips;
}

/** Returns the record that saves `content` as trip `id`. Saving over a tombstone restores the trip. */
export function createEditedRecord(
  records: TripRecords,
  id: string,
  content: TripContent,
  { ownerId, now }: EditContext,
): TripRecord {
  const previous = records.get(id);
  const trip = {
    ...content,
    id,
    ownerId: previous?.value.ownerId ?? ownerId,
    createdAt: previous?.value.deletedAt === null ? previous.value.createdAt : now,
    deletedAt: null,
  };
  return createPendingRecord(trip, previous, now);
}

/** Normalises `content` and saves it as trip `id`. Throws if `content` is invalid. */
export function planSave(
  records: TripRecords,
  id: string,
  content: TripContent,
  context: EditContext,
): TripChanges {
  const record = createEditedRecord(records, id, tripInputSchema.parse(content), context);
  return { writes: [record], purgedIds: [] };
}

/** An account's trip becomes a tombstone, so that the deletion syncs. Any other trip is purged. */
export function planDeletion(
  records: TripRecords,
  ids: readonly string[],
  { now }: EditContext,
): TripChanges {
  const writes: TripRecord[] = [];
  const purgedIds: string[] = [];
  for (const id of ids) {
    const previous = records.get(id);
    const ownerId = previous?.value.ownerId ?? null;
    if (ownerId === null) purgedIds.push(id);
    else writes.push(createPendingRecord({ id, ownerId, deletedAt: now }, previous, now));
  }
  return { writes, purgedIds };
}

/** Writes a tombstone of the current account for each valid id, with or without a local record. */
export function planTombstones(
  records: TripRecords,
  ids: readonly string[],
  { ownerId, now }: EditContext,
): TripChanges {
  const writes = ids
    .filter((id) => tombstoneSchema.shape.id.safeParse(id).success)
    .map((id) => createPendingRecord({ id, ownerId, deletedAt: now }, records.get(id), now));
  return { writes, purgedIds: [] };
}
