import { getCountry } from '@/lib/countries/countries';
import { hasVisibleText } from '@/lib/text/visibleText';

import type { Trip, TripContent } from './trip';
import { listTripCountryCodes } from './tripStops';

/** What "Where to?" returns. A whole country has an empty `location` and no pin. */
export type TripDestination = Pick<TripContent, 'countryCode' | 'location' | 'lat' | 'lng'>;

export type DestinationFields = TripDestination & Pick<TripContent, 'title'>;

/** What earlier choices in one editor wrote and replaced. */
export interface DestinationHistory {
  filledTitle: string;
  filledLocations: readonly string[];
  replacedByCountry: Readonly<Record<string, TripDestination>>;
}

export const EMPTY_DESTINATION_HISTORY: DestinationHistory = {
  filledTitle: '',
  filledLocations: [],
  replacedByCountry: {},
};

const RECENT_COUNTRY_COUNT = 5;

/**
 * Writes `choice` into `fields`. A typed title is never replaced, and a typed location only by a
 * `choice` that has one. Returning to a country restores the pin that it had.
 */
export function applyDestination(
  { title, ...current }: DestinationFields,
  choice: TripDestination,
  history: DestinationHistory,
): { fields: DestinationFields; history: DestinationHistory } {
  const replacedByCountry = { ...history.replacedByCountry, [current.countryCode]: current };
  const isWholeCountry = choice.location === '';
  const next = isWholeCountry ? (replacedByCountry[choice.countryCode] ?? choice) : choice;
  const isLocationKept = isWholeCountry && isTyped(current.location, history.filledLocations);
  const isTitleKept = isTyped(title, [history.filledTitle]);
  const filledTitle = isTitleKept ? '' : next.location || getCountry(next.countryCode).name;
  return {
    fields: {
      ...next,
      location: isLocationKept ? current.location : next.location,
      title: isTitleKept ? title : filledTitle,
    },
    history: {
      filledTitle,
      filledLocations: [...history.filledLocations, choice.location],
      replacedByCountry,
    },
  };
}

function isTyped(text: string, filledTexts: readonly string[]): boolean {
  return hasVisibleText(text) && !filledTexts.includes(text);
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
