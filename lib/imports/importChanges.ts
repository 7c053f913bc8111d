import { omit, pick } from 'es-toolkit';

import type { VisitedCountries } from '@/lib/settings/settings';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import type { EditContext } from '@/lib/storage/localRecord';
import { createEditedRecord, planDeletion, planUpdate } from '@/lib/storage/tripEdits';
import { findTrip, type TripChanges, type TripRecords } from '@/lib/storage/tripRecords';
import type { TripContent } from '@/lib/trips/trip';

import type { ImportPlan, TripAddition, TripUpdate } from './importPlan';

function hasContent(records: TripRecords, id: string, content: TripContent): boolean {
  const trip = findTrip(records, id);
  return trip !== undefined && TRIP_GROUPING.listDifferentGroups(trip, content).length === 0;
}

function isEditable(records: TripRecords, id: string, { readOnlyIds }: EditContext): boolean {
  return findTrip(records, id) !== undefined && !readOnlyIds?.includes(id);
}

/** Returns the updates whose trips are neither deleted nor read-only. */
export function listApplicableUpdates(
  { updates }: ImportPlan,
  records: TripRecords,
  context: EditContext,
): TripUpdate[] {
  return updates.filter(({ id }) => isEditable(records, id, context));
}

/** Leaves out what an interrupted attempt has already written. */
export function planImport(
  plan: ImportPlan,
  records: TripRecords,
  context: EditContext,
): TripChanges {
  const addedRecords = plan.additions
    .filter(({ id }) => !findTrip(records, id))
    .map(({ id, content }) => createEditedRecord(records, id, content, context));
  const updatedRecords = listApplicableUpdates(plan, records, context)
    .filter(({ id, content }) => !hasContent(records, id, content))
    .flatMap((update) => planUpdate(records, update.id, update, context).writes);
  return { writes: [...addedRecords, ...updatedRecords], purgedIds: [] };
}

/** Changes only the trips that still hold exactly what the import wrote. */
export function planUndo(
  plan: ImportPlan,
  records: TripRecords,
  context: EditContext,
): TripChanges {
  const isUnedited = ({ id, content }: TripAddition): boolean =>
    isEditable(records, id, context) && hasContent(records, id, content);

  const addedIds = plan.additions.filter(isUnedited).map(({ id }) => id);
  const { writes: tombstones, purgedIds } = planDeletion(records, addedIds, context);
  const revertedRecords = plan.updates
    .filter(isUnedited)
    .map(({ id, initialContent }) => createEditedRecord(records, id, initialContent, context));
  return { writes: [...tombstones, ...revertedRecords], purgedIds };
}

/** Returns the number of trips that an undo left as they were. */
export function countKeptTrips({ additions, updates }: ImportPlan, records: TripRecords): number {
  const unrevertedUpdates = updates.filter(
    ({ id, initialContent }) => !hasContent(records, id, initialContent),
  );
  return [...additions, ...unrevertedUpdates].filter(({ id }) => findTrip(records, id)).length;
}

/** Reverts the entries that still hold the year that the import wrote. */
export function revertVisitedCountries(
  plan: ImportPlan,
  current: VisitedCountries,
): VisitedCountries {
  const codes = Object.keys(plan.visitedCountries).filter(
    (code) => current[code] === plan.visitedCountries[code],
  );
  return { ...omit(current, codes), ...pick(plan.initialVisitedCountries, codes) };
}
