import { compact } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { getDayDifference, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { formatRelativeDay, formatWrappingDateRange } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text/formatCount';

import {
  describeRoute,
  formatFlags,
  formatRoute,
  formatRouteWithFlags,
  formatStopName,
  getStopProgress,
} from './stopText';
import type { TripContent } from './trip';
import { getTripStatus } from './tripStatus';
import { listTripStops } from './tripStops';
import {
  describeDepartureToday,
  describeTrip,
  formatTripStatus,
  formatWrappingDuration,
  LEAVING_TODAY,
  STATUS_HEADINGS,
} from './tripText';

/** What the hero or the header of Trip detail shows around the live status. */
interface HeaderContent {
  overline: string | null;
  summary: string;
  /** Null while the trip is at sea. */
  outlineCountryCode: string | null;
  accessibilityLabel: string;
}

/** Returns "4 days left" or "last day" for an ongoing trip. The count excludes `today`. */
function formatDaysLeft({ endDate }: DateRange, today: CalendarDate): string {
  const dayCount = getDayDifference(today, endDate);
  return dayCount === 0 ? 'last day' : `${formatCount(dayCount, 'day')} left`;
}

/** Returns "in 40 days", "tomorrow" or "4 days left"; null for a completed trip. */
function formatCalendarCount(trip: DateRange, today: CalendarDate): string | null {
  switch (getTripStatus(trip, today)) {
    case 'upcoming':
      return formatRelativeDay(trip.startDate, today);
    case 'ongoing':
      return formatDaysLeft(trip, today);
    case 'completed':
      return null;
  }
}

/** Returns "Kyoto", or "Japan" if the title already says Kyoto. */
function formatDestination(trip: TripContent): string {
  return trip.location === trip.title ? getCountry(trip.countryCode).name : formatStopName(trip);
}

/** Returns "🇯🇵 Kyoto · 2 – 11 Apr · 10 days". Several flags or `departureText` replace the duration. */
function formatTripSummary(
  trip: TripContent,
  today: CalendarDate,
  departureText: string | null,
): string {
  const hasOneStop = listTripStops(trip).length === 1;
  return compact([
    `${formatFlags(trip)} ${hasOneStop ? formatDestination(trip) : formatRoute(trip)}`,
    formatWrappingDateRange(trip, today),
    departureText ?? (hasOneStop && formatWrappingDuration(trip)),
  ]).join(' · ');
}

/** Returns "leaves 06:40", or null if `trip` has no departure time or that time has passed. */
function formatDeparture(
  trip: TripContent,
  today: CalendarDate,
  isLeavingToday: boolean,
): string | null {
  const isBeforeDeparture = isLeavingToday || getTripStatus(trip, today) === 'upcoming';
  return isBeforeDeparture && trip.departureTime !== null
    ? `leaves\u00A0${trip.departureTime}`
    : null;
}

/** Returns "13 days to go, leaves 06:40" or "Day 3 of 7, 4 days left" for a screen reader. */
function describeStatus(trip: TripContent, today: CalendarDate, isLeavingToday: boolean): string {
  if (isLeavingToday) return describeDepartureToday(trip);
  const detailText =
    getTripStatus(trip, today) === 'ongoing'
      ? formatDaysLeft(trip, today)
      : formatDeparture(trip, today, isLeavingToday);
  return compact([formatTripStatus(trip, today), detailText]).join(', ');
}

export function getHeroContent(
  trip: TripContent,
  today: CalendarDate,
  isLeavingToday: boolean,
): HeaderContent {
  const label = isLeavingToday ? LEAVING_TODAY : STATUS_HEADINGS[getTripStatus(trip, today)];
  const progress = isLeavingToday ? undefined : getStopProgress(trip, today);
  const description = describeTrip(trip, today, describeStatus(trip, today, isLeavingToday));
  return {
    overline: isLeavingToday
      ? label
      : compact([label, formatCalendarCount(trip, today)]).join(' · '),
    summary:
      progress?.text ??
      formatTripSummary(trip, today, formatDeparture(trip, today, isLeavingToday)),
    outlineCountryCode: (progress ?? trip).countryCode,
    accessibilityLabel: `${label}: ${compact([description, progress?.spokenText]).join(', ')}`,
  };
}

export function getDetailHeaderContent(
  trip: TripContent,
  today: CalendarDate,
  isLeavingToday: boolean,
): HeaderContent {
  const progress = isLeavingToday ? undefined : getStopProgress(trip, today);
  const routeDescription = progress?.spokenText ?? describeRoute(trip);
  return {
    overline: isLeavingToday ? LEAVING_TODAY : formatCalendarCount(trip, today),
    summary: progress?.text ?? formatRouteWithFlags(trip),
    outlineCountryCode: (progress ?? trip).countryCode,
    accessibilityLabel: `${routeDescription}, ${describeStatus(trip, today, isLeavingToday)}`,
  };
}
