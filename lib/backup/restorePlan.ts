import type { UnreadableReason } from '@/lib/formats/migrations';
import type { Settings } from '@/lib/settings/settings';
import type { SettingsRecord } from '@/lib/settings/settingsDocument';
import { getNextMarker, type EditContext } from '@/lib/storage/localRecord';
import type { TripChanges, TripRecord, TripRecords } from '@/lib/storage/tripRecords';

import type { BackupTrip } from './backupFormat';

export type RestoreOutcomes = Record<'added' | 'updated' | 'unchanged', BackupTrip[]>;

function isNewerThanRecord(trip: BackupTrip, records: TripRecords): boolean {
  const record = records.get(trip.id);
  return record === undefined || trip.updatedAt > record.value.updatedAt;
}

/** Keeps the file's `updatedAt`, so that an old backup never beats newer edits in an account. */
function createRestoredRecord(
  trip: BackupTrip,
  previous: TripRecord | undefined,
  context: EditContext,
): TripRecord {
  const ownerId = previous?.value.ownerId ?? context.ownerId;
  return { value: { ...trip, ownerId, deletedAt: null }, pending: getNextMarker(previous) };
}

/** Merges `trips` by id. The newer `updatedAt` wins, and nothing is removed. */
export function planRestore(
  trips: readonly BackupTrip[],
  records: TripRecords,
  context: EditContext,
): TripChanges {
  const writes = trips
    .filter((trip) => isNewerThanRecord(trip, records))
    .map((trip) => createRestoredRecord(trip, records.get(trip.id), context));
  return { writes, purgedIds: [] };
}

/** Groups `trips` by what a restore does to them. The trip store never replaces a newer format. */
export function groupByRestoreOutcome(
  trips: readonly BackupTrip[],
  records: TripRecords,
  unreadableRecords: ReadonlyMap<string, UnreadableReason>,
): RestoreOutcomes {
  const outcomes: RestoreOutcomes = { added: [], updated: [], unchanged: [] };
  for (const trip of trips) {
    const isWritable = unreadableRecords.get(trip.id) !== 'newerFormat';
    if (!isWritable || !isNewerThanRecord(trip, records)) outcomes.unchanged.push(trip);
    else if (records.get(trip.id)?.value.deletedAt === null) outcomes.updated.push(trip);
    else outcomes.added.push(trip);
  }
  return outcomes;
}

/** Returns `record` itself unless `settings` is newer. */
export function mergeSettings(record: SettingsRecord, settings: Settings): SettingsRecord {
  if (settings.updatedAt <= record.value.updatedAt) return record;
  return { ...record, value: settings, pending: getNextMarker(record) };
}
