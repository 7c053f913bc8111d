import { pick } from 'es-toolkit';

import type { SettingsRecord } from '@/lib/settings/settingsDocument';
import { SETTINGS_GROUPING } from '@/lib/settings/settingsGroups';
import { mergeGroups, TRIP_GROUPING, type GroupTimestamps } from '@/lib/storage/fieldGroups';
import {
  createPendingRecord,
  getNextMarker,
  getNextUpdatedAt,
  type EditContext,
  type PendingMarker,
} from '@/lib/storage/localRecord';
import { addConflicts, createConflicts, listEditedGroups } from '@/lib/storage/tripConflicts';
import { createEditedRecord } from '@/lib/storage/tripEdits';
import type { TripChanges, TripRecord, TripRecords } from '@/lib/storage/tripRecords';

import type { BackupTrip } from './backupFormat';
import type { SettingsDifference, TripComparison, TripDifference } from './compareBackup';

/**
 * `merge` adds a new trip, or takes the groups that are newer in the backup. It keeps the file's
 * group timestamps, so it never beats a newer edit elsewhere. `replace` is an ordinary edit.
 */
export type RestoreChoice = 'merge' | 'replace' | 'skip';

/** By trip id or `SETTINGS_CHOICE_ID`. */
export type RestoreChoices = ReadonlyMap<string, RestoreChoice>;

export const SETTINGS_CHOICE_ID = 'settings';

export function getRestoreChoice(
  choices: RestoreChoices,
  id: string,
  difference?: TripDifference | SettingsDifference,
): RestoreChoice {
  const choice = choices.get(id) ?? 'merge';
  return choice === 'merge' && difference?.newerGroups.length === 0 ? 'skip' : choice;
}

/**
 * The marker names no server version, so the trip is merged with a live one before it is uploaded.
 * A restored value that loses that merge is no conflict, because the file still holds it.
 */
function createRestoreMarker(restoredTimestamps: GroupTimestamps): PendingMarker {
  return { serverUpdatedAt: 0, serverFieldUpdatedAt: restoredTimestamps };
}

/** `updatedAt` is the time of the restore, so the trip beats any earlier deletion. */
function createNewRecord(trip: BackupTrip, records: TripRecords, context: EditContext): TripRecord {
  const tombstone = records.get(trip.id);
  const ownerId = tombstone?.value.ownerId ?? context.ownerId;
  const updatedAt = getNextUpdatedAt(tombstone, context.now);
  return {
    value: { ...trip, ownerId, updatedAt, deletedAt: null },
    pending: createRestoreMarker(trip.fieldUpdatedAt),
  };
}

/** A replaced edit is kept as a conflict, because the backup's device may never have seen it. */
function createMergedRecord(
  { currentValue, backupValue, newerGroups }: TripDifference,
  records: TripRecords,
  { now }: EditContext,
): TripRecord {
  const previous = records.get(currentValue.id);
  const marker = getNextMarker(previous);
  const hasSynced = marker.serverUpdatedAt > 0;
  const restoredTimestamps = hasSynced ? {} : (marker.serverFieldUpdatedAt ?? {});
  const editedGroups = listEditedGroups(currentValue, newerGroups, restoredTimestamps);
  const value = {
    ...mergeGroups(TRIP_GROUPING, currentValue, backupValue, newerGroups),
    updatedAt: getNextUpdatedAt(previous, now),
  };
  const pending = hasSynced
    ? marker
    : createRestoreMarker({ ...restoredTimestamps, ...pick(value.fieldUpdatedAt, newerGroups) });
  return addConflicts({ ...previous, value, pending }, createConflicts(currentValue, editedGroups));
}

function createReplacedRecord(
  { currentValue, backupValue, differentGroups }: TripDifference,
  records: TripRecords,
  context: EditContext,
): TripRecord {
  const content = TRIP_GROUPING.copyGroups(currentValue, backupValue, differentGroups);
  return createEditedRecord(records, currentValue.id, content, context);
}

/** Never removes a trip. */
export function planRestore(
  { newTrips, differences }: TripComparison,
  choices: RestoreChoices,
  records: TripRecords,
  context: EditContext,
): TripChanges {
  const writes = newTrips
    .filter(({ id }) => getRestoreChoice(choices, id) !== 'skip')
    .map((trip) => createNewRecord(trip, records, context));
  for (const difference of differences) {
    const choice = getRestoreChoice(choices, difference.currentValue.id, difference);
    if (choice === 'merge') writes.push(createMergedRecord(difference, records, context));
    if (choice === 'replace') writes.push(createReplacedRecord(difference, records, context));
  }
  return { writes, purgedIds: [] };
}

/** Returns `record` itself if nothing is restored. */
export function restoreSettings(
  record: SettingsRecord,
  difference: SettingsDifference,
  choices: RestoreChoices,
  { ownerId, now }: EditContext,
): SettingsRecord {
  const { currentValue, backupValue, differentGroups, newerGroups } = difference;
  switch (getRestoreChoice(choices, SETTINGS_CHOICE_ID, difference)) {
    case 'skip':
      return record;
    case 'merge': {
      const settings = mergeGroups(SETTINGS_GROUPING, currentValue, backupValue, newerGroups);
      const value = { ...settings, updatedAt: getNextUpdatedAt(record, now) };
      return { value, pending: getNextMarker(record), ownerId };
    }
    case 'replace': {
      const settings = SETTINGS_GROUPING.copyGroups(currentValue, backupValue, differentGroups);
      return { ...createPendingRecord(settings, differentGroups, record, now), ownerId };
    }
  }
}
