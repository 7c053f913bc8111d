import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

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
  id: 'Daybound ID',
} as const;

export type CsvField = keyof typeof EXPORT_HEADERS;

export const CSV_FIELDS = Object.keys(EXPORT_HEADERS) as CsvField[];

function listDateKeys(...words: string[]): string[] {
  return words.flatMap((word) => [`${word}date`, `date${word}`, `dateof${word}`, word]);
}

export const ARRIVAL_KEYS = listDateKeys('arrival', 'arrive', 'arrived');
export const DEPARTURE_KEYS = listDateKeys('departure', 'depart', 'departed');

/** The normalised headers of each field, in descending order of preference. */
export const HEADER_KEYS: Record<CsvField, readonly string[]> = {
  title: ['title', 'triptitle', 'tripname', 'trip', 'name'],
  country: ['country', 'countryname', 'countrycode', 'destinationcountry', 'countryregion', 'iso'],
  startDate: [
    ...listDateKeys('start', 'tripstart', 'from', 'begin', 'entry', 'checkin', 'firstday'),
    ...listDateKeys('starts', 'started', 'starting'),
    ...DEPARTURE_KEYS,
    ...ARRIVAL_KEYS,
    ...['date', 'dates', 'tripdate', 'traveldate', 'when'],
  ],
  endDate: [
    ...listDateKeys('end', 'tripend', 'to', 'until', 'return', 'exit', 'checkout', 'lastday'),
    ...listDateKeys('ends', 'ended', 'ending', 'till', 'returned', 'finish', 'leave', 'left'),
    ...DEPARTURE_KEYS,
    ...ARRIVAL_KEYS,
  ],
  location: ['location', 'city', 'destination', 'place', 'town', 'cities', 'where'],
  notes: ['notes', 'note', 'comments', 'comment', 'description', 'details', 'remarks'],
  highlights: ['highlights', 'highlight'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  emoji: ['emoji'],
  color: ['colour', 'color'],
  id: ['dayboundid'],
};

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());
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
  const key = createHeaderKey(header);
  return KNOWN_KEYS.has(key) ? key : createHeaderKey(header.replace(BRACKETED_REMARK, ''));
}

export function countRecognizedFields(cells: readonly string[]): number {
  const keys = new Set(cells.map(normalizeHeader));
  return CSV_FIELDS.filter((field) => HEADER_KEYS[field].some((key) => keys.has(key))).length;
}
