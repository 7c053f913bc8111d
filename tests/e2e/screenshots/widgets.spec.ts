import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const sampleTrips = createSampleTrips(TODAY);
const LONG_TITLE = '南極の手前 An extraordinarily long expedition to see the penguins';

const TRIPS_BY_STATE = {
  upcoming: sampleTrips,
  ongoing: [{ ...sampleTrips[2], ...createRelativeDates(-2, 4) }],
  leaving: sampleTrips.slice(0, 8).map((trip, index) => ({
    ...trip,
    ...createRelativeDates(index * 45, index * 45 + 9),
    departureTime: '21:15',
    additionalStops: [],
  })),
  empty: [],
  'long-upcoming': [
    [1234, 1700],
    [-12_400, -12_345],
  ].map(createLongTrip),
  'long-ongoing': [
    [-1233, 1700],
    [1234, 1700],
  ].map(createLongTrip),
};

function createLongTrip(dayOffsets) {
  return createTestTrip({ title: LONG_TITLE, ...createRelativeDates(...dayOffsets) });
}

for (const [state, trips] of Object.entries(TRIPS_BY_STATE)) {
  test(`previews: ${state}`, async ({ page }) => {
    await openApp(page, { trips, path: '/widgets' });
    await saveScreenshot(page, `widgets-${state}`);
    await page
      .getByRole('heading', { name: 'Coming up' })
      .evaluate((node) => node.scrollIntoView());
    await saveScreenshot(page, `widgets-list-${state}`);
    await page
      .getByRole('heading', { name: /lock screen/ })
      .evaluate((node) => node.scrollIntoView());
    await saveScreenshot(page, `widgets-lock-${state}`);
  });
}

test('trip choice', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[1].id}` });
  await page.getByRole('switch', { name: 'Show on widget' }).click();
  await page.getByText('Pinned until this trip ends').waitFor();
  await saveScreenshot(page, 'widgets-detail');
  await page.goto(`/trip/${sampleTrips[0].id}`);
  await page.getByText(/^Pin this trip in place of/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widgets-replace');
  await page.goto('/settings');
  await getButton(page, /^Widget trip/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widgets-settings');
  await getButton(page, /^Widget trip/).click();
  await saveScreenshot(page, 'widgets-picker');
});
