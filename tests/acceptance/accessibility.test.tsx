import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getTripCard, pressButton } from '@/tests/support/actions';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { renderRoute } from '@/tests/support/routes';
import { SCREEN_STATES } from '@/tests/support/screenStates';
import { inspectScreenAndSheets } from '@/tests/support/sheets';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

/** The control roles that reach both screen readers, each with the state that it must report. */
const REQUIRED_STATES = {
  button: null,
  checkbox: 'checked',
  link: null,
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function findHostElements(predicate, root = screen.UNSAFE_root) {
  return root.findAll((element) => typeof element.type === 'string' && predicate(element));
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function hasFocusTarget({ type, parent }) {
  return type === 'FocusTarget' || (parent !== null && hasFocusTarget(parent));
}

function listControlViolations(control) {
  const { role, accessibilityState } = control.props;
  const state = REQUIRED_STATES[role];
  const focusableViews = findHostElements(
    ({ type, props }) => type === 'View' && props.accessible,
    control,
  );
  return [
    !getLabel(control) && 'has no label',
    state === undefined && 'has no supported role',
    state && accessibilityState[state] === undefined && `has no ${state} state`,
    !hasFocusTarget(control) && 'cannot take keyboard focus',
    // Android makes every accessible view a separate stop for TalkBack and for Tab.
    focusableViews.length > 1 && 'contains an accessible view',
  ]
    .filter(Boolean)
    .map((violation) => `${role} "${getLabel(control)}" ${violation}`);
}

function listViolations() {
  const controls = findHostElements(
    (element) => element.props.onClick && !isHiddenFromAccessibility(element),
  );
  expect(controls).not.toHaveLength(0);
  const unlabelledInputs = findHostElements(
    (element) => element.type === 'TextInput' && !getLabel(element),
  );
  const rawTexts = findHostElements(({ type }) => type !== 'Text').flatMap(listRawTexts);
  return [
    ...controls.flatMap(listControlViolations),
    ...unlabelledInputs.map(({ props }) => `input "${props.placeholder}" has no label`),
    ...rawTexts.map((text) => `"${text}" is outside Text`),
  ];
}

/** Returns the strings whose nearest host ancestor is `element`. */
function listRawTexts(element) {
  return element.children.flatMap((child) => {
    if (typeof child === 'string') return [child];
    return typeof child.type === 'string' ? [] : listRawTexts(child);
  });
}

describe('roles, labels, states, keyboard focus and raw text', () => {
  it.each(Object.entries(SCREEN_STATES))('%s has no violation', async (_, renderState) => {
    await renderState();

    expect(await inspectScreenAndSheets(listViolations)).toEqual([]);
  });
});

describe('a trip card', () => {
  it('reads as one sentence', async () => {
    const trip = createTestTrip({
      title: 'Sakura',
      countryCode: 'JP',
      location: 'Kyoto',
      startDate: '2027-04-02',
      endDate: '2027-04-08',
    });

    await renderApp({ trips: [trip] });

    expect(getTripCard('Sakura')).toHaveAccessibleName(
      'Sakura, Kyoto, Japan, 2 to 8 Apr, 7 days, 13 days to go',
    );
  });

  it.each([
    [30, /days to go/],
    [0, /Day 1/],
    [-30, /days ago/],
  ])('states the status of a trip at day offset %d in words', async (dayOffset, expectedText) => {
    const heroTrip = createTestTrip({ title: 'Hero', ...createRelativeDates(2) });
    const trip = createTestTrip({ title: 'Sakura', ...createRelativeDates(dayOffset) });

    await renderApp({ trips: [heroTrip, trip] });

    expect(getTripCard('Sakura')).toHaveTextContent(expectedText);
  });
});

describe('the countdown', () => {
  const trip = createTestTrip(createRelativeDates(13));
  const screens = [
    ['Trips', '/'],
    ['Trip detail', `/trip/${trip.id}`],
  ];

  it.each(screens)('changes no label on %s as it ticks', async (_, initialUrl) => {
    await renderApp({ trips: [trip], initialUrl });
    const labels = findHostElements(getLabel).map(getLabel);

    await advanceTime(61_000);

    expect(findHostElements(getLabel).map(getLabel)).toEqual(labels);
  });

  it('excludes its ticking text from the accessibility tree', async () => {
    await renderApp({ trips: [trip] });

    expect(screen.getByText(/^12d 04h/).props).toMatchObject({
      accessible: false,
      importantForAccessibility: 'no',
    });
  });
});

it('announces a validation error', async () => {
  await renderRoute('/new-trip');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not saved yet. Check the marked fields.',
  );
});

it.each([
  [true, 'none'],
  [false, 'default'],
])('with reduced motion %s, sets the screen transition to %s', async (isReduced, expected) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);

  await renderRoute('/privacy');

  expect(findHostElements(({ props }) => props.stackAnimation).at(-1)).toHaveProp(
    'stackAnimation',
    expected,
  );
});
