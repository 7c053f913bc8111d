import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton, waitForTransitions } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

import { ConfirmSheet } from '../ConfirmSheet';

// The preset's modal never calls `onDismiss`, so each test decides when the dismissal ends.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

const trip = createTestTrip();

async function openDeleteSheet() {
  const app = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Delete trip');
  return app;
}

function getModalProps() {
  return screen.UNSAFE_getByType(ConfirmSheet).findByType(Modal).props;
}

it('navigates only after the native modal is dismissed', async () => {
  const { getPathname } = await openDeleteSheet();
  await pressButton('Delete');
  expect(getPathname()).toBe(`/trip/${trip.id}`);

  act(() => getModalProps().onDismiss());
  await waitForTransitions();

  expect(getPathname()).toBe('/');
});

it('supports the landscape orientation of an iPad', async () => {
  await openDeleteSheet();

  expect(getModalProps().supportedOrientations).toContain('landscape');
});
