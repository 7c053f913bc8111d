import type { ImportIssue } from '@/lib/imports/importCandidate';

import { isExportedRow, type ColumnMap } from './columns';
import { isFullDate } from './dateCell';
import type { CsvRow } from './readTable';

export interface RowStructure {
  columnMap: ColumnMap;
  delimiter: string;
  /** Infinity for a file without a header row. */
  columnCount: number;
}

const DITTO_MARK_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'warning',
  message: 'Ditto mark read as the cell above',
};
const EXTRA_CELLS_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'error',
  message: 'More cells than headings: a comma may have split one',
};
const MERGED_ROWS_ISSUE: ImportIssue = {
  subject: 'other',
  severity: 'error',
  message: 'A stray quotation mark may have joined this row to the next',
};

/** Returns whether a cell has a line that reads as a row, with a date in the start date column. */
function hasEmbeddedRow(row: CsvRow, { columnMap, delimiter }: RowStructure): boolean {
  const dateIndex = columnMap.startDate;
  // An export quotes correctly, whatever its notes hold.
  if (dateIndex === undefined || isExportedRow(row, columnMap)) return false;
  return row.cells.some((cell, cellIndex) => {
    if (!cell.includes('\n')) return false;
    const [firstLine = [], ...laterLines] = cell.split('\n').map((line) => line.split(delimiter));
    const dateTexts = laterLines
      .filter((values) => values.length > cellIndex)
      .map((values) => values[dateIndex]);
    return [firstLine[dateIndex - cellIndex], ...dateTexts].some(
      (text) => text !== undefined && isFullDate(text.trim()),
    );
  });
}

/** Returns the sign, if any, that the cells of `row` are not the ones that its author meant. */
export function findStructureIssue(row: CsvRow, structure: RowStructure): ImportIssue | undefined {
  if (row.cells.length > structure.columnCount) return EXTRA_CELLS_ISSUE;
  if (hasEmbeddedRow(row, structure)) return MERGED_ROWS_ISSUE;
  return row.hasDittoMark ? DITTO_MARK_ISSUE : undefined;
}
