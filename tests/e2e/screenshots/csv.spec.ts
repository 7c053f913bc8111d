import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createCsvFile } from '@/lib/csv/createCsvFile';
import { createAllDayEvent, createCalendarText, createTimedEvent } from '@/tests/support/ics';
import { createTestTrip, NOW, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';
import { chooseFile } from '../files';

const trips = createSampleTrips(TODAY);
const name = 'Travel log.csv';

test('import', async ({ page }) => {
  const honeymoon = {
    title: 'Honeymoon',
    countryCode: 'JP',
    startDate: '2022-04-02',
    endDate: '2022-04-16',
  };
  const text = [
    'Where,Out,Home,Why,Cost',
    '"Lima, Peru",03/04/23,12/04/23,Wedding,"1,450"',
    'Porto,17/06/23,20/06/23,Work,320',
    'Bali,02/09/23,23/09/23,,',
    'Córdoba,14/10/23,18/10/23,,',
    'Chile,21/01/24,,,',
    'Greece,2015,,,',
    'Japan,02/04/22,16/04/22,,',
  ].join('\n');

  await openApp(page, { trips: [createTestTrip(honeymoon)], path: '/import' });
  await saveScreenshot(page, 'import-start');
  await chooseFile(page, 'Choose a file', { name, text });
  await getButton(page, 'Preview 7 trips').waitFor();
  await saveScreenshot(page, 'import-columns');
  await getButton(page, 'Cost: Leave out').click();
  await saveScreenshot(page, 'import-column-field');
  await page.getByRole('radio', { name: 'Leave out' }).click();
  await getButton(page, /^Dates, /).click();
  await saveScreenshot(page, 'import-date-order');
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await getButton(page, 'Preview 7 trips').click();
  await saveScreenshot(page, 'import-preview');
  await getButton(page, /^Choose: /).click();
  await saveScreenshot(page, 'import-row');
  await page.getByRole('radio', { name: 'Spain' }).click();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot(page, 'import-preview-end');
  await getButton(page, 'Import 5 trips and 1 country').click();
  await getButton(page, 'See your trips').waitFor();
  await saveScreenshot(page, 'import-complete');
  await getButton(page, 'Undo import').click();
  await getButton(page, 'Back to the preview').waitFor();
  await saveScreenshot(page, 'import-undone');
});

test('a file with ambiguous dates', async ({ page }) => {
  await openApp(page, { trips: [] });
  await saveScreenshot(page, 'import-link');
  await getButton(page, 'Import trips').click();
  await getButton(page, 'Choose a file').waitFor();
  // A paused clock holds the screen before the parse starts.
  await page.clock.pauseAt(NOW);
  await chooseFile(page, 'Choose a file', { name, text: 'City,Date\nKyoto,03/04/2024' });
  await getButton(page, 'Cancel').waitFor();
  await saveScreenshot(page, 'import-reading');
  await page.clock.resume();
  await getButton(page, '3 April 2024').waitFor();
  await saveScreenshot(page, 'import-date-question');
});

test('a calendar', async ({ page }) => {
  const text = createCalendarText([
    createAllDayEvent('Holiday in Portugal', '20240301', '20240309'),
    createAllDayEvent(
      'Stay at Hotel Aurora',
      '20250110',
      '20250114',
      'LOCATION:Rovaniemi, Finland',
    ),
    createAllDayEvent('Stay at Hotel Kämp', '20250113', '20250116', 'LOCATION:Helsinki, Finland'),
    createAllDayEvent('Tom in Berlin', '20250314', '20250317'),
    createTimedEvent('BA548 LHR to FCO', '20251003T081000', '20251003T114000'),
    createTimedEvent('BA549 FCO to LHR', '20251007T124000', '20251007T142000'),
    createAllDayEvent('Decorators', '20250505', '20250509'),
    createTimedEvent('Flight to Oslo', '20260612T071500', '20260612T102000'),
    createTimedEvent('Dentist', '20240402T090000', '20240402T093000'),
  ]);

  await openApp(page, { trips: [], path: '/import' });
  await chooseFile(page, 'Choose a file', { name: 'Family.ics', text });
  await getButton(page, 'Import 2 trips').waitFor();
  await saveScreenshot(page, 'import-calendar');
});

test('files that add nothing', async ({ page }) => {
  const { text } = await createCsvFile(trips, TODAY);

  await openApp(page, { trips, path: '/settings' });
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-settings');
  await getButton(page, /^Import trips/).click();
  await chooseFile(page, 'Choose a file', { name: 'Calendar.zip', text: 'PK\x03\x04\0' });
  await saveScreenshot(page, 'import-zip');
  await chooseFile(page, 'Choose another file', {
    name,
    text: text.replace(trips[0].title, 'A better title'),
  });
  await getButton(page, 'Columns').waitFor();
  await saveScreenshot(page, 'import-existing');
  await getButton(page, /^Edit .*A better title/).click();
  await saveScreenshot(page, 'import-update');
});
