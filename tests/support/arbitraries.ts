import fc from 'fast-check';

import { addDays } from '@/lib/dates/calendarDate';

export const PROPERTY_OPTIONS = { seed: 20_270_320, numRuns: 200 };

/** Dates from 2020 to 2031. */
export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 4380 })
  .map((dayOffset) => addDays('2020-01-01', dayOffset));
