import { memoize } from 'es-toolkit';

import { getTripPath, NEW_TRIP_PATH, PAST_TRIP_PATH, URL_SCHEME } from '@/lib/routes';
import type { ColorScheme } from '@/lib/theme/colors';
import { getWidgetGradient } from '@/lib/theme/tripColors';
import { LEAVING_TODAY, STATUS_HEADINGS } from '@/lib/trips/tripText';

import {
  getCountText,
  getPendingDepartureTime,
  type CountText,
  type LocalDateTime,
  type LockScreenText,
} from './countText';
import type { WidgetName } from './widgetName';
import { getCurrentFlag, type WidgetTrip } from './widgetTrip';

/** One trip and its count. Only the medium form may use the title, flag, dates or their label. */
export interface CountContent {
  type: 'count';
  url: string;
  emoji: string;
  flag: string;
  title: string;
  dateText: string;
  accessibilityLabel: string;
  gradients: Record<ColorScheme, [string, string]>;
  count: CountText;
}

export interface RowContent extends Pick<CountText, 'valueText' | 'unit'> {
  url: string;
  emoji: string;
  color: string;
  title: string;
  detailText: string;
  accessibilityLabel: string;
}

export interface ListContent {
  type: 'list';
  url: string;
  rows: RowContent[];
}

/** `empty` has no trip to show, and `expired` follows the last published date. */
export interface MessageContent {
  type: 'empty' | 'expired';
  url: string;
  text: string;
  lockScreen: LockScreenText;
}

/** Everything that a widget draws. It holds no null or undefined, which `UserDefaults` rejects. */
export type WidgetContent = CountContent | ListContent | MessageContent;

function getUrl(path: string): string {
  return `${URL_SCHEME}://${path}`;
}

const NO_NEXT_TRIP_CONTENT: MessageContent = {
  type: 'empty',
  url: getUrl(NEW_TRIP_PATH),
  ...createMessageText(STATUS_HEADINGS.upcoming, 'Add a trip', ['Add', 'a trip']),
};
const NO_LAST_TRIP_CONTENT: MessageContent = {
  type: 'empty',
  url: getUrl(PAST_TRIP_PATH),
  ...createMessageText(STATUS_HEADINGS.completed, 'Add a past trip', ['Add', 'a trip']),
};
export const EXPIRED_CONTENT: MessageContent = {
  type: 'expired',
  url: getUrl('/'),
  ...createMessageText('To keep counting', 'Open Daybound', ['Open', 'the app']),
};

function createMessageText(
  heading: string,
  text: string,
  circular: [string, string],
): Pick<MessageContent, 'text' | 'lockScreen'> {
  return { text, lockScreen: { inline: `✈ ${text}`, circular, rectangular: [heading, text] } };
}

const getGradients = memoize((color: string) => ({
  light: getWidgetGradient(color, 'light'),
  dark: getWidgetGradient(color, 'dark'),
}));

function getCountContent(trip: WidgetTrip, now: LocalDateTime): CountContent {
  const { dateText, spokenDateText } = trip.getDateTexts(now.date);
  const count = getCountText(trip, now);
  return {
    type: 'count',
    url: getUrl(getTripPath(trip.id)),
    emoji: trip.emoji,
    flag: getCurrentFlag(trip, now.date),
    title: trip.title,
    dateText,
    accessibilityLabel: `${trip.title}, ${spokenDateText}, ${count.statusLabel}`,
    gradients: getGradients(trip.color),
    count,
  };
}

function getRowContent(trip: WidgetTrip, now: LocalDateTime): RowContent {
  const { url, flag, dateText, accessibilityLabel, count } = getCountContent(trip, now);
  const isLeavingToday = getPendingDepartureTime(trip, now) !== null;
  return {
    url,
    emoji: trip.emoji,
    color: trip.color,
    title: trip.title,
    detailText: `${flag} ${isLeavingToday ? LEAVING_TODAY : dateText}`,
    valueText: count.valueText,
    unit: count.unit,
    accessibilityLabel,
  };
}

/** Returns the content of widget `widgetName` at `now`, given the `trips` that it shows then. */
export function getWidgetContent(
  widgetName: WidgetName,
  trips: readonly WidgetTrip[],
  now: LocalDateTime,
): WidgetContent {
  const firstTrip = trips[0];
  if (!firstTrip) return widgetName === 'LastTrip' ? NO_LAST_TRIP_CONTENT : NO_NEXT_TRIP_CONTENT;
  return widgetName === 'ComingUp'
    ? { type: 'list', url: getUrl('/'), rows: trips.map((trip) => getRowContent(trip, now)) }
    : getCountContent(firstTrip, now);
}
