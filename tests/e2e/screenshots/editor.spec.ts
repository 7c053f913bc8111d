import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const trips = createSampleTrips(TODAY);
const [trip] = trips;
const railTrip = trips.find(({ title }) => title === 'Interrail');

test('new trip', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });
  await saveScreenshot(page, 'editor-new');
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'editor-errors');
  await getButton(page, /^Country:/).click();
  await saveScreenshot(page, 'editor-country');
});

test('existing trip', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/edit-trip/${trip.id}` });
  await saveScreenshot(page, 'editor');
  await getButton(page, 'Use another emoji').click();
  await getButton(page, 'Delete trip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-end');
  await getButton(page, /^End date:/).click();
  await saveScreenshot(page, 'editor-calendar');
  await getButton(page, /^Year:/).click();
  await saveScreenshot(page, 'editor-calendar-years');
});

test('destination, time and pin', async ({ page }) => {
  await openApp(page, { trips, path: '/new-trip' });
  await getButton(page, /^Country:/).click();
  await saveScreenshot(page, 'editor-recent-countries');
  await page.getByLabel('Search countries').fill('mal');
  await saveScreenshot(page, 'editor-destinations');
  await page.getByLabel('Search countries').fill('mallorca');
  await page.keyboard.press('Enter');
  await getButton(page, /^Departure time:/).click();
  await saveScreenshot(page, 'editor-time-empty');
  await page.getByRole('radio', { name: 'Hour 06' }).click();
  await page.getByRole('radio', { name: 'Minute 40' }).click();
  await saveScreenshot(page, 'editor-time');
  await getButton(page, 'Done').click();
  await getButton(page, /^Map pin:/).click();
  await page.getByLabel('Coordinates').fill('2.1686, 41.3874');
  await saveScreenshot(page, 'editor-pin-note');
  await getButton(page, 'Close').click();
  await saveScreenshot(page, 'editor-pin-discard');
});

test('a name that is not in the list', async ({ page }) => {
  await openApp(page, { trips, path: '/new-trip' });
  await getButton(page, /^Country:/).click();
  await page.getByLabel('Search countries').fill('Little Snoring');
  await saveScreenshot(page, 'editor-no-destination');
  await getButton(page, /^Use “Little Snoring”/).click();
  await saveScreenshot(page, 'editor-custom-location');
});

test('stops', async ({ page }) => {
  await openApp(page, { trips, path: `/edit-trip/${railTrip.id}` });
  await saveScreenshot(page, 'editor-stops');
  await getButton(page, 'Add a stop').click();
  await saveScreenshot(page, 'editor-stop-destination');
  await page.getByLabel('Search countries').fill('budapest');
  await page.getByRole('radio', { name: 'Budapest' }).first().click();
  await saveScreenshot(page, 'editor-stop-arrival');
  await getButton(page, 'Next month').click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  await getButton(page, 'Add a stop').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-stop-error');
  await getButton(page, /^Stop: Budapest/).click();
  await saveScreenshot(page, 'editor-stop-edit');
});
