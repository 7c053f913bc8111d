import { compact, countBy, maxBy, median } from 'es-toolkit';
import { parse } from 'papaparse';

import { IMPORT_LIMITS } from '@/lib/imports/importLimits';

import { isKnownLocation } from './cellTypes';
import { isFullDate } from './dateCell';
import { countKnownHeaders } from './headers';

interface TableLayout {
  delimiter: string;
  /** The rows above it, such as a title, are not part of the table. */
  firstRowNumber: number;
  hasHeaderRow: boolean;
}

/** The first rows of a file, split at `delimiter`. */
interface Sample {
  delimiter: string;
  rows: string[][];
}

const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 50;
/** A tie goes to the first, and a comma is the likelier to occur inside a cell. */
const DELIMITERS = ['\t', ';', ',', '|'];

function createSample(text: string, delimiter: string): Sample {
  const config = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT } as const;
  const { data } = parse<string[]>(text.slice(0, SAMPLE_LENGTH), config);
  const rows = data.map((cells) =>
    cells.slice(0, IMPORT_LIMITS.columnCount).map((cell) => cell.trim()),
  );
  return { delimiter, rows };
}

function countHeaders(cells: readonly string[]): number {
  const headerCount = countKnownHeaders(cells);
  return headerCount > 0 && cells.some(isFullDate) ? 0 : headerCount;
}

/** Papa Parse's own detection compares row lengths, which title rows and decimal commas distort. */
function findLayoutByHeaders(samples: readonly Sample[]): TableLayout | null {
  const candidates = samples.flatMap(({ delimiter, rows }) =>
    rows.map((cells, index) => ({ delimiter, index, headerCount: countHeaders(cells) })),
  );
  const best = maxBy(candidates, ({ headerCount }) => headerCount);
  // One known word can be data, such as the note "Home".
  if (!best || best.headerCount < 2) return null;
  return { delimiter: best.delimiter, firstRowNumber: best.index + 1, hasHeaderRow: true };
}

/** Returns the number of delimiters in the rows that have the most common length. */
function countRegularDelimiters({ rows }: Sample): number {
  const nonBlankRows = rows.filter((cells) => cells.length > 1 || cells[0]);
  const rowCounts = Object.entries(countBy(nonBlankRows, (cells) => cells.length - 1));
  const [delimiterCount, rowCount] = maxBy(rowCounts, ([, count]) => count) ?? [0, 0];
  return Number(delimiterCount) * rowCount;
}

function isSpaceSeparated({ rows }: Sample): boolean {
  const nonEmptyRows = rows.filter((cells) => cells.some(Boolean));
  return (
    nonEmptyRows.every((cells) => cells.length === nonEmptyRows[0]?.length) &&
    nonEmptyRows.some((cells) => cells.some(isFullDate))
  );
}

function isDataRow(cells: readonly string[], { rows }: Sample): boolean {
  const hasDigit = (row: readonly string[]): boolean => row.some((cell) => /\d\d/.test(cell));
  return rows.some(hasDigit) ? hasDigit(cells) : compact(cells).some(isKnownLocation);
}

function findLayoutByShape(sample: Sample): TableLayout {
  const valueCounts = sample.rows.map((cells) => compact(cells).length);
  const typicalValueCount = median(compact(valueCounts));
  const index = valueCounts.findIndex(
    (valueCount, rowIndex) =>
      valueCount > typicalValueCount / 2 ||
      compact(sample.rows[rowIndex] ?? []).some(isKnownLocation),
  );
  const cells = sample.rows[index] ?? [];
  return {
    delimiter: sample.delimiter,
    firstRowNumber: Math.max(index, 0) + 1,
    hasHeaderRow: countHeaders(cells) > 0 || !isDataRow(cells, sample),
  };
}

export function detectTableLayout(text: string): TableLayout {
  const samples = DELIMITERS.map((delimiter) => createSample(text, delimiter));
  const layout = findLayoutByHeaders(samples);
  if (layout) return layout;

  const sample = maxBy(samples, countRegularDelimiters);
  if (sample && countRegularDelimiters(sample) > 0) return findLayoutByShape(sample);
  const spaceSample = createSample(text, ' ');
  return findLayoutByShape(isSpaceSeparated(spaceSample) ? spaceSample : createSample(text, ','));
}
