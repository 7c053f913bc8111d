import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  listCardTitles,
  pressButton,
  pressControl,
  waitForTransitions,
} from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';
import { createRailTrip } from '@/tests/support/tripsWithStops';

const trip = createTestTrip({
  title: 'Sakura',
  location: 'Kyoto',
  startDate: '2027-04-02',
  endDate: '2027-04-11',
  notes: 'The ryokan takes cash only.',
  highlights: ['Day trip to Nara'],
});

function openTripLink(tripId) {
  return renderApp({ trips: [trip], initialUrl: `/trip/${tripId}` });
}

function openTrip(storedTrip, now) {
  return renderApp({ trips: [storedTrip], initialUrl: `/trip/${storedTrip.id}`, now });
}

it.each([
  'Sakura',
  '🇯🇵 Kyoto, Japan',
  '12d 04h 34m 00s',
  'Fri 2 Apr',
  'Sun 11 Apr',
  '10 days',
  'Day trip to Nara',
  'The ryokan takes cash only.',
])('shows "%s"', async (expectedText) => {
  await openTripLink(trip.id);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('goes back to Trips after a cold start from a link', async () => {
  await openTripLink(trip.id);

  await pressButton('Back');

  expect(listCardTitles()).toEqual(['Sakura']);
});

it('leads from an unknown id back to Trips', async () => {
  await openTripLink('unknown');
  expect(screen.getByText('Trip not found')).toBeOnTheScreen();

  await pressButton('Back to Trips');

  expect(listCardTitles()).toEqual(['Sakura']);
});

it('keeps the trip when the deletion is declined', async () => {
  const { stores } = await openTripLink(trip.id);

  await pressButton('Delete trip');
  await pressButton('Keep trip');

  expect(stores.tripStore.getState().trips).toEqual([trip]);
});

it('reports a failed deletion', async () => {
  const { services } = await openTripLink(trip.id);
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

  await pressButton('Delete trip');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
});

it('opens the editor on a copy of the trip', async () => {
  await openTripLink(trip.id);

  await pressButton('Duplicate trip');

  expect(screen).toHavePathnameWithParams(`/new-trip?copyOf=${trip.id}`);
});

it.each(['Edit trip', 'Delete trip', 'Add notes and highlights'])(
  'does not offer "%s" for a read-only trip',
  async (name) => {
    const readOnlyTrip = createTestTrip();
    const { stores } = await openTrip(readOnlyTrip);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();

    act(() => stores.sessionStore.setState({ skippedIds: [readOnlyTrip.id] }));

    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);

describe('stops', () => {
  it('are not listed for a trip with one destination', async () => {
    await openTrip(trip);

    expect(screen.queryByRole('heading', { name: 'Stops' })).toBeNull();
  });

  it('are listed with their dates, and the current one is marked', async () => {
    await openTrip(createRailTrip(), '2027-06-24T12:00:00Z');

    expect(screen.getAllByLabelText(/^Stop \d/).map((row) => row.props['aria-label'])).toEqual([
      'Stop 1: Amsterdam, Netherlands, 19 to 22 Jun, 4 days',
      'Stop 2: Berlin, Germany, 22 to 26 Jun, 5 days, you are here now',
      'Stop 3: Prague, Czechia, 26 to 29 Jun, 4 days',
      'Stop 4: Vienna, Austria, 29 Jun to 2 Jul, 4 days',
    ]);
  });
});

describe('a web link in the notes', () => {
  const url = 'https://example.com/booking';
  let openUrl;

  beforeEach(() => {
    openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
    return openTrip(createTestTrip({ notes: `Booked at ${url}.` }));
  });

  it('opens from its button', async () => {
    await pressControl('link', 'Open example.com/booking');

    expect(openUrl).toHaveBeenCalledWith(url);
  });

  it('opens from the text', async () => {
    fireEvent.press(screen.getByText(url));
    await waitForTransitions();

    expect(openUrl).toHaveBeenCalledWith(url);
  });

  it('shows an error when no app opens it', async () => {
    openUrl.mockRejectedValue(new Error('No activity found'));

    await pressControl('link', 'Open example.com/booking');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  });
});
