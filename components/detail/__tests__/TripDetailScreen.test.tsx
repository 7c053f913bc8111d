import { screen } from '@testing-library/react-native';

import { listCardTitles, pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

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
