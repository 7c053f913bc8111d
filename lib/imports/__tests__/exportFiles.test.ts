import { createExportFiles } from '../exportFiles';

it.each([
  ['at the entry limit', 100_000, 1, ['trips.csv']],
  ['over the entry limit', 100_001, 1, ['trips-part-1.csv', 'trips-part-2.csv']],
  ['over the size limit', 2, 50_000_001, ['trips-part-1.csv', 'trips-part-2.csv']],
])('names the files of an export %s', async (_, entryCount, entryLength, expectedNames) => {
  const createFile = (entries) => ({
    name: 'trips.csv',
    text: 'x'.repeat(entries.length * entryLength),
  });

  const files = await createExportFiles(Array(entryCount).fill(null), createFile);

  expect(files.map(({ name }) => name)).toEqual(expectedNames);
});
