import { compact, omit, partition, uniq } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { getDayDifference, MILLISECONDS_PER_DAY } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { isNear } from '@/lib/destinations/latLng';
import {
  createConfirmationIssue,
  getStatedPoint,
  hasError,
  removeInvalidFields,
  type ImportCandidate,
  type ImportIssue,
} from '@/lib/imports/importCandidate';
import { formatList } from '@/lib/text/formatList';
import { TRIP_LIMITS, type AdditionalStop } from '@/lib/trips/trip';

import { AIRPORT_AREA_DEGREES } from './flights';
import { MAX_TRIP_DAY_COUNT } from './nestedEvents';
import type { TravelEvent } from './travelEvent';

type EventGroup = [TravelEvent, ...TravelEvent[]];

const MAX_FLIGHT_COUNT = 10;
const MAX_CONNECTION_MS = MILLISECONDS_PER_DAY / 2;

const ROUND_TRIP_ISSUE = createConfirmationIssue('Worked out from your flights');

const LONG_NOTES_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'warning',
  message: 'Some booking details left out: they’re too long',
};

/** Consecutive events at one destination give one stop. */
function listStops(events: readonly TravelEvent[]): AdditionalStop[] {
  const stops: AdditionalStop[] = [];
  for (const { candidate, startDate } of events) {
    const { countryCode, location = '', lat = null, lng = null } = candidate.fields;
    const previous = stops.at(-1);
    const isRepeated = previous?.location === location && previous.countryCode === countryCode;
    if (countryCode && !isRepeated) {
      stops.push({ countryCode, location, lat, lng, arrivalDate: startDate });
    }
  }
  return stops;
}

function formatHeading({ candidate, startDate }: TravelEvent): string {
  return compact([formatDate(startDate), candidate.fields.title]).join(': ');
}

/** Returns one trip that spans `events`, stops at `stopEvents`, and has each event in its notes. */
function joinEvents(events: EventGroup, stopEvents: readonly TravelEvent[]): TravelEvent {
  const [firstEvent] = events;
  const { startDate } = firstEvent;
  const { endDate } = events.at(-1) ?? firstEvent;
  const stops = listStops(stopEvents);
  const countryCodes = uniq(compact(stops.map(({ countryCode }) => countryCode)));
  const notes = events
    .map((event) => compact([formatHeading(event), event.candidate.fields.notes]).join('\n'))
    .join('\n\n');
  const isTooLong = notes.length > TRIP_LIMITS.notesLength;
  const fields: ImportCandidate['fields'] = {
    ...omit((stopEvents[0] ?? firstEvent).candidate.fields, ['title']),
    ...(stops.length > 1 && {
      title: formatList(countryCodes.map((code) => getCountry(code).name)),
    }),
    startDate,
    endDate,
    additionalStops: stops.slice(1),
    notes: isTooLong ? events.map(formatHeading).join('\n') : notes,
  };
  const hasOmittedText = events.some(({ candidate }) =>
    candidate.issues.some(({ subject }) => subject === 'other'),
  );
  const issues = compact([
    firstEvent.type === 'flight' && ROUND_TRIP_ISSUE,
    (isTooLong || hasOmittedText) && LONG_NOTES_ISSUE,
  ]);
  return { ...firstEvent, endDate, candidate: removeInvalidFields({ fields, issues }) };
}

function isClearStay({ type, candidate, startDate, endDate }: TravelEvent): boolean {
  return (
    type === 'lodging' &&
    !hasError(candidate.issues) &&
    getDayDifference(startDate, endDate) < MAX_TRIP_DAY_COUNT
  );
}

/** Joins each run of hotel stays into one trip with stops. `events` must be in date order. */
export function joinStays(events: readonly TravelEvent[]): TravelEvent[] {
  const groups: EventGroup[] = [];
  for (const stay of events.filter(isClearStay)) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isConsecutive = previous && getDayDifference(previous.endDate, stay.startDate) <= 1;
    if (group && isConsecutive && group.length <= TRIP_LIMITS.additionalStopCount) group.push(stay);
    else groups.push([stay]);
  }
  return [
    ...events.filter((event) => !isClearStay(event)),
    ...groups.map((group) => (group.length > 1 ? joinEvents(group, group) : group[0])),
  ];
}

function isReturnFlight(flight: TravelEvent, { origin, startDate }: TravelEvent): boolean {
  const destination = getStatedPoint(flight.candidate.fields);
  if (!origin || !destination) return false;
  return (
    isNear(origin, destination, AIRPORT_AREA_DEGREES) &&
    getDayDifference(startDate, flight.endDate) < MAX_TRIP_DAY_COUNT
  );
}

function isConnection(flight?: TravelEvent, nextFlight?: TravelEvent): boolean {
  if (!flight || !nextFlight || isReturnFlight(nextFlight, flight)) return false;
  return nextFlight.period.start.timestamp - flight.period.end.timestamp < MAX_CONNECTION_MS;
}

function hasRemoteDestination({ candidate, isNearHome }: TravelEvent): boolean {
  return candidate.fields.countryCode !== undefined && !isNearHome;
}

/** Joins each run of flights that returns to its origin. `events` must be in date order. */
export function joinFlights(events: readonly TravelEvent[]): TravelEvent[] {
  const [flights, joinedEvents] = partition(events, ({ type }) => type === 'flight');
  let nextIndex = 0;
  for (const [index, outbound] of flights.entries()) {
    if (index < nextIndex) continue;
    const laterFlights = flights.slice(index + 1, index + MAX_FLIGHT_COUNT);
    const returnIndex = laterFlights.findIndex((flight) => isReturnFlight(flight, outbound));
    const group: EventGroup = [outbound, ...laterFlights.slice(0, returnIndex + 1)];
    const stopFlights = group
      .slice(0, -1)
      .filter((flight, groupIndex) => !isConnection(flight, group[groupIndex + 1]));
    const isRoundTrip =
      !isConnection(flights[index - 1], outbound) &&
      stopFlights.length > 0 &&
      stopFlights.every(hasRemoteDestination);
    joinedEvents.push(isRoundTrip ? joinEvents(group, stopFlights) : outbound);
    if (isRoundTrip) nextIndex = index + group.length;
  }
  return joinedEvents;
}
