import { range } from 'es-toolkit';

import { normalizeValueCell } from './cells';
import { normalizeHeader, type ColumnField } from './headers';
import type { CsvRow, CsvTable } from './readTable';

export interface CsvColumn {
  index: number;
  /** The header, or "Column 3" if there is none. */
  name: string;
  /** The normalised header. */
  key: string;
  /** The first non-empty values. */
  samples: string[];
}

/** By field, the index of the column that holds it. */
export type ColumnMap = Partial<Record<ColumnField, number>>;

const SAMPLE_COUNT = 20;
const SAMPLED_ROW_COUNT = 1000;

export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function getValueCell(row: CsvRow, columnIndex: number | undefined): string {
  const cell = getCell(row, columnIndex);
  return cell && normalizeValueCell(cell);
}

/** Returns whether `row` has a Daybound ID. */
export function isExportedRow(row: CsvRow, columnMap: ColumnMap): boolean {
  return getCell(row, columnMap.id) !== '';
}

/** Returns whether over half of the column's samples match. */
export function matchesMostSamples(
  { samples }: CsvColumn,
  isMatch: (cell: string, index: number) => boolean,
): boolean {
  return samples.filter(isMatch).length > samples.length / 2;
}

export function findColumnField(columnMap: ColumnMap, index: number): ColumnField | undefined {
  return (Object.keys(columnMap) as ColumnField[]).find((field) => columnMap[field] === index);
}

/** Gives `field` to the column at `index` alone. Without `field`, the column is left out. */
export function assignColumn(columnMap: ColumnMap, index: number, field?: ColumnField): ColumnMap {
  const otherEntries = Object.entries(columnMap).filter(([, value]) => value !== index);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: index }) };
}

/** Returns the columns that have a header or a value. */
export function listColumns({ headers, rows }: CsvTable): CsvColumn[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  const columnCount = Math.max(headers?.length ?? 0, ...sampledRows.map((row) => row.cells.length));
  const columns = range(columnCount).map((index): CsvColumn => {
    const header = headers?.[index] ?? '';
    return {
      index,
      name: header || `Column ${index + 1}`,
      key: normalizeHeader(header),
      samples: [],
    };
  });
  for (const row of sampledRows) {
    for (const { index, samples } of columns.slice(0, row.cells.length)) {
      const value = samples.length < SAMPLE_COUNT && getValueCell(row, index);
      if (value) samples.push(value);
    }
  }
  return columns.filter(({ index, samples }) => samples.length > 0 || headers?.[index]);
}
