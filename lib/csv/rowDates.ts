import { sumBy } from 'es-toolkit';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { compareStrings } from '@/lib/text/unicode';

import { normalizeValueCell } from './cells';
import { getCell, hasReversibleDates, type ColumnMap } from './columns';
import { quoteCell } from './csvErrors';
import { hasAmbiguousYear, parseDateCell, type DateCell, type DateOrder } from './dateCell';
import type { CsvRow } from './readTable';

export interface DatedRow extends CsvRow {
  start: DateCell;
  end: DateCell;
}

/** The text of a file's first date that is valid only day first, only month first, and both ways. */
export type DateExamples = Partial<Record<DateOrder | 'ambiguous', string>>;

export function parseRowDates(row: CsvRow, columns: ColumnMap): DatedRow {
  return {
    rowNumber: row.rowNumber,
    cells: row.cells,
    start: parseDateCell(normalizeValueCell(getCell(row, columns.startDate))),
    end: parseDateCell(normalizeValueCell(getCell(row, columns.endDate))),
  };
}

function isAmbiguous({ dayFirst, monthFirst }: DateCell): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

export function findDateExamples(rows: readonly DatedRow[]): DateExamples {
  const cells = rows.flatMap(({ start, end }) => [start, end]);
  return {
    dayFirst: cells.find((cell) => cell.dayFirst && !cell.monthFirst)?.text,
    monthFirst: cells.find((cell) => cell.monthFirst && !cell.dayFirst)?.text,
    ambiguous: cells.find(isAmbiguous)?.text,
  };
}

export function inferDateOrder(examples: DateExamples): DateOrder | 'mixed' | undefined {
  if (examples.dayFirst && examples.monthFirst) return 'mixed';
  if (examples.dayFirst) return 'dayFirst';
  return examples.monthFirst ? 'monthFirst' : undefined;
}

/** Returns null if `cell` is invalid, or if it is ambiguous and `dateOrder` is undefined. */
export function resolveDate(cell: DateCell, dateOrder?: DateOrder): CalendarDate | null {
  if (!isAmbiguous(cell)) return cell.dayFirst ?? cell.monthFirst;
  return dateOrder ? cell[dateOrder] : null;
}

/** Explains why `resolveDate` returned null for `cell`. */
export function describeDateError(cell: DateCell, examples: DateExamples): string {
  if (cell.text === '') return 'Missing';
  if (hasAmbiguousYear(cell.text)) {
    return `${quoteCell(cell.text)} could start or end with the year. Write the year in full`;
  }
  const cause = isAmbiguous(cell)
    ? `could be day or month first, as this file has both ${examples.dayFirst} and ${examples.monthFirst}`
    : 'isn’t a date that Daybound can read';
  return `${quoteCell(cell.text)} ${cause}. Write it like 14 Mar 2026`;
}

/**
 * Of Arrival and Departure, makes the start the column with the earlier date in most rows; on a
 * tie, the left column. Deciding per row would hide a mistyped date.
 */
export function orientDates(
  rows: readonly DatedRow[],
  columns: ColumnMap,
  dateOrder?: DateOrder,
): readonly DatedRow[] {
  if (!columns.startDate || !columns.endDate || !hasReversibleDates(columns)) return rows;
  const comparisonSum = sumBy(rows, ({ start, end }) => {
    const startDate = resolveDate(start, dateOrder);
    const endDate = resolveDate(end, dateOrder);
    return startDate && endDate ? compareStrings(startDate, endDate) : 0;
  });
  const isReversed =
    comparisonSum === 0 ? columns.startDate.index > columns.endDate.index : comparisonSum > 0;
  return isReversed ? rows.map((row) => ({ ...row, start: row.end, end: row.start })) : rows;
}
