import type { TimeZone } from '@/lib/dates/timeZone';
import {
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
import { getPeriodDates, isLongerThanOneDay, type EventPeriod } from './eventPeriod';
import { isFlight } from './flights';
import { parseEvent, type CalendarEvent } from './parseEvent';

type TravelEventType = 'exported' | 'flight' | 'lodging' | 'general';

export interface TravelEvent {
  type: TravelEventType | 'malformed';
  candidate: ImportCandidate;
}

const FIELD_READERS: Record<TravelEventType, (event: CalendarEvent) => ImportCandidate> = {
  exported: readExportedFields,
  flight: readFlightFields,
  lodging: readEventFields,
  general: readEventFields,
};

const RECURRING_OR_CANCELLED = /\n(?:RRULE[;:]|RDATE[;:]|RECURRENCE-ID[;:]|STATUS:CANCELLED)/;
const TIMED_START = /\nDTSTART[^\n]*:(\d{8})T\d{6}/;
const TIMED_END = /\nDTEND[^\n]*:(\d{8})T\d{6}/;
const SUMMARY = /\nSUMMARY[^:\n]*:(.{0,300})/;
/** Outlook marks a cancelled meeting in its summary only. */
const CANCELLED_SUMMARY = /^Cancell?ed\b/i;
const LODGING = /\b(?:stay at|hotel|hostel|airbnb)\b/i;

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

/** Most of a calendar is appointments, which this recognizes without the cost of parsing them. */
function isAppointment(unfoldedText: string): boolean {
  const startDate = TIMED_START.exec(unfoldedText)?.[1];
  if (startDate === undefined || startDate !== TIMED_END.exec(unfoldedText)?.[1]) return false;
  return !isFlight(SUMMARY.exec(unfoldedText)?.[1] ?? '');
}

function classifyEvent(
  { summary, tripJson }: CalendarEvent,
  period: EventPeriod,
): TravelEventType | null {
  if (tripJson !== '') return 'exported';
  if (CANCELLED_SUMMARY.test(summary)) return null;
  if (isFlight(summary)) return 'flight';
  // A stay of one night lasts less than a day.
  if (LODGING.test(summary)) return 'lodging';
  return isLongerThanOneDay(period) ? 'general' : null;
}

/** Returns the candidate for the text of one VEVENT, or null if the event is not travel. */
export function readTravelEvent(eventText: string, timeZone: TimeZone): TravelEvent | null {
  const unfoldedText = unfoldEvent(eventText);
  if (isAppointment(unfoldedText) || RECURRING_OR_CANCELLED.test(unfoldedText)) return null;

  const event = parseEvent(unfoldedText);
  const type = event.period && classifyEvent(event, event.period);
  if (!event.period || !type) {
    if (event.period && !event.isMalformed) return null;
    const issues = [event.period ? MALFORMED_ISSUE : INVALID_DATES_ISSUE];
    return {
      type: 'malformed',
      candidate: removeInvalidFields({ fields: createTextFields(event.summary), issues }),
    };
  }

  const dates = getPeriodDates(event.period, timeZone);
  const needsSeveralDates = type === 'lodging' || type === 'general';
  if (needsSeveralDates && dates.startDate === dates.endDate) return null;

  const { fields, issues, sourceId } = FIELD_READERS[type](event);
  const candidate = removeInvalidFields({
    fields: { ...fields, ...dates },
    issues: event.isMalformed ? [MALFORMED_ISSUE, ...issues] : issues,
    sourceId,
  });
  return { type: event.isMalformed ? 'malformed' : type, candidate };
}
