import { unparse } from 'papaparse';

import { parseTripCsv } from '@/lib/csv/parseTripCsv';

export function parseLines(lines, options) {
  return parseTripCsv(lines.join('\n'), options);
}

/** Parses a file with one valid row, in which `cellsByHeader` adds or replaces cells. */
export function parseRow(cellsByHeader, options) {
  const row = { Country: 'Japan', 'Start date': '2026-03-14', ...cellsByHeader };
  return parseTripCsv(unparse([row]), options);
}

export function listDateRanges({ trips }) {
  return trips.map(({ startDate, endDate }) => [startDate, endDate]);
}
