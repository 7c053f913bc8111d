import { expect, test } from '@playwright/test';
import { noop } from 'es-toolkit';

import { generateTrips } from '@/dev/generateTrips';
import { createSampleTrips } from '@/dev/sampleTrips';
import { TEST_LOGIN } from '@/dev/testLogin';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import { createAccount, submitCredentials, waitForHeading } from '../account';
import { getButton, openApp, saveScreenshot } from '../app';

test('signed out', async ({ page }) => {
  await openApp(page, { now: null });
  await getButton(page, 'Sign in').click();
  await saveScreenshot(page, 'account-sign-in');
  await submitCredentials(page, 'Sign in', { ...TEST_LOGIN, password: 'wrong' });
  await expect(page.getByText('don’t match')).toBeVisible();
  await saveScreenshot(page, 'account-refused');
  await getButton(page, 'Create an account').click();
  await getButton(page, 'Create account').click();
  await saveScreenshot(page, 'account-create');
  await getButton(page, 'I already have an account').click();
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('on its way')).toBeVisible();
  await saveScreenshot(page, 'account-reset');
});

test('signed in', async ({ page, context }) => {
  await openApp(page, { trips: createSampleTrips(TODAY), path: '/settings', now: null });
  await getButton(page, /^Sign in/).click();
  await createAccount(page);
  await waitForHeading(page, 'Up to date');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'account-settings');
  await getButton(page, /@daybound/).click();
  await saveScreenshot(page, 'account');
  await getButton(page, 'Delete account').click();
  await saveScreenshot(page, 'account-delete');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await waitForHeading(page, 'Offline');
  await saveScreenshot(page, 'account-offline');
  await context.setOffline(false);
  await getButton(page, 'Sign out').click();
  await saveScreenshot(page, 'account-sign-out');
  await getButton(page, 'Sign out and keep data').click();
  await submitCredentials(page, 'Sign in', TEST_LOGIN);
  await expect(getButton(page, 'Cancel sign-in')).toBeVisible();
  await saveScreenshot(page, 'account-switch');
});

test('consent', async ({ page }) => {
  await openApp(page, { trips: createSampleTrips(TODAY), path: '/account', now: null });
  await submitCredentials(page, 'Sign in', TEST_LOGIN);
  await expect(getButton(page, 'Add to this account')).toBeVisible();
  await saveScreenshot(page, 'account-consent');
});

test('first pull', async ({ page, context }) => {
  await page.route('**/google.firestore.v1.Firestore/**', noop);
  await openApp(page, { now: null });
  await getButton(page, 'Sign in').click();
  await submitCredentials(page, 'Sign in', TEST_LOGIN);
  await waitForHeading(page, 'Getting your trips');
  await saveScreenshot(page, 'account-first-pull');
  await context.setOffline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'account-first-pull-failed');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await saveScreenshot(page, 'account-delete-all-offline');
});

test('a conflict, then a deletion on another device', async ({ page, browser }) => {
  const trip = createTestTrip({ title: 'Kyoto' });
  await openApp(page, { trips: [trip], path: '/account', now: null });
  const credentials = await createAccount(page);
  await waitForHeading(page, 'Up to date');
  const otherPage = await browser.newPage();
  await openApp(otherPage, { trips: [], path: '/account', now: null });
  await submitCredentials(otherPage, 'Sign in', credentials);
  await waitForHeading(otherPage, 'Up to date');

  await page.goto(`/edit-trip/${trip.id}`);
  await page.getByLabel('Notes').fill('Pack the walking boots.');
  await otherPage.goto(`/edit-trip/${trip.id}`);
  await otherPage.getByLabel('Notes').fill('Ryokan booking: KX-4711');
  await getButton(otherPage, 'Save').click();
  await waitForHeading(otherPage, 'Trips');
  await otherPage.goto('/account');
  await waitForHeading(otherPage, 'Up to date');
  await getButton(page, 'Save').click();
  await getButton(page, /^Changed on two devices/).waitFor();
  await saveScreenshot(page, 'account-conflict-banner');
  await getButton(page, /^Changed on two devices/).click();
  await getButton(page, 'Keep both').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-conflict');
  await getButton(page, 'Back').click();

  await getButton(otherPage, 'Delete account').click();
  await otherPage.getByLabel('Password', { exact: true }).fill(credentials.password);
  await getButton(otherPage, 'Delete my account').click();
  await getButton(page, /^Your account is being deleted/).click();
  await saveScreenshot(page, 'account-being-deleted');
  await otherPage.close();
});

test('large first sync', async ({ page }) => {
  await page.route('**/google.firestore.v1.Firestore/Write/**', (route) => route.abort());
  await openApp(page, {
    trips: generateTrips(1200, { today: TODAY }),
    path: '/account',
    now: null,
  });
  await createAccount(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading trips' })).toBeVisible();
  await saveScreenshot(page, 'account-progress');
});
