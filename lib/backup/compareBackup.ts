import { mapValues } from 'es-toolkit';

import type { UnreadableReason } from '@/lib/formats/migrations';
import type { Settings } from '@/lib/settings/settings';
import { SETTINGS_GROUPING } from '@/lib/settings/settingsGroups';
import { listNewerGroups, TRIP_GROUPING, type FieldGrouping } from '@/lib/storage/fieldGroups';
import type { EditContext, Versioned } from '@/lib/storage/localRecord';
import { findTrip, type TripRecords } from '@/lib/storage/tripRecords';
import type { Trip } from '@/lib/trips/trip';
import type { TripFieldGroup } from '@/lib/trips/tripFields';

import type { Backup, BackupTrip } from './backupFormat';

/** Older than any edit, but newer than a group that was never set. */
const OLDEST_TIMESTAMP = 1;

interface Difference<Current, Saved, Group extends string = string> {
  currentValue: Current;
  backupValue: Saved;
  differentGroups: Group[];
  /** The `differentGroups` that were edited later in the backup. */
  newerGroups: Group[];
}

export type TripDifference = Difference<Trip, BackupTrip, TripFieldGroup>;
export type SettingsDifference = Difference<Settings, Settings>;

export interface TripComparison {
  newTrips: BackupTrip[];
  differences: TripDifference[];
  identicalTrips: BackupTrip[];
  /** The device or the account holds these in a format that this app version cannot read. */
  readOnlyTrips: BackupTrip[];
}

/** A timestamp in the future came from a wrong clock, so it says nothing about the order of edits. */
function discardFutureTimestamps<Value extends Required<Versioned>>(
  value: Value,
  now: number,
): Value {
  const fieldUpdatedAt = mapValues(value.fieldUpdatedAt, (timestamp = 0) =>
    timestamp > now ? OLDEST_TIMESTAMP : timestamp,
  );
  return { ...value, fieldUpdatedAt };
}

/** Returns null if the values are equal, apart from the fields that the file's format lacks. */
function findDifference<
  Content,
  Group extends string,
  Current extends Content & Required<Versioned>,
  Saved extends Content & Required<Versioned>,
>(
  grouping: FieldGrouping<Content, Group>,
  currentValue: Current,
  backupValue: Saved,
  { missingFields = [] }: Backup,
): Difference<Current, Saved, Group> | null {
  const differentGroups = grouping
    .listDifferentGroups(currentValue, backupValue)
    .filter((group) => !missingFields.some((field) => group.startsWith(field)));
  if (differentGroups.length === 0) return null;

  const laterGroups = listNewerGroups(backupValue.fieldUpdatedAt, currentValue.fieldUpdatedAt);
  const newerGroups = differentGroups.filter((group) => laterGroups.includes(group));
  return { currentValue, backupValue, differentGroups, newerGroups };
}

export function compareTrips(
  backup: Backup,
  records: TripRecords,
  unreadableRecords: ReadonlyMap<string, UnreadableReason>,
  { now, readOnlyIds }: EditContext,
): TripComparison {
  const comparison: TripComparison = {
    newTrips: [],
    differences: [],
    identicalTrips: [],
    readOnlyTrips: [],
  };
  for (const fileTrip of backup.trips) {
    const trip = discardFutureTimestamps(fileTrip, now);
    const currentTrip = findTrip(records, trip.id);
    const difference = currentTrip && findDifference(TRIP_GROUPING, currentTrip, trip, backup);
    const isReadOnly =
      unreadableRecords.get(trip.id) === 'newerFormat' || readOnlyIds?.includes(trip.id);
    if (isReadOnly) comparison.readOnlyTrips.push(trip);
    else if (!currentTrip) comparison.newTrips.push(trip);
    else if (difference) comparison.differences.push(difference);
    else comparison.identicalTrips.push(trip);
  }
  return comparison;
}

export function compareSettings(
  backup: Backup,
  settings: Settings,
  now: number,
): SettingsDifference | null {
  if (!backup.settings) return null;
  return findDifference(
    SETTINGS_GROUPING,
    settings,
    discardFutureTimestamps(backup.settings, now),
    backup,
  );
}
