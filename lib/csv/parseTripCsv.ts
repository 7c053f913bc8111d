import type { TripContent } from '@/lib/trips/trip';

import { findMissingColumnError, getCell, listIgnoredColumns, mapColumns } from './columns';
import { createFileError, type CsvError } from './csvErrors';
import type { DateOrder } from './dateCell';
import { parseTripRow } from './parseTripRow';
import { readTable } from './readTable';
import { findDateExamples, inferDateOrder, orientDates, parseRowDates } from './rowDates';

interface TripCsvOptions {
  /** Applies only if no date in the file determines the order. */
  dateOrder?: DateOrder;
}

export interface TripCsv {
  /** The valid rows in file order, duplicates included. */
  trips: TripContent[];
  /** By index in `trips`, the id that the trip was exported with, or an empty string. */
  sourceIds: string[];
  /** One error for each rejected row, or a single error for the whole file. */
  errors: CsvError[];
  ignoredColumns: string[];
  /** A date from the file. It is set, and `trips` is empty, when `dateOrder` is required. */
  ambiguousDateExample?: string;
}

const NO_ROWS_ERROR = createFileError(
  'This file has no trips',
  'It has headings but nothing under them. Add a row for each trip, then try again.',
);

function createEmptyResult(errors: CsvError[] = []): TripCsv {
  return { trips: [], sourceIds: [], errors, ignoredColumns: [] };
}

export function parseTripCsv(text: string, options: TripCsvOptions = {}): TripCsv {
  const table = readTable(text);
  if ('reason' in table) return createEmptyResult([table]);

  const columns = mapColumns(table);
  const missingColumnError = findMissingColumnError(columns);
  if (missingColumnError) return createEmptyResult([missingColumnError]);
  if (table.rows.length === 0) return createEmptyResult([NO_ROWS_ERROR]);

  const rows = table.rows.map((row) => parseRowDates(row, columns));
  const dateExamples = findDateExamples(rows);
  const fileDateOrder = inferDateOrder(dateExamples) ?? options.dateOrder;
  if (!fileDateOrder && dateExamples.ambiguous) {
    return { ...createEmptyResult(), ambiguousDateExample: dateExamples.ambiguous };
  }

  const dateOrder = fileDateOrder === 'mixed' ? undefined : fileDateOrder;
  const layout = { columns, columnCount: table.headers.length, dateOrder, dateExamples };
  const csv = { ...createEmptyResult(), ignoredColumns: listIgnoredColumns(table, columns) };
  for (const row of orientDates(rows, columns, dateOrder)) {
    const result = parseTripRow(row, layout, csv.trips.length);
    if ('reason' in result) {
      csv.errors.push(result);
    } else {
      csv.trips.push(result);
      csv.sourceIds.push(getCell(row, columns.id));
    }
  }
  return csv;
}
