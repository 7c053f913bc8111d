import { groupBy, orderBy, sumBy } from 'es-toolkit';

import { MIN_YEAR, toDayNumber, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, getRangeLength } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findBreach } from './breaches';
import { getWindowStartDay } from './limitWindow';
import { listCountedRanges, listCountedStops, listUsageRanges } from './stays';
import { createUsageCounter, type UsageCounter } from './usageCounter';

const STAY_SECTIONS = ['counted', 'excluded', 'expired'] as const;

/** An expired stay ended before the current window. */
export type StaySection = (typeof STAY_SECTIONS)[number];

/** The dates run from the trip's first counted day to its last. */
export interface StaySummary extends DateRange {
  trip: Trip;
  section: StaySection;
  firstCountryCode: string;
  dayCount: number;
  /** The part of `dayCount` that is in the current window or after it. */
  unexpiredDayCount: number;
  breachDayCount: number;
}

export type StayListItem =
  | { type: 'section'; key: StaySection }
  | { type: 'stay'; key: string; stay: StaySummary; isFirst: boolean; isLast: boolean };

function summarizeStay(
  trip: Trip,
  counter: UsageCounter,
  windowStartDay: number,
): StaySummary | null {
  const { limit } = counter;
  const stops = listCountedStops([trip], limit);
  const [firstStop] = stops;
  const lastStop = stops.at(-1);
  if (!firstStop || !lastStop) return null;
  const ranges = listCountedRanges(trip, limit);
  const unexpiredDayCount = sumBy(clipRanges(ranges, { startDay: windowStartDay }), getRangeLength);
  const isExcluded = limit.excludedTripIds.includes(trip.id);
  const breach = isExcluded ? null : findBreach(counter, ranges);
  const sectionByDate = unexpiredDayCount > 0 ? 'counted' : 'expired';
  return {
    trip,
    section: isExcluded ? 'excluded' : sectionByDate,
    firstCountryCode: firstStop.countryCode,
    startDate: firstStop.startDate,
    endDate: lastStop.endDate,
    dayCount: sumBy(ranges, getRangeLength),
    unexpiredDayCount,
    breachDayCount: breach?.dayCount ?? 0,
  };
}

function buildSection(section: StaySection, stays: readonly StaySummary[] = []): StayListItem[] {
  if (stays.length === 0) return [];
  const rows = orderBy(stays, ['startDate'], ['desc']).map((stay, index): StayListItem => ({
    type: 'stay',
    key: stay.trip.id,
    stay,
    isFirst: index === 0,
    isLast: index === stays.length - 1,
  }));
  return [{ type: 'section', key: section }, ...rows];
}

/** Lists every trip to the limit's countries by section, latest first. */
export function buildStayList(
  trips: readonly Trip[],
  limit: StayLimit,
  today: CalendarDate,
): StayListItem[] {
  const windowStartDay = getWindowStartDay(limit.window, toDayNumber(today));
  const allRanges = listUsageRanges(trips, limit, toDayNumber(`${MIN_YEAR}-01-01`));
  const counter = createUsageCounter(allRanges, limit);
  const stays = trips.flatMap((trip) => summarizeStay(trip, counter, windowStartDay) ?? []);
  const staysBySection = groupBy(stays, ({ section }) => section);
  return STAY_SECTIONS.flatMap((section) => buildSection(section, staysBySection[section]));
}
