import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const sampleTrips = createSampleTrips(TODAY);

test('first launch', async ({ page }) => {
  await openApp(page);
  await saveScreenshot(page, 'onboarding');
  await getButton(page, 'Continue without an account').click();
  await saveScreenshot(page, 'trips-empty');
});

test('trip list', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, now: '2027-03-20T19:26:50Z' });
  await saveScreenshot(page, 'trips');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await page.getByRole('radio', { name: '2026' }).click();
  await saveScreenshot(page, 'trips-filter-sheet');
  await getButton(page, /^Show/).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'trips-filtered');
  await page.getByLabel('Search trips').fill('Atlantis');
  await saveScreenshot(page, 'trips-no-match');
});

test('ongoing trip', async ({ page }) => {
  const trip = { ...sampleTrips[2], ...createRelativeDates(-2, 4) };
  await openApp(page, { trips: [trip, sampleTrips[0], sampleTrips[3]] });
  await saveScreenshot(page, 'trips-ongoing');
  await getButton(page, /^Travelling now/).click();
  await saveScreenshot(page, 'detail-ongoing');
});

test('only completed trips', async ({ page }) => {
  await openApp(page, { trips: [sampleTrips[3]] });
  await saveScreenshot(page, 'trips-completed');
});

test('long text', async ({ page }) => {
  const trip = createTestTrip({
    title: '南極の手前 An extraordinarily long expedition to see the penguins',
    countryCode: 'GS',
    ...createRelativeDates(1234, 1700),
  });
  await openApp(page, { trips: [trip] });
  await saveScreenshot(page, 'trips-long-text');
  await getButton(page, /^Next trip/).click();
  await saveScreenshot(page, 'detail-long-text');
});

test('trip detail', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[0].id}` });
  await saveScreenshot(page, 'detail');
  await getButton(page, 'Delete trip').click();
  await saveScreenshot(page, 'detail-delete');
});

test('unknown trip', async ({ page }) => {
  await openApp(page, { trips: [], path: '/trip/unknown' });
  await saveScreenshot(page, 'detail-not-found');
});
