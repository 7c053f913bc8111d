import { mapInBatches, type BatchOptions } from '@/lib/batches';
import type { FileError } from '@/lib/imports/importLimits';
import {
  createParsedImport,
  createRefusedImport,
  type ParsedImport,
} from '@/lib/imports/parsedImport';

import { listColumns, type ColumnMap, type CsvColumn } from './columns';
import { NO_ROWS_ERROR } from './csvErrors';
import type { DateCell, DateOrder } from './dateCell';
import { createDatedRowParser, type DatedRow } from './datedRow';
import { addDateOrderEvidence, createDateOrderEvidence, inferDateOrder } from './dateOrder';
import { isYearlessDate } from './dateRangeCell';
import { areAirportCodes } from './destinationColumns';
import { inferColumns, type InferredColumns } from './inferColumns';
import { createRowParser } from './parseTripRow';
import { readTable, type CsvRow } from './readTable';

/** The user's answers, each of which replaces what the parser would infer. */
export interface CsvChoices {
  hasHeaderRow?: boolean;
  columnMap?: ColumnMap;
  dateOrder?: DateOrder;
  /** For the rows that have no country of their own. */
  countryCode?: string;
  /** For the dates that have no year of their own. */
  year?: number;
}

export interface TripCsv extends ParsedImport, InferredColumns {
  columns: CsvColumn[];
  hasHeaderRow: boolean;
  hasYearlessDates: boolean;
  /** The orders that the file may be in. There is one if it is settled. */
  dateOrders: DateOrder[];
  /** A date from the file that depends on the order, or null if none does. */
  dateExample: DateCell | null;
  /** A date from the file. It is set, and `trips` is empty, when `dateOrder` is required. */
  ambiguousDateExample?: string;
}

function createRefusedCsv(fileError: FileError): TripCsv {
  return {
    ...createRefusedImport(fileError),
    columns: [],
    columnMap: {},
    needsColumnReview: false,
    hasHeaderRow: false,
    hasYearlessDates: false,
    dateOrders: [],
    dateExample: null,
  };
}

export async function parseTripCsv(
  text: string,
  { onProgress, signal, ...choices }: CsvChoices & BatchOptions = {},
): Promise<TripCsv> {
  const table = await readTable(text, { hasHeaderRow: choices.hasHeaderRow, signal });
  if ('title' in table) return createRefusedCsv(table);
  if (table.rows.length === 0) return createRefusedCsv(NO_ROWS_ERROR);

  const columns = listColumns(table);
  const { columnMap, needsColumnReview } = choices.columnMap
    ? { columnMap: choices.columnMap, needsColumnReview: false }
    : inferColumns(columns, table.rows);
  const listSamples = (...indexes: (number | undefined)[]): string[] =>
    columns.filter(({ index }) => indexes.includes(index)).flatMap(({ samples }) => samples);

  const evidence = createDateOrderEvidence();
  const parseDatedRow = createDatedRowParser(columnMap, choices.year);

  function parseDates(row: CsvRow): DatedRow {
    const datedRow = parseDatedRow(row);
    addDateOrderEvidence(evidence, datedRow);
    return datedRow;
  }

  const rows = await mapInBatches(table.rows, parseDates, { signal });
  const { orders, isChoiceRequired } = choices.dateOrder
    ? { orders: [choices.dateOrder], isChoiceRequired: false }
    : inferDateOrder(evidence);

  const parseRow = createRowParser({
    columnMap,
    delimiter: table.delimiter,
    columnCount: Math.max(
      table.headers?.length ?? Infinity,
      Math.max(...Object.values(columnMap)) + 1,
    ),
    orders,
    hasStartDates: listSamples(columnMap.startDate, columnMap.endDate, columnMap.year).length > 0,
    hasEndDates:
      listSamples(columnMap.endDate, columnMap.dayCount, columnMap.nightCount).length > 0,
    hasAirportCodes: areAirportCodes(listSamples(columnMap.location)),
    defaultCountryCode: choices.countryCode,
  });
  const candidates = await mapInBatches(rows, parseRow, { onProgress, signal });
  const hasYearlessDates =
    !('year' in columnMap) && listSamples(columnMap.startDate).some(isYearlessDate);
  return {
    ...(await createParsedImport(candidates, signal)),
    ...(isChoiceRequired && { trips: [], ambiguousDateExample: evidence.ambiguousCell?.text }),
    columns,
    columnMap,
    needsColumnReview: needsColumnReview || hasYearlessDates,
    hasHeaderRow: table.headers !== null,
    hasYearlessDates,
    dateOrders: orders,
    dateExample: evidence.ambiguousCell ?? evidence.firstCell,
  };
}
