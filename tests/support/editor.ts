import { getEditTripPath, NEW_TRIP_PATH } from '@/lib/routes';

import { pressButton } from './actions';
import { renderApp } from './renderApp';
import { createTestTrip } from './trips';

export function openNewTripEditor(trips = []) {
  return renderApp({ trips, initialUrl: NEW_TRIP_PATH });
}

/** Opens the editor on a stored trip that has `tripFields`. */
export function openTripEditor(tripFields) {
  const trip = createTestTrip(tripFields);
  return renderApp({ trips: [trip], initialUrl: getEditTripPath(trip.id) });
}

/** Presses Save and returns the last stored trip. */
export async function saveTrip({ stores }) {
  await pressButton('Save');
  return stores.tripStore.getState().trips.at(-1);
}
