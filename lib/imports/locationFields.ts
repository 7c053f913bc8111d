import { compact } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import type { LocationMatch, LocationResolution } from '@/lib/destinations/locationResolution';
import { findCountryByName } from '@/lib/destinations/resolveLocation';
import { formatList } from '@/lib/text/formatList';

import type { CountryChoice, ImportIssue } from './importCandidate';

export interface LocationFields {
  fields: Partial<CountryChoice>;
  issues: ImportIssue[];
}

function createChoice({ countryCode, destination }: LocationMatch): CountryChoice {
  return { countryCode, lat: destination?.lat ?? null, lng: destination?.lng ?? null };
}

function createQuestion(message: string, matches: LocationMatch[]): LocationFields {
  const choices = matches.map(createChoice);
  return { fields: {}, issues: [{ subject: 'country', severity: 'error', message, choices }] };
}

function getCountryName({ countryCode }: LocationMatch): string {
  return getCountry(countryCode).name;
}

/** Returns the country and pin of a clear `resolution`, or else the question to ask the user. */
export function convertResolution(resolution: LocationResolution): LocationFields {
  switch (resolution.status) {
    case 'clear': {
      const { countryCode, destination } = resolution.match;
      return { fields: destination ? createChoice(resolution.match) : { countryCode }, issues: [] };
    }
    case 'ambiguous': {
      const names = formatList(resolution.choices.map(getCountryName), 'or');
      return createQuestion(
        resolution.choices.length > 1 ? `${names}?` : `Is the country ${names}?`,
        resolution.choices,
      );
    }
    case 'contradictory': {
      const { destinationName, choices } = resolution;
      return createQuestion(`${destinationName} isn’t in ${getCountryName(choices[0])}`, choices);
    }
    case 'unknown':
      return { fields: {}, issues: [] };
  }
}

/** Turns "Lima, Peru" into "Lima", because the interface appends the country. */
export function removeCountryName(location: string, countryCode: string | undefined): string {
  const parts = compact(location.split(/[,\n]/).map((part) => part.trim()));
  const endsWithCountry =
    countryCode && findCountryByName(parts.at(-1) ?? '')?.code === countryCode;
  return (endsWithCountry ? parts.slice(0, -1) : parts).join(', ');
}
