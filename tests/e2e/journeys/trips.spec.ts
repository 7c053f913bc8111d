import { expect, test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { TODAY } from '@/tests/support/trips';

import { getButton, openApp } from '../app';
import { activateWithKeyboard, focusWithTab } from '../keyboard';

const sampleTrips = createSampleTrips(TODAY);
const DURING_FIRST_TRIP = '2027-04-04T12:00:00Z';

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
  // The router updates the address after the screen has changed.
  await page.waitForURL('/');

  await page.reload();

  await expect(getButton(page, /^Next trip: Cherry blossom season, Japan/)).toBeVisible();
});

test('the desktop preview loads sample trips beside the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await getButton(page, 'Load sample trips').click();

  await expect(page.frameLocator('iframe').getByText('Ring Road')).toBeVisible();
});

test('a trip card is visible below the hero and a banner at 390 by 844', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await openApp(page, { trips: sampleTrips, now: DURING_FIRST_TRIP });

  await expect(page.getByText('Keep a copy')).toBeVisible();
  await expect(getButton(page, /^Cherry blossom season, /)).toBeInViewport({ ratio: 1 });
});

test('the keyboard opens the next trip from the hero', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, now: DURING_FIRST_TRIP });

  await activateWithKeyboard(getButton(page, /^Next: Ring Road/));

  await expect(page.getByRole('heading', { name: 'Ring Road' })).toBeVisible();
});

test('Tab reaches a link in the notes', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[0].id}` });
  const link = page.getByRole('link', { name: 'Open example.com/booking' });

  await focusWithTab(link);

  await expect(link).toBeInViewport();
});

test('the keyboard opens the editor on a duplicate', async ({ page }) => {
  await openApp(page, { trips: sampleTrips, path: `/trip/${sampleTrips[0].id}` });

  await activateWithKeyboard(getButton(page, 'Duplicate trip'));

  await expect(page.getByLabel('Title')).toHaveValue(/Cherry blossom season/);
});
