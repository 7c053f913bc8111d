import { fireEvent, screen } from '@testing-library/react-native';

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

export async function chooseCountry(name) {
  await pressButton(/^Country:/);
  await typeText('Search countries', name);
  await pressControl('radio', name);
}

/** Picks `date` by year, month and day in the calendar of the field `label`. */
export async function chooseDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(/^Year:/);
  await pressControl('radio', formatDate(date, 'YYYY'));
  await pressControl('radio', formatDate(date, 'MMMM'));
  await pressControl('radio', formatDate(date, 'dddd D MMMM YYYY'));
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
