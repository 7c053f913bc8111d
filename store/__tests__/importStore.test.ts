import { range } from 'es-toolkit';

import { seedStorage } from '@/dev/seedStorage';
import { createImportPlan } from '@/lib/imports/importPlan';
import { createTripId } from '@/lib/trips/tripInput';
import { previewLines } from '@/tests/support/csv';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { syncDevices } from '@/tests/support/sync/device';
import { launchFakePair } from '@/tests/support/sync/fakePair';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({
  title: 'Sakura',
  countryCode: 'JP',
  startDate: '2026-03-14',
  endDate: '2026-03-22',
});
const HEADER = 'Title,Country,From,To,Daybound ID';
const ADDITION_ROW = 'Safari,KE,2025-08-01,2025-08-09';
const UPDATE_ROW = `Hanami,JP,2026-03-14,2026-03-22,${trip.id}`;

let services;
let stores;

beforeEach(async () => {
  services = createTestServices();
  await seedStorage(services.storage, [trip]);
  stores = await launchStores(services);
});

afterEach(() => jest.useRealTimers());

const listTrips = () => stores.tripStore.getState().trips;
const listTitles = () =>
  listTrips()
    .map(({ title }) => title)
    .sort();
const getVisitedCountries = () => stores.settingsStore.getState().value.visitedCountries;

/** Plans every row that is not already on the device. */
async function planRows(rows) {
  const items = await previewLines([HEADER, ...rows], { trips: listTrips() });
  const selection = items.map((item) => ({ ...item, isSelected: item.group !== 'existing' }));
  return createImportPlan(selection, getVisitedCountries(), createTripId);
}

async function importRows(rows) {
  const plan = await planRows(rows);
  await stores.importStore.saveImport(plan);
  return plan;
}

describe('saveImport', () => {
  it('adds and updates trips', async () => {
    await importRows([ADDITION_ROW, UPDATE_ROW]);

    expect(listTitles()).toEqual(['Hanami', 'Safari']);
  });

  it('gives a visited country its earliest year', async () => {
    await importRows([',PE,2019', ',PE,2015', ',CL']);

    expect(getVisitedCountries()).toEqual({ PE: 2015, CL: null });
  });

  it('skips the update of a read-only trip', async () => {
    await stores.sessionStore.updateDocument((session) => ({ ...session, skippedIds: [trip.id] }));

    await importRows([ADDITION_ROW, UPDATE_ROW]);

    expect(listTitles()).toEqual(['Safari', 'Sakura']);
  });

  it('does not bring back a trip that was deleted after the preview', async () => {
    const plan = await planRows([UPDATE_ROW]);
    await stores.tripStore.deleteTrip(trip.id);

    await stores.importStore.saveImport(plan);

    expect(listTrips()).toEqual([]);
  });

  it('keeps an edit of another field that was made after the preview', async () => {
    const plan = await planRows([UPDATE_ROW]);
    await stores.tripStore.saveTrip(trip.id, { ...trip, notes: 'Rail pass' });

    await stores.importStore.saveImport(plan);

    expect(listTrips()).toMatchObject([{ title: 'Hanami', notes: 'Rail pass' }]);
  });

  it('writes nothing when it is repeated', async () => {
    const plan = await importRows([ADDITION_ROW, UPDATE_ROW, ',PE,2019']);
    const expectedValues = new Map(services.storage.values);

    await stores.importStore.saveImport(plan);

    expect(services.storage.values).toEqual(expectedValues);
  });

  it('doubles no trip when the file is imported again after the disk filled halfway', async () => {
    const rows = range(2000, 2010).map((year) => `Trip,PE,${year}-05-01,${year}-05-09`);
    jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      for (const [key, value] of entries.slice(0, 5)) services.storage.values.set(key, value);
      throw new Error('disk full');
    });
    await expect(importRows(rows)).rejects.toThrow('disk full');

    await importRows(rows);

    expect(listTrips()).toHaveLength(11);
  });
});

describe('undoImport', () => {
  it('removes added trips and reverts updates', async () => {
    await stores.importStore.undoImport(await importRows([ADDITION_ROW, UPDATE_ROW]));

    expect(listTitles()).toEqual(['Sakura']);
  });

  it('restores the visited countries', async () => {
    await stores.settingsStore.updateSettings({ visitedCountries: { PE: 2019, GR: null } });

    await stores.importStore.undoImport(await importRows([',PE,2015', ',CL,2016']));

    expect(getVisitedCountries()).toEqual({ PE: 2019, GR: null });
  });

  it('keeps and counts the trips that were edited since', async () => {
    const plan = await importRows([ADDITION_ROW, UPDATE_ROW]);
    for (const importedTrip of listTrips()) {
      await stores.tripStore.saveTrip(importedTrip.id, { ...importedTrip, notes: 'Edited' });
    }

    expect(await stores.importStore.undoImport(plan)).toBe(2);
    expect(listTitles()).toEqual(['Hanami', 'Safari']);
  });

  it('keeps a visited country whose year was edited since', async () => {
    const plan = await importRows([',PE,2015']);
    await stores.settingsStore.updateSettings({ visitedCountries: { PE: 2012 } });

    await stores.importStore.undoImport(plan);

    expect(getVisitedCountries()).toEqual({ PE: 2012 });
  });

  it('removes synced trips from the other devices of an account', async () => {
    const { phone, tablet } = await launchFakePair();
    ({ stores } = phone);
    const plan = await importRows([ADDITION_ROW]);
    await syncDevices(phone, tablet);
    expect(tablet.listTitles()).toEqual(['Safari']);

    await stores.importStore.undoImport(plan);
    await syncDevices(phone, tablet);

    expect(tablet.listTitles()).toEqual([]);
  });

  it('keeps a trip that another device has edited since', async () => {
    const { phone, tablet } = await launchFakePair();
    ({ stores } = phone);
    const plan = await importRows([ADDITION_ROW]);
    const [{ id, content }] = plan.additions;
    await syncDevices(phone, tablet);
    await tablet.stores.tripStore.saveTrip(id, { ...content, title: 'Masai Mara' });
    await syncDevices(tablet, phone);

    await stores.importStore.undoImport(plan);
    await syncDevices(phone, tablet);

    expect(tablet.listTitles()).toEqual(['Masai Mara']);
  });
});
