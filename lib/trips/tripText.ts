import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatSpokenDateRange, formatWrappingDateRange } from '@/lib/dates/formatDate';
import { formatCount, formatNumber, pluralizeNoun } from '@/lib/text/formatCount';

import { describeRoute } from './stopText';
import type { TripContent } from './trip';
import {
  getCurrentDay,
  getDaysSince,
  getDaysUntil,
  getDurationDays,
  getTripStatus,
  type TripStatus,
} from './tripStatus';

export const STATUS_LABELS: Record<TripStatus, string> = {
  ongoing: 'Ongoing',
  upcoming: 'Upcoming',
  completed: 'Completed',
};

/** Introduces the trip that the hero or a lock screen widget shows. */
export const STATUS_HEADINGS: Record<TripStatus, string> = {
  upcoming: 'Next trip',
  ongoing: 'Travelling now',
  completed: 'Last trip',
};

export const LEAVING_TODAY = 'Leaving today';

/** A status phrase split for display, such as "13" and "days to go". */
interface StatusText {
  valueText: string;
  caption: string;
}

function createDayCountText(dayCount: number, suffix: string): StatusText {
  return {
    valueText: formatNumber(dayCount),
    caption: `${pluralizeNoun(dayCount, 'day')} ${suffix}`,
  };
}

export function getStatusText(trip: DateRange, today: CalendarDate): StatusText {
  switch (getTripStatus(trip, today)) {
    case 'upcoming':
      return createDayCountText(getDaysUntil(trip, today), 'to go');
    case 'ongoing':
      return {
        valueText: `Day ${formatNumber(getCurrentDay(trip, today))}`,
        caption: `of ${formatNumber(getDurationDays(trip))}`,
      };
    case 'completed':
      return createDayCountText(getDaysSince(trip, today), 'ago');
  }
}

/** Returns "13 days to go", "Day 3 of 7" or "214 days ago". */
export function formatTripStatus(trip: DateRange, today: CalendarDate): string {
  const { valueText, caption } = getStatusText(trip, today);
  return `${valueText} ${caption}`;
}

export function formatDuration(trip: DateRange): string {
  return formatCount(getDurationDays(trip), 'day');
}

/** Like `formatDuration`, for text that wraps: no line break separates the count from its noun. */
export function formatWrappingDuration(trip: DateRange): string {
  const dayCount = getDurationDays(trip);
  return `${formatNumber(dayCount)}\u00A0${pluralizeNoun(dayCount, 'day')}`;
}

/** Returns "2 – 11 Apr · 10 days". */
export function formatSchedule(trip: DateRange, today: CalendarDate): string {
  return `${formatWrappingDateRange(trip, today)} · ${formatWrappingDuration(trip)}`;
}

/** Returns the status that a screen reader announces on `startDate` before `departureTime`. */
export function describeDepartureToday({ departureTime }: TripContent): string {
  return `leaves today at ${departureTime}`;
}

/** Returns the sentence that a screen reader announces for `trip`. */
export function describeTrip(
  trip: TripContent,
  today: CalendarDate,
  statusText: string = formatTripStatus(trip, today),
): string {
  return [
    trip.title,
    describeRoute(trip),
    formatSpokenDateRange(trip, today),
    formatDuration(trip),
    statusText,
  ].join(', ');
}
