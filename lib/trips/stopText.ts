import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatRelativeDay } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';

import type { TripContent } from './trip';
import { getTripStatus } from './tripStatus';
import {
  getCurrentStopIndex,
  listTripCountryCodes,
  listTripStops,
  type TripStop,
} from './tripStops';

const AT_SEA_LABEL = 'At sea';
const AT_SEA_EMOJI = '🌊';
/** With the country count, this many flags fit two lines of a card at a width of 320 points. */
const MAX_FLAG_COUNT = 6;

/** A trip satisfies this type too, as its own first stop. */
type NamedStop = Pick<TripStop, 'countryCode' | 'location'>;

function formatCountryName({ countryCode }: NamedStop): string {
  return countryCode === null ? AT_SEA_LABEL : getCountry(countryCode).name;
}

export function getStopEmoji({ countryCode }: NamedStop): string {
  return countryCode === null ? AT_SEA_EMOJI : getCountry(countryCode).flag;
}

/** Returns "Berlin", or "Germany" or "At sea" when `stop` has no location. */
export function formatStopName(stop: NamedStop): string {
  return stop.location || formatCountryName(stop);
}

/** Returns "Kyoto, Japan", or the country name alone when the location adds nothing to it. */
export function formatStopWithCountry(stop: NamedStop): string {
  const countryName = formatCountryName(stop);
  return formatStopName(stop) === countryName ? countryName : `${stop.location}, ${countryName}`;
}

/** Returns the flags of the first `MAX_FLAG_COUNT` countries of `trip`. */
export function formatFlags(trip: TripContent): string {
  return listTripCountryCodes(trip)
    .slice(0, MAX_FLAG_COUNT)
    .map((countryCode) => getCountry(countryCode).flag)
    .join(' ');
}

/** Returns "Kyoto, Japan", "3 stops in Japan" or "4 countries". */
export function formatRoute(trip: TripContent): string {
  const countryCount = listTripCountryCodes(trip).length;
  if (countryCount > 1) return `${countryCount}\u00A0countries`;

  const stopCount = listTripStops(trip).filter(({ countryCode }) => countryCode !== null).length;
  if (stopCount > 1) return `${formatCount(stopCount, 'stop')} in ${formatCountryName(trip)}`;
  return formatStopWithCountry(trip);
}

export function formatRouteWithFlags(trip: TripContent): string {
  return `${formatFlags(trip)} ${formatRoute(trip)}`;
}

/** Returns the route for a screen reader, with the country names in place of their flags. */
export function describeRoute(trip: TripContent): string {
  const countryCodes = listTripCountryCodes(trip);
  if (countryCodes.length === 1 || countryCodes.length > MAX_FLAG_COUNT) return formatRoute(trip);
  return formatList(countryCodes.map((countryCode) => getCountry(countryCode).name));
}

function formatNextStop(stop: TripStop | undefined, today: CalendarDate): string {
  if (!stop) return 'Last stop';
  if (stop.countryCode === null && stop.startDate === today) return 'Sailing today';
  return `${formatStopName(stop)} ${formatRelativeDay(stop.startDate, today)}`;
}

interface StopProgress {
  /** The country of the current stop; null at sea. */
  countryCode: string | null;
  /** For example "🇩🇪 In Berlin · Prague in 2 days". */
  text: string;
  spokenText: string;
}

/** Returns the current and next stop, or undefined unless `trip` is ongoing with several stops. */
export function getStopProgress(trip: TripContent, today: CalendarDate): StopProgress | undefined {
  const stops = listTripStops(trip);
  const [currentStop, nextStop] = stops.slice(getCurrentStopIndex(stops, today));
  if (!currentStop || stops.length === 1 || getTripStatus(trip, today) !== 'ongoing') {
    return undefined;
  }

  const currentText =
    currentStop.countryCode === null ? AT_SEA_LABEL : `In ${formatStopName(currentStop)}`;
  const nextText = formatNextStop(nextStop, today);
  return {
    countryCode: currentStop.countryCode,
    text: `${getStopEmoji(currentStop)} ${currentText} · ${nextText}`,
    spokenText: `${currentText}, ${nextText}`,
  };
}
