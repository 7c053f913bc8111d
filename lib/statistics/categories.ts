/** The seasons of the northern hemisphere. Month index 0 is January. */
export const SEASONS = [
  { name: 'Winter', monthIndexes: [11, 0, 1] },
  { name: 'Spring', monthIndexes: [2, 3, 4] },
  { name: 'Summer', monthIndexes: [5, 6, 7] },
  { name: 'Autumn', monthIndexes: [8, 9, 10] },
] as const;

export type SeasonName = (typeof SEASONS)[number]['name'];

/** In ascending order. A trip belongs to the first bucket whose `maxDays` it does not exceed. */
export const DURATION_BUCKETS = [
  { label: '1–3', maxDays: 3 },
  { label: '4–7', maxDays: 7 },
  { label: '8–14', maxDays: 14 },
  { label: '15–30', maxDays: 30 },
  { label: '31+', maxDays: Infinity },
] as const;
