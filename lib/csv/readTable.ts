import { dropRightWhile } from 'es-toolkit';

import { yieldToEventLoop } from '@/lib/batches';
import { createEntryLimitError, IMPORT_LIMITS, type FileError } from '@/lib/imports/importLimits';

import {
  CELL_LIMIT_ERROR,
  COLUMN_LIMIT_ERROR,
  createLengthLimitError,
  createQuoteError,
} from './csvErrors';
import { readRecords, type CsvRecord } from './readRecords';
import { replaceDittoMarks } from './malformedQuotes';
import { detectTableLayout } from './tableLayout';

export interface CsvRow {
  /** Counts as a spreadsheet does: empty rows are included, and a multi-line row counts once. */
  rowNumber: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
  hasDittoMark: boolean;
}

export interface CsvTable {
  delimiter: string;
  /** Null if the file has no header row. */
  headers: string[] | null;
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

interface TableOptions {
  hasHeaderRow?: boolean;
  signal?: AbortSignal;
}

/** Bounds the work on empty rows. It exceeds the 1,048,576 rows of a full Excel worksheet. */
const MAX_ROW_NUMBER = 1_100_000;
/** Papa Parse can scan a whole window for each such row. */
const MAX_PARTLY_QUOTED_COUNT = 50;
/** The number of characters to read between two yields. */
const BATCH_LENGTH = 30_000;
/** Excel's delimiter declaration, which it does not show as a row. */
const SEPARATOR_LINE = /^\uFEFF?"?sep=."?\n/i;

/**
 * A file with LF line endings, such as an export, keeps the carriage returns inside its cells.
 * Returns null if there are too many lines to convert.
 */
function normalizeLineEndings(text: string): string | null {
  if (/[\r\n]/.exec(text.slice(0, IMPORT_LIMITS.rowLength))?.[0] !== '\r') return text;
  const lines = text.split(/\r\n?/, MAX_ROW_NUMBER + 1);
  return lines.length > MAX_ROW_NUMBER ? null : lines.join('\n');
}

/** Returns -1 if only empty rows follow `offset`, of which a spreadsheet can save a million. */
function findValueOffset(text: string, offset: number, delimiter: string): number {
  const valueCharacter = new RegExp(`[^\\s${delimiter}]`, 'g');
  valueCharacter.lastIndex = offset;
  return valueCharacter.exec(text)?.index ?? -1;
}

function findRecordError({ cells, defect }: CsvRecord, rowNumber: number): FileError | null {
  if (cells.length > IMPORT_LIMITS.columnCount) return COLUMN_LIMIT_ERROR;
  if (defect === 'malformedQuote') return createQuoteError(rowNumber);
  if (defect === 'truncated' || cells.some((cell) => cell.length > IMPORT_LIMITS.cellLength)) {
    return createLengthLimitError(rowNumber);
  }
  return null;
}

export async function readTable(
  fileText: string,
  options: TableOptions,
): Promise<CsvTable | FileError> {
  const text = normalizeLineEndings(fileText)?.replace(SEPARATOR_LINE, '');
  if (text === undefined) return createEntryLimitError('rows');
  const { delimiter, firstRowNumber, hasHeaderRow } = detectTableLayout(text);
  const table: CsvTable = { delimiter, headers: null, rows: [] };

  function collectRecord(record: CsvRecord, rowNumber: number): void {
    const cells = record.cells.map((cell) => cell.trim());
    if (rowNumber === firstRowNumber && (options.hasHeaderRow ?? hasHeaderRow)) {
      table.headers = cells;
    }
    // Concatenated files repeat the header.
    if (cells.every((cell, index) => cell === '' || cell === table.headers?.[index])) return;

    const hasDittoMark = record.defect === 'dittoMark';
    const values = hasDittoMark ? replaceDittoMarks(cells, table.rows.at(-1)?.cells ?? []) : cells;
    table.rows.push({ rowNumber, cells: dropRightWhile(values, (cell) => !cell), hasDittoMark });
  }

  let rowNumber = 0;
  let cellCount = 0;
  let partlyQuotedCount = 0;
  let offset = 0;
  let yieldOffset = BATCH_LENGTH;
  let valueOffset = 0;
  while (offset < text.length && valueOffset !== -1) {
    for (const record of readRecords(text, offset, delimiter)) {
      rowNumber += 1;
      cellCount += record.cells.length;
      offset = record.endOffset;
      const error = findRecordError(record, rowNumber);
      if (error) return error;
      if (record.defect === 'partlyQuoted') partlyQuotedCount += 1;
      if (partlyQuotedCount > MAX_PARTLY_QUOTED_COUNT) return createQuoteError(rowNumber);
      if (rowNumber >= firstRowNumber) collectRecord(record, rowNumber);
    }
    if (table.rows.length > IMPORT_LIMITS.entryCount || rowNumber > MAX_ROW_NUMBER) {
      return createEntryLimitError('rows');
    }
    if (cellCount > IMPORT_LIMITS.cellCount) return CELL_LIMIT_ERROR;
    if (offset > yieldOffset) {
      if (offset > valueOffset) valueOffset = findValueOffset(text, offset, delimiter);
      yieldOffset = offset + BATCH_LENGTH;
      await yieldToEventLoop(options.signal);
    }
  }
  return table;
}
