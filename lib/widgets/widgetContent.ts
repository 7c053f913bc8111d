import { memoize } from 'es-toolkit';

import { getTripPath, NEW_TRIP_PATH, URL_SCHEME } from '@/lib/routes';
import type { ColorScheme } from '@/lib/theme/colors';
import { getWidgetGradient } from '@/lib/theme/tripColors';
import { LEAVING_TODAY } from '@/lib/trips/tripText';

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

function createMessage(
  type: MessageContent['type'],
  { heading, lines, path }: { heading: string; lines: [string, string]; path: string },
): MessageContent {
  const text = lines.join(' ');
  return {
    type,
    url: getUrl(path),
    text,
    lockScreen: { inline: `✈ ${text}`, circular: lines, rectangular: [heading, text] },
  };
}

const NO_NEXT_TRIP_CONTENT = createMessage('empty', {
  heading: 'Next trip',
  lines: ['Add', 'a trip'],
  path: NEW_TRIP_PATH,
});
const NO_LAST_TRIP_CONTENT = createMessage('empty', {
  heading: 'Last trip',
  lines: ['Add', 'a past trip'],
  path: `${NEW_TRIP_PATH}?when=past`,
});
export const EXPIRED_CONTENT = createMessage('expired', {
  heading: 'To keep counting',
  lines: ['Open', 'Daybound'],
  path: '/',
});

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
