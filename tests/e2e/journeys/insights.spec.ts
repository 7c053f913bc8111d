import { expect, test } from '@playwright/test';

import { createCountryTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';
import { activateWithKeyboard } from '../keyboard';

const trips = [
  createCountryTrip('PE', '2023-08-01', '2023-08-07'),
  createCountryTrip('FR', '2024-04-01', '2024-04-03'),
];

test('a tap selects a point of the yearly trend', async ({ page }) => {
  await openApp(page, { trips, path: '/insights' });
  const axisLabel = page.getByRole('img', { name: /^Yearly trend/ }).getByText('2024');

  // The touch area covers the label.
  await axisLabel.click({ force: true });

  await expect(page.getByLabel('2024, 3 days', { exact: true })).toBeVisible();
});

test('the keyboard selects a point of the yearly trend', async ({ page }) => {
  await openApp(page, { trips, path: '/insights' });

  await activateWithKeyboard(getButton(page, 'Next year'));

  await expect(page.getByLabel('2024, 3 days', { exact: true })).toBeVisible();
});

test('the keyboard marks a country as visited', async ({ page }) => {
  await openApp(page, { trips, path: '/visited' });
  const checkbox = page.getByRole('checkbox', { name: 'Angola' });

  await activateWithKeyboard(checkbox, 'Space');

  await expect(checkbox).toBeChecked();
});
