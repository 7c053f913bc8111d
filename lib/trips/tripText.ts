import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatDateRange, formatSpokenDateRange } from '@/lib/dates/formatDate';
import { formatCount, formatNumber, pluralizeNoun } from '@/lib/text/formatCount';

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

/** A status phrase split for display, such as "13" and "days to go". */
export interface StatusText {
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

/** Returns "2 – 11 Apr · 10 days", with a no-break space inside the duration. */
export function formatSchedule(trip: DateRange, today: CalendarDate): string {
  return `${formatDateRange(trip, today)} · ${formatDuration(trip).replace(' ', '\u00A0')}`;
}

/** Returns "Kyoto, Japan", or the country name alone when `location` adds nothing to it. */
export function formatDestination({ location, countryCode }: TripContent): string {
  const { name } = getCountry(countryCode);
  return location === '' || location === name ? name : `${location}, ${name}`;
}

export function formatDestinationWithFlag(trip: TripContent): string {
  return `${getCountry(trip.countryCode).flag} ${formatDestination(trip)}`;
}

/** Returns the sentence that a screen reader announces for `trip`. */
export function describeTrip(trip: TripContent, today: CalendarDate): string {
  return [
    trip.title,
    formatDestination(trip),
    formatSpokenDateRange(trip, today),
    formatDuration(trip),
    formatTripStatus(trip, today),
  ].join(', ');
}
