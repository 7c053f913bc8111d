import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const [trip] = createSampleTrips(TODAY);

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
