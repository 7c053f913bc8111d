import type { RejectedEntry } from '@/lib/imports/rejectedEntry';

export interface CsvError extends RejectedEntry {
  /** The row as a spreadsheet numbers it, or null if the whole file is rejected. */
  rowNumber: number | null;
}

const MAX_EXCERPT_LENGTH = 40;

export function createFileError(label: string, reason: string): CsvError {
  return { rowNumber: null, label, reason };
}

/** Quotes the start of `cell` for use in a message. */
export function quoteCell(cell: string): string {
  return cell.length > MAX_EXCERPT_LENGTH ? `“${cell.slice(0, MAX_EXCERPT_LENGTH)}…”` : `“${cell}”`;
}
