import { memoize } from 'es-toolkit';

import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange, formatSpokenDateRange } from '@/lib/dates/formatDate';

import type { WidgetSnapshot } from './widgetSnapshot';

interface DateTexts {
  dateText: string;
  spokenDateText: string;
}

/** A snapshot prepared for selection and display. */
export interface WidgetTrip extends WidgetSnapshot {
  id: string;
  /** Cached by year, because a timeline repeats a trip on hundreds of dates. */
  getDateTexts: (today: CalendarDate) => DateTexts;
}

export function toWidgetTrip(snapshot: WidgetSnapshot): WidgetTrip {
  const formatDateTexts = (today: CalendarDate): DateTexts => ({
    dateText: formatDateRange(snapshot, today),
    spokenDateText: formatSpokenDateRange(snapshot, today),
  });
  return {
    ...snapshot,
    id: snapshot.tripId,
    getDateTexts: memoize(formatDateTexts, { getCacheKey: getYear }),
  };
}

/** Returns the flag of the current stop during the trip, and otherwise that of the first stop. */
export function getCurrentFlag(trip: WidgetSnapshot, today: CalendarDate): string {
  if (today > trip.endDate) return trip.flag;
  return trip.additionalStops.findLast(({ startDate }) => startDate <= today)?.flag ?? trip.flag;
}
