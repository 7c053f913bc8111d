import { uniqBy } from 'es-toolkit';

import { MIN_CONTRADICTION_SCORE } from '@/lib/destinations/resolveAddress';

import { createNameKey, type SourceRecord } from './sourceRecord';

/**
 * Returns the selected records in descending order of score, with each region's largest homonym
 * of a high-scoring destination, so that "Paris, Canada" is not reported as a contradiction.
 */
export function selectRecords(records: SourceRecord[]): SourceRecord[] {
  const sortedRecords = [...records].sort((first, second) => second.score - first.score);
  const highScoreNameKeys = new Set(
    records
      .filter(({ score }) => score >= MIN_CONTRADICTION_SCORE)
      .flatMap(({ name, alternativeNames }) => [name, ...alternativeNames])
      .map(createNameKey),
  );
  const homonyms = new Set(
    uniqBy(
      sortedRecords.filter(({ name }) => highScoreNameKeys.has(createNameKey(name))),
      ({ name, regionCode }) => `${regionCode} ${createNameKey(name)}`,
    ),
  );
  return sortedRecords.filter((record) => record.isSelected || homonyms.has(record));
}
