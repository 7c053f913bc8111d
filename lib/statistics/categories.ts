import type { Hemisphere } from '@/lib/settings/settings';

export type SeasonName = 'Winter' | 'Spring' | 'Summer' | 'Autumn';

interface Season {
  name: SeasonName;
  /** Index 0 is January. */
  monthIndexes: [first: number, second: number, last: number];
}

/** The meteorological seasons. */
export const SEASONS: Record<Hemisphere, readonly Season[]> = {
  north: [
    { name: 'Winter', monthIndexes: [11, 0, 1] },
    { name: 'Spring', monthIndexes: [2, 3, 4] },
    { name: 'Summer', monthIndexes: [5, 6, 7] },
    { name: 'Autumn', monthIndexes: [8, 9, 10] },
  ],
  south: [
    { name: 'Winter', monthIndexes: [5, 6, 7] },
    { name: 'Spring', monthIndexes: [8, 9, 10] },
    { name: 'Summer', monthIndexes: [11, 0, 1] },
    { name: 'Autumn', monthIndexes: [2, 3, 4] },
  ],
};

/** Both bounds are inclusive. */
export const DURATION_BUCKETS = [
  { minDays: 1, maxDays: 3 },
  { minDays: 4, maxDays: 7 },
  { minDays: 8, maxDays: 14 },
  { minDays: 15, maxDays: 30 },
  { minDays: 31, maxDays: Infinity },
] as const;
