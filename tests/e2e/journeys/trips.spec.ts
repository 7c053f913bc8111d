import { expect, test } from '@playwright/test';

import { getButton, openApp } from '../app';

test('a new user adds a trip and finds it after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue without an account').click();
  await getButton(page, 'Add your first trip').click();
  await page.getByLabel('Title').fill('Cherry blossom season');
  await getButton(page, /^Country:/).click();
  await page.getByLabel('Search countries').fill('jap');
  await page.getByRole('radio', { name: 'Japan', exact: true }).click();
  await getButton(page, /^Start date:/).click();
  await page.getByRole('radio', { name: 'Friday 2 April 2027' }).click();
  await getButton(page, 'Done · 1 day').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('12d 04h 34m 00s')).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Next trip: Cherry blossom season, Japan/)).toBeVisible();
});

test('the desktop preview loads sample trips beside the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await getButton(page, 'Load sample trips').click();

  await expect(page.frameLocator('iframe').getByText('Ring Road')).toBeVisible();
});
