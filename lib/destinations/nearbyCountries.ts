import { once, uniq } from 'es-toolkit';

import { listEntries, type Destination } from './destinations';

export type Point = Pick<Destination, 'lat' | 'lng'>;

/** In degrees. The point's own cell is first. */
const CELL_OFFSETS = [0, -1, 1];

/** Returns whether the latitudes and the longitudes each differ by less than `maxDegrees`. */
export function isNear(first: Point, second: Point, maxDegrees: number): boolean {
  return (
    Math.abs(first.lat - second.lat) < maxDegrees && Math.abs(first.lng - second.lng) < maxDegrees
  );
}

function getCellKey(lat: number, lng: number): number {
  return Math.floor(lat) * 360 + Math.floor(lng);
}

const getCountryCodesByCell = once((): Map<number, string[]> => {
  const codesByCell = new Map<number, string[]>();
  for (const { lat, lng, countryCode } of listEntries()) {
    const key = getCellKey(lat, lng);
    const codes = codesByCell.get(key) ?? [];
    if (!codes.includes(countryCode)) codesByCell.set(key, [...codes, countryCode]);
  }
  return codesByCell;
});

/**
 * Returns the countries with a destination in the one-degree cell of the point or an adjacent one.
 * The bundled borders are too coarse to decide on which side of one a point lies.
 */
export function listNearbyCountryCodes({ lat, lng }: Point): string[] {
  return uniq(
    CELL_OFFSETS.flatMap((latOffset) =>
      CELL_OFFSETS.flatMap(
        (lngOffset) =>
          getCountryCodesByCell().get(getCellKey(lat + latOffset, lng + lngOffset)) ?? [],
      ),
    ),
  );
}
