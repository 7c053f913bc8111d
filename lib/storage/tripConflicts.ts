import { isEqual, pick, union, uniqWith } from 'es-toolkit';
import { z } from 'zod';

import { hashText } from '@/lib/text/hashText';
import { tripContentSchema, type Trip, type TripContent } from '@/lib/trips/trip';
import { listGroupFields, TRIP_FIELD_GROUPS, type TripFieldGroup } from '@/lib/trips/tripFields';

import type { GroupTimestamps } from './fieldGroups';

export const tripConflictSchema = z.object({
  group: z.enum(TRIP_FIELD_GROUPS),
  fields: z.object(tripContentSchema.shape).partial(),
});

/** The values of one field group that a concurrent edit replaced. It never leaves the device. */
export type TripConflict = z.infer<typeof tripConflictSchema>;

const APPEARANCE_GROUPS: readonly TripFieldGroup[] = ['emoji', 'color'];

function createConflict(content: TripContent, group: TripFieldGroup): TripConflict {
  return { group, fields: pick(content, listGroupFields([group])) };
}

export function createConflicts(
  replacedContent: TripContent,
  groups: readonly TripFieldGroup[],
): TripConflict[] {
  return groups
    .filter((group) => !APPEARANCE_GROUPS.includes(group))
    .map((group) => createConflict(replacedContent, group));
}

export function hashGroupValue(content: TripContent, group: TripFieldGroup): number {
  return hashText(JSON.stringify(createConflict(content, group)));
}

/** Returns the `groups` whose value dates neither from `createdAt` nor from `baseTimestamps`. */
export function listEditedGroups(
  { createdAt, fieldUpdatedAt }: Pick<Trip, 'createdAt' | 'fieldUpdatedAt'>,
  groups: readonly TripFieldGroup[],
  baseTimestamps: GroupTimestamps,
): TripFieldGroup[] {
  return groups.filter((group) => {
    const timestamp = fieldUpdatedAt[group] ?? createdAt;
    return timestamp !== createdAt && timestamp !== baseTimestamps[group];
  });
}

/** Adds `newConflicts` to `record`, dropping duplicates and any that equal the current value. */
export function addConflicts<Target extends { value: TripContent; conflicts?: TripConflict[] }>(
  record: Target,
  newConflicts: readonly TripConflict[],
): Target {
  if (!record.conflicts && newConflicts.length === 0) return record;
  const conflicts = uniqWith([...(record.conflicts ?? []), ...newConflicts], isEqual).filter(
    (conflict) => !isEqual(conflict, createConflict(record.value, conflict.group)),
  );
  return { ...record, conflicts };
}

/** Returns both versions of the notes or highlights joined, or null if that is no valid value. */
export function combineConflict(
  trip: TripContent,
  { fields }: TripConflict,
): Partial<TripContent> | null {
  function validateFields(combinedFields: Partial<TripContent>): Partial<TripContent> | null {
    return tripContentSchema.safeParse({ ...trip, ...combinedFields }).success
      ? combinedFields
      : null;
  }

  if (fields.notes && trip.notes)
    return validateFields({ notes: `${trip.notes}\n\n${fields.notes}` });
  if (fields.highlights?.length && trip.highlights.length > 0) {
    return validateFields({ highlights: union(trip.highlights, fields.highlights) });
  }
  return null;
}
