import { compact } from 'es-toolkit';

import { isValidLatLng } from '@/lib/destinations/latLng';
import {
  createConfirmationIssue,
  createOmissionIssue,
  getStatedPoint,
  removeInvalidFields,
  type ImportCandidate,
  type ImportIssue,
} from '@/lib/imports/importCandidate';
import { hasVisibleText } from '@/lib/text/textValidation';

import { parseDegreesCell, parseTimeCell, splitListCell } from './cells';
import { getCell, getValueCell, isExportedRow } from './columns';
import { quoteCell } from './csvErrors';
import type { DatedRow } from './datedRow';
import type { ColumnField } from './headers';
import type { CsvRow } from './readTable';
import { createCountryResolver, type CountryLayout } from './rowCountry';
import { resolveRowDates, type DateLayout } from './rowDates';
import { findStructureIssue, type RowStructure } from './rowStructure';
import { findStopOrderIssue, parseStopsCell } from './stopsCell';
import { unescapeTextCell } from './textCell';

/** What is decided once for the whole file. */
type FileLayout = DateLayout & CountryLayout & RowStructure;

type RowValues = Pick<ImportCandidate, 'fields' | 'issues'>;

const NEGATIVE_ANSWER = /^(?:|n|no|not yet|false|0|☐|❌)$/i;
const NEGATIVE_STATUS =
  /^(?:cancell?ed|postponed|not visited|(?:wish|bucket) ?list|want to (?:go|visit))$/i;

/** A checklist names countries that were not visited, and a log keeps trips that were cancelled. */
function findVisitIssue(row: CsvRow, { columnMap }: FileLayout): ImportIssue | undefined {
  if ('isVisited' in columnMap && NEGATIVE_ANSWER.test(getValueCell(row, columnMap.isVisited))) {
    return createConfirmationIssue('Not marked as visited in your file');
  }
  const status = row.cells.find((cell) => NEGATIVE_STATUS.test(cell));
  if (status === undefined || isExportedRow(row, columnMap)) return undefined;
  return createConfirmationIssue(`Marked ${quoteCell(status)} in your file`);
}

function parsePin(row: CsvRow, { columnMap }: FileLayout): RowValues {
  const lat = parseDegreesCell(getValueCell(row, columnMap.lat));
  const lng = parseDegreesCell(getValueCell(row, columnMap.lng));
  if (lat === null && lng === null) {
    return { fields: 'lat' in columnMap && 'lng' in columnMap ? { lat, lng } : {}, issues: [] };
  }
  if (lat !== null && lng !== null && isValidLatLng({ lat, lng })) {
    return { fields: { lat, lng }, issues: [] };
  }
  const issue = createOmissionIssue('lat', 'it needs a latitude and a longitude in degrees');
  return { fields: {}, issues: [issue] };
}

/** An empty cell gives an empty value, unless the field has a default instead. */
function parseOptionalFields(row: CsvRow, { columnMap, orders }: FileLayout): RowValues {
  const getText = (field: ColumnField): string => unescapeTextCell(getCell(row, columnMap[field]));
  const isExported = isExportedRow(row, columnMap);
  const fields: RowValues['fields'] = {};
  const issues: ImportIssue[] = [];

  const title = getText('title');
  const emoji = getValueCell(row, columnMap.emoji);
  const color = getValueCell(row, columnMap.color);
  if (isExported ? title !== '' : hasVisibleText(title)) fields.title = title;
  if (emoji) fields.emoji = emoji;
  if (color) fields.color = color;
  if ('location' in columnMap) fields.location = getText('location');
  if ('notes' in columnMap) fields.notes = getText('notes');
  if ('highlights' in columnMap) fields.highlights = splitListCell(getText('highlights'));
  if ('departureTime' in columnMap) {
    const cell = getValueCell(row, columnMap.departureTime);
    fields.departureTime = cell === '' ? null : (parseTimeCell(cell) ?? cell);
  }
  if ('additionalStops' in columnMap) {
    const result = parseStopsCell(getText('additionalStops'), { orders, isExported });
    if ('stops' in result) fields.additionalStops = result.stops;
    else issues.push(createOmissionIssue('additionalStops', result.error));
  }
  return { fields, issues };
}

export function createRowParser(layout: FileLayout): (row: DatedRow) => ImportCandidate {
  const { columnMap } = layout;
  const resolveCountry = createCountryResolver(layout);

  return (row) => {
    const pin = parsePin(row, layout);
    const optional = parseOptionalFields(row, layout);
    const values = { ...optional.fields, ...pin.fields };
    const country = resolveCountry(row, values);
    const dates = resolveRowDates(row, layout);
    const fields = { ...values, ...country.fields, ...getStatedPoint(values), ...dates.range };
    return removeInvalidFields({
      rowNumber: row.rowNumber,
      sourceId: getCell(row, columnMap.id) || undefined,
      visitYear: dates.visitYear,
      fields,
      issues: compact([
        findStructureIssue(row, layout),
        findVisitIssue(row, layout),
        ...country.issues,
        dates.issue,
        findStopOrderIssue(fields),
        ...pin.issues,
        ...optional.issues,
      ]),
    });
  };
}
