import { parse } from 'papaparse';

import { IMPORT_LIMITS } from '@/lib/imports/importLimits';

import { readDittoLine } from './dittoMarks';

export interface CsvRecord {
  cells: string[];
  /** 'truncated' means that the record exceeds the row length limit. */
  defect?: 'dittoMark' | 'strayQuote' | 'truncated';
  /** The offset at which the next record starts. */
  endOffset: number;
}

const MAX_RECORD_COUNT = 1000;

/**
 * Returns one or more records that start at `offset`. It parses a window of the row length limit,
 * so that one call takes bounded time and memory for any `text`.
 */
export function readRecords(text: string, offset: number, delimiter: string): CsvRecord[] {
  const windowEndOffset = offset + IMPORT_LIMITS.rowLength;
  // Papa Parse skips a byte-order mark without counting it in `meta.cursor`.
  const cursorOffset = text[offset] === '\uFEFF' ? offset + 1 : offset;
  const records: CsvRecord[] = [];

  parse<string[]>(text.slice(offset, windowEndOffset), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors, meta }, parser) {
      const startOffset = records.at(-1)?.endOffset ?? offset;
      const endOffset = cursorOffset + meta.cursor;
      const isTruncated = endOffset >= windowEndOffset && windowEndOffset < text.length;
      // The next window starts with this record.
      if (isTruncated && records.length > 0) return parser.abort();

      const isMalformed = errors.length > 0;
      const dittoLine =
        (isMalformed || cells.some((cell) => cell.includes('\n'))) &&
        readDittoLine(text.slice(startOffset, endOffset), delimiter, isMalformed);
      if (dittoLine) {
        const lineEndOffset = startOffset + dittoLine.line.length + 1;
        records.push({ cells: dittoLine.cells, defect: 'dittoMark', endOffset: lineEndOffset });
      } else if (isTruncated || isMalformed) {
        records.push({ cells, defect: isTruncated ? 'truncated' : 'strayQuote', endOffset });
      } else {
        records.push({ cells, endOffset });
      }
      if (dittoLine || records.length === MAX_RECORD_COUNT) parser.abort();
    },
  });
  return records.length > 0 ? records : [{ cells: [], endOffset: text.length }];
}
