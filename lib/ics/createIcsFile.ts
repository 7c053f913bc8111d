import { compact } from 'es-toolkit';
import ICAL from 'ical.js';

import { mapInBatches } from '@/lib/batches';
import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { TextFile } from '@/lib/files/fileService';
import { sortByStartDate } from '@/lib/trips/sortTrips';
import { formatStopWithCountry } from '@/lib/trips/stopText';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { listTripStops } from '@/lib/trips/tripStops';

import { formatEventUid, formatTripJson, sanitizeEventText } from './exportedTrip';
import type { JCalProperty } from './parseEvent';

type JCalComponent = [name: string, properties: JCalProperty[], components: JCalComponent[]];

const CALENDAR_START = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Daybound//Trips//EN\r\n';
const CALENDAR_END = 'END:VCALENDAR\r\n';
/** At 09:00 a week and a day before. An all-day event starts at midnight, a bad time for an alert. */
const ALERT_TRIGGERS = ['-P6DT15H', '-PT15H'];
const GEO_DECIMAL_COUNT = 6;

function createTextProperty(name: string, text: string): JCalProperty {
  return [name, {}, 'text', sanitizeEventText(text)];
}

function formatDescription(trip: Trip): string {
  const stops = trip.additionalStops.length > 0 ? listTripStops(trip) : [];
  return compact([
    trip.departureTime && `Leaving at ${trip.departureTime}`,
    stops.map((stop) => `${formatDate(stop.startDate)}: ${formatStopWithCountry(stop)}`).join('\n'),
    trip.notes,
    trip.highlights.map((highlight) => `• ${highlight}`).join('\n'),
  ]).join('\n\n');
}

function createAlert(trip: Trip, trigger: string): JCalComponent {
  const properties: JCalProperty[] = [
    createTextProperty('action', 'DISPLAY'),
    createTextProperty('description', trip.title),
    ['trigger', {}, 'duration', trigger],
  ];
  return ['valarm', properties, []];
}

function createEvent(trip: Trip, today: CalendarDate): JCalComponent {
  const { lat, lng } = trip;
  const description = formatDescription(trip);
  const properties = compact<JCalProperty | false>([
    createTextProperty('uid', formatEventUid(trip)),
    ['dtstamp', {}, 'date-time', new Date(trip.updatedAt).toISOString().replace(/\.\d+/, '')],
    // A calendar replaces an event that has the same UID only if the sequence number is higher.
    ['sequence', {}, 'integer', Math.max(0, Math.ceil((trip.updatedAt - trip.createdAt) / 1000))],
    ['dtstart', {}, 'date', trip.startDate],
    ['dtend', {}, 'date', addDays(trip.endDate, 1)],
    createTextProperty('summary', trip.title),
    createTextProperty('location', formatStopWithCountry(trip)),
    lat !== null &&
      lng !== null && [
        'geo',
        {},
        'float',
        [lat.toFixed(GEO_DECIMAL_COUNT), lng.toFixed(GEO_DECIMAL_COUNT)],
      ],
    description !== '' && createTextProperty('description', description),
    createTextProperty('transp', 'TRANSPARENT'),
    ['x-daybound-trip', {}, 'text', formatTripJson(trip)],
  ]);
  const triggers = getTripStatus(trip, today) === 'upcoming' ? ALERT_TRIGGERS : [];
  return ['vevent', properties, triggers.map((trigger) => createAlert(trip, trigger))];
}

/** Writes one all-day event for each trip, earliest first. */
export async function createIcsFile(
  trips: readonly Trip[],
  today: CalendarDate,
): Promise<TextFile> {
  const events = await mapInBatches(sortByStartDate(trips), (trip) =>
    ICAL.stringify(createEvent(trip, today)),
  );
  return {
    name: `daybound-trips-${today}.ics`,
    mimeType: 'text/calendar',
    text: `${CALENDAR_START}${events.join('')}${CALENDAR_END}`,
  };
}
