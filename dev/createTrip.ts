import { createGroupTimestamps } from '@/lib/storage/fieldGroups';
import type { Trip } from '@/lib/trips/trip';
import { TRIP_FIELD_GROUPS } from '@/lib/trips/tripFields';
import { createEmptyTripContent } from '@/lib/trips/tripInput';

export const CREATED_AT = Date.parse('2026-01-01');

/** Returns a valid trip whose id is determined by `sequenceNumber`. */
export function createTrip(sequenceNumber: number, fields: Partial<Trip>): Trip {
  return {
    ...createEmptyTripContent(fields.startDate ?? '2027-04-02', sequenceNumber),
    id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`,
    ownerId: null,
    title: `Trip ${sequenceNumber}`,
    countryCode: 'JP',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    fieldUpdatedAt: createGroupTimestamps(TRIP_FIELD_GROUPS, fields.updatedAt ?? CREATED_AT),
    deletedAt: null,
    ...fields,
  };
}
