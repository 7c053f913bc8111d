import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

import { getButton, openApp } from '../app';

const trip = createTestTrip({
  title: 'Sakura',
  countryCode: 'JP',
  notes: 'Pack light.\n'.repeat(40),
});

async function dragElement(page, element, distanceX) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('fits the trips again after a pan', async ({ page }) => {
  await openApp(page, { trips: [trip], path: '/map' });
  const marker = page.getByRole('img', { name: /Sakura/ });
  const getMarkerX = async () => Math.round((await marker.boundingBox())?.x ?? Infinity);
  const initialX = await getMarkerX();

  await dragElement(page, marker, 40);
  await expect.poll(getMarkerX).toBeGreaterThan(initialX + 20);
  await getButton(page, 'Fit all trips').click();
  await expect.poll(getMarkerX).toBe(initialX);
});

test('opens a trip from its marker', async ({ page }) => {
  await openApp(page, { trips: [trip], path: '/map' });

  await page.getByRole('img', { name: /Sakura/ }).click();
  await getButton(page, /^Sakura, /).click();

  await expect(page).toHaveURL(`/trip/${trip.id}`);
});

test('zooms out with the mouse wheel until two trips form a cluster', async ({ page }) => {
  await openApp(page, { trips: [trip, createTestTrip({ countryCode: 'KR' })], path: '/map' });

  await page.getByRole('img', { name: /Sakura/ }).hover();
  await page.mouse.wheel(0, 1000);

  await expect(page.getByLabel('Group of 2 trips')).toBeVisible();
});

test('drops a pin and drags it east', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/edit-trip/${trip.id}` });
  const getLongitude = async () =>
    Number((await page.getByLabel('Coordinates').inputValue()).split(',')[1]);
  await getButton(page, /^Drop a pin/).click();

  await page.getByTestId('map-frame').click();
  await expect.poll(getLongitude).toBeGreaterThan(125);
  const droppedLongitude = await getLongitude();
  await dragElement(page, page.getByRole('img', { name: 'Pin' }), 80);

  await expect.poll(getLongitude).toBeGreaterThan(droppedLongitude + 1);
});

test('scrolls Trip detail with the pointer over its map', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });

  await getButton(page, 'Expand map').hover();
  await page.mouse.wheel(0, 1000);

  await expect(getButton(page, 'Expand map')).not.toBeInViewport();
});

test('keeps the scroll offset of the offline list through a reconnect', async ({
  page,
  context,
}) => {
  const trips = range(30).map((index) =>
    createTestTrip({ title: `Trip ${index}`, ...createRelativeDates(index + 1) }),
  );
  const lastCard = getButton(page, /^Trip 29, /);
  await openApp(page, { trips, path: '/map' });
  await expect(getButton(page, 'Fit all trips')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, /^Trip 0, /).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(lastCard).toBeInViewport();
  // react-native-web reports the final offset 100 ms after the last scroll event.
  await page.clock.runFor(200);

  await context.setOffline(false);
  await expect(lastCard).toBeHidden();
  await context.setOffline(true);

  await expect(lastCard).toBeInViewport();
});
