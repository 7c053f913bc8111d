import { omit, sumBy } from 'es-toolkit';

import { getDayDifference } from '@/lib/dates/calendarDate';

import { parseNightCount } from './cells';
import { isDateOrRange, isNumber, isDateLike } from './cellTypes';
import { getValueCell, matchesMostSamples, type ColumnMap, type CsvColumn } from './columns';
import { parseDateCell } from './dateCell';
import { parsePartialDateYear } from './dateRangeCell';
import { isCountryColumn, listDestinationColumns } from './destinationColumns';
import { COLUMN_FIELDS, HEADER_KEYS, REVERSIBLE_DATE_KEYS, type ColumnField } from './headers';
import type { CsvRow } from './readTable';

export interface InferredColumns {
  columnMap: ColumnMap;
  /** True if a needed column is missing, one of dates is unused, or a header was not understood. */
  needsColumnReview: boolean;
}

type ColumnTest = (column: CsvColumn) => boolean;

const COMPARED_ROW_COUNT = 200;
/** Bounds the cost of inference. A later column is still matched by its header, or by the user. */
const INSPECTED_COLUMN_COUNT = 60;
/** The headers of dates that describe a booking or the row itself. */
const METADATA_KEY = /creat|updat|modif|edit|added|book|paid|purchas|expir|birth|timestamp/;

/** Returns false if the values contradict the header, as with locations under From and To. */
function canHoldField({ key, samples }: CsvColumn, field: ColumnField, map: ColumnMap): boolean {
  switch (field) {
    case 'startDate':
    case 'endDate':
      return /start|end/.test(key) || samples.length === 0 || samples.some(isDateLike);
    case 'additionalStops':
      return !samples.some(isNumber);
    case 'isVisited':
      return !samples.some(isDateLike);
    case 'dayCount':
    case 'nightCount':
      return map.startDate !== undefined && map.endDate === undefined;
    case 'month':
    case 'day':
      return map.startDate === undefined && map.year !== undefined;
    default:
      return true;
  }
}

function listUnusedColumns(columns: readonly CsvColumn[], columnMap: ColumnMap): CsvColumn[] {
  const usedIndexes = Object.values(columnMap);
  return columns.filter(({ index }) => !usedIndexes.includes(index));
}

/** Assigns each field its most preferred header. No column serves two fields. */
function mapByHeaders(columns: readonly CsvColumn[]): ColumnMap {
  const columnMap: ColumnMap = {};
  for (const field of COLUMN_FIELDS) {
    const unusedColumns = listUnusedColumns(columns, columnMap);
    const match = HEADER_KEYS[field]
      .flatMap((key) => unusedColumns.filter((column) => column.key === key))
      .find((column) => canHoldField(column, field, columnMap));
    if (match) columnMap[field] = match.index;
  }
  return columnMap;
}

/** Numbers count as serial dates only if `dateColumn`, which is known to hold dates, has numbers too. */
function getDateFraction({ samples }: CsvColumn, dateColumn: CsvColumn | undefined): number {
  const allowsNumbers = dateColumn !== undefined && matchesMostSamples(dateColumn, isNumber);
  const dates = samples.filter((cell) => (allowsNumbers || !isNumber(cell)) && isDateOrRange(cell));
  return dates.length / Math.max(samples.length, 1);
}

