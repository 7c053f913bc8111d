import { memoize } from 'es-toolkit';

import { addDays } from '@/lib/dates/calendarDate';
import { listTripStops } from '@/lib/trips/tripStops';

// A day-by-day implementation of docs/stay-limits.md that shares no code with lib/stayLimits.

const getNextDate = memoize((date) => addDays(date, 1));
const getPreviousDate = memoize((date) => addDays(date, -1));

export function collectCountedDates(trips, { countries, excludedTripIds }) {
  const dates = new Set();
  const stops = trips.filter(({ id }) => !excludedTripIds.includes(id)).flatMap(listTripStops);
  for (const { countryCode, startDate, endDate } of stops) {
    const countryStartDate = countries[countryCode];
    for (let date = startDate; date <= endDate; date = getNextDate(date)) {
      if (countryStartDate === null || date >= countryStartDate) dates.add(date);
    }
  }
  return dates;
}

export function countUsedDates(countedDates, { window }, lastDate) {
  let usedDayCount = 0;
  for (let date = lastDate, windowLength = 1; ; date = getPreviousDate(date), windowLength += 1) {
    if (countedDates.has(date)) usedDayCount += 1;
    const isWindowStart =
      window.type === 'rolling'
        ? windowLength === window.dayCount
        : date.endsWith(window.startMonthDay);
    if (isWindowStart) return usedDayCount;
  }
}

export function listBreachDates(trips, limit) {
  const countedDates = collectCountedDates(trips, limit);
  return [...countedDates]
    .filter((date) => countUsedDates(countedDates, limit, date) > limit.maxDayCount)
    .sort();
}

/** `limit` must be possible to exceed. */
export function simulateLongestStay(trips, limit, entryDate) {
  const countedDates = collectCountedDates(trips, limit);
  for (let date = entryDate, dayCount = 0; ; date = getNextDate(date), dayCount += 1) {
    countedDates.add(date);
    if (countUsedDates(countedDates, limit, date) > limit.maxDayCount) return dayCount;
  }
}
