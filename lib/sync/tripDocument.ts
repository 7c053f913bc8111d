import { tripValueSchema } from '@/lib/storage/tripRecords';
import { replaceLoneSurrogates } from '@/lib/text/unicode';
import type { Tombstone, Trip } from '@/lib/trips/trip';

import type { RemoteDocument } from './cloudService';

/** Returns the server fields of `value`, apart from `syncedAt`. */
export function serializeTripDocument(value: Trip | Tombstone): object {
  if (value.deletedAt !== null) return { updatedAt: value.updatedAt, deletedAt: value.deletedAt };
  return {
    ...value,
    title: replaceLoneSurrogates(value.title),
    location: replaceLoneSurrogates(value.location),
    notes: replaceLoneSurrogates(value.notes),
    highlights: value.highlights.map(replaceLoneSurrogates),
  };
}

/** Returns null if `fields` is neither a valid trip nor a tombstone. */
export function parseTripDocument(
  { id, fields }: RemoteDocument,
  ownerId: string,
): Trip | Tombstone | null {
  return tripValueSchema.safeParse({ ...fields, id, ownerId }).data ?? null;
}
