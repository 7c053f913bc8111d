import { getCountry, type Country } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import { parseAddress } from './addressParts';
import { findAirportDestination } from './destinations';
import { interpretCountry } from './interpretations';
import type { LatLng } from './latLng';
import {
  listChoices,
  resolveChoices,
  suggestChoices,
  type LocationMatch,
  type LocationResolution,
} from './locationResolution';
import { listNearbyCountryCodes } from './nearbyCountries';
import { resolveAddress } from './resolveAddress';
import { resolveTitle } from './resolveTitle';

export interface LocationQuery {
  /** Text that is meant to name a country, such as a spreadsheet's Country cell. */
  country?: string;
  /** A destination or a postal address. */
  location?: string;
  /** Prose such as "Holiday in Portugal". It is ignored when `country` has any text. */
  title?: string;
  point?: LatLng;
}

const FINAL_AIRPORT_CODE = /\b([A-Z]{3})\)?$/;
const STATE_AND_ZIP_CODE = /\b[A-Z]{2},? \d{5}(?:-\d{4})?$/;

function resolveFields(country: string, location: string): LocationResolution {
  const statedCountries = interpretCountry(normalizeGeographicName(country));
  if (statedCountries.length === 0)
    return resolveAddress([location, country].filter((text) => text !== '').flatMap(parseAddress));

  const resolution = resolveAddress([...parseAddress(location), statedCountries]);
  // A stated country stands unless its location contradicts it, also when it is a bare code.
  return resolution.status === 'ambiguous'
    ? resolveChoices(listChoices(statedCountries))
    : resolution;
}

/** Keeps the choices in `countryCodes`, if `resolution` has any. */
function narrowChoices(resolution: LocationResolution, countryCodes: string[]): LocationResolution {
  if (!('choices' in resolution)) return resolution;
  const choices = resolution.choices.filter(({ countryCode }) =>
    countryCodes.includes(countryCode),
  );
  return choices.length > 0 ? resolveChoices(choices) : resolution;
}

/** A code never gives a country by itself, because "TBD" is an airport too. */
function applyFinalCode(resolution: LocationResolution, location: string): LocationResolution {
  if (!('choices' in resolution)) return resolution;
  if (STATE_AND_ZIP_CODE.test(location)) return narrowChoices(resolution, ['US']);
  const destination = findAirportDestination(FINAL_AIRPORT_CODE.exec(location)?.[1] ?? '');
  return destination && location.includes(destination.name)
    ? narrowChoices(resolution, [destination.countryCode])
    : resolution;
}

function applyTitle(resolution: LocationResolution, title: string): LocationResolution {
  const titleResolution = resolveTitle(title);
  if (resolution.status === 'unknown') return titleResolution;
  if (titleResolution.status !== 'clear') return resolution;

  const { match } = titleResolution;
  if (resolution.status !== 'clear') return narrowChoices(resolution, [match.countryCode]);
  // The location of "Cruise to Norway" is often the port of departure.
  return match.countryCode === resolution.match.countryCode
    ? resolution
    : suggestChoices([match, resolution.match]);
}

function applyPoint(resolution: LocationResolution, point: LatLng): LocationResolution {
  const countryCodes = listNearbyCountryCodes(point);
  if (countryCodes.length === 0) return resolution;
  const choices = countryCodes.map((countryCode): LocationMatch => ({
    countryCode,
    destination: null,
  }));
  if (resolution.status === 'unknown') return resolveChoices(choices);
  if (resolution.status !== 'clear') return narrowChoices(resolution, countryCodes);
  return countryCodes.includes(resolution.match.countryCode)
    ? resolution
    : suggestChoices([...choices, resolution.match]);
}

/** Finds the country and destination in free text. A `clear` result has one plausible country. */
export function resolveLocation({
  country = '',
  location = '',
  title = '',
  point,
}: LocationQuery): LocationResolution {
  let resolution = resolveFields(country, location);
  if (country === '') resolution = applyFinalCode(resolution, location);
  if (title !== '' && country === '') resolution = applyTitle(resolution, title);
  if (resolution.status === 'unknown') resolution = resolveTitle(location);
  return point ? applyPoint(resolution, point) : resolution;
}

/** Returns the country with `text` as its flag, its ISO code or its name in any language. */
export function findCountryByName(text: string): Country | undefined {
  const [country, otherCountry] = interpretCountry(normalizeGeographicName(text));
  return country && !otherCountry ? getCountry(country.countryCode) : undefined;
}
