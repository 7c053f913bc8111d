import { createTestTrip } from '@/tests/support/trips';

import { createSettingsItem, createTripItem } from '../restoreItems';
import { SETTINGS_CHOICE_ID } from '../restorePlan';
import { describeRestoreResult, formatRestoreButton, summarizeRestore } from '../restoreSummary';

const DIFFERENT_GROUPS = ['theme', 'visitedCountries:GR', 'stayLimits:schengen'];

function createSummary(newerGroups, settingsChoice = 'merge') {
  const items = [
    createSettingsItem({ differentGroups: DIFFERENT_GROUPS, newerGroups }),
    createTripItem(createTestTrip()),
  ];
  return summarizeRestore(items, new Map([[SETTINGS_CHOICE_ID, settingsChoice]]));
}

it.each([
  [['theme'], 'Restore 1 trip and your settings'],
  [['visitedCountries:GR'], 'Restore 1 trip and your visited countries'],
  [['stayLimits:schengen'], 'Restore 1 trip and your stay limits'],
  [DIFFERENT_GROUPS, 'Restore 1 trip and more'],
])('labels the button for the newer groups %j', (newerGroups, expectedLabel) => {
  expect(formatRestoreButton(createSummary(newerGroups))).toBe(expectedLabel);
});

it('names the older groups too when the settings are replaced', () => {
  expect(describeRestoreResult(createSummary([], 'replace'))).toBe(
    'Daybound restored 1 trip, your visited countries, your stay limits and your settings from your backup.',
  );
});
