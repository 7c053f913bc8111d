import { seedStorage } from '@/dev/seedStorage';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { SETTINGS_DOCUMENT } from '@/lib/settings/settingsDocument';
import { SCHENGEN_LIMIT } from '@/lib/stayLimits/presets';
import { writeDocument } from '@/lib/storage/storedDocument';

import { launchApp } from './renderApp';
import { createTestServices } from './services';
import { OVERSTAY_TRIPS } from './stayLimits';

export const SCHENGEN_URL = '/stay-limit/schengen';

/** Launches the app for a user who has `stayLimits`, by default with a planned overstay. */
export async function renderWithLimits(
  initialUrl,
  { trips = OVERSTAY_TRIPS, stayLimits = { schengen: SCHENGEN_LIMIT }, services: overrides } = {},
) {
  const services = createTestServices(overrides);
  await seedStorage(services.storage, trips);
  await writeDocument(services.storage, SETTINGS_DOCUMENT, {
    ...SETTINGS_DOCUMENT.defaultValue,
    value: { ...DEFAULT_SETTINGS, stayLimits },
  });
  return launchApp(services, { initialUrl });
}

export function listStoredLimits({ settingsStore }) {
  return Object.values(settingsStore.getState().value.stayLimits);
}
