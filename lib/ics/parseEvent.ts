import ICAL from 'ical.js';

import { isValidLatLng, type LatLng } from '@/lib/destinations/latLng';

import { selectEventLines } from './eventLines';
import { parsePeriod, type EventPeriod } from './eventPeriod';

/** A missing text property is empty. */
export interface CalendarEvent {
  uid: string;
  summary: string;
  location: string;
  description: string;
  /** The JSON of the trip, in an event that Daybound exported. */
  tripJson: string;
  point?: LatLng;
  /** Null if the dates are missing or invalid. */
  period: EventPeriod | null;
  isMalformed: boolean;
}

/** A property in the JSON form of iCalendar, RFC 7265. */
export type JCalProperty = [name: string, parameters: object, type: string, value: unknown];

/** Bounds the search for a destination. A text that is cut remains over every trip limit. */
const MAX_NAME_LENGTH = 5000;

function parsePoint(value: unknown): LatLng | undefined {
  const [lat, lng]: unknown[] = Array.isArray(value) ? value : [];
  if (typeof lat !== 'number' || typeof lng !== 'number') return undefined;
  // ical.js reads an invalid number as 0, and some calendars write 0;0 for an unknown location.
  return lat !== 0 && lng !== 0 && isValidLatLng({ lat, lng }) ? { lat, lng } : undefined;
}

/** Parses one event. Whatever could be read of a malformed event is returned too. */
export function parseEvent(unfoldedText: string): CalendarEvent {
  const { lines, isMalformed } = selectEventLines(unfoldedText);
  const values = new Map<string, unknown>();
  const getText = (name: string): string => String(values.get(name) ?? '').trim();

  let period: EventPeriod | null;
  try {
    const [, properties]: [string, JCalProperty[]] = ICAL.parse(
      ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n'),
    );
    for (const property of properties) values.set(property[0], property[3]);
    period = parsePeriod(getText('dtstart'), getText('dtend'), getText('duration'));
  } catch {
    // The preview reports the event. The error quotes the user's text, so it must not be logged.
    period = null;
  }
  return {
    uid: getText('uid'),
    summary: getText('summary').slice(0, MAX_NAME_LENGTH),
    location: getText('location').slice(0, MAX_NAME_LENGTH),
    description: getText('description'),
    tripJson: getText('x-daybound-trip'),
    point: parsePoint(values.get('geo')),
    period,
    isMalformed,
  };
}
