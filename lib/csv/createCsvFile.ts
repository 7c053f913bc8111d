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

type CellValue = string | number | null;

function listCells(values: Record<CsvField, CellValue>): CellValue[] {
  return CSV_FIELDS.map((field) => values[field]);
}

function listTripCells(trip: Trip): CellValue[] {
  const country = getCountry(trip.countryCode).name;
  return listCells({ ...trip, country, highlights: joinHighlights(trip.highlights) });
}

/** Writes one row for each trip, earliest first. */
export function createCsvFile(trips: readonly Trip[], today: CalendarDate): TextFile {
  const tripRows = [...trips]
    .sort((first, second) => compareStrings(first.startDate, second.startDate))
    .map(listTripCells);
  // `escapeFormulae` skips numbers, so a negative coordinate stays numeric.
  const text = unparse([listCells(EXPORT_HEADERS), ...tripRows], {
    escapeFormulae: FORMULA_PREFIX,
    newline: '\n',
  });
  return {
    name: `daybound-trips-${today}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${text}\n`,
  };
}
