import { unparse } from 'papaparse';

import { mapInBatches } from '@/lib/batches';
import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { TextFile } from '@/lib/files/fileService';
import { sortByStartDate } from '@/lib/trips/sortTrips';
import type { Trip } from '@/lib/trips/trip';

import { joinListCell } from './cells';
import { CSV_FIELDS, EXPORT_HEADERS, type CsvField } from './headers';
import { formatStopsCell } from './stopsCell';
import { escapeTextCell } from './textCell';

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet may split unquoted text at semicolons and tabs as well as at commas. */
function hasOtherDelimiter(value: unknown): boolean {
  return /[;\t]/.test(String(value));
}

function formatLine(values: Record<CsvField, string | number | null>): string {
  return unparse([CSV_FIELDS.map((field) => values[field])], { quotes: hasOtherDelimiter });
}

function formatTripLine(trip: Trip): string {
  return formatLine({
    ...trip,
    title: escapeTextCell(trip.title),
    country: getCountry(trip.countryCode).name,
    location: escapeTextCell(trip.location),
    notes: escapeTextCell(trip.notes),
    additionalStops: escapeTextCell(formatStopsCell(trip.additionalStops)),
    highlights: escapeTextCell(joinListCell(trip.highlights)),
  });
}

/** Writes one row for each trip, earliest first. */
export async function createCsvFile(
  trips: readonly Trip[],
  today: CalendarDate,
): Promise<TextFile> {
  const lines = await mapInBatches(sortByStartDate(trips), formatTripLine);
  return {
    name: `daybound-trips-${today}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${[formatLine(EXPORT_HEADERS), ...lines].join('\n')}\n`,
  };
}
