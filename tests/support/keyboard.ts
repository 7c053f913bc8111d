import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { waitForTransitions } from './actions';

/** Sends `key` to every listener, as iOS does along its responder chain in the worst case. */
export function sendKey(key, { isControlPressed = false } = {}) {
  const listeners = screen.getAllByTestId('key-listener', { includeHiddenElements: true });
  const handlers = listeners.reverse().map((listener) => listener.props.onKeyStroke);
  act(() => handlers.forEach((onKeyStroke) => onKeyStroke({ key, isControlPressed })));
}

export async function pressKey(key, modifiers) {
  sendKey(key, modifiers);
  await waitForTransitions();
}

export function pressShortcut(key) {
  return pressKey(key, { isControlPressed: true });
}

export function focusButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'keyboardFocus');
}

/** Returns the label of the button that shows the focus ring, or undefined. */
export function getFocusRingLabel() {
  let element = screen.queryByTestId('focus-ring');
  if (!element) return undefined;
  while (element.type !== 'FocusTarget') element = element.parent;
  return within(element).getByRole('button').props.accessibilityLabel;
}

/** Returns an array that receives the label of each text input whose `focus` is called. */
export function recordInputFocus() {
  const labels = [];
  jest.mocked(TextInput.prototype.focus).mockImplementation(function () {
    labels.push(this.props['aria-label']);
  });
  return labels;
}
