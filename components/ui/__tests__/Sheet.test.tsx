import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

it('ignores a press during the closing animation', async () => {
  const trip = createTestTrip();
  const { stores } = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Delete trip');
  fireEvent.press(screen.getByRole('button', { name: 'Keep trip' }));

  await pressButton('Delete');

  expect(stores.tripStore.getState().trips).toEqual([trip]);
});
