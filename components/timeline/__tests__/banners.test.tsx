import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

// Its last change is old enough for the backup reminder, and its start date is an anniversary.
const trip = createTestTrip({ location: 'Kyoto', startDate: '2025-03-20' });

function getOnlyBanner() {
  return screen.getByText(/Keep a copy|On this day|couldn’t be opened/);
}

it('shows a problem with the data instead of any other banner', async () => {
  const { stores } = await renderApp({ trips: [trip] });

  act(() => stores.tripStore.setState({ unreadableRecords: new Map([['id', 'newerFormat']]) }));

  expect(getOnlyBanner()).toHaveTextContent(/couldn’t be opened/);
});

it('shows the backup reminder instead of "On this day"', async () => {
  await renderApp({ trips: [trip] });

  expect(getOnlyBanner()).toHaveTextContent('Keep a copy');
});

it('opens the trip of "On this day" once the backup reminder is dismissed', async () => {
  const { getPathname } = await renderApp({ trips: [trip] });
  await pressButton('Dismiss backup reminder');

  await pressButton('On this day: 2 years ago you were in Kyoto');

  expect(getPathname()).toBe(`/trip/${trip.id}`);
});
