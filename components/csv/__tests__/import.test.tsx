import { screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';

import { listCardTitles, pressButton } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { launchStores } from '@/tests/support/stores';

const HEADER = 'Trip,Country,From,To';
const SAKURA_ROW = 'Sakura,Japan,14/03/2026,22/03/2026';
const FILE_TEXT = [HEADER, SAKURA_ROW, 'Safari,Kenya,01/08/2025,09/08/2025'].join('\n');
const AMBIGUOUS_FILE_TEXT = `${HEADER}\nSakura,Japan,03/04/2026,`;

async function openFile(content, fileOverrides) {
  const app = await renderApp({ initialUrl: '/settings' });
  const initialValues = new Map(app.services.storage.values);
  await pressButton(/^Import trips/);
  app.services.files.selectFile(content, fileOverrides);
  await pressButton('Choose a file');
  return { ...app, initialValues };
}

async function listStoredTrips(services) {
  return (await launchStores(services)).tripStore.getState().trips;
}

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
  const { services } = await openFile(FILE_TEXT);
  await pressButton('Import 2 trips');
  await launchApp(services, { initialUrl: '/import' });

  services.files.selectFile(FILE_TEXT);
  await pressButton('Choose a file');

  expect(screen.getByLabelText('Duplicates: 2 trips')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('stays on the first step when the picker is cancelled', async () => {
  await renderApp({ initialUrl: '/import' });

  await pressButton('Choose a file');

  expect(screen.getByText('Bring in your travel history')).toBeOnTheScreen();
});

it.each([
  ['an empty file', 'This file is empty', ''],
  ['an .xlsx file', /workbook/, [0x50, 0x4b, 0x03, 0x04, 0x00, 0xe4]],
  ['an .xls file', /workbook/, [0xd0, 0xcf, 0x11, 0xe0]],
  ['UTF-16', /saved as UTF-16/, Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le')],
  ['unmarked UTF-16', /isn’t saved as CSV UTF-8/, Buffer.from(FILE_TEXT, 'utf16le')],
  ['Latin-1', /choose Save As, then “CSV UTF-8”/, Buffer.from('Tromsø,NO', 'latin1')],
  ['a missing column', 'This file has no “Country” column', 'Trip,Date\nSakura,2026-03-14'],
  ['a file over 100 MB', 'This file is too large', FILE_TEXT, { sizeBytes: 100_000_001 }],
  ['a read error', /couldn’t be opened/, '', { readBytes: () => Promise.reject(new Error('I/O')) }],
])('explains %s', async (_, expectedText, content, fileOverrides = {}) => {
  await openFile(content, fileOverrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('writes none of the valid rows of a refused file', async () => {
  const { services, initialValues } = await openFile(`${FILE_TEXT}\n"Unclosed quote`);

  expect(services.storage.values).toEqual(initialValues);
});

describe('the date order question', () => {
  it('quotes a date from the file', async () => {
    await openFile(AMBIGUOUS_FILE_TEXT);

    expect(screen.getByText('Which date is 03/04/2026?')).toBeOnTheScreen();
  });

  it.each([
    ['3 April 2026', '2026-04-03'],
    ['4 March 2026', '2026-03-04'],
  ])('applies the answer %s', async (answer, startDate) => {
    const { services } = await openFile(AMBIGUOUS_FILE_TEXT);

    await pressButton(answer);
    await pressButton('Import 1 trip');

    expect(await listStoredTrips(services)).toMatchObject([{ startDate }]);
  });

  it('can be answered again from the preview', async () => {
    const { services } = await openFile(AMBIGUOUS_FILE_TEXT);
    await pressButton('3 April 2026');

    await pressButton('Change date order');
    await pressButton('4 March 2026');
    await pressButton('Import 1 trip');

    expect(await listStoredTrips(services)).toMatchObject([{ startDate: '2026-03-04' }]);
  });
});

describe('the preview', () => {
  it('counts the trips to add and the duplicates', async () => {
    await openFile(`${FILE_TEXT}\n${SAKURA_ROW}`);

    expect(screen.getByLabelText('To add: 2 trips')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicates: 1 trip')).toBeOnTheScreen();
  });

  it('lists a rejected row with its number and cause', async () => {
    await openFile(`${FILE_TEXT}\nLost city,Atlantis,2026-01-01,`);

    expect(screen.getByText('Row 4: Lost city')).toBeOnTheScreen();
    expect(screen.getByText(/^Country: “Atlantis” isn’t recognised/)).toBeOnTheScreen();
  });

  it('names the ignored columns', async () => {
    await openFile(`${HEADER},Budget,Hotel\n${SAKURA_ROW},900,Okura`);

    expect(screen.getByText('Columns left out: “Budget”, “Hotel”.')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const { services, initialValues } = await openFile(FILE_TEXT);

    expect(services.storage.values).toEqual(initialValues);
  });
});

it('shows progress while the second batch is being written', async () => {
  const rows = range(600).map((index) => `Trip ${index},JP,2026-03-14,`);
  const { services } = await openFile([HEADER, ...rows].join('\n'));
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
    ({ services } = await openFile(FILE_TEXT));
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
