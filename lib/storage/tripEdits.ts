import { intersection, isEqual } from 'es-toolkit';

import type { Trip, TripContent } from '@/lib/trips/trip';
import { TRIP_FIELD_GROUPS, type TripFieldGroup } from '@/lib/trips/tripFields';
import { tripInputSchema } from '@/lib/trips/tripInput';

import { TRIP_GROUPING } from './fieldGroups';
import {
  createPendingRecord,
  getNextMarker,
  getNextUpdatedAt,
  type EditContext,
  type PendingMarker,
} from './localRecord';
import { addConflicts, createConflicts, hashGroupValue, type TripConflict } from './tripConflicts';
import { findTrip, type TripChanges, type TripRecord, type TripRecords } from './tripRecords';

const NO_CHANGES: TripChanges = { writes: [], purgedIds: [] };

/** Bounds the marker of a trip that never syncs. */
const MAX_REPLACED_VALUE_COUNT = 30;

/** The server can hold a replaced value, because the response to its upload can be lost. */
function addReplacedValues(
  marker: PendingMarker,
  replacedTrip: Trip,
  groups: readonly TripFieldGroup[],
): PendingMarker {
  const hashes = [
    ...(marker.replacedValueHashes ?? []),
    ...groups.map((group) => hashGroupValue(replacedTrip, group)),
  ];
  return { ...marker, replacedValueHashes: hashes.slice(-MAX_REPLACED_VALUE_COUNT) };
}

/** Returns the record that saves the valid `content` as trip `id`, which restores a deleted trip. */
export function createEditedRecord(
  records: TripRecords,
  id: string,
  content: TripContent,
  { ownerId, now }: EditContext,
): TripRecord<Trip> {
  const previous = records.get(id);
  const previousTrip = findTrip(records, id);
  const editedGroups = previousTrip
    ? TRIP_GROUPING.listDifferentGroups(previousTrip, content)
    : TRIP_FIELD_GROUPS;
  const fields = {
    ...content,
    id,
    ownerId: previous?.value.ownerId ?? ownerId,
    createdAt: previousTrip?.createdAt ?? now,
    deletedAt: null,
  };
  const record = createPendingRecord(fields, editedGroups, previous, now);
  if (!previousTrip) return record;

  const pending = addReplacedValues(getNextMarker(previous), previousTrip, editedGroups);
  return addConflicts({ ...record, pending }, previous?.conflicts ?? []);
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

/**
 * Saves the field groups in which `content` differs from `initialContent`. A concurrent change to
 * another group survives, and one to the same group is kept as a conflict.
 */
export function planUpdate(
  records: TripRecords,
  id: string,
  { initialContent, content }: Record<'initialContent' | 'content', TripContent>,
  context: EditContext,
): TripChanges {
  const editedGroups = TRIP_GROUPING.listDifferentGroups(initialContent, content);
  if (editedGroups.length === 0) return NO_CHANGES;

  const currentContent = findTrip(records, id) ?? initialContent;
  const concurrentGroups = TRIP_GROUPING.listDifferentGroups(initialContent, currentContent);
  const conflicts = createConflicts(currentContent, intersection(editedGroups, concurrentGroups));
  const mergedContent = TRIP_GROUPING.copyGroups(currentContent, content, editedGroups);
  const record = createEditedRecord(records, id, tripInputSchema.parse(mergedContent), context);
  return { writes: [addConflicts(record, conflicts)], purgedIds: [] };
}

export interface ConflictResolution {
  conflict: TripConflict;
  /** Saved as an ordinary edit. Null keeps the trip's current values. */
  fields: Partial<TripContent> | null;
}

export function planConflictResolution(
  records: TripRecords,
  id: string,
  { conflict, fields }: ConflictResolution,
  context: EditContext,
): TripChanges {
  const trip = findTrip(records, id);
  const record =
    trip && fields
      ? createEditedRecord(records, id, tripInputSchema.parse({ ...trip, ...fields }), context)
      : records.get(id);
  if (!record?.conflicts) return NO_CHANGES;

  const conflicts = record.conflicts.filter((candidate) => !isEqual(candidate, conflict));
  return { writes: [{ ...record, conflicts }], purgedIds: [] };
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
    if (ownerId === null) {
      purgedIds.push(id);
    } else {
      const value = { id, ownerId, updatedAt: getNextUpdatedAt(previous, now), deletedAt: now };
      writes.push({ value, pending: getNextMarker(previous) });
    }
  }
  return { writes, purgedIds };
}
