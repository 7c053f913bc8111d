import { getCountrySortIndex } from '@/lib/countries/countries';
import { formatCountries } from '@/lib/countries/countryText';
import { addDays, toCalendarDate, toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatWrappingDateRange } from '@/lib/dates/formatDate';
import { STAY_LIMIT_BOUNDS, type StayLimit } from '@/lib/settings/stayLimit';
import { formatCount } from '@/lib/text/formatCount';

import { getNextResetDay } from './limitWindow';
import type { StayAllowance } from './stayAllowance';
import type { StayUsage } from './stayUsage';
import type { UsagePoint } from './usageSeries';

const UNLIMITED_MESSAGE = 'No stay can go over this limit.';
const OVER_LIMIT_MESSAGE = 'You’re over the limit today.';

export const CAPACITY_MESSAGE = `You can have up to ${STAY_LIMIT_BOUNDS.limitCount} stay limits. Delete one to add another.`;

export interface LimitMessage {
  title: string;
  description: string;
}

/** Returns "5 May", with the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatWrappingDateRange({ startDate: date, endDate: date }, today);
}

/** Sorts by name, because the key order of a synced map differs between devices. */
export function formatLimitCountries(countries: StayLimit['countries']): string {
  return formatCountries(
    Object.keys(countries).sort(
      (first, second) => getCountrySortIndex(first) - getCountrySortIndex(second),
    ),
  );
}

export function describeCurrentAllowance(
  { maxStayDays, isTodayCounted }: StayUsage,
  today: CalendarDate,
): string {
  if (maxStayDays === Infinity) return UNLIMITED_MESSAGE;
  if (maxStayDays === 0) return isTodayCounted ? OVER_LIMIT_MESSAGE : 'No days are left today.';
  if (maxStayDays === 1) {
    return isTodayCounted
      ? 'Today is your last permitted day.'
      : 'Enter today and you must leave today.';
  }
  const dateText = formatShortDate(addDays(today, maxStayDays - 1), today);
  return isTodayCounted
    ? `You can stay until ${dateText}.`
    : `Enter today and you can stay until ${dateText}.`;
}

/** Returns null for a rolling window. */
export function describeNextReset({ window }: StayLimit, today: CalendarDate): string | null {
  if (window.type === 'rolling') return null;
  const resetDate = toCalendarDate(getNextResetDay(window, toDayNumber(today)));
  return `The count starts again on ${formatShortDate(resetDate, today)}.`;
}

export function describeFirstBreach(
  { firstBreachDate, firstBreachTrip }: StayUsage,
  today: CalendarDate,
): string | null {
  if (firstBreachDate === null || firstBreachTrip === null) return null;
  if (firstBreachDate === today) return OVER_LIMIT_MESSAGE;
  return `${firstBreachTrip.title} goes over on ${formatShortDate(firstBreachDate, today)}.`;
}

export function describeNextEntry(nextEntryDate: CalendarDate, today: CalendarDate): string {
  return `With your trips as entered, you can next enter on ${formatShortDate(nextEntryDate, today)}.`;
}

export function describeAllowance(
  allowance: StayAllowance,
  entryDate: CalendarDate,
  today: CalendarDate,
): LimitMessage {
  switch (allowance.type) {
    case 'unlimited':
      return { title: 'Any length', description: UNLIMITED_MESSAGE };
    case 'exhausted':
      return {
        title: 'No days left',
        description: describeNextEntry(allowance.nextEntryDate, today),
      };
    case 'limited':
      return {
        title: formatCount(allowance.dayCount, 'day'),
        description: `Enter on ${formatShortDate(entryDate, today)} and leave by ${formatShortDate(allowance.lastPermittedDate, today)}.`,
      };
  }
}

export function describeUsagePeak({ day, usedDayCount }: UsagePoint, today: CalendarDate): string {
  return `Highest: ${formatCount(usedDayCount, 'day')} on ${formatShortDate(toCalendarDate(day), today)}`;
}
