/** A position in degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** Returns false if `lat` or `lng` is out of range or NaN. */
export function isValidLatLng({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Returns whether the latitudes and the longitudes each differ by less than `maxDegrees`. */
export function isNear(first: LatLng, second: LatLng, maxDegrees: number): boolean {
  return (
    Math.abs(first.lat - second.lat) < maxDegrees && Math.abs(first.lng - second.lng) < maxDegrees
  );
}
