import { uniqBy } from 'es-toolkit';

import { MIN_CONTRADICTION_SCORE } from '@/lib/destinations/resolveAddress';

import { createNameKey, type SourceRecord } from './sourceRecord';

/**
 * Returns the selected records in descending order of score, with each region's largest namesake
 * of a famous destination, so that "Paris, Canada" is not reported as a contradiction.
 */
export function selectRecords(records: SourceRecord[]): SourceRecord[] {
  const sortedRecords = [...records].sort((first, second) => second.score - first.score);
  const famousNameKeys = new Set(
    records
      .filter(({ score }) => score >= MIN_CONTRADICTION_SCORE)
      .flatMap(({ name, alternativeNames }) => [name, ...alternativeNames])
      .map(createNameKey),
  );
  const namesakes = new Set(
    uniqBy(
      sortedRecords.filter(({ name }) => famousNameKeys.has(createNameKey(name))),
      ({ name, regionCode }) => `${regionCode} ${createNameKey(name)}`,
    ),
  );
  return sortedRecords.filter((record) => record.isSelected || namesakes.has(record));
}
