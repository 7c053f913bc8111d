import { maxBy } from 'es-toolkit';
import { parse } from 'papaparse';

import { formatNumber } from '@/lib/text/formatCount';

import { createFileError, type CsvError } from './csvErrors';
import { countRecognizedFields } from './headers';

export interface CsvRow {
  /** Counts as a spreadsheet does: empty rows are included, and a multi-line row counts once. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  /** The non-empty rows below the header, with trimmed cells. */
  rows: CsvRow[];
}

interface HeaderPosition {
  delimiter: string;
  rowNumber: number;
}

const MAX_ROW_COUNT = 100_000;
/** Bounds the work on empty rows. It exceeds the 1,048,576 rows of a full Excel worksheet. */
const MAX_ROW_NUMBER = 1_100_000;
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's delimiter declaration, which it does not show as a row. */
const SEPARATOR_LINE = /^\uFEFF?"?sep=."?\n/i;

const TOO_MANY_ROWS_ERROR = createFileError(
  'This file has too many rows',
  `Daybound imports up to ${formatNumber(MAX_ROW_COUNT)} rows at a time. Split it into smaller files.`,
);

function createQuoteError(rowNumber: number): CsvError {
  return createFileError(
    `Row ${rowNumber} has a stray quotation mark`,
    'A cell starts with a quotation mark but doesn’t end with one, so the rows after it can’t be read. Remove the mark and try again.',
  );
}

/** A file with LF line endings, such as an export, keeps the carriage returns inside its cells. */
function normalizeLineEndings(text: string): string {
  return /[\r\n]/.exec(text)?.[0] === '\r' ? text.replace(/\r\n?/g, '\n') : text;
}

/**
 * Returns the delimiter and row that yield the most known headers. Papa Parse's own detection
 * compares row lengths, which title rows and decimal commas distort.
 */
function findHeader(text: string): HeaderPosition | null {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    return parse<string[]>(prefix, config).data.map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      fieldCount: countRecognizedFields(cells),
    }));
  });
  const header = maxBy(candidates, ({ fieldCount }) => fieldCount);
  return header && header.fieldCount > 0 ? header : null;
}

/**
 * Papa Parse would read `a, "b, c"` as three cells. Each match spans a whole quoted cell, so the
 * text inside one is never changed.
 */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** The table is empty if the file has no known header. */
export function readTable(fileText: string): CsvTable | CsvError {
  const text = normalizeLineEndings(fileText).replace(SEPARATOR_LINE, '');
  const header = findHeader(text);
  const table: CsvTable = { headers: [], rows: [] };
  if (!header) return table;

  const { delimiter, rowNumber: headerRowNumber } = header;
  let fileError: CsvError | undefined;
  let rowNumber = 0;

  function collectRow(cells: string[]): void {
    // Concatenated files repeat the header.
    const hasData = cells.some((cell, index) => cell !== '' && cell !== table.headers[index]);
    if (rowNumber === headerRowNumber) table.headers = cells;
    else if (rowNumber > headerRowNumber && hasData) table.rows.push({ rowNumber, cells });
  }

  parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode would split the whole text before the row limit could apply.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      collectRow(data.map((cell) => cell.trim()));
      const isOverLimit = table.rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER;
      if (errors.length > 0) fileError = createQuoteError(rowNumber);
      else if (isOverLimit) fileError = TOO_MANY_ROWS_ERROR;
      if (fileError) parser.abort();
    },
  });
  return fileError ?? table;
}
