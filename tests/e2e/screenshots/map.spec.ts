import { expect, test } from '@playwright/test';

import { generateTrips } from '@/dev/generateTrips';
import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { createSampleTrips } from '@/dev/sampleTrips';
import {
  AMSTERDAM,
  APIA,
  AT_SEA,
  BERLIN,
  createRouteTrip,
  PRAGUE,
  SUVA,
} from '@/tests/support/routeTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const trips = createSampleTrips(TODAY);

test('map tab', async ({ page }) => {
  await openApp(page, { trips, settings: SAMPLE_SETTINGS, path: '/map' });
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

test('map during a trip with stops', async ({ page }) => {
  const trip = { ...createRouteTrip([AMSTERDAM, BERLIN, PRAGUE], -4), color: '#0E7499' };
  await openApp(page, { trips: [trip], path: '/map' });
  await page.getByLabel('Ongoing trip: Grand tour, Berlin').click();
  await saveScreenshot(page, 'map-stops');
  await getButton(page, /^Berlin, Grand tour/).click();
  await getButton(page, 'Zoom out').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'map-route');
});

test('round trip across the antimeridian', async ({ page }) => {
  const tonga = { countryCode: 'TO', location: '', lat: null, lng: null };
  const trip = createRouteTrip([SUVA, AT_SEA, APIA, tonga, SUVA]);
  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });
  await getButton(page, 'Expand map').click();
  await saveScreenshot(page, 'map-route-antimeridian');
});

test('map with visited countries only', async ({ page }) => {
  await openApp(page, { trips: [], path: '/map' });
  await getButton(page, 'Tick where you’ve been').click();
  for (const name of ['Greece', 'Spain', 'Norway', 'Egypt']) {
    await page.getByPlaceholder(/^Search/).fill(name);
    await page.getByRole('checkbox', { name }).first().click();
  }
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'map-visited');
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
