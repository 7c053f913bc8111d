import { chunk } from 'es-toolkit';
import { unparse } from 'papaparse';

import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { TextFile } from '@/lib/files/fileService';
import { compareStrings } from '@/lib/text/unicode';
import type { Trip } from '@/lib/trips/trip';

import { FORMULA_PREFIX, joinHighlights } from './cells';
import { CSV_FIELDS, EXPORT_HEADERS, type CsvField } from './headers';

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Joining each batch releases its intermediate strings, which shortens garbage collection. */
const BATCH_SIZE = 100;

/** `escapeFormulae` skips numbers, so a negative coordinate stays numeric. */
function formatLine(values: Record<CsvField, string | number | null>): string {
  const cells = CSV_FIELDS.map((field) => values[field]);
  return unparse([cells], { escapeFormulae: FORMULA_PREFIX });
}

function formatTripLine(trip: Trip): string {
  const country = getCountry(trip.countryCode).name;
  return formatLine({ ...trip, country, highlights: joinHighlights(trip.highlights) });
}

/** Writes one row for each trip, earliest first. */
export function createCsvFile(trips: readonly Trip[], today: CalendarDate): TextFile {
  const sortedTrips = [...trips].sort((first, second) =>
    compareStrings(first.startDate, second.startDate),
  );
  const blocks = chunk(sortedTrips, BATCH_SIZE).map((batch) =>
    batch.map(formatTripLine).join('\n'),
  );
  return {
    name: `daybound-trips-${today}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${[formatLine(EXPORT_HEADERS), ...blocks].join('\n')}\n`,
  };
}
