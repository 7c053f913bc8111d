import { z } from 'zod';

import type { RecordFormat } from '@/lib/formats/migrations';
import { tombstoneSchema, tripSchema, type Tombstone, type Trip } from '@/lib/trips/trip';

import { pendingMarkerSchema, type LocalRecord } from './localRecord';
import { tripConflictSchema, type TripConflict } from './tripConflicts';

export interface TripRecord<Value = Trip | Tombstone> extends LocalRecord<Value> {
  conflicts?: TripConflict[];
}

/** Trip records by trip id. */
export type TripRecords = ReadonlyMap<string, TripRecord>;

export interface TripChanges {
  writes: readonly TripRecord[];
  purgedIds: readonly string[];
}

export const tripValueSchema = z.union([tripSchema, tombstoneSchema]);

export const TRIP_RECORD_FORMAT: RecordFormat<TripRecord> = {
  kind: 'tripRecord',
  // Compiled, because validating every record is the largest cost of a launch.
  schema: z.compile(
    z.object({
      value: tripValueSchema,
      pending: pendingMarkerSchema.nullable(),
      conflicts: z.array(tripConflictSchema).optional(),
    }),
  ),
};

export function listTrips(records: TripRecords): Trip[] {
  const trips: Trip[] = [];
  for (const { value } of records.values()) {
    if (value.deletedAt === null) trips.push(value);
  }
  return trips;
}

/** Returns undefined if trip `id` is missing or deleted. */
export function findTrip(records: TripRecords, id: string): Trip | undefined {
  const value = records.get(id)?.value;
  return value?.deletedAt === null ? value : undefined;
}
