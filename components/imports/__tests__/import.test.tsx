import { fireEvent, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';

import { listCardTitles, pressButton, pressControl } from '@/tests/support/actions';
import { createBackupText } from '@/tests/support/backups';
import { createAllDayEvent, createCalendarText, createTimedEvent } from '@/tests/support/ics';
import { listStoredTrips, openImportFile } from '@/tests/support/imports';
import { advanceTime, launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const HEADER = 'Trip,Country,From,To';
const SAKURA_ROW = 'Sakura,Japan,14/03/2026,22/03/2026';
const FILE_TEXT = [HEADER, SAKURA_ROW, 'Safari,Kenya,01/08/2025,09/08/2025'].join('\n');
const AMBIGUOUS_FILE_TEXT = `${HEADER}\nSakura,Japan,03/04/2026,`;

it('imports a file from the empty Trips screen', async () => {
  const { services } = await renderApp();
  services.files.selectFile(FILE_TEXT);

  await pressButton('Import trips');
  await pressButton('Choose a file');
  await pressButton('Import 2 trips');
  await pressButton('See your trips');

  expect(listCardTitles()).toEqual(['Sakura', 'Safari']);
});

it('has nothing to add when a file is imported twice', async () => {
  const { services } = await openImportFile(FILE_TEXT);
  await pressButton('Import 2 trips');
  await launchApp(services, { initialUrl: '/import' });

  services.files.selectFile(FILE_TEXT);
  await pressButton('Choose a file');

  expect(screen.getByText('This file has no new trips to add.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('stays on the first step when the picker is cancelled', async () => {
  await renderApp({ initialUrl: '/import' });

  await pressButton('Choose a file');

  expect(screen.getByText('Bring in your travel history')).toBeOnTheScreen();
});

it.each([
  ['an empty file', 'This file is empty', ''],
  ['a zip file', 'Unpack this zip file first', 'PK\x03\x04', { name: 'calendar.zip' }],
  ['Latin-1', /choose Save As, then “CSV UTF-8”/, Buffer.from('Tromsø,NO', 'latin1')],
  ['too many columns', 'This file has too many columns', HEADER + ','.repeat(2000)],
  ['a file over 100 MB', 'This file is too large', FILE_TEXT, { sizeBytes: 100_000_001 }],
  ['a read error', /couldn’t be opened/, '', { readBytes: () => Promise.reject(new Error('I/O')) }],
])('explains %s', async (_, expectedText, content, fileOverrides = {}) => {
  await openImportFile(content, fileOverrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('writes none of the valid rows of a refused file', async () => {
  const { services, initialValues } = await openImportFile(`${FILE_TEXT}\n"Unclosed quote`);

  expect(services.storage.values).toEqual(initialValues);
});

describe('the date order question', () => {
  it('quotes a date from the file', async () => {
    await openImportFile(AMBIGUOUS_FILE_TEXT);

    expect(screen.getByText('Which date is 03/04/2026?')).toBeOnTheScreen();
  });

  it.each([
    ['3 April 2026', '2026-04-03'],
    ['4 March 2026', '2026-03-04'],
  ])('applies the answer %s', async (answer, startDate) => {
    const { services } = await openImportFile(AMBIGUOUS_FILE_TEXT);

    await pressButton(answer);
    await pressButton('Import 1 trip');

    expect(await listStoredTrips(services)).toMatchObject([{ startDate }]);
  });

  it('can be answered again from the preview', async () => {
    const { services } = await openImportFile(AMBIGUOUS_FILE_TEXT);
    await pressButton('3 April 2026');

    await pressButton('Dates, 03/04/2026 is 3 April 2026');
    await pressControl('radio', /^Month first/);
    await pressButton('Import 1 trip');

    expect(await listStoredTrips(services)).toMatchObject([{ startDate: '2026-03-04' }]);
  });
});

it('writes nothing before the import is confirmed', async () => {
  const { services, initialValues } = await openImportFile(FILE_TEXT);

  expect(services.storage.values).toEqual(initialValues);
});

it('undoes an import from its result', async () => {
  const { services } = await openImportFile(FILE_TEXT);
  await pressButton('Import 2 trips');

  await pressButton('Undo import');

  expect(screen.getByText('Import undone')).toBeOnTheScreen();
  expect(await listStoredTrips(services)).toEqual([]);
});

it('previews the trips in a calendar, and counts its other events', async () => {
  await openImportFile(
    createCalendarText([
      createAllDayEvent('Holiday in Portugal', '20240301', '20240309'),
      createTimedEvent('Dentist', '20240402T090000', '20240402T093000'),
    ]),
  );

  expect(screen.getByRole('checkbox', { name: /^Holiday in Portugal/ })).toBeChecked();
  expect(screen.getByText(/1 other event left out/)).toBeOnTheScreen();
});

it('opens a backup in Restore without asking for the file again', async () => {
  const { getPathname } = await openImportFile(await createBackupText([createTestTrip()]));

  expect(getPathname()).toBe('/restore');
  expect(screen.getByRole('button', { name: 'Restore 1 trip' })).toBeOnTheScreen();
});

it('returns to the first step when reading is cancelled', async () => {
  const { services } = await renderApp({ initialUrl: '/import' });
  services.files.selectFile(HEADER + `\n${SAKURA_ROW}`.repeat(5000));
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  await advanceTime();

  await pressButton('Cancel');

  expect(screen.getByText('Bring in your travel history')).toBeOnTheScreen();
  expect(services.logger.logError).not.toHaveBeenCalled();
});

it('shows progress while the second batch is being written', async () => {
  const rows = range(600).map((index) => `Trip ${index},JP,2026-03-14,`);
  const { services } = await openImportFile([HEADER, ...rows].join('\n'));
  jest
    .spyOn(services.storage, 'multiSet')
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise(noop));

  await pressButton('Import 600 trips');

  expect(screen.getByText('500 of 600')).toBeOnTheScreen();
});

describe('when a write fails after storing one trip', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await openImportFile(FILE_TEXT));
    jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async ([[key, value]]) => {
      services.storage.values.set(key, value);
      throw new Error('disk full');
    });
    await pressButton('Import 2 trips');
  });

  it('reports the failure', () => {
    expect(screen.getByText(/^The import didn’t finish/)).toBeOnTheScreen();
  });

  it('stores each trip once after a second attempt', async () => {
    await pressButton('Import 2 trips');

    expect(await listStoredTrips(services)).toHaveLength(2);
  });
});
