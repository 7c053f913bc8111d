import { screen } from '@testing-library/react-native';

import { createCsvFile } from '@/lib/csv/createCsvFile';
import * as importTextModule from '@/lib/imports/importText';
import { pickDestination, pressButton, pressControl, pressDay } from '@/tests/support/actions';
import { listStoredTrips, openImportFile } from '@/tests/support/imports';
import { createTestTrip, TODAY } from '@/tests/support/trips';

const FILE_TEXT = 'City,From,To\nKyoto,2026-03-14,2026-03-22';

afterEach(() => jest.restoreAllMocks());

it('omits a deselected row', async () => {
  const { services } = await openImportFile(`${FILE_TEXT}\nNairobi,2025-08-01,2025-08-09`);

  await pressControl('checkbox', /^Kyoto/);
  await pressButton('Import 1 trip');

  expect(await listStoredTrips(services)).toMatchObject([{ title: 'Nairobi' }]);
});

it('does not render the second row when the first is deselected', async () => {
  await openImportFile(`${FILE_TEXT}\nNairobi,2025-08-01,2025-08-09`);
  jest.spyOn(importTextModule, 'getItemText');

  await pressControl('checkbox', /^Kyoto/);

  expect(importTextModule.getItemText).not.toHaveBeenCalledWith(
    expect.objectContaining({ index: 1 }),
    TODAY,
  );
});

it('deselects a whole group', async () => {
  await openImportFile(`${FILE_TEXT}\nNairobi,2025-08-01,2025-08-09`);

  await pressButton('Untick all: Ready');

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

it('offers the countries of an ambiguous city', async () => {
  await openImportFile(`${FILE_TEXT}\nCórdoba,2025-08-01,2025-08-09`);

  await pressButton('Choose: Row 3: Córdoba');
  await pressControl('radio', 'Argentina');

  expect(screen.getByRole('checkbox', { name: /^Córdoba, Argentina/ })).toBeChecked();
});

it('sets the country of a row that is ready', async () => {
  await openImportFile(FILE_TEXT);

  await pressButton('Edit Kyoto');
  await pressButton('Country, Japan');
  await pickDestination('Peru');

  expect(screen.getByRole('checkbox', { name: /^Kyoto, Peru/ })).toBeChecked();
});

it('sets the dates of a row', async () => {
  const { services } = await openImportFile('Country,From,To\nChile,2025-08-01,Present');

  await pressButton('Set dates: Row 2: Chile');
  await pressDay('2025-08-01');
  await pressDay('2025-08-09');
  await pressButton(/^Done/);
  await pressButton('Import 1 trip');

  expect(await listStoredTrips(services)).toMatchObject([{ endDate: '2025-08-09' }]);
});

it('updates a trip from a corrected export once its row is selected', async () => {
  const trips = [createTestTrip({ startDate: '2026-03-14', endDate: '2026-03-22' })];
  const text = (await createCsvFile(trips, TODAY)).text.replace('2026-03-22', '2026-03-24');
  const { services } = await openImportFile(text, { trips });

  await pressControl('checkbox', /Updates your trip’s dates$/);
  await pressButton('Import 1 update');

  expect(await listStoredTrips(services)).toMatchObject([
    { id: trips[0].id, endDate: '2026-03-24' },
  ]);
});

it('marks a list of countries as visited', async () => {
  await openImportFile('Peru\nChile');

  await pressButton('Import 2 countries');

  expect(screen.getByText('Daybound marked 2 countries as visited.')).toBeOnTheScreen();
});

it('opens Where I’ve been after an import of countries only', async () => {
  await openImportFile('Peru\nChile');
  await pressButton('Import 2 countries');

  await pressButton('See where you’ve been');

  expect(screen.getByRole('heading', { name: 'Where I’ve been' })).toBeOnTheScreen();
});

describe('Match columns', () => {
  it('opens for a file without destinations, and takes one country for it', async () => {
    await openImportFile('Start,End\n2024-05-18,2024-06-04');

    await pressButton('Country, Choose one for every row');
    await pickDestination('Ireland');
    await pressButton('Preview 1 trip');

    expect(screen.getByRole('checkbox', { name: /^Ireland/ })).toBeChecked();
  });

  it('opens from the preview, and matches a column manually', async () => {
    await openImportFile('Country,Date,Motivo\nPeru,2024-05-01,Boda');

    await pressButton('Columns');
    await pressButton('Motivo: Leave out');
    await pressControl('radio', 'Title');
    await pressButton('Preview 1 trip');

    expect(screen.getByRole('checkbox', { name: /^Boda, Peru/ })).toBeChecked();
  });

  it('goes back to the preview, which keeps its selection', async () => {
    await openImportFile(FILE_TEXT);
    await pressControl('checkbox', /^Kyoto/);
    await pressButton('Columns');

    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: /^Kyoto/ })).not.toBeChecked();
  });
});

it('gives a trip a new id when it is imported again after an undo', async () => {
  const { services } = await openImportFile('Country,Date\nPeru,2024-05-01');
  await pressButton('Import 1 trip');
  await screen.findByText('Import complete');
  const [undoneTrip] = await listStoredTrips(services);
  await pressButton('Undo import');
  await pressButton('Back to the preview');

  await pressButton('Import 1 trip');
  await screen.findByText('Import complete');

  const [trip] = await listStoredTrips(services);
  expect(trip.id).not.toBe(undoneTrip.id);
});
