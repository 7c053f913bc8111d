import { screen, within } from '@testing-library/react-native';

import {
  chooseCountry,
  chooseDate,
  getTripCard,
  listCardTitles,
  pressButton,
  typeText,
} from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

async function enterJapanTrip(startDate, endDate) {
  await pressButton('Add your first trip');
  await typeText('Title', 'Sakura');
  await chooseCountry('Japan');
  await chooseDate('Start date', startDate);
  await chooseDate('End date', endDate);
  await pressButton('Save');
}

describe('acceptance check 1: empty state', () => {
  it('shows the empty state on a fresh install', async () => {
    await launchApp(createTestServices());

    await pressButton('Continue without an account');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: add a trip', () => {
  it('counts down to a five-day trip and lists it under Upcoming', async () => {
    await renderApp({ now: '2027-03-20T00:00:00Z' });

    await enterJapanTrip('2027-03-30', '2027-04-03');

    expect(screen.getByText(/^9d 23h 59m \d\ds$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
    expect(within(getTripCard('Sakura')).getByText('30 Mar – 3 Apr · 5 days')).toBeOnTheScreen();
  });

  it('keeps the trip after a restart', async () => {
    const { services } = await renderApp();
    await enterJapanTrip('2027-03-30', '2027-04-03');

    await launchApp(services);

    expect(listCardTitles()).toEqual(['Sakura']);
  });
});

describe('acceptance check 3: reject bad dates', () => {
  it('shows the error and saves nothing when the end precedes the start', async () => {
    const { stores } = await renderApp();

    await enterJapanTrip('2027-03-30', '2027-03-29');

    expect(screen.getByText('End date must be on or after start date')).toBeOnTheScreen();
    expect(stores.tripStore.getState().trips).toEqual([]);
  });
});

describe('acceptance check 4: ongoing trip', () => {
  it('shows the current day on the card', async () => {
    await renderApp({
      trips: [createTestTrip({ title: 'Amalfi', ...createRelativeDates(-2, 4) })],
    });

    expect(getTripCard('Amalfi')).toHaveTextContent(/Day 3\s*of 7/);
  });
});

describe('acceptance check 5: completed trip', () => {
  it('shows the days since on the card', async () => {
    await renderApp({
      trips: [createTestTrip({ title: 'Inca', ...createRelativeDates(-35, -30) })],
    });

    expect(getTripCard('Inca')).toHaveTextContent(/30\s*days ago/);
  });
});

describe('acceptance check 6: search and sort', () => {
  const trips = [
    createTestTrip({ title: 'Louvre', countryCode: 'FR', ...createRelativeDates(20) }),
    createTestTrip({ title: 'Andes', countryCode: 'PE', ...createRelativeDates(30) }),
    createTestTrip({ title: 'Safari', countryCode: 'KE', ...createRelativeDates(40) }),
  ];

  it('shows Peru alone for "per"', async () => {
    await renderApp({ trips });

    await typeText('Search trips', 'per');

    expect(listCardTitles()).toEqual(['Andes']);
  });

  it('orders France, Kenya, Peru when sorted by country', async () => {
    await renderApp({ trips });
    await typeText('Search trips', 'per');
    await pressButton('Clear search');

    await pressButton('Sort: Nearest first');
    await pressButton('Sort: Latest first');
    await pressButton('Sort: Earliest first');

    expect(listCardTitles()).toEqual(['Louvre', 'Safari', 'Andes']);
  });
});

describe('acceptance check 10: delete a trip', () => {
  it('empties the list after confirmation', async () => {
    await renderApp({ trips: [createTestTrip({ title: 'Sakura' })] });

    await pressButton(/^Sakura, /);
    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});
