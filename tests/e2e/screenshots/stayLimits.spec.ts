import { test } from '@playwright/test';

import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { createSampleTrips } from '@/dev/sampleTrips';
import { ALPS_TRIP, LISBON_TRIP, OVERSTAY_TRIPS } from '@/tests/support/stayLimits';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

import { getButton, openApp, saveScreenshot } from '../app';
import { openSchengenLimit } from '../stayLimits';

test('stay limit with no overstay', async ({ page }) => {
  const trips = [...createSampleTrips(TODAY), ALPS_TRIP, LISBON_TRIP];
  await openApp(page, { trips, settings: SAMPLE_SETTINGS, path: '/insights' });
  await saveScreenshot(page, 'limit-within-insights');
  await getButton(page, /^Schengen Area:/).click();
  await saveScreenshot(page, 'limit-within');
});

test('stay limit with a planned overstay', async ({ page }) => {
  await openSchengenLimit(page, OVERSTAY_TRIPS);
  await saveScreenshot(page, 'limit');
  await getButton(page, /^How long can I stay/).click();
  await saveScreenshot(page, 'limit-calculator');
  await page.keyboard.press('Escape');
  await getButton(page, /^Spring in Spain goes over/).click();
  await saveScreenshot(page, 'limit-trip-detail');
  await getButton(page, 'Edit trip').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'limit-trip-editor');
  await page.goto('/insights');
  await getButton(page, /^Achievements/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'limit-insights');
});

test('stay limit with an ongoing overstay', async ({ page }) => {
  const trips = [
    {
      title: 'Grandmother’s ninetieth birthday with the whole family',
      countryCode: 'IT',
      ...createRelativeDates(-80, 10),
    },
    {
      title: 'Polar bears',
      countryCode: 'NO',
      location: 'Svalbard',
      ...createRelativeDates(-190, -166),
    },
    { title: 'Oktoberfest', countryCode: 'DE', ...createRelativeDates(-540, -536) },
  ];
  await openSchengenLimit(page, trips.map(createTestTrip));
  await saveScreenshot(page, 'limit-over');
  await getButton(page, /^Oktoberfest:/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'limit-stays');
  await getButton(page, /^Polar bears:/).click();
  await saveScreenshot(page, 'limit-stay-sheet');
});

test('stay limit with a re-entry and a later trip', async ({ page }) => {
  const stops = [
    ['ES', '2027-04-01'],
    ['MA', '2027-05-13'],
    ['ES', '2027-05-20'],
  ];
  await openSchengenLimit(page, [
    ALPS_TRIP,
    LISBON_TRIP,
    { ...createTripWithStops(stops, '2027-05-22'), title: 'Spain and Morocco' },
    createTestTrip({ title: 'Rome', countryCode: 'IT', ...createRelativeDates(70, 75) }),
  ]);
  await saveScreenshot(page, 'limit-reentry');
  await getButton(page, /^Rome:/).click();
  await getButton(page, 'Open trip').click();
  await getButton(page, /No days are left on arrival/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'limit-no-days-on-arrival');
});

test('stay limit with no trip', async ({ page }) => {
  await openSchengenLimit(page, []);
  await saveScreenshot(page, 'limit-empty');
  await getButton(page, 'Edit limit').click();
  await saveScreenshot(page, 'limit-editor');
  await getButton(page, /^Countries:/).click();
  await saveScreenshot(page, 'limit-countries');
  await page.getByLabel('Search countries').fill('Croatia');
  await getButton(page, /^Date from which Croatia/).click();
  await saveScreenshot(page, 'limit-country-date');
});

test('stay limit for one country', async ({ page }) => {
  await openApp(page, { trips: OVERSTAY_TRIPS, path: '/stay-limits' });
  await saveScreenshot(page, 'limit-presets');
  await getButton(page, /^Under 183 days/).click();
  await page.getByLabel('Days allowed').fill('400');
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'limit-editor-errors');
  await page.getByLabel('Days allowed').fill('182');
  await getButton(page, /^Countries:/).click();
  await page.getByLabel('Search countries').fill('Portugal');
  await page.getByRole('checkbox', { name: 'Portugal' }).click();
  await getButton(page, /^Done/).click();
  await page.getByLabel('Name').fill('Tax residence in Portugal, including Madeira');
  await getButton(page, 'Save').click();
  await getButton(page, /^Tax residence/).click();
  await saveScreenshot(page, 'limit-yearly');
});
