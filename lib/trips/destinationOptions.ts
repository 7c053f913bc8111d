import { compact } from 'es-toolkit';

import { getCountry, type Country } from '@/lib/countries/countries';
import { searchCountries } from '@/lib/countries/searchCountries';
import type { Destination } from '@/lib/destinations/destinations';
import { searchDestinations } from '@/lib/destinations/searchDestinations';

import type { TripDestination } from './tripDestination';

export interface DestinationOption {
  name: string;
  /** The region and country of a city, island or region. */
  description?: string;
  destination: TripDestination;
}

export interface OptionSection {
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

/** Returns the sections of "Where to?" for `query`. No section is empty. */
export function listOptionSections(
  query: string,
  recentCountryCodes: readonly string[],
  isCountryOnly = false,
): OptionSection[] {
  const countries = searchCountries(query).map(createCountryOption);
  if (query.trim() === '' && recentCountryCodes.length > 0) {
    return [
      { title: 'Recent', options: recentCountryCodes.map(getCountry).map(createCountryOption) },
      { title: 'All countries', options: countries },
    ];
  }

  const destinations = (isCountryOnly ? [] : searchDestinations(query))
    .filter(({ name, countryCode }) => name !== getCountry(countryCode).name)
    .map(createDestinationOption);
  const leadingCount = destinations.length > 0 ? LEADING_COUNTRY_COUNT : countries.length;
  return [
    { options: countries.slice(0, leadingCount) },
    { title: 'Cities, islands and regions', options: destinations },
    { title: 'More countries', options: countries.slice(leadingCount) },
  ].filter(({ options }) => options.length > 0);
}
