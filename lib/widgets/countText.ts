import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatNumber, pluralizeNoun } from '@/lib/text/formatCount';
import {
  getCurrentDay,
  getDaysUntil,
  getDurationDays,
  getTripProgress,
  getTripStatus,
} from '@/lib/trips/tripStatus';
import {
  formatTripStatus,
  getStatusText,
  LEAVING_TODAY,
  STATUS_HEADINGS,
} from '@/lib/trips/tripText';

import type { WidgetSnapshot } from './widgetSnapshot';

/** A reading of the device's clock. `time` is `HH:mm`. */
export interface LocalDateTime {
  date: CalendarDate;
  time: string;
}

/** The lines of each lock screen form, from top to bottom. */
export interface LockScreenText {
  inline: string;
  circular: [string, string];
  rectangular: [string, string];
}

/** The wording of a trip's count. It identifies no trip, because anyone can read a locked phone. */
export interface CountText {
  /** The largest text: "13", "06:40" or "Day 3/7". */
  valueText: string;
  /** The line below `valueText`, or an empty string. */
  caption: string;
  /** The word after `valueText` in a list row, or an empty string. */
  unit: string;
  /** The spoken form: "13 days to go" or "Day 3 of 7". */
  statusLabel: string;
  /** Up to 1 during the trip, and otherwise 0. */
  progress: number;
  lockScreen: LockScreenText;
}

function getUpcomingText(trip: WidgetSnapshot, today: CalendarDate): CountText {
  const { valueText, caption } = getStatusText(trip, today);
  const unit = pluralizeNoun(getDaysUntil(trip, today), 'day');
  const statusLabel = `${valueText} ${caption}`;
  const lockScreen: LockScreenText = {
    inline: `✈ ${valueText} ${unit}`,
    circular: [valueText, unit.toUpperCase()],
    rectangular: [STATUS_HEADINGS.upcoming, statusLabel],
  };
  return { valueText, caption, unit, statusLabel, progress: 0, lockScreen };
}

function getDepartureText(valueText: string): CountText {
  const statusLabel = `${LEAVING_TODAY} at ${valueText}`;
  const lockScreen: LockScreenText = {
    inline: `✈ ${LEAVING_TODAY} ${valueText}`,
    circular: [valueText, 'TODAY'],
    rectangular: [LEAVING_TODAY, valueText],
  };
  return { valueText, caption: LEAVING_TODAY, unit: '', statusLabel, progress: 0, lockScreen };
}

function getOngoingText(trip: WidgetSnapshot, today: CalendarDate): CountText {
  const fractionText = `${formatNumber(getCurrentDay(trip, today))}/${formatNumber(getDurationDays(trip))}`;
  const valueText = `Day ${fractionText}`;
  const statusLabel = formatTripStatus(trip, today);
  const progress = getTripProgress(trip, today);
  const lockScreen: LockScreenText = {
    inline: `✈ ${valueText}`,
    circular: ['DAY', fractionText],
    rectangular: [STATUS_HEADINGS.ongoing, valueText],
  };
  return { valueText, caption: '', unit: '', statusLabel, progress, lockScreen };
}

function getCompletedText(trip: WidgetSnapshot, today: CalendarDate): CountText {
  const { valueText, caption } = getStatusText(trip, today);
  const statusLabel = `${valueText} ${caption}`;
  const lockScreen: LockScreenText = {
    inline: `✈ ${statusLabel}`,
    circular: [valueText, caption.toUpperCase()],
    rectangular: [STATUS_HEADINGS.completed, statusLabel],
  };
  return { valueText, caption, unit: '', statusLabel, progress: 0, lockScreen };
}

/** Returns the departure time of `trip` if it is later on `date`, and otherwise null. */
export function getPendingDepartureTime(
  { startDate, departureTime }: WidgetSnapshot,
  { date, time }: LocalDateTime,
): string | null {
  return startDate === date && departureTime !== null && time < departureTime
    ? departureTime
    : null;
}

export function getCountText(trip: WidgetSnapshot, now: LocalDateTime): CountText {
  const departureTime = getPendingDepartureTime(trip, now);
  if (departureTime !== null) return getDepartureText(departureTime);

  switch (getTripStatus(trip, now.date)) {
    case 'upcoming':
      return getUpcomingText(trip, now.date);
    case 'ongoing':
      return getOngoingText(trip, now.date);
    case 'completed':
      return getCompletedText(trip, now.date);
  }
}
