import { parse } from 'papaparse';

const QUOTE = '"';
const DITTO_MARK = '〃';
const TRAILING_ID = /[\da-f-]{36}$/i;

interface RepairedLine {
  line: string;
  cells: string[];
}

/**
 * Papa Parse would read `a, "b, c"` as three cells. Each match spans a whole quoted cell, so the
 * text inside one is not changed, and neither is any offset.
 */
export function moveSpacesIntoQuotes(text: string, delimiter: string): string {
  if (delimiter === ' ' || !text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^\uFEFF?|[\\n${delimiter}])( *)"([^"]*"(?:"[^"]*")*)`, 'g');
  return text.replace(quotedCell, '$1"$2$3');
}

function parseEscapedLine(
  line: string,
  escapedLine: string,
  delimiter: string,
): RepairedLine | null {
  const { data, errors } = parse<string[]>(escapedLine, { delimiter, newline: '\n' });
  return data[0] && errors.length === 0 ? { line, cells: data[0] } : null;
}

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
): RepairedLine | null {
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
  return parseEscapedLine(line, escapedLine, delimiter);
}

export function replaceDittoMarks(cells: string[], previousCells: readonly string[]): string[] {
  return cells.map((cell, index) => (cell === DITTO_MARK ? (previousCells[index] ?? '') : cell));
}

/**
 * Reads a line with text after a closing quotation mark, as in `"Big" Apple`, and keeps the marks
 * as text. Returns null if the first line of `recordText` is malformed in another way.
 */
export function readPartlyQuotedLine(recordText: string, delimiter: string): RepairedLine | null {
  const [line = ''] = recordText.split('\n', 1);
  const escapedLine = moveSpacesIntoQuotes(line, delimiter).replace(
    new RegExp(`(^|[${delimiter}])((?:"[^"]*")+)([^"${delimiter}]*)`, 'g'),
    (cell, prefix: string, quotedText: string, suffix: string) =>
      suffix.trim() === '' ? cell : `${prefix}"${quotedText.replaceAll(QUOTE, '""')}${suffix}"`,
  );
  return parseEscapedLine(line, escapedLine, delimiter);
}
