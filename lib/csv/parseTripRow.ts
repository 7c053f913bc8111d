import { compact } from 'es-toolkit';

import type { Country } from '@/lib/countries/countries';
import type { DateRange } from '@/lib/dates/calendarDate';
import { describeTripError } from '@/lib/imports/rejectedEntry';
import { countCodePoints } from '@/lib/text/unicode';
import { getDefaultTripColor } from '@/lib/theme/tripColors';
import { TRIP_LIMITS, type TripContent } from '@/lib/trips/trip';
import { DEFAULT_EMOJI, tripInputSchema } from '@/lib/trips/tripInput';

import { normalizeValueCell, parseDegreesCell, splitHighlights } from './cells';
import { getCell, type ColumnMap } from './columns';
import { parseCountryCell } from './countryCell';
import { quoteCell, type CsvError } from './csvErrors';
import type { DateOrder } from './dateCell';
import type { CsvField } from './headers';
import { describeDateError, resolveDate, type DatedRow, type DateExamples } from './rowDates';
import { unescapeTextCell } from './textCell';

/** What is decided once for the whole file. */
interface FileLayout {
  columns: ColumnMap;
  columnCount: number;
  dateOrder: DateOrder | undefined;
  dateExamples: DateExamples;
}

const EXTRA_CELLS_REASON =
  'This row has more cells than there are headings. Put quotation marks around text with a comma, or add the missing heading';

function getDefaultTitle(location: string, country: Country): string {
  const isUsable = location !== '' && countCodePoints(location) <= TRIP_LIMITS.titleLength;
  return isUsable ? location : country.name;
}

function describeCountryError(cell: string): string {
  if (cell === '') return 'Missing';
  return `${quoteCell(cell)} isn’t recognised. Use one country’s English name or its code`;
}

/** `tripIndex` selects the colour of a row that has none. */
export function parseTripRow(
  row: DatedRow,
  { columns, columnCount, dateOrder, dateExamples }: FileLayout,
  tripIndex: number,
): TripContent | CsvError {
  const getText = (field: CsvField): string => unescapeTextCell(getCell(row, columns[field]));
  const getValue = (field: CsvField): string => normalizeValueCell(getCell(row, columns[field]));

  function createRowError(reason: string): CsvError {
    const name = getText('title') || getText('location') || getText('country');
    const label = compact([`Row ${row.rowNumber}`, name]).join(': ');
    return { rowNumber: row.rowNumber, label, reason };
  }

  function createContent(country: Country, { startDate, endDate }: DateRange): TripContent {
    return {
      title: getText('title') || getDefaultTitle(getText('location'), country),
      countryCode: country.code,
      location: getText('location'),
      lat: parseDegreesCell(getValue('lat')),
      lng: parseDegreesCell(getValue('lng')),
      emoji: getValue('emoji') || DEFAULT_EMOJI,
      color: getValue('color') || getDefaultTripColor(tripIndex),
      startDate,
      endDate,
      departureTime: null,
      additionalStops: [],
      notes: getText('notes'),
      highlights: splitHighlights(getText('highlights')),
    };
  }

  if (row.cells.slice(columnCount).some(Boolean)) return createRowError(EXTRA_CELLS_REASON);

  const country = parseCountryCell(getText('country'));
  const startDate = resolveDate(row.start, dateOrder);
  const endDate = row.end.text === '' ? startDate : resolveDate(row.end, dateOrder);
  if (!country || !startDate || !endDate) {
    const reasons = compact([
      !country && `Country: ${describeCountryError(getText('country'))}`,
      !startDate && `Start date: ${describeDateError(row.start, dateExamples)}`,
      !endDate && row.end.text !== '' && `End date: ${describeDateError(row.end, dateExamples)}`,
    ]);
    return createRowError(reasons.join('\n'));
  }

  const result = tripInputSchema.safeParse(createContent(country, { startDate, endDate }));
  return result.success ? result.data : createRowError(describeTripError(result.error));
}
