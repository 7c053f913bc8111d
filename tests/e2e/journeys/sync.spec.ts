import { expect, test } from '@playwright/test';

import { TEST_LOGIN } from '@/dev/testLogin';
import { createTestTrip } from '@/tests/support/trips';

import { createAccount, submitCredentials, waitForHeading } from '../account';
import { getButton, openApp } from '../app';

test('an edit in one browser arrives in another', async ({ page, browser }) => {
  const trip = createTestTrip({ title: 'Kyoto' });
  await openApp(page, { trips: [trip], path: '/account', now: null });
  const credentials = await createAccount(page);
  const otherPage = await browser.newPage();
  await openApp(otherPage, { now: null });
  await getButton(otherPage, 'Sign in').click();
  await submitCredentials(otherPage, 'Sign in', credentials);
  await expect(otherPage.getByLabel(/^Kyoto, /)).toBeVisible();

  await page.goto(`/edit-trip/${trip.id}`);
  await page.getByLabel('Title').fill('Kyoto and Nara');
  await getButton(page, 'Save').click();

  await expect(otherPage.getByLabel(/^Kyoto and Nara, /)).toBeVisible();
  await otherPage.close();
});

test('the test login signs in to the emulators', async ({ page }) => {
  await openApp(page, { trips: [], path: '/account', now: null });

  await submitCredentials(page, 'Sign in', TEST_LOGIN);

  await waitForHeading(page, 'Up to date');
});
