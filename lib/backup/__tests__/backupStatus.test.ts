import { addDays } from '@/lib/dates/calendarDate';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { setTimeZone } from '@/tests/support/timeZone';
import { createTestTrip, NOW, TODAY } from '@/tests/support/trips';

import { formatLastBackup, isReminderDue, listBackupItems } from '../backupStatus';

it.each([
  ['2027-03-20T02:00Z', 'UTC', 'Last backup today'],
  ['2027-03-20T02:00Z', 'America/New_York', 'Last backup yesterday'],
  ['2026-12-31T12:00Z', 'UTC', 'Last backup on 31 Dec 2026'],
])('formats a backup at %s in %s as "%s"', (instant, timeZone, expectedText) => {
  setTimeZone(timeZone);

  expect(formatLastBackup({ lastBackupAt: Date.parse(instant) }, TODAY)).toBe(expectedText);
});

describe('isReminderDue', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

  function getTimestamp(ageDays) {
    return Date.parse(addDays(TODAY, -ageDays));
  }

  function checkIsDue({ trips = [], settings, status }) {
    const items = listBackupItems(trips, { ...DEFAULT_SETTINGS, ...settings });
    return isReminderDue(items, { lastBackupAt: null, reminderCursor: 0, ...status }, TODAY);
  }

  it.each([
    [4, 29, false],
    [1, 30, true],
    [5, 0, true],
  ])('for %i trips changed %i days ago is %s', (tripCount, ageDays, expected) => {
    const trips = Array(tripCount).fill(createTestTrip({ updatedAt: getTimestamp(ageDays) }));

    expect(checkIsDue({ trips })).toBe(expected);
  });

  it.each([
    ['a visited country', true, { visitedCountries: { PT: null } }, 'visitedCountries:PT'],
    ['a stay limit', true, { stayLimits: { schengen: {} } }, 'stayLimits:schengen'],
    ['a removed country', false, {}, 'visitedCountries:PT'],
    ['the theme', false, { theme: 'dark' }, 'theme'],
  ])('30 days after a change to %s is %s', (_, expected, fields, group) => {
    const settings = { ...fields, fieldUpdatedAt: { [group]: getTimestamp(30) } };

    expect(checkIsDue({ settings })).toBe(expected);
  });

  it.each([
    [41, true],
    [40, false],
  ])('for fields edited 40 and 1 days ago and a %i-day-old cursor is %s', (ageDays, expected) => {
    const fieldUpdatedAt = { title: getTimestamp(40), notes: getTimestamp(1) };
    const trips = [createTestTrip({ updatedAt: getTimestamp(1), fieldUpdatedAt })];

    expect(checkIsDue({ trips, status: { reminderCursor: getTimestamp(ageDays) } })).toBe(expected);
  });

  it('is false once the only changed trip is deleted', () => {
    expect(checkIsDue({ status: { firstChangeAt: getTimestamp(30) } })).toBe(false);
  });

  it('is false for a timestamp outside the range of Date', () => {
    const trips = [createTestTrip({ updatedAt: Number.MAX_SAFE_INTEGER })];

    expect(checkIsDue({ trips })).toBe(false);
  });
});
