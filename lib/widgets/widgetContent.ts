import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDateRange } from '@/lib/dates/formatDate';
import { getTripPath, NEW_TRIP_PATH, URL_SCHEME } from '@/lib/routes';
import { formatNumber, pluralizeNoun } from '@/lib/text/formatCount';
import {
  getCurrentDay,
  getDaysUntil,
  getDurationDays,
  getTripProgress,
  getTripStatus,
} from '@/lib/trips/tripStatus';
import { formatTripStatus } from '@/lib/trips/tripText';

import { findCurrentSnapshot, type WidgetSnapshot } from './widgetSnapshot';

export const EMPTY_WIDGET_TEXT = 'Add a trip';

/** What a widget shows on one date. */
export interface WidgetContent {
  snapshot: WidgetSnapshot;
  isOngoing: boolean;
  /** "13" before the trip and "3/7" during it. */
  count: string;
  /** "day" or "days" before the trip and "Day" during it. */
  unit: string;
  /** The largest text: "13" or "Day 3/7". */
  valueText: string;
  /** From 0 to 1. */
  progress: number;
  dateText: string;
  /** "13 days to go" or "Day 3 of 7". It identifies no trip, so lock screen forms may use it. */
  statusLabel: string;
  /** The title, dates and status, for the medium layout only. */
  accessibilityLabel: string;
}

/** Returns undefined when there is no upcoming or ongoing trip on `today`. */
export function getWidgetContent(
  snapshots: readonly WidgetSnapshot[],
  today: CalendarDate,
): WidgetContent | undefined {
  const snapshot = findCurrentSnapshot(snapshots, today);
  if (!snapshot) return undefined;

  const isOngoing = getTripStatus(snapshot, today) === 'ongoing';
  const daysUntil = getDaysUntil(snapshot, today);
  const count = isOngoing
    ? `${formatNumber(getCurrentDay(snapshot, today))}/${formatNumber(getDurationDays(snapshot))}`
    : formatNumber(daysUntil);
  const dateText = formatDateRange(snapshot, today);
  const statusLabel = formatTripStatus(snapshot, today);
  return {
    snapshot,
    isOngoing,
    count,
    unit: isOngoing ? 'Day' : pluralizeNoun(daysUntil, 'day'),
    valueText: isOngoing ? `Day ${count}` : count,
    progress: isOngoing ? getTripProgress(snapshot, today) : 0,
    dateText,
    statusLabel,
    accessibilityLabel: `${snapshot.title}, ${dateText.replace('–', 'to')}, ${statusLabel}`,
  };
}

/** Returns the deep link to the Trip detail of `snapshot`, or to the editor without one. */
export function getWidgetUrl(snapshot?: WidgetSnapshot): string {
  return `${URL_SCHEME}://${snapshot ? getTripPath(snapshot.tripId) : NEW_TRIP_PATH}`;
}
