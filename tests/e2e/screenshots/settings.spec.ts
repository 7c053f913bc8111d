import { test } from '@playwright/test';

import { generateTrips } from '@/dev/generateTrips';
import { createSampleTrips } from '@/dev/sampleTrips';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createBackupText } from '@/tests/support/backups';
import { NOW, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';
import { chooseFile } from '../files';

const trips = createSampleTrips(TODAY);

test('settings', async ({ page }) => {
  await openApp(page, { trips });
  await getButton(page, 'Back up').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'backup-reminder');
  await getButton(page, 'Back up').click();
  await getButton(page, 'Not yet').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'backup-question');
  await getButton(page, 'Not yet').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await saveScreenshot(page, 'settings');
  await getButton(page, /^Back up to a file/).click();
  await getButton(page, 'Yes, saved').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-backup-question');
  await getButton(page, 'Yes, saved').click();
  await getButton(page, /^Credits/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await saveScreenshot(page, 'settings-delete');
});

test('privacy', async ({ page }) => {
  await openApp(page, { trips, path: '/privacy' });
  await saveScreenshot(page, 'privacy');
});

test('credits', async ({ page }) => {
  await openApp(page, { trips, path: '/credits' });
  await saveScreenshot(page, 'credits');
  await getButton(page, /^SIL Open Font License/).click();
  await saveScreenshot(page, 'credits-license');
});

test('restore', async ({ page }) => {
  const [unchangedTrip, updatedTrip, invalidTrip, ...addedTrips] = trips;
  const text = await createBackupText(
    [
      unchangedTrip,
      {
        ...updatedTrip,
        location: 'Old Town',
        notes: 'Booking KX-4711',
        fieldUpdatedAt: { notes: updatedTrip.updatedAt + 1 },
      },
      { ...invalidTrip, endDate: '2020-01-01' },
      ...addedTrips,
    ],
    {
      settings: {
        ...DEFAULT_SETTINGS,
        weekStart: 'sun',
        visitedCountries: { GR: 2009 },
        fieldUpdatedAt: { weekStart: 1, 'visitedCountries:GR': 1 },
      },
    },
  );
  const name = `daybound-backup-${TODAY}.json`;

  await openApp(page, { trips: [unchangedTrip, updatedTrip], path: '/restore' });
  await saveScreenshot(page, 'restore');
  await chooseFile(page, 'Choose a file', { name, text: text.slice(0, 200) });
  await saveScreenshot(page, 'restore-truncated');
  await chooseFile(page, 'Choose another file', { name, text });
  await saveScreenshot(page, 'restore-preview');
  await getButton(page, `Compare: ${updatedTrip.title}`).click();
  await saveScreenshot(page, 'restore-comparison');
  await getButton(page, 'Close').click();
  await getButton(page, /^Restore \d+ trips/).click();
  await getButton(page, 'See your trips').waitFor();
  await saveScreenshot(page, 'restore-complete');
});

test('restore from the empty Trips screen', async ({ page }) => {
  await openApp(page, { trips: [] });
  await saveScreenshot(page, 'restore-link');
  await getButton(page, 'Restore a backup').click();
  const text = await createBackupText(generateTrips(2000, { today: TODAY }));
  // A paused clock holds the parser between its first two batches.
  await page.clock.pauseAt(NOW);
  await chooseFile(page, 'Choose a file', { name: 'backup.json', text });
  await page.getByText('500 of 2,000').waitFor();
  await saveScreenshot(page, 'restore-progress');
});
