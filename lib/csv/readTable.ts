import { dropRightWhile } from 'es-toolkit';

import { yieldToEventLoop } from '@/lib/batches';
import { createEntryLimitError, IMPORT_LIMITS, type FileError } from '@/lib/imports/importLimits';

import { COLUMN_LIMIT_ERROR, createLengthLimitError, createQuoteError } from './csvErrors';
import { replaceDittoMarks } from './dittoMarks';
import { readRecords, type CsvRecord } from './readRecords';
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
/** The number of characters to read between two yields. */
const BATCH_LENGTH = 30_000;
/** Excel's delimiter declaration, which it does not show as a row. */
const SEPARATOR_LINE = /^\uFEFF?"?sep=."?\n/i;

/** A file with LF line endings, such as an export, keeps the carriage returns inside its cells. */
function normalizeLineEndings(text: string): string {
  const firstLineEnding = /[\r\n]/.exec(text.slice(0, IMPORT_LIMITS.rowLength))?.[0];
  return firstLineEnding === '\r' ? text.replace(/\r\n?/g, '\n') : text;
}

/**
 * Papa Parse would read `a, "b, c"` as three cells. Each match spans a whole quoted cell, so the
 * text inside one is never changed.
 */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (delimiter === ' ' || !text.includes(' "')) return text;
  // An unbounded repetition would overflow the regular expression engine's stack.
  const quotedCell = `(?:"[^"]*"){1,${IMPORT_LIMITS.cellLength}}`;
  return text.replace(new RegExp(`(^\uFEFF?|[\\n${delimiter}]) *(${quotedCell})`, 'g'), '$1$2');
}

function findRecordError({ cells, defect }: CsvRecord, rowNumber: number): FileError | null {
  if (cells.length > IMPORT_LIMITS.columnCount) return COLUMN_LIMIT_ERROR;
  if (defect === 'strayQuote') return createQuoteError(rowNumber);
  if (defect === 'truncated' || cells.some((cell) => cell.length > IMPORT_LIMITS.cellLength)) {
    return createLengthLimitError(rowNumber);
  }
  return null;
}

export async function readTable(
  fileText: string,
  options: TableOptions,
): Promise<CsvTable | FileError> {
  const normalizedText = normalizeLineEndings(fileText).replace(SEPARATOR_LINE, '');
  const { delimiter, firstRowNumber, hasHeaderRow } = detectTableLayout(normalizedText);
  const text = removeSpacesBeforeQuotes(normalizedText, delimiter);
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
  let offset = 0;
  let yieldOffset = BATCH_LENGTH;
  while (offset < text.length) {
    for (const record of readRecords(text, offset, delimiter)) {
      rowNumber += 1;
      offset = record.endOffset;
      const error = findRecordError(record, rowNumber);
      if (error) return error;
      if (rowNumber >= firstRowNumber) collectRecord(record, rowNumber);
    }
    if (table.rows.length > IMPORT_LIMITS.entryCount || rowNumber > MAX_ROW_NUMBER) {
      return createEntryLimitError('rows');
    }
    if (offset > yieldOffset) {
      yieldOffset = offset + BATCH_LENGTH;
      await yieldToEventLoop(options.signal);
    }
  }
  return table;
}
