import { mapInBatches } from '@/lib/batches';
import { getCountry } from '@/lib/countries/countries';
import { MAX_YEAR } from '@/lib/dates/calendarDate';
import { toDateRange } from '@/lib/dates/rangeSelection';
import type { VisitedCountries } from '@/lib/settings/settings';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import { hasVisibleText } from '@/lib/text/textValidation';
import { countCodePoints } from '@/lib/text/unicode';
import { TRIP_LIMITS, tripContentSchema, type Trip, type TripContent } from '@/lib/trips/trip';
import { createEmptyTripContent } from '@/lib/trips/tripInput';

import { hasError, type ImportCandidate, type ImportIssue } from './importCandidate';

/** What importing a candidate does. A candidate without a country can do nothing. */
type ImportAction =
  | {
      type: 'addTrip';
      content: TripContent;
      /** The title of an existing trip with the same country and dates. */
      duplicateTitle?: string;
      /** True if an earlier entry of the file is the same trip. */
      isRepeated?: boolean;
    }
  | { type: 'updateTrip'; content: TripContent; trip: Trip }
  | { type: 'markVisited'; countryCode: string; year: number | null; isFuture: boolean }
  | { type: 'none' };

export type PreviewGroupName = 'needsReview' | 'ready' | 'existing';

export interface PreviewItem {
  /** The index of `candidate` in its file. */
  index: number;
  candidate: ImportCandidate;
  action: ImportAction;
  group: PreviewGroupName;
  isSelected: boolean;
}

/** What a file is compared with. */
interface ExistingData {
  trips: readonly Trip[];
  visitedCountries: VisitedCountries;
  currentYear: number;
}

export const NO_EXISTING_DATA: ExistingData = {
  trips: [],
  visitedCountries: {},
  currentYear: MAX_YEAR,
};

export type CandidateClassifier = (candidate: ImportCandidate, index: number) => PreviewItem;

function getDefaultTitle(countryCode: string, location = ''): string {
  const isUsable = hasVisibleText(location) && countCodePoints(location) <= TRIP_LIMITS.titleLength;
  return isUsable ? location : getCountry(countryCode).name;
}

function getScheduleKey({ countryCode, startDate, endDate }: TripContent): string {
  return `${countryCode} ${startDate} ${endDate}`;
}

function applyFields(trip: Trip, fields: ImportCandidate['fields']): TripContent {
  // A pin does not survive a change of country, unless the file gives it.
  const isSameCountry = (fields.countryCode ?? trip.countryCode) === trip.countryCode;
  const content = { ...trip, ...(!isSameCountry && { lat: null, lng: null }), ...fields };
  // One date from the file may not fit the trip's other date.
  const hasOneDate = 'startDate' in fields !== 'endDate' in fields;
  const isInvalid = hasOneDate && !tripContentSchema.safeParse(content).success;
  return isInvalid ? { ...content, ...toDateRange(fields) } : content;
}

/** Returns the values that importing `item` would save, as far as they are known. */
export function getItemFields({ action, candidate }: PreviewItem): Partial<TripContent> {
  return 'content' in action ? action.content : candidate.fields;
}

/** A visited country has no other values, so one that was left out does not concern it. */
export function listRelevantIssues(
  { issues }: ImportCandidate,
  action: ImportAction,
): ImportIssue[] {
  return action.type === 'markVisited'
    ? issues.filter(({ severity }) => severity === 'error')
    : issues;
}

export function createCandidateClassifier({
  trips,
  visitedCountries,
  currentYear,
}: ExistingData): CandidateClassifier {
  const tripsById = new Map(trips.map((trip) => [trip.id, trip]));
  const titlesBySchedule = new Map(trips.map((trip) => [getScheduleKey(trip), trip.title]));

  function getAction(
    { fields, sourceId = '', visitYear }: ImportCandidate,
    index: number,
  ): ImportAction {
    const trip = tripsById.get(sourceId);
    if (trip) {
      const content = applyFields(trip, fields);
      return TRIP_GROUPING.listDifferentGroups(trip, content).length > 0
        ? { type: 'updateTrip', content, trip }
        : { type: 'addTrip', content, duplicateTitle: trip.title };
    }
    const { countryCode, startDate } = fields;
    if (!countryCode) return { type: 'none' };
    if (!startDate) {
      const isFuture = visitYear !== undefined && visitYear > currentYear;
      return { type: 'markVisited', countryCode, year: visitYear ?? null, isFuture };
    }
    const title = fields.title ?? getDefaultTitle(countryCode, fields.location);
    const content = { ...createEmptyTripContent(startDate, index), ...fields, title };
    return {
      type: 'addTrip',
      content,
      duplicateTitle: titlesBySchedule.get(getScheduleKey(content)),
    };
  }

  function isExisting(action: ImportAction): boolean {
    if (action.type === 'markVisited') return action.countryCode in visitedCountries;
    return action.type === 'addTrip' && action.duplicateTitle !== undefined;
  }

  return (candidate, index) => {
    const action = getAction(candidate, index);
    const issues = listRelevantIssues(candidate, action);
    const isValid = !hasError(issues);
    // An exported trip or a visit may match only because its faulty value was left out.
    const isMatchCertain = isValid || (action.type === 'addTrip' && !candidate.sourceId);
    if (isExisting(action) && isMatchCertain) {
      return { index, candidate, action, group: 'existing', isSelected: false };
    }
    const isAddition =
      action.type === 'addTrip' || (action.type === 'markVisited' && !action.isFuture);
    const isSelected = isAddition && isValid;
    const isReady = isSelected && issues.every(({ severity }) => severity === 'info');
    return { index, candidate, action, group: isReady ? 'ready' : 'needsReview', isSelected };
  };
}

/**
 * Classifies each candidate. One that repeats an earlier candidate counts as existing, unless it
 * differs in its title or location, or was exported from another trip.
 */
export function createPreviewItems(
  candidates: readonly ImportCandidate[],
  classifyCandidate: CandidateClassifier,
  signal?: AbortSignal,
): Promise<PreviewItem[]> {
  const seenKeys = new Set<string>();

  function createItem(candidate: ImportCandidate, index: number): PreviewItem {
    const item = classifyCandidate(candidate, index);
    if (item.action.type !== 'addTrip' || !item.isSelected) return item;

    const { content } = item.action;
    const key = [candidate.sourceId, getScheduleKey(content), content.title, content.location]
      .join('\n')
      .toLowerCase();
    if (seenKeys.has(key)) {
      const action = { ...item.action, isRepeated: true };
      return { ...item, action, group: 'existing', isSelected: false };
    }
    seenKeys.add(key);
    return item;
  }

  return mapInBatches(candidates, createItem, { signal });
}
