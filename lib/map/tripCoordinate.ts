import { round } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { tripContentSchema, type TripContent } from '@/lib/trips/trip';

import type { Coordinate } from './mercator';

/** About 11 metres of latitude. */
const DISPLAYED_DECIMAL_COUNT = 4;
const COORDINATE_PATTERN = /^\(?([+-]?\d+(?:\.\d+)?)(?:\s*,\s*|\s+)([+-]?\d+(?:\.\d+)?)\)?$/;

export type TripLocation = Pick<TripContent, 'countryCode' | 'lat' | 'lng'>;

export function getTripPin({ lat, lng }: Pick<TripContent, 'lat' | 'lng'>): Coordinate | null {
  return lat === null || lng === null ? null : { latitude: lat, longitude: lng };
}

export function getCountryCentroid(countryCode: string): Coordinate {
  const { lat, lng } = getCountry(countryCode);
  return { latitude: lat, longitude: lng };
}

export function getTripCoordinate(trip: TripLocation): Coordinate {
  return getTripPin(trip) ?? getCountryCentroid(trip.countryCode);
}

/** Returns "35.0116, 135.7681". */
export function formatCoordinate({ latitude, longitude }: Coordinate): string {
  return [latitude, longitude].map((degrees) => round(degrees, DISPLAYED_DECIMAL_COUNT)).join(', ');
}

/** Parses a latitude and a longitude in decimal degrees. Returns null if `text` is invalid. */
export function parseCoordinate(text: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(text.trim().replaceAll('−', '-'));
  if (!match) return null;
  const latitude = tripContentSchema.shape.lat.safeParse(Number(match[1]));
  const longitude = tripContentSchema.shape.lng.safeParse(Number(match[2]));
  return getTripPin({ lat: latitude.data ?? null, lng: longitude.data ?? null });
}
