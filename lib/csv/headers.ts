import { normalizeSearchText } from '@/lib/text/normalizeSearchText';
import type { TripContent } from '@/lib/trips/trip';

/** The header of each exported column, in column order. */
export const EXPORT_HEADERS = {
  title: 'Title',
  country: 'Country',
  startDate: 'Start date',
  endDate: 'End date',
  location: 'Location',
  notes: 'Notes',
  highlights: 'Highlights',
  lat: 'Latitude',
  lng: 'Longitude',
  emoji: 'Emoji',
  color: 'Colour',
  departureTime: 'Departure time',
  additionalStops: 'Stops',
  id: 'Daybound ID',
} as const satisfies Record<Exclude<keyof TripContent, 'countryCode'> | 'country' | 'id', string>;

export type CsvField = keyof typeof EXPORT_HEADERS;

export const CSV_FIELDS = Object.keys(EXPORT_HEADERS) as CsvField[];

/** The label of everything that a column can hold, in the order that the interface lists them. */
export const COLUMN_FIELD_LABELS = {
  ...EXPORT_HEADERS,
  region: 'State or province',
  dayCount: 'Number of days',
  nightCount: 'Number of nights',
  year: 'Year',
  month: 'Month',
  day: 'Day of the month',
  isVisited: 'Visited or not',
} as const;

export type ColumnField = keyof typeof COLUMN_FIELD_LABELS;

export const COLUMN_FIELDS = Object.keys(COLUMN_FIELD_LABELS) as ColumnField[];

function listDateKeys(...words: string[]): string[] {
  return words.flatMap((word) => [`${word}date`, `date${word}`, `dateof${word}`, word]);
}

const ARRIVAL_KEYS = listDateKeys('arrival', 'arrive', 'arrived', 'arr', 'in');
const DEPARTURE_KEYS = listDateKeys('departure', 'depart', 'departed', 'dep', 'out');

/** These label the start or the end, depending on whether they refer to home or the destination. */
export const REVERSIBLE_DATE_KEYS = [
  ...ARRIVAL_KEYS,
  ...DEPARTURE_KEYS,
  ...listDateKeys('entry', 'exit', 'leave', 'left'),
];

/** The normalised headers of each field, in descending order of preference. */
export const HEADER_KEYS: Record<ColumnField, readonly string[]> = {
  title: ['title', 'triptitle', 'tripname', 'trip', 'name', 'subject', 'event', 'occasion', 'why'],
  country: [
    ...['country', 'countryname', 'countrycode', 'destinationcountry', 'countryregion', 'iso'],
    'countries',
  ],
  startDate: [
    ...listDateKeys('start', 'tripstart', 'from', 'begin', 'entry', 'checkin', 'firstday'),
    ...listDateKeys('starts', 'started', 'starting'),
    ...DEPARTURE_KEYS,
    ...ARRIVAL_KEYS,
    ...['date', 'dates', 'tripdate', 'traveldate', 'datevisited', 'visitdate', 'when'],
  ],
  endDate: [
    ...listDateKeys('end', 'tripend', 'to', 'until', 'return', 'checkout', 'lastday'),
    ...listDateKeys('ends', 'ended', 'ending', 'till', 'returned', 'finish', 'back'),
    // The reversible keys come last, so that "Back" is the end in a file that also has "Left".
    ...listDateKeys('exit', 'leave', 'left'),
    ...DEPARTURE_KEYS,
    ...ARRIVAL_KEYS,
  ],
  location: ['location', 'city', 'destination', 'place', 'town', 'cities', 'where', 'to'],
  notes: [
    'notes',
    'note',
    'comments',
    'comment',
    'description',
    'details',
    'remarks',
    'notas',
    'notizen',
  ],
  highlights: ['highlights', 'highlight'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  emoji: ['emoji'],
  color: ['colour', 'color'],
  departureTime: ['departuretime'],
  additionalStops: ['stops'],
  id: ['dayboundid'],
  region: ['state', 'province', 'stateprovince'],
  dayCount: ['days', 'numberofdays', 'durationdays'],
  nightCount: ['nights', 'numberofnights', 'durationnights'],
  year: ['year', 'yearvisited', 'years'],
  month: ['month'],
  day: ['day', 'date'],
  isVisited: ['visited', 'been', 'beenthere'],
};

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());
const MAX_HEADER_LENGTH = 200;
const BRACKETED_REMARK = /\([^()]*\)|\[[^[\]]*\]/g;

/** A trailing "#" is spelled out, so that "Trip #" does not match "Trip". */
function createHeaderKey(header: string): string {
  return normalizeSearchText(header)
    .replace(/#$/, 'number')
    .replace(/[^a-z0-9]/g, '');
}

/**
 * Returns `header` without case, accents, spacing or punctuation. A remark in brackets is dropped,
 * unless it completes a known header, as in "Date (to)".
 */
export function normalizeHeader(header: string): string {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return '';
  const key = createHeaderKey(header);
  return KNOWN_KEYS.has(key) ? key : createHeaderKey(header.replace(BRACKETED_REMARK, ''));
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.map(normalizeHeader).filter((key) => KNOWN_KEYS.has(key))).size;
}
