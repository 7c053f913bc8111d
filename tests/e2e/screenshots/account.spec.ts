import { expect, test } from '@playwright/test';

import { generateTrips } from '@/dev/generateTrips';
import { createSampleTrips } from '@/dev/sampleTrips';
import { TEST_LOGIN } from '@/dev/testLogin';
import { TODAY } from '@/tests/support/trips';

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
  await getButton(page, 'Sign out and keep trips').click();
  await submitCredentials(page, 'Sign in', TEST_LOGIN);
  await expect(getButton(page, 'Cancel sign-in')).toBeVisible();
  await saveScreenshot(page, 'account-switch');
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
