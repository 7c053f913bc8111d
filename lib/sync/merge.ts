import { isEqual, partition } from 'es-toolkit';

import type { Settings } from '@/lib/settings/settings';
import type { SettingsRecord } from '@/lib/settings/settingsDocument';
import { CLEARED_AT_KEY, SETTINGS_GROUPING } from '@/lib/settings/settingsGroups';
import {
  createGroupTimestamps,
  getGroupTimestamp,
  listNewerGroups,
  mergeGroups,
  TRIP_GROUPING,
  type FieldGrouping,
} from '@/lib/storage/fieldGroups';
import {
  createPendingMarker,
  type LocalRecord,
  type PendingMarker,
  type Versioned,
} from '@/lib/storage/localRecord';
import {
  addConflicts,
  createConflicts,
  hashGroupValue,
  listEditedGroups,
  type TripConflict,
} from '@/lib/storage/tripConflicts';
import type { TripChanges, TripRecord, TripRecords } from '@/lib/storage/tripRecords';
import type { Tombstone, Trip } from '@/lib/trips/trip';
import { TRIP_FIELD_GROUPS, type TripFieldGroup } from '@/lib/trips/tripFields';

/** Applies `localGroups` of `localValue` to `serverValue`. The result is pending if there are any. */
function rebaseGroups<Content, Value extends Content & Required<Versioned>>(
  grouping: FieldGrouping<Content>,
  localValue: Value,
  localGroups: readonly string[],
  serverValue: Value,
): LocalRecord<Value> {
  if (localGroups.length === 0) return { value: serverValue, pending: null };
  return {
    value: {
      ...mergeGroups(grouping, serverValue, localValue, localGroups),
      updatedAt: Math.max(localValue.updatedAt, serverValue.updatedAt + 1),
    },
    pending: createPendingMarker(serverValue),
  };
}

/** Returns the edits that lose the merge, apart from those that the user has seen and replaced. */
function listConflicts(
  localTrip: Trip,
  localGroups: readonly string[],
  serverTrip: Trip,
  { serverUpdatedAt, serverFieldUpdatedAt, replacedValueHashes = [] }: PendingMarker,
): TripConflict[] {
  if (serverTrip.updatedAt === serverUpdatedAt) return [];
  const baseTimestamps =
    serverFieldUpdatedAt ?? createGroupTimestamps(TRIP_FIELD_GROUPS, serverUpdatedAt);

  /** Uses the `createdAt` of `winningTrip`, because saving a deleted trip creates it again. */
  function listLostEdits(
    losingTrip: Trip,
    winningTrip: Trip,
    groups: TripFieldGroup[],
  ): TripConflict[] {
    const timestamps = { ...losingTrip, createdAt: winningTrip.createdAt };
    return createConflicts(losingTrip, listEditedGroups(timestamps, groups, baseTimestamps));
  }

  const [serverLostGroups, localLostGroups] = partition(
    TRIP_GROUPING.listDifferentGroups(localTrip, serverTrip),
    (group) => localGroups.includes(group),
  );
  const unseenGroups = serverLostGroups.filter(
    (group) => !replacedValueHashes.includes(hashGroupValue(serverTrip, group)),
  );
  return [
    ...listLostEdits(serverTrip, localTrip, unseenGroups),
    ...listLostEdits(localTrip, serverTrip, localLostGroups),
  ];
}

/**
 * A pending record takes each field group from the side with the later timestamp, and from the
 * server on a tie. Against a tombstone, `updatedAt` decides for the whole record.
 */
export function mergeTripRecord(
  local: TripRecord | undefined,
  serverValue: Trip | Tombstone,
): TripRecord {
  if (!local?.pending) {
    return serverValue.deletedAt === null
      ? addConflicts({ value: serverValue, pending: null }, local?.conflicts ?? [])
      : { value: serverValue, pending: null };
  }

  const { value, pending } = local;
  if (value.deletedAt !== null || serverValue.deletedAt !== null) {
    return acknowledgeVersion(local, serverValue);
  }
  const localGroups = listNewerGroups(value.fieldUpdatedAt, serverValue.fieldUpdatedAt);
  return addConflicts(
    { ...local, ...rebaseGroups(TRIP_GROUPING, value, localGroups, serverValue) },
    listConflicts(value, localGroups, serverValue, pending),
  );
}

/**
 * Delete all data acts as a tombstone for the settings: only the unsynced groups of a record that
 * was edited after it survive. It does not apply to settings that the account has never held.
 */
function listLocalSettingsGroups(
  { value, pending }: SettingsRecord,
  serverValue: Settings,
): string[] {
  if (!pending) return [];
  const newerGroups = listNewerGroups(value.fieldUpdatedAt, serverValue.fieldUpdatedAt).filter(
    (group) => group !== CLEARED_AT_KEY,
  );
  if (pending.serverUpdatedAt === 0) return newerGroups;

  const baseTimestamps = pending.serverFieldUpdatedAt ?? {};
  const clearedAt = getGroupTimestamp(serverValue.fieldUpdatedAt, CLEARED_AT_KEY);
  if (clearedAt <= getGroupTimestamp(baseTimestamps, CLEARED_AT_KEY)) return newerGroups;
  if (value.updatedAt <= clearedAt) return [];

  const unsyncedGroups = listNewerGroups(value.fieldUpdatedAt, baseTimestamps);
  return newerGroups.filter((group) => unsyncedGroups.includes(group));
}

/** Merges as `mergeTripRecord` does, but keeps no conflicts. Returns `local` if nothing changes. */
export function mergeSettingsRecord(local: SettingsRecord, serverValue: Settings): SettingsRecord {
  const localGroups = listLocalSettingsGroups(local, serverValue);
  const merged = {
    ...local,
    ...rebaseGroups(SETTINGS_GROUPING, local.value, localGroups, serverValue),
  };
  return isEqual(local, merged) ? local : merged;
}

/** Records that the server holds `serverValue`. `local` stays pending only if it is newer. */
export function acknowledgeVersion<Local extends LocalRecord<Versioned>>(
  local: Local,
  serverValue: Local['value'],
): Local {
  return local.value.updatedAt > serverValue.updatedAt
    ? { ...local, pending: createPendingMarker(serverValue) }
    : { ...local, value: serverValue, pending: null };
}

/** Stores the `mergedRecords` that differ from `records`, and purges the synced tombstones. */
export function planMergedRecords(
  records: TripRecords,
  mergedRecords: readonly TripRecord[],
): TripChanges {
  const [syncedTombstones, keptRecords] = partition(
    mergedRecords,
    ({ value, pending }) => value.deletedAt !== null && !pending,
  );
  return {
    writes: keptRecords.filter((record) => !isEqual(record, records.get(record.value.id))),
    purgedIds: syncedTombstones.map(({ value }) => value.id),
  };
}
