import { expect, test } from '@playwright/test';

import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { createSampleTrips } from '@/dev/sampleTrips';
import { CHART_EDGE_CASES } from '@/tests/support/statisticsCases';
import { createCountryTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

const sampleTrips = createSampleTrips(TODAY);

/** Extends the viewport so that one image holds every chart. */
async function saveTallScreenshot(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 1900 });
  await saveScreenshot(page, name);
  await page.setViewportSize(viewport);
}

test('sample trips', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, settings: SAMPLE_SETTINGS, path: '/insights' });
  await saveScreenshot(page, 'insights');
  await saveTallScreenshot(page, 'insights-charts');
  await getButton(page, /^Achievements/).click();
  await saveScreenshot(page, 'achievements');
  await saveTallScreenshot(page, 'achievements-badges');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: '2026' }).click();
  await getButton(page, 'See all countries').click();
  await saveScreenshot(page, 'countries');
  await getButton(page, /^Portugal:/).click();
  await expect(getButton(page, 'Remove Portugal')).toBeVisible();
  await saveScreenshot(page, 'countries-trips');
});

test('no counted day', async ({ page }) => {
  await openApp(page, { trips: [sampleTrips[0]], path: '/insights' });
  await saveScreenshot(page, 'insights-empty');
});

test('deletion of the last trip of the selected year', async ({ page }) => {
  const trips = [createCountryTrip('FR', '2025-04-01'), createCountryTrip('PE', '2026-06-01')];
  await openApp(page, { trips, path: '/insights' });
  await page.getByRole('radio', { name: '2025' }).click();
  await getButton(page, /^Longest trip/).click();
  await getButton(page, 'Delete trip').click();
  await getButton(page.getByRole('dialog'), /^Delete/).click();
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await saveTallScreenshot(page, 'insights-deleted-year');
});

for (const { name, year, trips } of CHART_EDGE_CASES) {
  test(`edge case ${name}`, async ({ page }) => {
    await openApp(page, { trips, path: '/insights' });
    await page.getByRole('radio', { name: year }).click();
    await saveTallScreenshot(page, `insights-${name}`);
  });
}
