import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text/formatCount';

import { formatStopName } from './stopText';
import type { Trip } from './trip';
import { getTripStatus } from './tripStatus';
import { getStopOnDate, type TripStop } from './tripStops';

interface Anniversary {
  trip: Trip;
  /** The stop that was current `yearCount` years ago. */
  stop: TripStop;
  yearCount: number;
}

function coversDate(trip: Trip, date: CalendarDate): boolean {
  // 29 February of a common year formats as 1 March.
  return getTripStatus(trip, date) === 'ongoing' && formatDate(date, 'YYYY-MM-DD') === date;
}

/** Returns the most recent completed trip that covered the month and day of `today`. */
export function findAnniversary(
  trips: readonly Trip[],
  today: CalendarDate,
): Anniversary | undefined {
  const monthAndDay = today.slice(5);
  let anniversary: Anniversary | undefined;
  let latestMatchDate = '';
  for (const trip of trips) {
    if (trip.endDate <= latestMatchDate || getTripStatus(trip, today) !== 'completed') continue;
    for (let year = getYear(trip.startDate); year <= getYear(trip.endDate); year += 1) {
      const date = `${year}-${monthAndDay}`;
      if (date > latestMatchDate && coversDate(trip, date)) {
        anniversary = { trip, stop: getStopOnDate(trip, date), yearCount: getYear(today) - year };
        latestMatchDate = date;
      }
    }
  }
  return anniversary;
}

export function formatAnniversary({ stop, yearCount }: Anniversary): string {
  const locationText = stop.countryCode === null ? 'at sea' : `in ${formatStopName(stop)}`;
  return `${formatCount(yearCount, 'year')} ago you were ${locationText}`;
}
