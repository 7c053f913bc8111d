import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';

import { StoreProvider } from '@/store/StoreProvider';
import { pressButton, waitForTransitions } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { createTestTrip } from '@/tests/support/trips';

import { Sheet } from '../Sheet';

function renderOpenSheet(onClosed) {
  function SheetScreen() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet
        title="Options"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onClosed={onClosed}
      />
    );
  }
  renderRouter(
    { _layout: () => <Stack />, index: SheetScreen, other: () => null },
    {
      wrapper: ({ children }) => (
        <StoreProvider services={createTestServices()}>{children}</StoreProvider>
      ),
    },
  );
}

it('calls onClosed once after Close', async () => {
  const onClosed = jest.fn();
  renderOpenSheet(onClosed);

  await pressButton('Close');

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('calls onClosed once when another screen covers its screen', async () => {
  const onClosed = jest.fn();
  renderOpenSheet(onClosed);

  act(() => router.push('/other'));
  await waitForTransitions();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('ignores a press during the closing animation', async () => {
  const trip = createTestTrip();
  const { stores } = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Delete trip');
  fireEvent.press(screen.getByRole('button', { name: 'Keep trip' }));

  await pressButton('Delete');

  expect(stores.tripStore.getState().trips).toEqual([trip]);
});
