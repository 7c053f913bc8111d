import { geoContains, geoDistance } from 'd3-geo';

import { MIN_BORDER_LATITUDE } from '@/lib/countries/borders';
import { getCountry } from '@/lib/countries/countries';
import { getSphericalPolygons } from '@/lib/countries/sphericalGeometry';
import { listNearbyCountryCodes } from '@/lib/destinations/nearbyCountries';

import type { Coordinate } from './mercator';

const EARTH_RADIUS_KM = 6371;
/** Allows for the simplified borders, which omit small islands. */
const MAX_BORDER_DISTANCE_KM = 300;

function isNearPolygons(countryCode: string, { latitude, longitude }: Coordinate): boolean {
  const position: [number, number] = [longitude, Math.max(latitude, MIN_BORDER_LATITUDE)];
  const polygons = getSphericalPolygons(countryCode);
  const maxAngle = MAX_BORDER_DISTANCE_KM / EARTH_RADIUS_KM;
  const isNearBorder = polygons
    .flatMap(({ coordinates }) => coordinates.flat())
    .some(([lng = NaN, lat = NaN]) => geoDistance([lng, lat], position) <= maxAngle);
  return isNearBorder || polygons.some((polygon) => geoContains(polygon, position));
}

/** The bundled destinations include remote islands that the borders omit. */
function isNearCountry(countryCode: string, pin: Coordinate): boolean {
  return (
    isNearPolygons(countryCode, pin) ||
    listNearbyCountryCodes({ lat: pin.latitude, lng: pin.longitude }).includes(countryCode)
  );
}

/** Returns a note for the user if `pin` is far from the country. Such a pin is still valid. */
export function getPinNote(countryCode: string, pin: Coordinate): string | undefined {
  if (isNearCountry(countryCode, pin)) return undefined;
  const note = `This pin is far from ${getCountry(countryCode).name}.`;
  const swappedPin = { latitude: pin.longitude, longitude: pin.latitude };
  const isSwapped = Math.abs(swappedPin.latitude) <= 90 && isNearCountry(countryCode, swappedPin);
  return isSwapped ? `${note} Its latitude and longitude may be swapped.` : note;
}
