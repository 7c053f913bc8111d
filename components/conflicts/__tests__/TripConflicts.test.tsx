import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ notes: 'Booking 4711' });
let stores;

beforeEach(async () => {
  const app = await renderApp({ trips: [trip] });
  await act(() =>
    app.stores.tripStore.updateTrip(
      trip.id,
      { ...trip, notes: '' },
      { ...trip, notes: 'Pack boots' },
    ),
  );
  ({ stores } = await launchApp(app.services));
  await pressButton(/^Changed on two devices/);
});

it('shows the replaced notes on Trip detail after a restart', () => {
  expect(screen.getByText('Booking 4711')).toBeVisible();
});

it.each([
  ['Keep current', 'Pack boots'],
  ['Use other', 'Booking 4711'],
  ['Keep both', 'Pack boots\n\nBooking 4711'],
])('resolves the conflict with "%s"', async (buttonName, notes) => {
  await pressButton(buttonName);

  expect(stores.tripStore.getRecords().get(trip.id)).toMatchObject({
    value: { notes },
    conflicts: [],
  });
});
