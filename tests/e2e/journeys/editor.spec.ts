import { expect, test } from '@playwright/test';

import { createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';

const trip = createTestTrip({ highlights: Array(20).fill('Nara') });

test('a second tap on Save does not reach the screen below', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });
  await getButton(page, 'Edit trip').click();
  // Waits until the guard that follows the editor's opening has been removed.
  await getButton(page, 'Save').click({ trial: true });
  const { x, y, width, height } = await getButton(page, 'Save').boundingBox();

  await page.mouse.dblclick(x + width - 20, y + height / 2, { delay: 150 });

  await getButton(page, 'Edit trip').click({ trial: true });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Add trip does not reach Save', async ({ page }) => {
  await openApp(page, { trips: [trip] });

  await getButton(page, 'Add trip').dblclick({ delay: 150 });

  await getButton(page, 'Save').click({ trial: true });
  await expect(page.getByText('Give your trip a title')).toHaveCount(0);
});

test('Save scrolls to an invalid highlight and focuses it', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/edit-trip/${trip.id}` });
  const highlight = page.getByLabel('Highlight 18', { exact: true });
  await highlight.fill('x'.repeat(121));
  await page.getByLabel('Title').click();

  await getButton(page, 'Save').click();

  await expect(highlight).toBeFocused();
  await expect(page.getByText('Use 120 characters or fewer')).toBeInViewport();
});
