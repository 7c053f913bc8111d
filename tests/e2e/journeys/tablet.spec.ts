import { expect, test } from '@playwright/test';

import { createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';

test.use({ viewport: { width: 820, height: 1180 } });

test('the map on Trip detail grows in height with its width', async ({ page }) => {
  const trip = createTestTrip();

  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });

  const { width, height } = await getButton(page, 'Expand map').boundingBox();
  expect(width / height).toBeLessThan(2.5);
});

test('"Create an account" stays near the sign-in form', async ({ page }) => {
  await openApp(page, { trips: [], path: '/account' });

  const signInBox = await getButton(page, 'Sign in').boundingBox();
  const createAccountBox = await getButton(page, 'Create an account').boundingBox();
  expect(createAccountBox.y - signInBox.y).toBeLessThan(320);
});
