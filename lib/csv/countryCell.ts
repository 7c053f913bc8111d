import { once } from 'es-toolkit';

import { COUNTRIES, type Country } from '@/lib/countries/countries';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

const FLAG_EMOJI = /[\u{1F1E6}-\u{1F1FF}]{2}/u;

/** Keeps dots and slashes, so that "N/A" does not become Namibia's code. */
function normalizeCountryName(name: string): string {
  return normalizeSearchText(name.replace(FLAG_EMOJI, ''))
    .replace(/&/g, ' and ')
    .replace(/[\s-]+/g, ' ')
    .replace(/^the /, '');
}

function listEntries(listNames: (country: Country) => string[]): [string, Country][] {
  return COUNTRIES.flatMap((country) =>
    listNames(country).map((name): [string, Country] => [normalizeCountryName(name), country]),
  );
}

// Names and codes come last, so that they override an equal alternative name.
const getCountriesByName = once(
  (): Map<string, Country> =>
    new Map([
      ...listEntries(({ alternativeNames }) => alternativeNames),
      ...listEntries(({ name, code, alpha3Code }) => [name, code, alpha3Code]),
    ]),
);

/** Returns the country whose name, alternative name, alpha-2 or alpha-3 code is `cell`. */
export function parseCountryCell(cell: string): Country | undefined {
  return getCountriesByName().get(normalizeCountryName(cell));
}
