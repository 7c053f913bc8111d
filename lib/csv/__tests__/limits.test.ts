import { range } from 'es-toolkit';

import { parseLines } from '@/tests/support/csv';

import { parseTripCsv } from '../parseTripCsv';
import { readTable } from '../readTable';

const HEADER = 'Country,Date,Notes';
const ROW = '\nPeru,2024-05-01';

it.each([
  [
    '16,000 columns and 16,000 short rows',
    '2,000 columns',
    () => HEADER + ','.repeat(16_000) + ROW.repeat(16_000),
  ],
  ['a 99 MB line of commas', '2,000 columns', () => ','.repeat(99e6)],
  [
    'a 99 MB line of commas below a header',
    '2,000 columns',
    () => `${HEADER}\n${','.repeat(99e6)}`,
  ],
  [
    'a cell of 50,001 characters',
    '50,000 characters',
    () => `${HEADER}${ROW},${'x'.repeat(50_001)}`,
  ],
  [
    'a quoted cell of 10 MB',
    '50,000 characters',
    () => `${HEADER}${ROW}, "${'""\n'.repeat(33e5)}"`,
  ],
  ['99 MB of carriage returns', '100,000 rows', () => '\r'.repeat(99e6)],
  ['99 MB of spaced quoted cells', '2,000 columns', () => `${HEADER}\n${', ""'.repeat(24e6)}`],
  [
    '3,000 rows of 2,000 cells',
    '5,000,000 cells',
    () => HEADER + `\nx${','.repeat(1999)}`.repeat(3000),
  ],
  ['100,001 rows', '100,000 rows', () => HEADER + ROW.repeat(100_001)],
])(
  'refuses %s, and names the limit of %s',
  async (_, limitText, createText) => {
    const { fileError } = await parseTripCsv(createText());

    expect(fileError.description).toContain(limitText);
  },
  30_000,
);

it('reads all of 100,000 rows', async () => {
  expect((await readTable(HEADER + ROW.repeat(100_000), {})).rows).toHaveLength(100_000);
}, 30_000);

it('does not count empty rows', async () => {
  expect((await parseTripCsv(HEADER + '\n,,'.repeat(100_001) + ROW)).trips).toHaveLength(1);
}, 30_000);

it('ignores the empty rows that fill a worksheet', async () => {
  const { trips } = await parseTripCsv(HEADER + ROW + '\n,,,,,,,,,'.repeat(1_048_574));

  expect(trips).toHaveLength(1);
});

it('reads multi-line cells that cross the boundaries between batches', async () => {
  const expectedNotes = range(300).map((index) => `${index}${',\n"x"'.repeat(200)}`);
  const rows = expectedNotes.map(
    (notes, index) => `Trip ${index},PE,2024-05-01,"${notes.replaceAll('"', '""')}"`,
  );

  const { trips } = await parseLines([`Title,${HEADER}`, ...rows]);

  expect(trips.map(({ notes }) => notes)).toEqual(expectedNotes);
});

it('reports its progress in rows', async () => {
  const onProgress = jest.fn();

  await parseTripCsv(HEADER + ROW.repeat(600), { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [500, 600],
    [600, 600],
  ]);
});

it('rejects once its signal is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(parseTripCsv(HEADER + ROW.repeat(600), options)).rejects.toThrow(/aborted/);
});
