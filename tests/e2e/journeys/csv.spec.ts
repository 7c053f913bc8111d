import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';
import { chooseFile } from '../files';

test('a user exports trips, adds a row and imports only that row', async ({ page }) => {
  await openApp(page, { trips: [createTestTrip({ title: '-20° in Tromsø' })], path: '/settings' });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /^Export to a spreadsheet/).click();
  const download = await downloadEvent;
  const text = `${await readFile(await download.path())}Dunes,NA,14/03/2026\n`;

  await getButton(page, /^Import trips/).click();
  await chooseFile(page, 'Choose a file', { name: 'trips.csv', text });
  await getButton(page, 'Import 1 trip').click();
  await getButton(page, 'See your trips').click();

  await expect(page.getByLabel(/^Dunes, .*Namibia/)).toBeVisible();
});
