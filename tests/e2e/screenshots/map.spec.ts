import { expect, test } from '@playwright/test';

import { generateTrips } from '@/dev/generateTrips';
import { createSampleTrips } from '@/dev/sampleTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const trips = createSampleTrips(TODAY);

test('map tab', async ({ page }) => {
  await openApp(page, { trips, path: '/map' });
  await page.getByLabel('Completed trip: Northern lights').click();
  await saveScreenshot(page, 'map');
  await page
    .getByLabel(/^Group of/)
    .last()
    .click();
  await saveScreenshot(page, 'map-cluster');
});

test('map with a long title', async ({ page }) => {
  const title = 'Three weeks of trains, ferries and mountain huts with family';
  const trip = createTestTrip({ title, countryCode: 'FJ', ...createRelativeDates(-2, 4) });
  await openApp(page, { trips: [trip, createTestTrip({ countryCode: 'WS' })], path: '/map' });
  await page.getByLabel(`Ongoing trip: ${title}`).click();
  await saveScreenshot(page, 'map-long-title');
});

test('map with many trips', async ({ page }) => {
  await openApp(page, { trips: generateTrips(1000, { today: TODAY }), path: '/map' });
  await saveScreenshot(page, 'map-many');
  await getButton(page, 'List all trips').click();
  await saveScreenshot(page, 'map-list');
});

test('empty map', async ({ page }) => {
  await openApp(page, { trips: [], path: '/map' });
  await saveScreenshot(page, 'map-empty');
});

test('offline map', async ({ page, context }) => {
  await openApp(page, { trips });
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Map unavailable offline')).toBeVisible();
  await saveScreenshot(page, 'map-offline');
  await getButton(page, /^Ring Road/).click();
  await saveScreenshot(page, 'map-offline-detail');
});

test('detail map', async ({ page }) => {
  await openApp(page, { trips, path: `/trip/${trips[0].id}` });
  await getButton(page, 'Zoom out').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'map-detail');
  await getButton(page, 'Expand map').click();
  await saveScreenshot(page, 'map-detail-expanded');
});

test('pin picker', async ({ page }) => {
  await openApp(page, { trips, path: `/edit-trip/${trips[1].id}` });
  await getButton(page, /^Drop a pin/).click();
  await page.getByTestId('map-frame').click();
  await saveScreenshot(page, 'map-pin-picker');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
  await saveScreenshot(page, 'map-pin-field');
});
