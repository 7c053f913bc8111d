import { uniq } from 'es-toolkit';

import { createDestination, type Destination } from './destinations';
import { filterPlausible, isWithin, type Interpretation } from './interpretations';

export interface LocationMatch {
  countryCode: string;
  /** Null if the text names no known destination, or several in that country. */
  destination: Destination | null;
}

export type LocationResolution =
  | { status: 'clear'; match: LocationMatch }
  /** `choices` has the likeliest first. A single choice is a suggestion that needs confirming. */
  | { status: 'ambiguous'; choices: LocationMatch[] }
  /** `destinationName` is not in the stated country, which is the first of `choices`. */
  | {
      status: 'contradictory';
      choices: [LocationMatch, ...LocationMatch[]];
      destinationName: string;
    }
  | { status: 'unknown' };

export const UNKNOWN_LOCATION: LocationResolution = { status: 'unknown' };

const MAX_CHOICE_COUNT = 4;

export function createMatch(countryCode: string, interpretations: Interpretation[]): LocationMatch {
  const entries = filterPlausible(
    interpretations
      .filter((interpretation) => interpretation.type === 'destination')
      .filter((entry) => entry.countryCode === countryCode),
  );
  const bestEntry = entries[0];
  const isUnique = bestEntry && entries.every((entry) => isWithin(entry, bestEntry));
  return { countryCode, destination: isUnique ? createDestination(bestEntry) : null };
}

/** Returns one match for each of the first countries in `interpretations`. */
export function listChoices(interpretations: Interpretation[]): LocationMatch[] {
  return uniq(interpretations.map(({ countryCode }) => countryCode))
    .slice(0, MAX_CHOICE_COUNT)
    .map((countryCode) => createMatch(countryCode, interpretations));
}

/** Returns a clear resolution for one choice, and an ambiguous one for several. */
export function resolveChoices(choices: LocationMatch[]): LocationResolution {
  const match = choices[0];
  return match && choices.length === 1 ? { status: 'clear', match } : suggestChoices(choices);
}

/** Returns a resolution that the user must confirm, even for one choice. */
export function suggestChoices(choices: LocationMatch[]): LocationResolution {
  return choices.length > 0 ? { status: 'ambiguous', choices } : UNKNOWN_LOCATION;
}
