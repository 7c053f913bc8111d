import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';
import { activateWithKeyboard, focusWithTab } from '../keyboard';

const trips = createSampleTrips(TODAY);

for (const [name, path, label] of [
  ['hero', '/', /^Next trip:/],
  ['tab', '/', /^Map$/],
  ['detail', `/trip/${trips[0].id}`, /^Edit trip$/],
  ['swatch', '/new-trip', /^Pink$/],
  ['row', '/settings', /^Keyboard shortcuts/],
]) {
  test(`focus ring: ${name}`, async ({ page }) => {
    await openApp(page, { trips, path });
    await focusWithTab(page.getByLabel(label));
    await saveScreenshot(page, `focus-${name}`);
  });
}

test('keyboard shortcuts', async ({ page }) => {
  await openApp(page, { trips, path: '/settings' });
  await activateWithKeyboard(getButton(page, /^Keyboard shortcuts/));
  await saveScreenshot(page, 'keyboard-shortcuts');
});
