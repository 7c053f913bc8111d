import { expect, test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createCountryTrip, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';

async function markCountry(page, name) {
  const checkbox = page.getByRole('checkbox', { name, exact: true });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
}

test('visited countries with trips', async ({ page }) => {
  const trips = [...createSampleTrips(TODAY), createCountryTrip('IN', TODAY)];
  await openApp(page, { trips, path: '/visited' });
  await saveScreenshot(page, 'visited');
  await page.getByRole('radio', { name: 'South America' }).click();
  await markCountry(page, 'Argentina');
  await markCountry(page, 'Chile');
  await getButton(page, 'Add a year for Chile').click();
  await saveScreenshot(page, 'visited-year');
  await page.getByRole('radio', { name: '2009' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot(page, 'visited-continent');
  await page.getByLabel('Search countries').fill('zzz');
  await saveScreenshot(page, 'visited-no-match');
});

test('visited countries with no trip', async ({ page }) => {
  await openApp(page, { trips: [] });
  await saveScreenshot(page, 'visited-entry');
  await getButton(page, 'Tick where you’ve been').click();
  for (const name of [
    'Canada',
    'Maldives',
    'Fiji',
    'Greenland',
    'Russia',
    'Saint Vincent and the Grenadines',
  ]) {
    await page.getByLabel('Search countries').fill(name);
    await markCountry(page, name);
  }
  await saveScreenshot(page, 'visited-search');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await saveScreenshot(page, 'visited-insights');
});
