import { range, sum } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { getYear } from '@/lib/dates/calendarDate';
import { addMonths } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import type { Hemisphere } from '@/lib/settings/settings';
import { formatCount, formatNumber } from '@/lib/text/formatCount';

import { DURATION_BUCKETS, SEASONS, type SeasonName } from './categories';
import type { Statistics } from './computeStatistics';
import type { StatisticsPeriod } from './period';

export interface ChartPoint<Name extends string = string> {
  /** The category in a sentence, such as "August". */
  name: Name;
  /** The category as drawn, such as "Aug". */
  label: string;
  /** Replaces `label` in a narrow column. */
  shortLabel?: string;
  /** Drawn after or below `label`, such as a unit. */
  caption?: string;
  emoji?: string;
  value: number;
}

/** The content of one chart. Every builder requires statistics with at least one counted day. */
export interface Chart<Name extends string = string> {
  title: string;
  summaryText: string;
  unit: 'day' | 'trip';
  points: ChartPoint<Name>[];
}

const TOP_COUNTRY_COUNT = 5;

const MONTHS = range(12).map((monthIndex) => {
  const date = `${addMonths('2000-01', monthIndex)}-01`;
  const name = formatDate(date, 'MMMM');
  return { name, label: formatDate(date, 'MMM'), shortLabel: name.charAt(0) };
});

export function getMaxValue(points: readonly ChartPoint[]): number {
  return Math.max(...points.map((point) => point.value));
}

export function describePoint({ name, value }: ChartPoint, unit: Chart['unit']): string {
  return `${name}, ${formatCount(value, unit)}`;
}

/** Returns the text equivalent of the points, for screen readers. */
export function describeChart({ title, points, unit }: Chart): string {
  const values = points.map((point) => describePoint(point, unit));
  return `${title}: ${values.join('; ')}`;
}

function listMaxNames(points: readonly ChartPoint[]): string[] {
  const maxValue = getMaxValue(points);
  return points.filter((point) => point.value === maxValue).map((point) => point.name);
}

/** Returns the sentence for a unique maximum day count, or a sentence that states the tie. */
function describeMaximum(
  points: readonly ChartPoint[],
  pluralNoun: string,
  describeUniqueMaximum: (name: string, dayCountText: string) => string,
): string {
  const names = listMaxNames(points);
  const dayCountText = formatCount(getMaxValue(points), 'day');
  const subject = names.length > 2 ? `${names.length} ${pluralNoun}` : names.join(' and ');
  return names.length === 1
    ? describeUniqueMaximum(subject, dayCountText)
    : `${subject} tie at ${dayCountText}`;
}

export function buildCountryChart({ countries }: Statistics): Chart {
  const points = countries
    .filter(({ dayCount }) => dayCount > 0)
    .map(({ countryCode, dayCount }) => {
      const { name, flag } = getCountry(countryCode);
      return { name, label: name, emoji: flag, value: dayCount };
    });
  const summaryText = describeMaximum(points, 'countries', (name, dayCountText) =>
    points.length === 1 ? `${dayCountText} in ${name}` : `${name} leads with ${dayCountText}`,
  );
  const topPoints = points.slice(0, TOP_COUNTRY_COUNT);
  return { title: 'Top countries', summaryText, unit: 'day', points: topPoints };
}

export function buildMonthChart({ daysByMonth }: Statistics): Chart {
  const points = MONTHS.map((month, index) => ({ ...month, value: daysByMonth[index] ?? 0 }));
  const summaryText = describeMaximum(points, 'months', (name) => `You travel most in ${name}`);
  return { title: 'Monthly pattern', summaryText, unit: 'day', points };
}

export function buildYearChart({ daysByYear }: Statistics): Chart {
  const points = daysByYear.map(({ year, dayCount }) => ({
    name: String(year),
    label: String(year),
    value: dayCount,
  }));
  const summaryText = describeMaximum(points, 'years', (name, dayCountText) =>
    points.length === 1
      ? `${dayCountText} so far in your first year`
      : `${name} is your biggest year, with ${dayCountText}`,
  );
  return { title: 'Yearly trend', summaryText, unit: 'day', points };
}

/** The running total of one year. In the current year, it ends at the month of `today`. */
export function buildRunningTotalChart(
  { daysByMonth, travelDayCount }: Statistics,
  { today, year }: StatisticsPeriod,
): Chart {
  const isCurrentYear = year === getYear(today);
  const months = isCurrentYear ? MONTHS.slice(0, Number(formatDate(today, 'M'))) : MONTHS;
  const points = months.map((month, index) => ({
    name: `Up to ${month.name}`,
    label: month.label,
    value: sum(daysByMonth.slice(0, index + 1)),
  }));
  const periodText = isCurrentYear ? 'so far' : `in ${year}`;
  const summaryText = `Adding up to ${formatCount(travelDayCount, 'day')} ${periodText}`;
  return { title: 'Yearly trend', summaryText, unit: 'day', points };
}

function describeDurations(points: readonly ChartPoint[], tripCount: number): string {
  const names = listMaxNames(points);
  if (names.length > 1) return 'You like a mix of trip lengths';
  if (tripCount === 1) return `One trip of ${names[0]}`;
  const bucketTripCount = getMaxValue(points);
  if (bucketTripCount === tripCount) return `Every trip lasts ${names[0]}`;
  return `${formatNumber(bucketTripCount)} of ${formatNumber(tripCount)} trips last ${names[0]}`;
}

export function buildDurationChart({ tripsByDuration, tripCount }: Statistics): Chart {
  const points = DURATION_BUCKETS.map(({ minDays, maxDays }, index) => ({
    name: maxDays === Infinity ? `${minDays}+ days` : `${minDays} to ${maxDays} days`,
    label: maxDays === Infinity ? `${minDays}+` : `${minDays}–${maxDays}`,
    caption: 'days',
    value: tripsByDuration[index] ?? 0,
  }));
  const summaryText = describeDurations(points, tripCount);
  return { title: 'Trip lengths', summaryText, unit: 'trip', points };
}

export function buildSeasonChart(
  { daysBySeason }: Statistics,
  { hemisphere }: { hemisphere: Hemisphere },
): Chart<SeasonName> {
  const points = SEASONS[hemisphere].map(
    ({ name, monthIndexes: [firstIndex, , lastIndex] }, index) => ({
      name,
      label: name,
      caption: `${MONTHS[firstIndex]?.label} – ${MONTHS[lastIndex]?.label}`,
      value: daysBySeason[index] ?? 0,
    }),
  );
  const summaryText = describeMaximum(
    points,
    'seasons',
    (name) => `${name} is your favourite season`,
  );
  return { title: 'Seasons', summaryText, unit: 'day', points };
}
