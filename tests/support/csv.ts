import { unparse } from 'papaparse';

import { parseTripCsv } from '@/lib/csv/parseTripCsv';
import {
  createCandidateClassifier,
  createPreviewItems,
  NO_EXISTING_DATA,
} from '@/lib/imports/previewItem';

export function parseLines(lines, options) {
  return parseTripCsv(lines.join('\n'), options);
}

/** Parses a file with one valid row, in which `cellsByHeader` adds or replaces cells. */
export function parseRow(cellsByHeader, options) {
  const row = { Country: 'Japan', 'Start date': '2026-03-14', ...cellsByHeader };
  return parseTripCsv(unparse([row]), options);
}

export async function previewLines(lines, existingData = {}) {
  const { candidates } = await parseLines(lines);
  return createPreviewItems(
    candidates,
    createCandidateClassifier({ ...NO_EXISTING_DATA, ...existingData }),
  );
}

export function listDateRanges({ trips }) {
  return trips.map(({ startDate, endDate }) => [startDate, endDate]);
}

export function listMessages({ candidates }) {
  return candidates.flatMap(({ issues }) => issues.map(({ message }) => message));
}
