import { parse } from 'papaparse';

const QUOTE = '"';
const DITTO_MARK = '〃';
const TRAILING_ID = /[\da-f-]{36}$/i;

function findLoneQuoteIndex(line: string, delimiter: string): number {
  return line.split(delimiter).findIndex((cell) => cell.trim() === QUOTE);
}

/**
 * A lone quotation mark, typed to mean "as above", opens a quoted cell that runs to the next
 * quotation mark. Returns the first line of `recordText` and its cells if that has happened.
 */
export function readDittoLine(
  recordText: string,
  delimiter: string,
  isMalformed: boolean,
): { line: string; cells: string[] } | null {
  const [line = '', ...laterLines] = recordText.replace(/\n$/, '').split('\n');
  const quoteIndex = findLoneQuoteIndex(line, delimiter);
  if (quoteIndex === -1) return null;
  const lastLine = laterLines.at(-1) ?? '';
  // An exported row ends with its id, and its text may imitate a ditto mark before that.
  const isOneExportedRow = TRAILING_ID.test(lastLine) && !TRAILING_ID.test(line);
  const endsAtDittoMark =
    !isOneExportedRow && findLoneQuoteIndex(lastLine, delimiter) === quoteIndex;
  if (!isMalformed && !endsAtDittoMark) return null;

  const escapedLine = line
    .split(delimiter)
    .map((cell) => (cell.trim() === QUOTE ? DITTO_MARK : cell))
    .join(delimiter);
  const { data, errors } = parse<string[]>(escapedLine, { delimiter, newline: '\n' });
  return data[0] && errors.length === 0 ? { line, cells: data[0] } : null;
}

export function replaceDittoMarks(cells: string[], previousCells: readonly string[]): string[] {
  return cells.map((cell, index) => (cell === DITTO_MARK ? (previousCells[index] ?? '') : cell));
}
