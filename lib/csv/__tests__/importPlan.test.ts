import { parseLines } from '@/tests/support/csv';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import { createCsvFile } from '../createCsvFile';
import { groupByImportOutcome } from '../importPlan';
import { parseTripCsv } from '../parseTripCsv';

const HEADER = 'Title,Country,Start date,End date,Notes';
const ROW = 'Sakura,JP,2026-03-14,2026-03-22,';
const existingTrips = parseLines([HEADER, ROW]).trips;

it.each([
  ['nothing', ROW],
  ['its notes', `${ROW}Rail pass`],
  ['spelling', 'SAKURA,Japan,14/03/2026,22/03/2026,'],
])('skips a row that differs from an existing trip in %s', (_, row) => {
  const outcomes = groupByImportOutcome(parseLines([HEADER, row]), existingTrips);

  expect(outcomes).toMatchObject({ added: [], duplicates: [{ countryCode: 'JP' }] });
});

it.each([
  ['title', 'Hanami,JP,2026-03-14,2026-03-22,'],
  ['country', 'Sakura,KR,2026-03-14,2026-03-22,'],
  ['start date', 'Sakura,JP,2026-03-15,2026-03-22,'],
  ['end date', 'Sakura,JP,2026-03-14,2026-03-23,'],
])('adds a row that differs from an existing trip in its %s', (_, row) => {
  expect(groupByImportOutcome(parseLines([HEADER, row]), existingTrips).added).toHaveLength(1);
});

it('keeps the first of two duplicate rows in one file', () => {
  const outcomes = groupByImportOutcome(parseLines([HEADER, `${ROW}First`, `${ROW}Second`]), []);

  expect(outcomes).toMatchObject({
    added: [{ notes: 'First' }],
    duplicates: [{ notes: 'Second' }],
  });
});

describe('an export of two trips with the same country, dates and title', () => {
  const trips = [createTestTrip(existingTrips[0]), createTestTrip(existingTrips[0])];
  const csv = parseTripCsv(createCsvFile(trips, TODAY).text);

  it('adds both', () => {
    expect(groupByImportOutcome(csv, []).added).toHaveLength(2);
  });

  it('adds neither a second time', () => {
    expect(groupByImportOutcome(csv, trips).added).toEqual([]);
  });
});
