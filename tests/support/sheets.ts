import { globSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { waitForTransitions } from './actions';

const NAVIGATION_METHODS = ['push', 'navigate', 'replace', 'back', 'dismissTo', 'dismissAll'];

/** By name, the file path of each component that renders a sheet. */
const SHEET_OWNERS = new Map(
  globSync('components/*/*.tsx', { exclude: ['**/ConfirmSheet.tsx', '**/DraftSheet.tsx'] })
    .filter((filePath) => /<(Confirm|Draft)?Sheet\s/.test(readFileSync(filePath, 'utf8')))
    .map((filePath) => [basename(filePath, '.tsx'), resolve(filePath)]),
);

const openedSheetOwners = new Set();

function queryOpenSheet() {
  return screen.UNSAFE_queryAllByType('Modal').at(-1);
}

function getSheetOwner(element) {
  if (!element) return undefined;
  const { name } = element.type;
  return SHEET_OWNERS.has(name) ? name : getSheetOwner(element.parent);
}

async function inspectOpenSheet(listViolations) {
  const sheet = queryOpenSheet();
  const owner = getSheetOwner(sheet);
  openedSheetOwners.add(owner);
  const violations = await listViolations();
  fireEvent(sheet, 'requestClose');
  await waitForTransitions();
  return violations.map((violation) => `sheet of ${owner}: ${violation}`);
}

/**
 * Returns the results of `listViolations` for the sheet that is open, or else for each sheet that a
 * button on the screen opens. It presses every button, with navigation disabled.
 */
export async function inspectSheets(listViolations) {
  if (queryOpenSheet()) return inspectOpenSheet(listViolations);
  const spies = NAVIGATION_METHODS.map((name) => jest.spyOn(router, name).mockImplementation(noop));
  const violations = [];
  try {
    for (const button of screen.queryAllByRole('button')) {
      fireEvent.press(button);
      await waitForTransitions();
      if (queryOpenSheet()) violations.push(...(await inspectOpenSheet(listViolations)));
    }
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return violations;
}

/** Returns the results of `listViolations` for the screen, then those of `inspectSheets`. */
export async function inspectScreenAndSheets(listViolations) {
  const screenViolations = queryOpenSheet() ? [] : await listViolations();
  return [...screenViolations, ...(await inspectSheets(listViolations))];
}

/** Returns the loaded components whose sheet no earlier test in this test file has inspected. */
export function listUnopenedSheets() {
  return [...SHEET_OWNERS]
    .filter(([name, filePath]) => filePath in require.cache && !openedSheetOwners.has(name))
    .map(([name]) => name);
}
