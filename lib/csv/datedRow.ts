import { getValueCell, type ColumnMap } from './columns';
import { addYears, createOrderIndependentCell, mapDateCell } from './dateCell';
import {
  isInLaterMonth,
  parseDateRangeCell,
  parseYearlessCell,
  type DateRangeCell,
} from './dateRangeCell';
import type { CsvRow } from './readTable';

/** A row with its dates in every order. `end` is null if the row gives no end date. */
export interface DatedRow extends CsvRow, DateRangeCell {}

function getStartText(row: CsvRow, columnMap: ColumnMap, year: string): string {
  const text = getValueCell(row, columnMap.startDate);
  const month = getValueCell(row, columnMap.month);
  const day = getValueCell(row, columnMap.day);
  return text === '' && year && month && day ? `${year}-${month}-${day}` : text;
}

/** `defaultYear` completes a date that has no year in its cell or in a Year column. */
export function parseDatedRow(row: CsvRow, columnMap: ColumnMap, defaultYear?: number): DatedRow {
  const year = getValueCell(row, columnMap.year) || String(defaultYear ?? '');
  const startText = getStartText(row, columnMap, year);
  const range = parseDateRangeCell(startText) ?? parseYearlessCell(startText, year);
  const start = range?.start ?? createOrderIndependentCell(startText, null);

  const endText = getValueCell(row, columnMap.endDate);
  if (endText === '') return { ...row, start, end: range?.end ?? null };
  const endRange = parseDateRangeCell(endText);
  if (endRange) return { ...row, start, end: endRange.end ?? endRange.start };

  const yearlessEnd = parseYearlessCell(endText, year)?.start;
  // A trip from "28 Dec" to "3 Jan" ends in the next year.
  const end = mapDateCell(
    yearlessEnd ?? createOrderIndependentCell(endText, null),
    (date, order) => (isInLaterMonth(start[order], date) ? addYears(date, 1) : date),
  );
  return { ...row, start, end };
}
