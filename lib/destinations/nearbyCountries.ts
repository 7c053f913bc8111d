import { once, uniq } from 'es-toolkit';

import { listEntries } from './destinations';
import type { LatLng } from './latLng';

/** In degrees. The point's own cell is first. */
const CELL_OFFSETS = [0, -1, 1];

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
export function listNearbyCountryCodes({ lat, lng }: LatLng): string[] {
  return uniq(
    CELL_OFFSETS.flatMap((latOffset) =>
      CELL_OFFSETS.flatMap(
        (lngOffset) =>
          getCountryCodesByCell().get(getCellKey(lat + latOffset, lng + lngOffset)) ?? [],
      ),
    ),
  );
}
