import { expect, test } from '@playwright/test';

import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { OVERSTAY_TRIPS } from '@/tests/support/stayLimits';

import { getButton, openApp } from '../app';
import { openSchengenLimit } from '../stayLimits';

test('shortening a trip to the suggested date removes its overstay', async ({ page }) => {
  await openSchengenLimit(page, OVERSTAY_TRIPS);
  await getButton(page, /^Spring in Spain goes over by 8 days/).click();
  await getButton(page, 'Edit trip').click();
  await expect(page.getByRole('alert')).toContainText('Leave by 5 May');

  await getButton(page, /^End date:/).click();
  await page.getByRole('radio', { name: 'Wednesday 5 May 2027' }).click();
  await getButton(page, /^Done/).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Spring in Spain: 1 Apr to 5 May, planned, 35 days')).toBeVisible();
});

test('an excluded trip can be counted again after a reload', async ({ page }) => {
  await openSchengenLimit(page, OVERSTAY_TRIPS);
  await getButton(page, /^Working from Lisbon:/).click();
  await getButton(page, /^Leave out of this limit/).click();
  await expect(page.getByRole('img', { name: /Today: 25\./ })).toBeVisible();
  await page.reload();

  await getButton(page, /^Working from Lisbon:/).click();
  await getButton(page, 'Count towards this limit').click();

  await expect(page.getByRole('img', { name: /Today: 55\./ })).toBeVisible();
});

test('the country list opens with its selected continent in view', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-stay-limit?preset=schengen' });

  await getButton(page, /^Countries:/).click();

  await expect(page.getByRole('radio', { name: 'Europe' })).toBeInViewport({ ratio: 1 });
});

test('a second tap on Edit limit does not reach Save', async ({ page }) => {
  await openApp(page, { trips: [], settings: SAMPLE_SETTINGS, path: '/stay-limit/schengen' });

  await getButton(page, 'Edit limit').dblclick({ delay: 150 });

  await getButton(page, 'Delete limit').click({ trial: true });
  await expect(page).toHaveURL('/edit-stay-limit/schengen');
});
