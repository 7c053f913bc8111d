import { act, screen } from '@testing-library/react-native';

import { listCardTitles, pressButton, pressControl, typeText } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createCountryTrip } from '@/tests/support/trips';
import { createTripWithStops } from '@/tests/support/tripsWithStops';

const COUNTRY_ROW_NAME = /: \d+ days?, \d+ trips?$/;

const recentFranceTrip = createCountryTrip('FR', '2026-04-01', '2026-04-03');
const trips = [
  recentFranceTrip,
  createCountryTrip('FR', '2025-04-01', '2025-04-05'),
  ...['AT', 'BE', 'CH', 'DE', 'ES'].map((code) => createCountryTrip(code, '2025-06-01')),
];

describe('CountriesScreen', () => {
  it('lists countries beyond the top five', async () => {
    await renderApp({ trips, initialUrl: '/insights' });

    await pressButton('See all countries');

    expect(screen.getAllByRole('button', { name: COUNTRY_ROW_NAME })).toHaveLength(6);
  });

  it('lists the days and trips of the year selected on Insights', async () => {
    await renderApp({ trips, initialUrl: '/insights' });
    await pressControl('radio', '2026');

    await pressButton('See all countries');

    expect(screen.getByRole('button', { name: COUNTRY_ROW_NAME })).toHaveAccessibleName(
      'France: 3 days, 1 trip',
    );
  });

  it('opens Trips filtered to the country and year, replacing an earlier search', async () => {
    const { getPathname } = await renderApp({ trips });
    await typeText('Search trips', 'Spain');
    await pressControl('tab', 'Insights');
    await pressControl('radio', '2026');
    await pressButton('See all countries');

    await pressButton(/^France:/);

    expect(getPathname()).toBe('/');
    expect(listCardTitles()).toEqual([recentFranceTrip.title]);
  });

  it('keeps the year selected on Insights after opening Trips', async () => {
    await renderApp({ trips, initialUrl: '/insights' });
    await pressControl('radio', '2026');
    await pressButton('See all countries');
    await pressButton(/^France:/);

    await pressControl('tab', 'Insights');

    expect(screen.getByRole('radio', { name: '2026' })).toBeChecked();
  });

  it('explains the total when countries share a day', async () => {
    await renderApp({ trips, initialUrl: '/countries?year=2025' });

    expect(screen.getByText(/counts for each of them/)).toBeOnTheScreen();
  });

  it('explains the total when a trip has days at sea', async () => {
    const trip = createTripWithStops(
      [
        ['ES', '2026-05-01'],
        [null, '2026-05-02'],
      ],
      '2026-05-08',
    );

    await renderApp({ trips: [trip], initialUrl: '/countries' });

    expect(screen.getByText(/^Days at sea/)).toBeOnTheScreen();
  });

  it('opens Where I’ve been for a country with no trip', async () => {
    const { stores, getPathname } = await renderApp({ initialUrl: '/countries' });
    await act(() => stores.settingsStore.updateSettings({ visitedCountries: { GR: 2009 } }));

    await pressButton('Greece: Visited in 2009');

    expect(getPathname()).toBe('/visited');
  });

  it.each(['abc', '', '99999', '2025.5'])('selects all years for year=%j', async (year) => {
    await renderApp({ trips, initialUrl: `/countries?year=${year}` });

    expect(screen.getByRole('button', { name: 'France: 8 days, 2 trips' })).toBeOnTheScreen();
  });

  it('shows the empty state for a year with no counted day', async () => {
    await renderApp({ trips, initialUrl: '/countries?year=2030' });

    expect(screen.getByText('Complete a trip to see insights')).toBeOnTheScreen();
  });
});
