import { groupBy, orderBy, sumBy } from 'es-toolkit';

import { MIN_YEAR, toDayNumber, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { clipRanges, getRangeLength, type DayRange } from '@/lib/statistics/dayRanges';
import type { Trip } from '@/lib/trips/trip';

import { findBreach } from './breaches';
import { getNextResetDay, getWindowStartDay } from './limitWindow';
import { listCountedRanges, listCountedStops, listUsageRanges } from './stays';
import { createUsageCounter, type UsageCounter } from './usageCounter';

const STAY_SECTIONS = ['counted', 'future', 'excluded', 'expired'] as const;

/** An expired stay ended before the current window. A future one starts after its yearly reset. */
export type StaySection = (typeof STAY_SECTIONS)[number];

/** The dates run from the trip's first counted day to its last. */
export interface StaySummary extends DateRange {
  trip: Trip;
  section: StaySection;
  firstCountryCode: string;
  dayCount: number;
  /** The part of `dayCount` from the start of the current window until its reset, if any. */
  currentDayCount: number;
  breachDayCount: number;
}

export type StayListItem =
  | { type: 'section'; key: StaySection }
  | { type: 'stay'; key: string; stay: StaySummary; isFirst: boolean; isLast: boolean };

function getSectionByDate(ranges: readonly DayRange[], currentPeriod: DayRange): StaySection {
  if (clipRanges(ranges, currentPeriod).length > 0) return 'counted';
  return ranges.some(({ startDay }) => startDay > currentPeriod.endDay) ? 'future' : 'expired';
}

function summarizeStay(
  trip: Trip,
  counter: UsageCounter,
  currentPeriod: DayRange,
): StaySummary | null {
  const { limit } = counter;
  const stops = listCountedStops([trip], limit);
  const [firstStop] = stops;
  const lastStop = stops.at(-1);
  if (!firstStop || !lastStop) return null;
  const ranges = listCountedRanges(trip, limit);
  const currentDayCount = sumBy(clipRanges(ranges, currentPeriod), getRangeLength);
  const isExcluded = limit.excludedTripIds.includes(trip.id);
  const breach = isExcluded ? null : findBreach(counter, ranges);
  return {
    trip,
    section: isExcluded ? 'excluded' : getSectionByDate(ranges, currentPeriod),
    firstCountryCode: firstStop.countryCode,
    startDate: firstStop.startDate,
    endDate: lastStop.endDate,
    dayCount: sumBy(ranges, getRangeLength),
    currentDayCount,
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
  const currentDay = toDayNumber(today);
  const currentPeriod = {
    startDay: getWindowStartDay(limit.window, currentDay),
    endDay: getNextResetDay(limit.window, currentDay) - 1,
  };
  const allRanges = listUsageRanges(trips, limit, toDayNumber(`${MIN_YEAR}-01-01`));
  const counter = createUsageCounter(allRanges, limit);
  const stays = trips.flatMap((trip) => summarizeStay(trip, counter, currentPeriod) ?? []);
  const staysBySection = groupBy(stays, ({ section }) => section);
  return STAY_SECTIONS.flatMap((section) => buildSection(section, staysBySection[section]));
}
