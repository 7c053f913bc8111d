import { parseBackup } from '@/lib/backup/parseBackup';
import { SETTINGS_CHOICE_ID } from '@/lib/backup/restorePlan';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getTripKey } from '@/lib/storage/tripStorage';
import backupFixture from '@/tests/fixtures/backup-format-1.json';
import { createTestBackup } from '@/tests/support/backups';
import { launchDevice, YEAR_MS } from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createTestTrip, NOW } from '@/tests/support/trips';

const now = Date.parse(NOW);
const trip = createTestTrip({ title: 'Phone', notes: 'Phone', createdAt: 2000, updatedAt: 2000 });
let phone;

async function launchPhone(trips) {
  phone = await launchDevice(createFakeClient(), { trips });
}

function restoreBackup(backup, choices = {}) {
  return phone.stores.backupStore.restoreBackup(
    backup,
    undefined,
    new Map(Object.entries(choices)),
  );
}

/** Returns a backup whose title was edited at `titleUpdatedAt`, and whose notes are older. */
function createDifferentBackup(titleUpdatedAt) {
  const fieldUpdatedAt = { ...trip.fieldUpdatedAt, title: titleUpdatedAt, notes: 1000 };
  return createTestBackup([{ ...trip, title: 'File', notes: 'File', fieldUpdatedAt }]);
}

beforeEach(() => {
  jest.useFakeTimers({ now });
  return launchPhone([trip]);
});

describe('a trip that differs', () => {
  it.each([
    ['newer', 2001, 'File'],
    ['simultaneous', 2000, 'Phone'],
    ['older', 1999, 'Phone'],
    ['in the future', now + 1, 'Phone'],
  ])('with a title that is %s in the file takes only newer groups', async (_, updatedAt, title) => {
    await restoreBackup(createDifferentBackup(updatedAt));

    expect(phone.listTrips()).toMatchObject([{ title, notes: 'Phone' }]);
  });

  it('keeps an edit that a newer group replaces as a conflict', async () => {
    await launchPhone([{ ...trip, createdAt: 1000 }]);

    await restoreBackup(createDifferentBackup(2001));

    expect(phone.listConflicts(trip)).toEqual([{ group: 'title', fields: { title: 'Phone' } }]);
  });

  it('gets erased notes back, as an ordinary edit, when the whole version is chosen', async () => {
    await phone.editTrip(trip, { notes: '' });

    await restoreBackup(createTestBackup([trip]), { [trip.id]: 'replace' });

    expect(phone.listTrips()).toMatchObject([
      { notes: 'Phone', fieldUpdatedAt: { notes: now + 1 } },
    ]);
  });

  it('is left alone when it is skipped', async () => {
    await restoreBackup(createDifferentBackup(2001), { [trip.id]: 'skip' });

    expect(phone.listTrips()).toEqual([trip]);
  });

  it('keeps an edit made after a backup from a clock that was a year ahead', async () => {
    await phone.editTrip(trip, { title: 'Edited' });

    await restoreBackup(createDifferentBackup(now + YEAR_MS));

    expect(phone.listTitles()).toEqual(['Edited']);
  });
});

describe('a new trip', () => {
  it('has the group timestamps of the file and the updatedAt of the restore', async () => {
    await launchPhone([]);

    await restoreBackup(createTestBackup([trip]));

    expect(phone.listTrips()).toEqual([{ ...trip, updatedAt: now }]);
  });

  it('is not added when it is skipped', async () => {
    await launchPhone([]);

    await restoreBackup(createTestBackup([trip]), { [trip.id]: 'skip' });

    expect(phone.listTrips()).toEqual([]);
  });

  it('replaces the tombstone of a kept trip that was deleted while signed out', async () => {
    await launchPhone([{ ...trip, ownerId: 'account-1' }]);
    await phone.deleteTrip(trip);

    await restoreBackup(createTestBackup([trip]));

    expect(phone.listTrips()).toMatchObject([{ title: 'Phone', ownerId: 'account-1' }]);
  });
});

describe('settings', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    theme: 'light',
    weekStart: 'sun',
    fieldUpdatedAt: { theme: 5, weekStart: 5 },
  };

  it.each([
    ['merge', { theme: 'dark', weekStart: 'sun' }],
    ['replace', { theme: 'light', weekStart: 'sun' }],
    ['skip', { theme: 'dark', weekStart: 'mon' }],
  ])('follow the choice %s after a new phone chose a theme', async (choice, expected) => {
    await phone.updateSettings({ theme: 'dark' });

    await restoreBackup(createTestBackup([], { settings }), { [SETTINGS_CHOICE_ID]: choice });

    expect(phone.getSettings()).toMatchObject(expected);
  });
});

describe('the whole version from a format 1 file', () => {
  const [{ id, title }] = backupFixture.trips;

  beforeEach(async () => {
    await launchPhone([{ ...trip, id, departureTime: '06:40' }]);
    await phone.updateSettings({ visitedCountries: { GR: 2009 } });
    const { backup } = await parseBackup({ success: true, text: JSON.stringify(backupFixture) });
    await restoreBackup(backup, { [id]: 'replace', [SETTINGS_CHOICE_ID]: 'replace' });
  });

  it('keeps the departure time', () => {
    expect(phone.listTrips()[0]).toMatchObject({ title, departureTime: '06:40' });
  });

  it('keeps the visited countries', () => {
    expect(phone.getSettings()).toMatchObject({ theme: 'dark', visitedCountries: { GR: 2009 } });
  });
});

it('keeps a trip that the file lacks', async () => {
  await restoreBackup(createTestBackup([createTestTrip()]));

  expect(phone.listTrips()).toContainEqual(trip);
});

it('does not count a file that lacks a trip as the last backup', async () => {
  await restoreBackup(createTestBackup([createTestTrip()]));

  expect(phone.stores.backupStore.getState().lastBackupAt).toBeNull();
});

it('writes nothing the second time', async () => {
  const backup = createDifferentBackup(2001);
  await restoreBackup(backup);
  const multiSet = jest.spyOn(phone.services.storage, 'multiSet');

  await restoreBackup(backup);

  expect(multiSet).not.toHaveBeenCalled();
});

it.each([
  ['a corrupt record', 'newTrips', '{'],
  ['a record of a newer format', 'readOnlyTrips', '{"formatVersion":99}'],
])('previews a trip with %s under %s', async (_, expectedList, storedText) => {
  phone.services.storage.values.set(getTripKey(trip.id), storedText);
  await phone.restartApp();

  const preview = phone.stores.backupStore.previewRestore(createTestBackup([trip]));

  expect(preview[expectedList]).toEqual([trip]);
});
