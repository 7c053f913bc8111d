import { getValueCell, type ColumnMap } from './columns';
import { createOrderIndependentCell, isValidInAnyOrder } from './dateCell';
import {
  moveAfterStart,
  moveBeforeEnd,
  parseDateRangeCell,
  parseYearlessCell,
  type DateRangeCell,
} from './dateRangeCell';
import type { CsvRow } from './readTable';

/** A row with its dates in every order. `end` is null if the row gives no end date. */
export interface DatedRow extends CsvRow, DateRangeCell {
  /** The year of a row above, if the dates depend on it. */
  inheritedYear?: string;
}

function getStartText(row: CsvRow, columnMap: ColumnMap, year: string): string {
  const text = getValueCell(row, columnMap.startDate);
  const month = getValueCell(row, columnMap.month);
  const day = getValueCell(row, columnMap.day);
  return text === '' && year && month && day ? `${year}-${month}-${day}` : text;
}

function findYear(text: string): string | undefined {
  return /\b\d{4}\b/.exec(text)?.[0];
}

function createUnreadableRange(text: string): DateRangeCell {
  return { start: createOrderIndependentCell(text, null), end: null };
}

/** A date without a year takes it from the row's other date, or else `rowYear`. */
function parseDatedRow(row: CsvRow, columnMap: ColumnMap, rowYear: string): DatedRow {
  const startText = getStartText(row, columnMap, rowYear);
  const endText = getValueCell(row, columnMap.endDate);
  const parseWithYear = (text: string, otherText: string): DateRangeCell =>
    parseYearlessCell(text, findYear(otherText) ?? rowYear) ?? createUnreadableRange(text);

  const startRange = parseDateRangeCell(startText);
  const { start, end: rangeEnd } = startRange ?? parseWithYear(startText, endText);
  if (endText === '') return { ...row, start, end: rangeEnd };

  const endRange = parseDateRangeCell(endText);
  if (!endRange)
    return { ...row, start, end: moveAfterStart(parseWithYear(endText, startText).start, start) };
  const end = endRange.end ?? endRange.start;
  return { ...row, start: startRange ? start : moveBeforeEnd(start, end), end };
}

/** The parser must get the rows in order: a merged Year cell is saved in its first row only. */
export function createDatedRowParser(
  columnMap: ColumnMap,
  defaultYear?: number,
): (row: CsvRow) => DatedRow {
  let previousYear = '';
  return (row) => {
    const year = getValueCell(row, columnMap.year) || String(defaultYear ?? '');
    previousYear = year || previousYear;
    const datedRow = parseDatedRow(row, columnMap, year);
    if (year === previousYear || isValidInAnyOrder(datedRow.start)) return datedRow;
    return { ...parseDatedRow(row, columnMap, previousYear), inheritedYear: previousYear };
  };
}
