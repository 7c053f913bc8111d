import { expect } from '@playwright/test';

import { getButton, openApp } from './app';

/** Adds the Schengen preset and opens its screen. */
export async function openSchengenLimit(page, trips) {
  await openApp(page, { trips, path: '/insights' });
  await getButton(page, /^Stay limits/).click();
  await getButton(page, /^Schengen Area, 90/).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Schengen Area:/).click();
  await expect(getButton(page, 'Edit limit')).toBeVisible();
}
