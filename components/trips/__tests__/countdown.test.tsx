import { act, screen } from '@testing-library/react-native';

import { getTripCard, pressButton } from '@/tests/support/actions';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { setTimeZone } from '@/tests/support/timeZone';
import { createTestTrip } from '@/tests/support/trips';

import * as displayValue from '../DisplayValue';
import * as tripCard from '../TripCard';

const trips = [createTestTrip({ title: 'Sakura', startDate: '2027-04-02', endDate: '2027-04-08' })];
const timedTrips = [{ ...trips[0], departureTime: '06:40', endDate: '2027-04-11' }];

it('ticks on the second', async () => {
  await renderApp({ trips, now: '2027-03-20T19:26:00.400Z' });

  await advanceTime(1600);

  expect(screen.getByText('12d 04h 33m 58s')).toBeOnTheScreen();
});

it('shows the rounded-down time between two ticks', async () => {
  await renderApp({ trips, now: '2027-03-20T19:26:00.400Z' });

  await advanceTime(1000);

  expect(screen.getByText('12d 04h 33m 58s')).toBeOnTheScreen();
});

it('shows the day count on the card of the hero trip', async () => {
  await renderApp({ trips });

  expect(getTripCard('Sakura')).toHaveTextContent(/13days to go$/);
});

it('renders no list row on a tick', async () => {
  const renderCard = jest.spyOn(tripCard, 'TripCard');
  await renderApp({ trips });
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  await advanceTime(61_000);

  expect(renderCard).not.toHaveBeenCalled();
});

it('stops ticking while its screen is hidden', async () => {
  await renderApp({ trips });
  await pressButton('Add trip');
  const renderValue = jest.spyOn(displayValue, 'DisplayValue');

  await advanceTime(5000);

  expect(renderValue).not.toHaveBeenCalled();
});

it('becomes "Day 1 of 7" at midnight with no interaction', async () => {
  await renderApp({ trips, now: '2027-04-01T23:59:58Z' });

  await advanceTime(2000);

  expect(screen.getByText('Day 1 of 7')).toBeOnTheScreen();
});

it('re-evaluates the status on foreground after days in the background', async () => {
  const { services } = await renderApp({ trips });

  jest.setSystemTime(new Date('2027-04-04T08:00:00Z'));
  act(() => services.lifecycle.enterForeground());

  expect(screen.getByText('Day 3 of 7')).toBeOnTheScreen();
});

it('re-evaluates the status on foreground after a time zone change', async () => {
  const { services } = await renderApp({ trips, now: '2027-04-01T20:00:00Z' });

  setTimeZone('Asia/Tokyo');
  act(() => services.lifecycle.enterForeground());

  expect(screen.getByText('Day 1 of 7')).toBeOnTheScreen();
});

it('builds no date formatter on a tick', async () => {
  await renderApp({ trips });
  const createFormatter = jest.spyOn(Intl, 'DateTimeFormat');

  await advanceTime(5000);

  expect(createFormatter).not.toHaveBeenCalled();
});

it('counts to the new local midnight after a time zone change within one date', async () => {
  const { services } = await renderApp({ trips, now: '2027-04-01T12:00:00Z' });

  setTimeZone('Asia/Tokyo');
  act(() => services.lifecycle.enterForeground());

  expect(screen.getByText('0d 03h 00m 00s')).toBeOnTheScreen();
});

describe.each([
  ['the hero', '/'],
  ['Trip detail', `/trip/${trips[0].id}`],
])('on the start date of a trip that leaves at 06:40, %s', (_, initialUrl) => {
  it('reads "Leaving today" above the countdown', async () => {
    await renderApp({ trips: timedTrips, initialUrl, now: '2027-04-02T00:30:00Z' });

    expect(screen.getByText('Leaving today')).toBeOnTheScreen();
    expect(screen.getByText('0d 06h 10m 00s')).toBeOnTheScreen();
  });

  it('becomes "Day 1 of 10" at that time with no interaction', async () => {
    await renderApp({ trips: timedTrips, initialUrl, now: '2027-04-02T06:39:58Z' });

    await advanceTime(2000);

    expect(screen.getByText('Day 1 of 10')).toBeOnTheScreen();
  });
});

describe('before the departure time on the start date', () => {
  beforeEach(() => renderApp({ trips: timedTrips, now: '2027-04-02T00:30:00Z' }));

  it('the trip is listed as ongoing', () => {
    expect(screen.getByRole('heading', { name: 'Ongoing' })).toBeOnTheScreen();
  });

  it('its card shows that time', () => {
    expect(getTripCard('Sakura')).toHaveTextContent(/06:40today$/);
  });
});
