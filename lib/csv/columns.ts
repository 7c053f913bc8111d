import { createFileError, type CsvError } from './csvErrors';
import { removeTime } from './dateCell';
import {
  ARRIVAL_KEYS,
  CSV_FIELDS,
  DEPARTURE_KEYS,
  EXPORT_HEADERS,
  HEADER_KEYS,
  normalizeHeader,
  type CsvField,
} from './headers';
import type { CsvRow, CsvTable } from './readTable';

interface Column {
  index: number;
  /** The normalised header. */
  key: string;
}

export type ColumnMap = Partial<Record<CsvField, Column>>;

const REQUIRED_FIELDS = ['country', 'startDate'] as const;

/** Pairs of headers that label dates in some files, and places or times of day in others. */
const AMBIGUOUS_KEY_PAIRS = [
  ['from', 'to'],
  ['departure', 'arrival'],
];

export function getCell({ cells }: CsvRow, column: Column | undefined): string {
  return column ? (cells[column.index] ?? '') : '';
}

function listValues(rows: readonly CsvRow[], columns: readonly Column[]): string[] {
  return columns.flatMap((column) => rows.map((row) => getCell(row, column))).filter(Boolean);
}

function isMostlyText(values: readonly string[]): boolean {
  return values.filter((value) => !/\d/.test(value)).length > values.length / 2;
}

function listNonDateColumns(rows: readonly CsvRow[], columns: readonly Column[]): Column[] {
  return AMBIGUOUS_KEY_PAIRS.flatMap((keys) => {
    const pair = columns.filter(({ key }) => keys.includes(key));
    return isMostlyText(listValues(rows, pair).map(removeTime)) ? pair : [];
  });
}

/** Assigns each field its most preferred column. No column serves two fields. */
export function mapColumns({ headers, rows }: CsvTable): ColumnMap {
  const columns = headers.map((header, index) => ({ index, key: normalizeHeader(header) }));
  const nonDateColumns = listNonDateColumns(rows, columns);
  let candidates = columns.filter((column) => !nonDateColumns.includes(column));
  const columnMap: ColumnMap = {};
  for (const field of CSV_FIELDS) {
    const [match] = HEADER_KEYS[field].flatMap((key) =>
      candidates.filter((column) => column.key === key),
    );
    columnMap[field] = match;
    candidates = candidates.filter((column) => column !== match);
  }
  columnMap.location ??= nonDateColumns.find(
    (column) => column.key === 'to' && isMostlyText(listValues(rows, [column])),
  );
  return columnMap;
}

export function findMissingColumnError(columns: ColumnMap): CsvError | null {
  const headers = REQUIRED_FIELDS.filter((field) => !columns[field]).map(
    (field) => `“${EXPORT_HEADERS[field]}”`,
  );
  if (headers.length === 0) return null;
  return createFileError(
    `This file has no ${headers.join(' or ')} column`,
    `Each trip needs a country and a start date. Put ${headers.join(' and ')} in the row of headings above your trips, then try again.`,
  );
}

/** Returns whether the dates are headed Arrival and Departure, either of which can be the start. */
export function hasReversibleDates({ startDate, endDate }: ColumnMap): boolean {
  return DEPARTURE_KEYS.includes(startDate?.key ?? '') && ARRIVAL_KEYS.includes(endDate?.key ?? '');
}

/** Returns the names of the columns that hold data but map to no field. */
export function listIgnoredColumns({ headers, rows }: CsvTable, columns: ColumnMap): string[] {
  const mappedIndexes = CSV_FIELDS.map((field) => columns[field]?.index);
  return headers.flatMap((header, index) => {
    const isIgnored = !mappedIndexes.includes(index) && rows.some(({ cells }) => cells[index]);
    return isIgnored ? [header || `Column ${index + 1}`] : [];
  });
}