/** Adds the fields that the values, or a part of a header, suggest. */
function mapByValues(columns: readonly CsvColumn[], headerMap: ColumnMap): ColumnMap {
  const columnMap = { ...headerMap };

  function inferField(field: ColumnField, isMatch: ColumnTest): void {
    const match = !(field in columnMap) && listUnusedColumns(columns, columnMap).find(isMatch);
    if (match) columnMap[field] = match.index;
  }

  const dateColumn = columns.find(
    ({ index }) => index === (headerMap.startDate ?? headerMap.endDate),
  );
  const isTripDateColumn: ColumnTest = (column) =>
    !METADATA_KEY.test(column.key) && getDateFraction(column, dateColumn) >= 0.5;
  const isEndMissing = (): boolean =>
    !('endDate' in columnMap || 'dayCount' in columnMap || 'nightCount' in columnMap);

  inferField('startDate', isTripDateColumn);
  if (isEndMissing()) inferField('endDate', isTripDateColumn);
  if (isEndMissing()) {
    inferField(
      'dayCount',
      (column) =>
        /duration|length|days/.test(column.key) &&
        matchesMostSamples(column, (cell) => parseNightCount(cell, 'day') !== null),
    );
  }
  if (!('startDate' in columnMap)) {
    inferField('year', (column) =>
      matchesMostSamples(column, (cell) => parsePartialDateYear(cell) !== undefined),
    );
  }
  inferField('title', ({ key }) => /^(?:title|titel|titre|titulo|titolo)/.test(key));
  if (!('country' in headerMap)) {
    const destinationColumns = listDestinationColumns(columns);
    const isDestinationColumn: ColumnTest = (column) => destinationColumns.includes(column);
    inferField(
      'country',
      (column) => isDestinationColumn(column) && isCountryColumn(column, columns.length),
    );
    inferField('location', isDestinationColumn);
  }
  return columnMap;
}

/**
 * Returns whether the end column has the earlier date in most rows; on a tie, whether it is the
 * left one. Deciding per row would hide a mistyped date.
 */
function isReversed(rows: readonly CsvRow[], startIndex: number, endIndex: number): boolean {
  const signSum = sumBy(rows.slice(0, COMPARED_ROW_COUNT), (row) => {
    const start = parseDateCell(getValueCell(row, startIndex));
    const end = parseDateCell(getValueCell(row, endIndex));
    return sumBy(['dayFirst', 'monthFirst'] as const, (order) => {
      const [startDate, endDate] = [start[order], end[order]];
      return startDate && endDate ? Math.sign(getDayDifference(startDate, endDate)) : 0;
    });
  });
  return signSum === 0 ? startIndex > endIndex : signSum < 0;
}

function isReversible({ key }: CsvColumn): boolean {
  const isKnown = HEADER_KEYS.startDate.includes(key) || HEADER_KEYS.endDate.includes(key);
  return !isKnown || REVERSIBLE_DATE_KEYS.includes(key);
}

/** Swaps two date columns that may be in either order, and drops an inferred end that comes first. */
function orderDateColumns(
  columnMap: ColumnMap,
  columns: readonly CsvColumn[],
  rows: readonly CsvRow[],
): ColumnMap {
  const start = columns.find(({ index }) => index === columnMap.startDate);
  const end = columns.find(({ index }) => index === columnMap.endDate);
  if (!start || !end || !isReversed(rows, start.index, end.index)) return columnMap;
  if (isReversible(start) && isReversible(end))
    return { ...columnMap, startDate: end.index, endDate: start.index };
  return HEADER_KEYS.endDate.includes(end.key) ? columnMap : omit(columnMap, ['endDate']);
}

export function inferColumns(
  columns: readonly CsvColumn[],
  rows: readonly CsvRow[],
): InferredColumns {
  const inspectedColumns = columns.slice(0, INSPECTED_COLUMN_COUNT);
  const headerMap = mapByHeaders(columns);
  const columnMap = orderDateColumns(mapByValues(inspectedColumns, headerMap), columns, rows);

  const start = columns.find(({ index }) => index === columnMap.startDate);
  const unusedColumns = listUnusedColumns(columns, columnMap);
  const isCountryList = columns.length === 1 && 'country' in columnMap;
  const hasInferredField = Object.keys(columnMap).length > Object.keys(headerMap).length;
  const lacksDestination = !('country' in columnMap || 'location' in columnMap);
  const lacksDates =
    !start && !('year' in columnMap) && (unusedColumns.length > 0 || 'endDate' in columnMap);
  const mayHaveUnusedDates =
    columns.length > INSPECTED_COLUMN_COUNT ||
    unusedColumns.some((column) => getDateFraction(column, start) > 0);
  return {
    columnMap,
    needsColumnReview:
      !isCountryList && (hasInferredField || lacksDestination || lacksDates || mayHaveUnusedDates),
  };
}
