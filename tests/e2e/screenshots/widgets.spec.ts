import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const sampleTrips = createSampleTrips(TODAY);
const LONG_TITLE = '南極の手前 An extraordinarily long expedition to see the penguins';

const TRIPS_BY_STATE = {
  upcoming: sampleTrips,
  ongoing: [{ ...sampleTrips[2], ...createRelativeDates(-2, 4) }],
  empty: [],
  'long-upcoming': [createTestTrip({ title: LONG_TITLE, ...createRelativeDates(1234, 1700) })],
  'long-ongoing': [createTestTrip({ title: LONG_TITLE, ...createRelativeDates(-1233, 1700) })],
};

for (const [state, trips] of Object.entries(TRIPS_BY_STATE)) {
  test(`previews: ${state}`, async ({ page }) => {
    await openApp(page, { trips, path: '/widgets' });
    await saveScreenshot(page, `widgets-${state}`);
    await page.getByText(/^Lock screen widgets never/).scrollIntoViewIfNeeded();
    await saveScreenshot(page, `widgets-lock-${state}`);
  });
}

test('trip choice', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[1].id}` });
  await page.getByRole('switch', { name: 'Show on widget' }).click();
  await page.getByText('Pinned until this trip ends').waitFor();
  await saveScreenshot(page, 'widgets-detail');
  await page.goto('/settings');
  await getButton(page, /^Widget trip/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widgets-settings');
  await getButton(page, /^Widget trip/).click();
  await saveScreenshot(page, 'widgets-picker');
});
