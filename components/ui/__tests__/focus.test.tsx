import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, waitForTransitions } from '@/tests/support/actions';
import {
  focusButton,
  getFocusRingLabel,
  pressKey,
  recordInputFocus,
  sendKey,
} from '@/tests/support/keyboard';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const trips = [createTestTrip()];

function activateButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'activate');
  return waitForTransitions();
}

it('shows the ring on the focused control only', async () => {
  await renderApp({ trips });
  focusButton('Add trip');

  focusButton('Filters');

  expect(getFocusRingLabel()).toBe('Filters');
});

it('hides the ring on a touch', async () => {
  await renderApp({ trips });
  focusButton('Filters');

  fireEvent(screen.getByRole('heading', { name: 'Trips' }), 'touchStart');

  expect(getFocusRingLabel()).toBeUndefined();
});

it('presses a control that the keyboard activates', async () => {
  const { getPathname } = await renderApp({ trips });
  focusButton('Add trip');

  await activateButton('Add trip');

  expect(getPathname()).toBe('/new-trip');
});

it.each([
  ['sheet', 'Filters', 'Close'],
  ['screen', 'Add trip', 'Cancel'],
])('returns focus to the opener of a %s', async (_, openerName, innerName) => {
  await renderApp({ trips });
  focusButton(openerName);
  await activateButton(openerName);
  focusButton(innerName);

  await pressKey('Escape');

  expect(getFocusRingLabel()).toBe(openerName);
});

it('does not refocus an input after a sheet that was opened without the keyboard', async () => {
  await renderApp({ trips });
  fireEvent(screen.getByLabelText('Search trips'), 'focus');
  await pressButton('Filters');
  const focusedInputs = recordInputFocus();

  await pressButton('Close');

  expect(focusedInputs).toEqual([]);
});

it('ignores Enter in a closing sheet', async () => {
  const { stores } = await renderApp({ trips, initialUrl: `/trip/${trips[0].id}` });
  await pressButton('Delete trip');
  focusButton('Delete');
  sendKey('Escape');

  await activateButton('Delete');

  expect(stores.tripStore.getState().trips).toEqual(trips);
});
