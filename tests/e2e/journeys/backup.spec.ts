import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';
import { chooseFile } from '../files';

test('a user backs up, deletes all data and restores it', async ({ page }) => {
  await openApp(page, { trips: [createTestTrip({ title: 'Tromsø 🌌' })], path: '/settings' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Back up to a file/).click(),
  ]);
  const file = { name: download.suggestedFilename(), text: await readFile(await download.path()) };

  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();

  await getButton(page, 'Restore a backup').click();
  await chooseFile(page, 'Choose a file', file);
  await getButton(page, 'Restore 1 trip').click();
  await getButton(page, 'See your trips').click();

  await expect(getButton(page, /^Next trip: Tromsø 🌌/)).toBeVisible();
});
