import { test } from '@playwright/test';

import { getButton, openApp, saveScreenshot } from '../app';

test('privacy links', async ({ page }) => {
  await openApp(page, { trips: [], path: '/privacy' });
  await getButton(page, 'Email support').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'privacy-links');
});
