import { expect, test } from '@playwright/test';

import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { TYPOGRAPHY } from '@/lib/theme/typography';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';

async function expectNoTruncation(locator) {
  await expect
    .poll(() => locator.evaluate((element) => element.scrollWidth - element.clientWidth))
    .toBe(0);
}

for (const startOffsetDays of [1, 1234]) {
  test(`the countdown to day offset ${startOffsetDays} fits a width of 320`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await openApp(page, { trips: [createTestTrip(createRelativeDates(startOffsetDays))] });

    await expectNoTruncation(page.getByText(/^\d+d 04h 34m 00s$/));
  });
}

test('a long country name fits its editor field', async ({ page }) => {
  const trip = createTestTrip({ countryCode: 'AE' });

  await openApp(page, { trips: [trip], path: `/edit-trip/${trip.id}` });

  await expectNoTruncation(getButton(page, /^Country:/).getByText('United Arab Emirates'));
});

test('the name of a stay limit fits its header at a width of 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { trips: [], settings: SAMPLE_SETTINGS, path: '/stay-limit/schengen' });

  await expectNoTruncation(page.getByRole('heading', { name: 'Schengen Area' }));
});

test('the dates of a past trip fit one line of its card at a width of 320', async ({ page }) => {
  const trip = createTestTrip({ startDate: '2026-08-06', endDate: '2026-08-12' });
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { trips: [trip] });

  await expect(page.getByText(/^6\s–\s12\sAug 2026/)).toHaveCSS(
    'height',
    `${TYPOGRAPHY.caption.lineHeight}px`,
  );
});

test('an unbroken 120-character highlight wraps on Trip detail', async ({ page }) => {
  const highlight = 'W'.repeat(120);
  const trip = createTestTrip({ highlights: [highlight] });

  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });

  const { x, width } = await page.getByText(highlight).boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
  await expectNoTruncation(page.getByText(highlight));
});
