import { round } from 'es-toolkit';

import { getCountry } from '@/lib/countries/countries';
import { tripContentSchema, type TripContent } from '@/lib/trips/trip';

import type { Coordinate } from './mercator';

/** About 11 metres of latitude. */
const DISPLAYED_DECIMAL_COUNT = 4;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)?`;
const SEPARATOR = '(?: ?[,;] ?| )';
/** Each pattern captures two angles. Hemisphere letters follow both, precede both, or are absent. */
const COORDINATE_PATTERNS = [
  `${ANGLE} ?[NSEW]${SEPARATOR}?${ANGLE} ?[NSEW]`,
  `[NSEW] ?${ANGLE}${SEPARATOR}?[NSEW] ?${ANGLE}`,
  `${ANGLE}${SEPARATOR}${ANGLE}`,
].map((pattern) => new RegExp(String.raw`^\(?${pattern}\)?$`));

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

/** Replaces the symbols that phone keyboards and web pages use with those of the patterns. */
function normalizeCoordinateText(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"');
}

/** Returns signed degrees from the groups of `ANGLE`, or NaN if they contradict each other. */
function parseAngle(groups: (string | undefined)[], hemisphere: string | undefined): number {
  const [sign, degrees, minutes = '0', seconds = '0'] = groups;
  if ((sign && hemisphere) || Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/**
 * Parses a latitude and a longitude, in decimal degrees or with minutes and seconds. With
 * hemisphere letters they may come in either order. Returns null if `text` is invalid.
 */
export function parseCoordinate(text: string): Coordinate | null {
  const normalizedText = normalizeCoordinateText(text);
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const hemispheres = normalizedText.replace(/[^NSEW]/g, '');
  if (!match || /[NS]{2}|[EW]{2}/.test(hemispheres)) return null;

  const first = parseAngle(match.slice(1, 5), hemispheres[0]);
  const second = parseAngle(match.slice(5), hemispheres[1]);
  const isLongitudeFirst = /^[EW]/.test(hemispheres);
  const latitude = tripContentSchema.shape.lat.safeParse(isLongitudeFirst ? second : first);
  const longitude = tripContentSchema.shape.lng.safeParse(isLongitudeFirst ? first : second);
  return getTripPin({ lat: latitude.data ?? null, lng: longitude.data ?? null });
}
