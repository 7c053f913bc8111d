import { setTimeZone } from '@/tests/support/timeZone';
import { TODAY } from '@/tests/support/trips';

import { formatLastBackup } from '../backupStatus';

it.each([
  ['2027-03-20T02:00Z', 'UTC', 'Last backup today'],
  ['2027-03-20T02:00Z', 'America/New_York', 'Last backup yesterday'],
  ['2026-12-31T12:00Z', 'UTC', 'Last backup on 31 Dec 2026'],
])('formats a backup at %s in %s as "%s"', (instant, timeZone, expectedText) => {
  setTimeZone(timeZone);

  expect(formatLastBackup({ lastBackupAt: Date.parse(instant) }, TODAY)).toBe(expectedText);
});
