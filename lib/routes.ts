export const URL_SCHEME = 'daybound';

export const NEW_TRIP_PATH = '/new-trip';
export const PAST_TRIP_PATH = `${NEW_TRIP_PATH}?when=past`;

export function getTripPath(tripId: string): string {
  return `/trip/${tripId}`;
}

export function getEditTripPath(tripId: string): string {
  return `/edit-trip/${tripId}`;
}
