import { fireEvent, screen } from '@testing-library/react-native';
import { minBy } from 'es-toolkit';

import { formatDate } from '@/lib/dates/formatDate';
import { DURATION_MS } from '@/lib/theme/metrics';

import { advanceTime } from './renderApp';

/** Waits for storage writes, navigation and sheet animations that an interaction started. */
export async function waitForTransitions() {
  await advanceTime();
  await advanceTime(DURATION_MS.long);
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForTransitions();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Searches the open "Where to?" sheet for `query` and chooses the first result of that name. */
export async function pickDestination(query) {
  await typeText(/^Search countries/, query);
  const options = screen
    .getAllByLabelText(new RegExp(`^${query}(,|$)`))
    .filter(({ props }) => props.role === 'radio');
  fireEvent.press(minBy(options, getRowIndex));
  await waitForTransitions();
}

/** Chooses a country, city, island or region in the editor. */
export async function chooseCountry(name) {
  await pressButton(/^Country:/);
  await pickDestination(name);
}

/** Taps `date` in the month that the open calendar shows. */
export function pressDay(date) {
  return pressControl('radio', formatDate(date, 'dddd D MMMM YYYY'));
}

/** Picks `date` by year, month and day in the open calendar. */
export async function pickDate(date) {
  await pressButton(/^Year:/);
  await pressControl('radio', formatDate(date, 'YYYY'));
  await pressControl('radio', formatDate(date, 'MMMM'));
  await pressDay(date);
}

/** Sets the editor's date field `label`. */
export async function chooseDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await pickDate(date);
  await pressButton(/^Done/);
}

export function getTripCard(title) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** Returns the titles of the trip cards on screen, from top to bottom. */
export function listCardTitles() {
  return screen
    .queryAllByLabelText(/^[^:]+, \d+ days?, /)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

/** FlashList recycles cells, so their order in the tree differs from their order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Answers the prompt of a `DraftSheet`, and waits until both sheets have closed. */
export async function discardDraft() {
  await pressButton('Discard');
  await waitForTransitions();
}
