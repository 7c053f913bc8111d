import { compact, difference } from 'es-toolkit';

import { getCountry, type Country } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';
import { searchCountries } from '@/lib/countries/searchCountries';
import { findEntries, type Destination } from '@/lib/destinations/destinations';
import { searchDestinations } from '@/lib/destinations/searchDestinations';

import type { TripDestination } from './tripDestination';

export interface DestinationOption {
  name: string;
  /** The region and country of a city, island or region. */
  description?: string;
  destination: TripDestination;
}

interface OptionSection {
  title?: string;
  options: DestinationOption[];
}

/** A short query matches dozens of countries, which would push every city off the screen. */
const LEADING_COUNTRY_COUNT = 5;

function createCountryOption({ code, name }: Country): DestinationOption {
  return { name, destination: { countryCode: code, location: '', lat: null, lng: null } };
}

function createDestinationOption(destination: Destination): DestinationOption {
  const { name, region, countryCode, lat, lng } = destination;
  return {
    name,
    description: compact([region !== name && region, getCountry(countryCode).name]).join(', '),
    destination: { countryCode, location: name, lat, lng },
  };
}

/** Returns true for "ven" and Slovenia, which belongs below Venice. */
function isMatchInsideWord({ name }: Country, normalizedQuery: string): boolean {
  const normalizedName = ` ${normalizeGeographicName(name)}`;
  return (
    normalizedName.includes(normalizedQuery) && !normalizedName.includes(` ${normalizedQuery}`)
  );
}

/** Returns true for "kos" and Kos, which belongs above Kosovo, but not for a country's own name. */
function isExactMatch(
  { name, countryCode }: Destination,
  normalizedQuery: string,
  bestCountry: Country,
): boolean {
  // "Scotland" is another name for its own country, but only the destination has a pin there.
  const otherNames = bestCountry.code === countryCode ? [] : bestCountry.alternativeNames;
  const countryNames = [bestCountry.name, ...otherNames].map(normalizeGeographicName);
  return findEntries(normalizedQuery)[0]?.name === name && !countryNames.includes(normalizedQuery);
}

function listSearchSections(
  countries: Country[],
  destinations: Destination[],
  normalizedQuery: string,
): OptionSection[] {
  const leadingCountries = countries
    .slice(0, LEADING_COUNTRY_COUNT)
    .filter((country) => !isMatchInsideWord(country, normalizedQuery));
  const [bestCountry] = leadingCountries;
  const leadingDestinations = destinations
    .slice(0, 1)
    .filter(
      (destination) => bestCountry && isExactMatch(destination, normalizedQuery, bestCountry),
    );
  return [
    { options: leadingDestinations.map(createDestinationOption) },
    { options: leadingCountries.map(createCountryOption) },
    {
      title: 'Cities, islands and regions',
      options: difference(destinations, leadingDestinations).map(createDestinationOption),
    },
    {
      title: 'More countries',
      options: difference(countries, leadingCountries).map(createCountryOption),
    },
  ];
}

/** Returns the sections of "Where to?" for `query`. No section is empty. */
export function listOptionSections(
  query: string,
  recentCountryCodes: readonly string[],
  isCountryOnly = false,
): OptionSection[] {
  const countries = searchCountries(query);
  if (query.trim() === '' && recentCountryCodes.length > 0) {
    return [
      { title: 'Recent', options: recentCountryCodes.map(getCountry).map(createCountryOption) },
      { title: 'All countries', options: countries.map(createCountryOption) },
    ];
  }

  const destinations = (isCountryOnly ? [] : searchDestinations(query)).filter(
    ({ name, countryCode }) => name !== getCountry(countryCode).name,
  );
  const sections =
    destinations.length === 0
      ? [{ options: countries.map(createCountryOption) }]
      : listSearchSections(countries, destinations, normalizeGeographicName(query));
  return sections.filter(({ options }) => options.length > 0);
}
