import { compact } from 'es-toolkit';

import { processInBatches } from '@/lib/batches';
import type { VisitedCountries } from '@/lib/settings/settings';
import type { TripContent } from '@/lib/trips/trip';
import { tripInputSchema } from '@/lib/trips/tripInput';

import type { PreviewItem } from './previewItem';

export interface TripAddition {
  id: string;
  content: TripContent;
}

export interface TripUpdate extends TripAddition {
  initialContent: TripContent;
}

/** Everything that is needed to save an import, and to undo it. */
export interface ImportPlan {
  additions: TripAddition[];
  updates: TripUpdate[];
  visitedCountries: VisitedCountries;
  initialVisitedCountries: VisitedCountries;
}

export interface ImportCounts {
  additionCount: number;
  updateCount: number;
  countryCount: number;
}

export function countSelectedItems(items: readonly PreviewItem[]): ImportCounts {
  const updatedIds = new Set<string>();
  const countryCodes = new Set<string>();
  let additionCount = 0;
  for (const { action, isSelected } of items) {
    if (!isSelected) continue;
    if (action.type === 'addTrip') additionCount += 1;
    if (action.type === 'updateTrip') updatedIds.add(action.trip.id);
    if (action.type === 'markVisited') countryCodes.add(action.countryCode);
  }
  return { additionCount, updateCount: updatedIds.size, countryCount: countryCodes.size };
}

/**
 * `getTripId` must return the same id for an item index on every call, so that repeating a partly
 * written import creates no second copies. A visited country gets its earliest known year.
 */
export async function createImportPlan(
  items: readonly PreviewItem[],
  initialVisitedCountries: VisitedCountries,
  getTripId: (itemIndex: number) => string,
): Promise<ImportPlan> {
  const additions: TripAddition[] = [];
  const updatesById = new Map<string, TripUpdate>();
  const visitedCountries: VisitedCountries = {};

  function addItem({ action, index }: PreviewItem): void {
    if (action.type === 'addTrip') {
      additions.push({ id: getTripId(index), content: tripInputSchema.parse(action.content) });
    } else if (action.type === 'updateTrip') {
      const { trip } = action;
      const content = tripInputSchema.parse(action.content);
      updatesById.set(trip.id, { id: trip.id, initialContent: trip, content });
    } else if (action.type === 'markVisited') {
      const { countryCode: code, year } = action;
      const years = compact([year, visitedCountries[code], initialVisitedCountries[code]]);
      visitedCountries[code] = years.length > 0 ? Math.min(...years) : null;
    }
  }

  await processInBatches(
    items.filter(({ isSelected }) => isSelected),
    addItem,
  );
  return {
    additions,
    updates: [...updatesById.values()],
    visitedCountries,
    initialVisitedCountries,
  };
}
