import { expect, test } from '@playwright/test';

import { NOW } from '@/tests/support/trips';

/** The status bar and home bar of a typical device of each width. */
const SAFE_AREA_INSETS = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
};

/**
 * Opens the preview at `path`. With `trips`, the user is onboarded and has them and `settings`;
 * without, it is a first launch. The clock is fixed at `now`, or runs normally when `now` is null.
 */
export async function openApp(page, { trips, settings, path = '/', now = NOW } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS[page.viewportSize().width],
  });
  if (now) await page.clock.setFixedTime(now);
  if (trips) {
    await page.goto('/');
    await page.evaluate(
      (json) => window.seedTrips(...JSON.parse(json)),
      JSON.stringify([trips, settings]),
    );
  }
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Saves `screenshots/<name>.<width>-<scheme>.png` once two consecutive frames are equal. */
export async function saveScreenshot(page, name) {
  const path = `screenshots/${name}.${test.info().project.name.replace('screenshots-', '')}.png`;
  await page.evaluate(() => document.fonts.ready);
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(async () => {
      const image = await page.screenshot({ path, animations: 'disabled' });
      const isStable = image.equals(previousImage);
      previousImage = image;
      return isStable;
    })
    .toBe(true);
}
