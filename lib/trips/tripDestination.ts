import { getCountry } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';
import { findEntries, type DestinationEntry } from '@/lib/destinations/destinations';
import { hasVisibleText } from '@/lib/text/textValidation';

import { formatStopName } from './stopText';
import type { Trip, TripContent } from './trip';
import { listTripCountryCodes, type StopDestination } from './tripStops';

/** What "Where to?" returns. A whole country has an empty `location` and no pin. */
export type TripDestination = Pick<TripContent, 'countryCode' | 'location' | 'lat' | 'lng'>;

type DestinationFields = TripDestination & Pick<TripContent, 'title'>;

const RECENT_COUNTRY_COUNT = 5;

function findEntriesInCountry({ location, countryCode }: StopDestination): DestinationEntry[] {
  const entries = findEntries(normalizeGeographicName(location));
  return entries.filter((entry) => entry.countryCode === countryCode);
}

/**
 * Sets a typed `location`. If that names a bundled destination in the same country, a pin that came
 * from "Where to?" moves there. A pin that the user placed never moves.
 */
export function renameDestination<Destination extends StopDestination>(
  current: Destination,
  location: string,
): Destination {
  const renamed = { ...current, location };
  const isAtPin = ({ lat, lng }: DestinationEntry): boolean =>
    lat === current.lat && lng === current.lng;
  if (current.lat === null || !findEntriesInCountry(current).some(isAtPin)) return renamed;

  const entries = findEntriesInCountry(renamed);
  const { lat, lng } = entries.find(isAtPin) ?? entries[0] ?? current;
  return { ...renamed, lat, lng };
}

/**
 * Returns what replaces `current` when the user picks `choice`. A whole country regains its entry
 * in `earlierDestinations`, and keeps a location that is not known to lie in the former country.
 */
export function changeDestination<Destination extends StopDestination>(
  current: Destination,
  choice: Destination,
  earlierDestinations: readonly Destination[] = [],
): Destination {
  if (choice.location !== '') return choice;
  if (choice.countryCode === current.countryCode) return current;

  const next =
    earlierDestinations.findLast(({ countryCode }) => countryCode === choice.countryCode) ?? choice;
  const isLocationKept =
    hasVisibleText(current.location) && findEntriesInCountry(current).length === 0;
  return isLocationKept ? { ...next, location: current.location } : next;
}

/** Returns true if `title` is empty, or only names the location or country that `next` replaces. */
function isTitleReplaceable(
  title: string,
  current: TripDestination,
  next: TripDestination,
): boolean {
  if (!hasVisibleText(title) || title === current.location) return true;
  const isCountryReplaced = current.countryCode !== '' && current.countryCode !== next.countryCode;
  return isCountryReplaced && title === getCountry(current.countryCode).name;
}

/** Applies `changeDestination` to a trip, whose title can follow its destination. */
export function applyDestination(
  { title, ...current }: DestinationFields,
  choice: TripDestination,
  earlierDestinations: readonly TripDestination[],
): DestinationFields {
  const next = changeDestination(current, choice, earlierDestinations);
  return {
    ...next,
    title: isTitleReplaceable(title, current, next) ? formatStopName(next) : title,
  };
}

/** Returns the countries of the trips that were saved last, latest first. */
export function listRecentCountryCodes(trips: readonly Trip[]): string[] {
  const countryCodes = new Set<string>();
  for (const trip of [...trips].sort((first, second) => second.updatedAt - first.updatedAt)) {
    if (countryCodes.size >= RECENT_COUNTRY_COUNT) break;
    for (const countryCode of listTripCountryCodes(trip)) countryCodes.add(countryCode);
  }
  return [...countryCodes].slice(0, RECENT_COUNTRY_COUNT);
}
