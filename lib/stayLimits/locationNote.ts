import { once } from 'es-toolkit';

import { COUNTRIES, getCountry, type Country } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';
import { getPinNote } from '@/lib/map/pinNote';
import type { StayLimit } from '@/lib/settings/stayLimit';
import type { Trip } from '@/lib/trips/trip';

import { listCountedStops, type CountedStop } from './stays';

const getTerritoriesByName = once((): Map<string, Country> => {
  const entries = COUNTRIES.filter(({ isTerritory }) => isTerritory).flatMap((territory) =>
    [territory.name, ...territory.alternativeNames].map(
      (name) => [normalizeGeographicName(name), territory] as const,
    ),
  );
  return new Map(entries);
});

function getStopNote(stop: CountedStop, limit: StayLimit): string | undefined {
  const { countryCode, location, lat, lng } = stop;
  const countryName = getCountry(countryCode).name;
  const territory = location
    .split(',')
    .map((name) => getTerritoriesByName().get(normalizeGeographicName(name)))
    .find((match) => match !== undefined && !(match.code in limit.countries));
  if (territory) return `Counted as ${countryName}, not ${territory.name}`;

  if (lat === null || lng === null) return undefined;
  const isPinDistant = getPinNote(countryCode, { latitude: lat, longitude: lng }) !== undefined;
  return isPinDistant ? `Counted as ${countryName}, but pinned far from it` : undefined;
}

/**
 * Returns a note for the user if a counted stop may be outside the limit's countries, such as one
 * in France that is pinned in Martinique. The stop still counts, because a wrong pin must not hide
 * an overstay.
 */
export function getLocationNote(trip: Trip, limit: StayLimit): string | undefined {
  return listCountedStops([trip], limit)
    .map((stop) => getStopNote(stop, limit))
    .find((note) => note !== undefined);
}
