import { parse } from 'papaparse';

import { IMPORT_LIMITS } from '@/lib/imports/importLimits';

import { moveSpacesIntoQuotes, readDittoLine, readPartlyQuotedLine } from './malformedQuotes';

export interface CsvRecord {
  cells: string[];
  /** 'truncated' means that the record exceeds the row length limit. */
  defect?: 'dittoMark' | 'partlyQuoted' | 'malformedQuote' | 'truncated';
  /** The offset at which the next record starts. */
  endOffset: number;
}

const DEFAULT_WINDOW_LENGTH = 8000;

/** Stops at the first record with a defect. */
function readWindow(text: string, offset: number, length: number, delimiter: string): CsvRecord[] {
  const windowEndOffset = offset + length;
  // Papa Parse skips a byte-order mark without counting it in `meta.cursor`.
  const cursorOffset = text[offset] === '\uFEFF' ? offset + 1 : offset;
  const records: CsvRecord[] = [];

  function createRecord(cells: string[], isMalformed: boolean, endOffset: number): CsvRecord {
    if (!isMalformed && !cells.some((cell) => cell.includes('\n'))) return { cells, endOffset };

    const startOffset = records.at(-1)?.endOffset ?? offset;
    const recordText = text.slice(startOffset, endOffset);
    const dittoLine = readDittoLine(recordText, delimiter, isMalformed);
    const repairedLine = dittoLine ?? (isMalformed && readPartlyQuotedLine(recordText, delimiter));
    if (!repairedLine)
      return { cells, defect: isMalformed ? 'malformedQuote' : undefined, endOffset };
    return {
      cells: repairedLine.cells,
      defect: dittoLine ? 'dittoMark' : 'partlyQuoted',
      endOffset: startOffset + repairedLine.line.length + 1,
    };
  }

  parse<string[]>(moveSpacesIntoQuotes(text.slice(offset, windowEndOffset), delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const endOffset = cursorOffset + meta.cursor;
      const isTruncated = endOffset >= windowEndOffset && windowEndOffset < text.length;
      // A later or longer window reads this record.
      if (isTruncated && (records.length > 0 || length < IMPORT_LIMITS.rowLength))
        return parser.abort();

      const record = createRecord(data, errors.length > 0, endOffset);
      if (isTruncated && record.endOffset >= windowEndOffset) record.defect = 'truncated';
      records.push(record);
      if (record.defect) parser.abort();
    },
  });
  return records;
}

/**
 * Returns one or more records that start at `offset`. It parses no more than the row length limit,
 * so that one call takes bounded time and memory for any `text`.
 */
export function readRecords(text: string, offset: number, delimiter: string): CsvRecord[] {
  for (const length of [DEFAULT_WINDOW_LENGTH, IMPORT_LIMITS.rowLength]) {
    const records = readWindow(text, offset, length, delimiter);
    if (records.length > 0) return records;
  }
  return [{ cells: [], endOffset: text.length }];
}
