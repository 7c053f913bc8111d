import { act, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { chooseCountry, listCardTitles, pressButton, typeText } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

const trips = [createTestTrip({ title: 'Sakura', ...createRelativeDates(13) })];

function emitKeyboardEvent(eventName) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  act(() => listener());
}

function queryHero() {
  return screen.queryByRole('button', { name: /^Next trip:/ });
}

beforeEach(() => renderApp({ trips }));

it('hides the hero above the search field when the keyboard opens', () => {
  emitKeyboardEvent('keyboardWillShow');

  expect(queryHero()).toBeNull();
});

it('restores the hero when the keyboard closes with an empty query', () => {
  emitKeyboardEvent('keyboardWillShow');

  emitKeyboardEvent('keyboardWillHide');

  expect(queryHero()).toBeOnTheScreen();
});

it('scrolls to the search field when a query removes the hero', async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await typeText('Search trips', 's');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

it('dismisses the keyboard when the filter sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Filters');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('lists a new trip that the earlier query does not match', async () => {
  await typeText('Search trips', 'sakura');
  await pressButton('Add trip');
  await typeText('Title', 'Andes');
  await chooseCountry('Peru');

  await pressButton('Save');

  expect(listCardTitles()).toContain('Andes');
});
