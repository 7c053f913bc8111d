import { screen } from '@testing-library/react-native';

import { generateTrips } from '@/dev/generateTrips';
import { listCardTitles, pressButton, pressControl, typeText } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';
import { createRailTrip } from '@/tests/support/tripsWithStops';

const newYearDates = { startDate: '2025-12-28', endDate: '2026-01-03' };
const completedTrip = createTestTrip({ title: 'Andes', countryCode: 'PE', ...newYearDates });
const trips = [
  completedTrip,
  createTestTrip({ title: 'Sakura', countryCode: 'JP', ...createRelativeDates(13) }),
  createTestTrip({ title: 'Amalfi', countryCode: 'IT', ...createRelativeDates(-2, 4) }),
];

async function applyFilter(name) {
  await pressButton('Filters');
  await pressControl('radio', name);
  await pressButton('Show 1 trip');
}

it('lists ongoing, upcoming and completed trips in that order', async () => {
  await renderApp({ trips });

  expect(listCardTitles()).toEqual(['Amalfi', 'Sakura', 'Andes']);
});

it('mounts at most 40 rows of 10,000 trips', async () => {
  await renderApp({ trips: generateTrips(10_000, { today: TODAY }) });

  expect(listCardTitles().length).toBeGreaterThan(0);
  expect(listCardTitles().length).toBeLessThanOrEqual(40);
});

it.each([
  ['Upcoming', 'Sakura'],
  ['Italy', 'Amalfi'],
  ['2025', 'Andes'],
  ['2026', 'Andes'],
])('the filter %s leaves %s', async (filterName, expectedTitle) => {
  await renderApp({ trips });

  await applyFilter(filterName);

  expect(listCardTitles()).toEqual([expectedTitle]);
});

it('removes a filter through its chip', async () => {
  await renderApp({ trips });
  await applyFilter('Italy');

  await pressButton('Remove Italy');

  expect(listCardTitles()).toHaveLength(3);
});

it('offers "Clear filters" when nothing matches', async () => {
  await renderApp({ trips });
  await applyFilter('Italy');
  await typeText('Search trips', 'sakura');

  await pressButton('Clear filters');

  expect(listCardTitles()).toHaveLength(3);
});

it('keeps the default sort order when the toggle is used', async () => {
  const { stores } = await renderApp({ trips });

  await pressButton('Sort: Nearest first');

  expect(stores.settingsStore.getState().value.sort).toBe('nearest');
});

it('features the last trip and offers the next when all are completed', async () => {
  await renderApp({ trips: [completedTrip] });

  expect(screen.getByRole('button', { name: /^Last trip: .*441 days ago$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your next trip' })).toBeOnTheScreen();
});

it('filters by the country of a later stop', async () => {
  await renderApp({ trips: [...trips, createRailTrip()] });

  await applyFilter('Austria');

  expect(listCardTitles()).toEqual(['Interrail']);
});

it('shows a year heading above the completed trips', async () => {
  await renderApp({ trips });

  expect(screen.getByRole('heading', { name: '2025 · 1 trip' })).toBeOnTheScreen();
});

it('opens the next trip from the hero of an ongoing trip', async () => {
  const { getPathname } = await renderApp({ trips });

  await pressButton('Next: Sakura in 13 days');

  expect(getPathname()).toBe(`/trip/${trips[1].id}`);
});
