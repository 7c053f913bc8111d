import { compact } from 'es-toolkit';

import { MILLISECONDS_PER_DAY, type DateRange } from '@/lib/dates/calendarDate';
import type { TimeZone } from '@/lib/dates/timeZone';
import { isNear, type LatLng } from '@/lib/destinations/latLng';
import { resolveLocation } from '@/lib/destinations/resolveLocation';
import { isTripTitle } from '@/lib/destinations/resolveTitle';
import {
  createConfirmationIssue,
  getStatedPoint,
  removeInvalidFields,
  type ImportCandidate,
  type ImportIssue,
} from '@/lib/imports/importCandidate';

import {
  createTextFields,
  readEventFields,
  readExportedFields,
  readFlightFields,
} from './eventFields';
import { unfoldEvent } from './eventLines';
import { findAppointmentDate, getPeriodDates, type EventPeriod } from './eventPeriod';
import { AIRPORT_AREA_DEGREES, findFlightOrigin, isFlight } from './flights';
import { HOME_AREA_DEGREES } from './homeAreas';
import { parseEvent, type CalendarEvent } from './parseEvent';

type TravelEventType = 'exported' | 'flight' | 'lodging' | 'general';

export interface TravelEvent extends DateRange {
  type: TravelEventType;
  candidate: ImportCandidate;
  period: EventPeriod;
  isNearHome: boolean;
  /** A flight's point of departure. */
  origin?: LatLng;
}

interface MalformedEvent {
  type: 'malformed';
  candidate: ImportCandidate;
}

const FIELD_READERS: Record<TravelEventType, (event: CalendarEvent) => ImportCandidate> = {
  exported: readExportedFields,
  flight: readFlightFields,
  lodging: readEventFields,
  general: readEventFields,
};

const RECURRING_OR_CANCELLED = /\n(?:RRULE[;:]|RDATE[;:]|RECURRENCE-ID[;:]|STATUS:CANCELLED)/;
const SUMMARY = /\nSUMMARY[^:\n]*:(.{0,300})/;
/** Outlook marks a cancelled meeting in its summary only, and so do users. */
const CANCELLED_SUMMARY = /\bcancell?ed\b/i;
/** A reminder about a trip, such as "Book flight to Rome". */
const TASK_SUMMARY = /^(?:apply|book|buy|cancel|check.?in for|pack|pay|plan|renew)\b/i;
const TENTATIVE_SUMMARY = /\?|\b(?:maybe|postponed|provisional|tbc|tbd|tentative)\b/i;
const NON_TRAVEL_TEXT =
  /\b(?:online|virtual|webinar|com(?:es?|ing) to (?:stay|visit)|(?:bank|national|public|school|uk|us) holidays?)\b/i;
const LODGING = /\b(?:stay|staying at|hotel|hostel|airbnb|b&b)\b|🏨|🛏/i;
/** A party in a hotel can pass midnight too. */
const MIN_LODGING_DURATION_MS = MILLISECONDS_PER_DAY / 3;

const NEAR_HOME_ISSUE = createConfirmationIssue('Close to your usual appointments. Is it a trip?');
const UNCERTAIN_TRIP_ISSUE = createConfirmationIssue('Is this a trip of yours?');

const INVALID_DATES_ISSUE: ImportIssue = {
  subject: 'dates',
  severity: 'error',
  message: 'The dates of this event couldn’t be read',
};

const MALFORMED_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'error',
  message: 'Part of this event couldn’t be read',
};

/** Most of a calendar is appointments, which are left out before they are parsed. */
function isAppointment(unfoldedText: string): boolean {
  if (findAppointmentDate(unfoldedText) === undefined) return false;
  return !isFlight(SUMMARY.exec(unfoldedText)?.[1] ?? '');
}

function classifyEvent(
  { summary, tripJson }: CalendarEvent,
  { start, end }: EventPeriod,
): TravelEventType | null {
  if (tripJson !== '') return 'exported';
  if (CANCELLED_SUMMARY.test(summary)) return null;
  if (isFlight(summary) && !TASK_SUMMARY.test(summary)) return 'flight';
  const durationMs = end.timestamp - start.timestamp;
  if (LODGING.test(summary) && durationMs >= MIN_LODGING_DURATION_MS) return 'lodging';
  return durationMs > MILLISECONDS_PER_DAY ? 'general' : null;
}

/** Returns whether an event with a clear country may still not be a trip that the user makes. */
function isUncertainTrip({ summary, location, point }: CalendarEvent): boolean {
  if (TASK_SUMMARY.test(summary) || TENTATIVE_SUMMARY.test(summary)) return true;
  if (NON_TRAVEL_TEXT.test(summary) || NON_TRAVEL_TEXT.test(location)) return true;
  if (LODGING.test(summary) || isTripTitle(summary)) return false;
  return resolveLocation({ location, point }).status === 'unknown';
}

function findConfirmationIssue(event: CalendarEvent, isNearHome: boolean): ImportIssue | undefined {
  if (isNearHome) return NEAR_HOME_ISSUE;
  return isUncertainTrip(event) ? UNCERTAIN_TRIP_ISSUE : undefined;
}

function createMalformedEvent(candidate: ImportCandidate, issue: ImportIssue): MalformedEvent {
  const issues = [issue, ...candidate.issues];
  return { type: 'malformed', candidate: removeInvalidFields({ ...candidate, issues }) };
}

/** Reads the text of one VEVENT. Returns null if the event is not travel. */
export function readTravelEvent(
  eventText: string,
  timeZone: TimeZone,
  homePoints: readonly LatLng[],
): TravelEvent | MalformedEvent | null {
  const unfoldedText = unfoldEvent(eventText);
  if (isAppointment(unfoldedText) || RECURRING_OR_CANCELLED.test(unfoldedText)) return null;

  const event = parseEvent(unfoldedText);
  const { period } = event;
  const type = period && classifyEvent(event, period);
  if (!period || !type) {
    if (period && !event.isMalformed) return null;
    const candidate = { fields: createTextFields(event.summary), issues: [] };
    return createMalformedEvent(candidate, period ? MALFORMED_ISSUE : INVALID_DATES_ISSUE);
  }

  const dates = getPeriodDates(period, timeZone);
  const { fields, issues, sourceId } = FIELD_READERS[type](event);
  const point = getStatedPoint(fields);
  const maxDegrees = type === 'flight' ? AIRPORT_AREA_DEGREES : HOME_AREA_DEGREES;
  const isNearHome = homePoints.some((homePoint) => point && isNear(point, homePoint, maxDegrees));
  const isStay = (type === 'lodging' || type === 'general') && fields.countryCode !== undefined;
  const candidate = {
    fields: { ...fields, ...dates },
    issues: compact([...issues, isStay && findConfirmationIssue(event, isNearHome)]),
    sourceId,
  };
  if (event.isMalformed) return createMalformedEvent(candidate, MALFORMED_ISSUE);

  const origin = type === 'flight' ? findFlightOrigin(event) : undefined;
  return { type, candidate: removeInvalidFields(candidate), ...dates, period, isNearHome, origin };
}
