import { toDayNumber } from '@/lib/dates/calendarDate';
import type { ImportCandidate, ImportIssue } from '@/lib/imports/importCandidate';

import type { TravelEvent } from './travelEvent';

/** A longer event is more likely a term or a lease, and the trips during it are separate. */
const MAX_TRIP_DAY_COUNT = 90;
/** A time zone or a night in the air can date a flight one day outside its trip. */
const FLIGHT_TOLERANCE_DAYS = 1;

const OVERLAP_ISSUE: ImportIssue = {
  subject: 'dates',
  severity: 'error',
  message: 'During a trip to another country',
};

const LONG_EVENT_ISSUE: ImportIssue = {
  subject: 'dates',
  severity: 'warning',
  message: `Over ${MAX_TRIP_DAY_COUNT} days: check that this is a trip`,
};

interface EventSpan {
  event: TravelEvent;
  firstDay: number;
  lastDay: number;
}

/** Returns no span for an event that is always listed as it is. */
function listSpans(event: TravelEvent): EventSpan[] {
  const { startDate, endDate } = event.candidate.fields;
  if (!startDate || !endDate || event.type === 'malformed') return [];
  const tolerance = event.type === 'flight' ? FLIGHT_TOLERANCE_DAYS : 0;
  return [
    {
      event,
      firstDay: toDayNumber(startDate) + tolerance,
      lastDay: toDayNumber(endDate) - tolerance,
    },
  ];
}

/** Among events with the same dates, the one of the earliest type represents the trip. */
const TYPE_ORDER: TravelEvent['type'][] = ['exported', 'general', 'lodging', 'flight'];

/** Orders each span before those that it contains. */
function compareSpans(first: EventSpan, second: EventSpan): number {
  return (
    first.firstDay - second.firstDay ||
    second.lastDay - first.lastDay ||
    TYPE_ORDER.indexOf(first.event.type) - TYPE_ORDER.indexOf(second.event.type)
  );
}

function addIssue(candidate: ImportCandidate, issue: ImportIssue): ImportCandidate {
  return { ...candidate, issues: [...candidate.issues, issue] };
}

/**
 * Returns the candidates of `events` in order, without the flights, hotels and tours that lie within
 * a trip. Only an event with a clear country counts as a trip.
 */
export function removeNestedEvents(events: TravelEvent[]): ImportCandidate[] {
  const candidates = new Map(events.map((event) => [event, event.candidate]));
  let tripSpan: EventSpan | undefined;
  for (const span of events.flatMap(listSpans).sort(compareSpans)) {
    const { event } = span;
    const { countryCode } = event.candidate.fields;
    const isStay = event.type !== 'flight' && countryCode !== undefined;
    if (tripSpan && span.lastDay <= tripSpan.lastDay) {
      if (event.type === 'exported') continue;
      const isAbroad = isStay && countryCode !== tripSpan.event.candidate.fields.countryCode;
      if (isAbroad) candidates.set(event, addIssue(event.candidate, OVERLAP_ISSUE));
      else candidates.delete(event);
    } else if (isStay) {
      const isTrip = event.type === 'exported' || span.lastDay - span.firstDay < MAX_TRIP_DAY_COUNT;
      if (isTrip) tripSpan = span;
      else candidates.set(event, addIssue(event.candidate, LONG_EVENT_ISSUE));
    }
  }
  return [...candidates.values()];
}
