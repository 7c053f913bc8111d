import { test } from '@playwright/test';

import { createSampleTrips } from '@/dev/sampleTrips';
import { createCsvFile } from '@/lib/csv/createCsvFile';
import { NOW, TODAY } from '@/tests/support/trips';

import { getButton, openApp, saveScreenshot } from '../app';
import { chooseFile } from '../files';

const trips = createSampleTrips(TODAY);
const name = 'Travel history.csv';

test('import', async ({ page }) => {
  const text = [
    'Trip,Country,City,From,To,Budget',
    'Cherry blossom,Japan,Kyoto,03/04/2024,11/04/2024,2400',
    'Inca Trail,PER,Cusco,06/08/2025,12/08/2025,1900',
    'Island hopping,Grease,Naxos,01/06/2023,09/06/2023,800',
    ',NA,Sossusvlei,02/09/2022,10/09/2022,1500',
    'Inca Trail,Peru,Cusco,06/08/2025,12/08/2025,',
  ].join('\n');

  await openApp(page, { trips: [] });
  await saveScreenshot(page, 'csv-link');
  await getButton(page, 'Import trips').click();
  await saveScreenshot(page, 'csv-start');
  await chooseFile(page, 'Choose a file', { name, text });
  await saveScreenshot(page, 'csv-date-order');
  // A paused clock holds the screen before the parse starts.
  await page.clock.pauseAt(NOW);
  await getButton(page, '3 April 2024').click();
  await saveScreenshot(page, 'csv-reading');
  await page.clock.resume();
  await getButton(page, 'Import 3 trips').waitFor();
  await saveScreenshot(page, 'csv-preview');
  await page.getByText('Inca Trail').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'csv-preview-end');
  await getButton(page, 'Import 3 trips').click();
  await getButton(page, 'See your trips').waitFor();
  await saveScreenshot(page, 'csv-complete');
});

test('files that add nothing', async ({ page }) => {
  await openApp(page, { trips, path: '/settings' });
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'csv-settings');
  await getButton(page, /^Import trips/).click();
  await chooseFile(page, 'Choose a file', { name: 'Trips.xlsx', text: 'PK\x03\x04\0' });
  await saveScreenshot(page, 'csv-workbook');
  await chooseFile(page, 'Choose another file', { name, text: 'Trip,From\nKyoto,2024-04-03' });
  await saveScreenshot(page, 'csv-missing-column');
  await chooseFile(page, 'Choose another file', createCsvFile(trips, TODAY));
  await saveScreenshot(page, 'csv-duplicates');
});
