import { IMPORT_LIMITS, type FileError } from '@/lib/imports/importLimits';
import { formatNumber } from '@/lib/text/formatCount';

const MAX_EXCERPT_LENGTH = 40;

export const NO_ROWS_ERROR: FileError = {
  title: 'This file has no trips',
  description: 'It has headings but nothing under them. Add a row for each trip, then try again.',
};

export const COLUMN_LIMIT_ERROR: FileError = {
  title: 'This file has too many columns',
  description: `Daybound reads up to ${formatNumber(IMPORT_LIMITS.columnCount)} columns. Copy the ones you need into a new spreadsheet.`,
};

export const CELL_LIMIT_ERROR: FileError = {
  title: 'This file has too many cells',
  description: `Daybound reads up to ${formatNumber(IMPORT_LIMITS.cellCount)} cells. Copy the columns you need into a new spreadsheet.`,
};

export function createLengthLimitError(rowNumber: number): FileError {
  return {
    title: `Row ${rowNumber} is too long`,
    description: `Daybound reads up to ${formatNumber(IMPORT_LIMITS.cellLength)} characters in a cell and ${formatNumber(IMPORT_LIMITS.rowLength)} in a row. Shorten it, or look for a stray quotation mark.`,
  };
}

export function createQuoteError(rowNumber: number): FileError {
  return {
    title: `Row ${rowNumber} has a stray quotation mark`,
    description:
      'A cell starts with a quotation mark but doesn’t end with one, so the rows after it can’t be read. Remove the mark and try again.',
  };
}

/** Quotes the start of `cell` for use in a message. */
export function quoteCell(cell: string): string {
  return cell.length > MAX_EXCERPT_LENGTH ? `“${cell.slice(0, MAX_EXCERPT_LENGTH)}…”` : `“${cell}”`;
}
