import { SCHENGEN_LIMIT } from '@/lib/stayLimits/presets';

import { renderApp } from './renderApp';
import { OVERSTAY_TRIPS } from './stayLimits';

export const SCHENGEN_URL = '/stay-limit/schengen';

/** Launches the app for a user who has `stayLimits`, by default with a planned overstay. */
export function renderWithLimits(
  initialUrl,
  { trips = OVERSTAY_TRIPS, stayLimits = { schengen: SCHENGEN_LIMIT }, services } = {},
) {
  return renderApp({ initialUrl, trips, settings: { stayLimits }, services });
}

export function listStoredLimits({ settingsStore }) {
  return Object.values(settingsStore.getState().value.stayLimits);
}
