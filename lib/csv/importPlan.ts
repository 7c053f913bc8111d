import type { EditContext } from '@/lib/storage/localRecord';
import { createEditedRecord } from '@/lib/storage/tripEdits';
import type { TripChanges, TripRecords } from '@/lib/storage/tripRecords';
import type { TripContent } from '@/lib/trips/trip';
import { createTripId } from '@/lib/trips/tripInput';

import type { TripCsv } from './parseTripCsv';

interface NewTrip extends TripContent {
  id: string;
}

export interface ImportOutcomes {
  added: NewTrip[];
  duplicates: TripContent[];
}

function getDuplicateKey({ countryCode, startDate, endDate, title }: TripContent): string {
  return `${countryCode} ${startDate} ${endDate} ${title.normalize().toLowerCase()}`;
}

/**
 * A trip is a duplicate if an existing trip or an earlier row has its country, dates and title.
 * Rows with different source ids were exported as separate trips, so they stay separate.
 */
export function groupByImportOutcome(
  { trips, sourceIds }: TripCsv,
  existingTrips: readonly TripContent[],
): ImportOutcomes {
  const existingKeys = new Set(existingTrips.map(getDuplicateKey));
  const rowKeys = new Set<string>();
  const outcomes: ImportOutcomes = { added: [], duplicates: [] };
  trips.forEach((trip, index) => {
    const key = getDuplicateKey(trip);
    const rowKey = `${sourceIds[index]} ${key}`;
    if (existingKeys.has(key) || rowKeys.has(rowKey)) outcomes.duplicates.push(trip);
    else outcomes.added.push({ ...trip, id: createTripId() });
    rowKeys.add(rowKey);
  });
  return outcomes;
}

/** The ids are fixed beforehand, so retrying a partly written import creates no second copies. */
export function planImport(
  trips: readonly NewTrip[],
  records: TripRecords,
  context: EditContext,
): TripChanges {
  const writes = trips.map((trip) => createEditedRecord(records, trip.id, trip, context));
  return { writes, purgedIds: [] };
}
