import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { addDays } from '@/lib/dates/calendarDate';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const sampleTrips = createSampleTrips(TODAY);
const [railTrip, cruise] = sampleTrips.filter((trip) => trip.additionalStops.length > 0);

test('first launch', async ({ page }) => {
  await openApp(page);
  await saveScreenshot(page, 'onboarding');
  await getButton(page, 'Continue without an account').click();
  await saveScreenshot(page, 'trips-empty');
});

test('trip list', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, now: '2027-03-20T19:26:50Z' });
  await getButton(page, 'Dismiss backup reminder').click();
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

test('departure day', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, now: '2027-04-02T00:30:00Z' });
  await saveScreenshot(page, 'trips-leaving-today');
  await getButton(page, /^Leaving today/).click();
  await saveScreenshot(page, 'detail-leaving-today');
});

test('upcoming trip with stops', async ({ page }) => {
  await openApp(page, { trips: [railTrip, cruise] });
  await getButton(page, 'Dismiss backup reminder').click();
  await saveScreenshot(page, 'trips-stops');
});

test('ongoing trip with stops', async ({ page }) => {
  const trips = [railTrip, { ...sampleTrips[0], ...createRelativeDates(200, 209) }];
  await openApp(page, { trips, now: `${addDays(railTrip.startDate, 5)}T12:00:00Z` });
  await saveScreenshot(page, 'trips-stops-ongoing');
  await getButton(page, /^Travelling now/).click();
  await saveScreenshot(page, 'detail-stops');
  await getButton(page, 'Duplicate trip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'detail-stops-list');
});

test('day at sea', async ({ page }) => {
  const now = `${addDays(cruise.startDate, 2)}T12:00:00Z`;
  await openApp(page, { trips: [cruise], path: `/trip/${cruise.id}`, now });
  await saveScreenshot(page, 'detail-at-sea');
});

test('only completed trips', async ({ page }) => {
  await openApp(page, { trips: [sampleTrips[3]] });
  await saveScreenshot(page, 'trips-completed');
});

test('long text', async ({ page }) => {
  const trip = createTestTrip({
    title: '南極の手前 An extraordinarily long expedition to see the penguins',
    countryCode: 'GS',
    highlights: ['W'.repeat(120)],
    notes: `Permit: https://example.com/${'a'.repeat(150)}, and http://example.org.`,
    ...createRelativeDates(1234, 1700),
  });
  await openApp(page, { trips: [trip] });
  await saveScreenshot(page, 'trips-long-text');
  await getButton(page, /^Next trip/).click();
  await saveScreenshot(page, 'detail-long-text');
  await getButton(page, 'Duplicate trip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'detail-long-notes');
});

test('trip detail', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[0].id}` });
  await saveScreenshot(page, 'detail');
  await getButton(page, 'Duplicate trip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'detail-notes');
  await getButton(page, 'Delete trip').click();
  await saveScreenshot(page, 'detail-delete');
});

test('unknown trip', async ({ page }) => {
  await openApp(page, { trips: [], path: '/trip/unknown' });
  await saveScreenshot(page, 'detail-not-found');
});
