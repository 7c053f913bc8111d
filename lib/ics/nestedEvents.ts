import { union } from 'es-toolkit';

import { toDayNumber } from '@/lib/dates/calendarDate';
import { hasError, type ImportIssue } from '@/lib/imports/importCandidate';

import type { TravelEvent } from './travelEvent';

/** A longer event is more likely a term or a lease, and the trips during it are separate. */
export const MAX_TRIP_DAY_COUNT = 90;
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

function createSpan(event: TravelEvent): EventSpan {
  const tolerance = event.type === 'flight' ? FLIGHT_TOLERANCE_DAYS : 0;
  return {
    event,
    firstDay: toDayNumber(event.startDate) + tolerance,
    lastDay: toDayNumber(event.endDate) - tolerance,
  };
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

function addIssue(event: TravelEvent, issue: ImportIssue): TravelEvent {
  const { candidate } = event;
  return { ...event, candidate: { ...candidate, issues: union(candidate.issues, [issue]) } };
}

/**
 * Returns `events` in order of their start, without the flights, hotels and tours that lie within
 * a trip. Only an event of several days that the preview would select counts as a trip.
 */
export function removeNestedEvents(events: readonly TravelEvent[]): TravelEvent[] {
  const keptEvents: TravelEvent[] = [];
  let tripSpan: EventSpan | undefined;
  for (const span of events.map(createSpan).sort(compareSpans)) {
    const { event } = span;
    const { fields, issues } = event.candidate;
    const isStay = event.type !== 'flight' && fields.countryCode !== undefined;
    const outerTrip = tripSpan && span.lastDay <= tripSpan.lastDay ? tripSpan.event : undefined;
    if (event.type === 'exported') {
      keptEvents.push(event);
      if (!outerTrip) tripSpan = span;
    } else if (outerTrip) {
      const isInOtherCountry =
        isStay && fields.countryCode !== outerTrip.candidate.fields.countryCode;
      if (isInOtherCountry) keptEvents.push(addIssue(event, OVERLAP_ISSUE));
    } else if (!isStay || hasError(issues) || span.firstDay === span.lastDay) {
      keptEvents.push(event);
    } else if (span.lastDay - span.firstDay >= MAX_TRIP_DAY_COUNT) {
      keptEvents.push(addIssue(event, LONG_EVENT_ISSUE));
    } else {
      keptEvents.push(event);
      tripSpan = span;
    }
  }
  return keptEvents.sort(
    (first, second) => first.period.start.timestamp - second.period.start.timestamp,
  );
}
