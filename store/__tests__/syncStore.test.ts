import { generateTrips } from '@/dev/generateTrips';
import { STAY_LIMIT_BOUNDS } from '@/lib/settings/stayLimit';
import { createPendingMarker } from '@/lib/storage/localRecord';
import { getTripKey } from '@/lib/storage/tripStorage';
import { CloudError } from '@/lib/sync/cloudError';
import {
  launchDevice,
  registerDevice,
  signInDevice,
  syncDevices,
} from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createFakeServer } from '@/tests/support/sync/fakeServer';
import { interceptRequests } from '@/tests/support/sync/interceptRequests';
import { createTestTrip, NOW, TODAY } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Kyoto' });
let server, phone, credentials, writeTrips, fetchChangedTrips;

async function launchTablet() {
  const tablet = await launchDevice(createFakeClient(server));
  await signInDevice(tablet, credentials);
  return tablet;
}

/** Queues `trips` on the phone with their own `ownerId` and `updatedAt`. */
async function queueTrips(trips) {
  const writes = trips.map((value) => ({ value, pending: createPendingMarker() }));
  await phone.stores.tripStore.applyChanges(() => ({ writes, purgedIds: [] }));
  await jest.advanceTimersByTimeAsync(0);
}

function recordProgress(device, direction) {
  const completedCounts = new Set();
  device.stores.syncStore.subscribe(
    ({ progress }) =>
      progress?.direction === direction && completedCounts.add(progress.completedCount),
  );
  return completedCounts;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = createFakeServer();
  phone = await launchDevice(createFakeClient(server));
  writeTrips = interceptRequests(phone.client.cloud, 'writeTrips');
  fetchChangedTrips = interceptRequests(phone.client.cloud, 'fetchChangedTrips');
  credentials = await registerDevice(phone);
});

it('syncs when the app enters the foreground', async () => {
  jest.advanceTimersByTime(1000);

  phone.services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getSession().lastSyncedAt).toBe(Date.now());
});

it('saves an edit made during its own upload, and uploads it next', async () => {
  writeTrips.mockImplementationOnce(async (sendRequest) => {
    await phone.saveTrip(trip, { title: 'Second edit' });
    return sendRequest();
  });

  await queueTrips([trip]);

  expect((await launchTablet()).listTitles()).toEqual(['Second edit']);
});

it('keeps no conflict for an edit made during the upload of an earlier one', async () => {
  writeTrips.mockImplementationOnce(async (sendRequest) => {
    await phone.saveTrip(trip, { title: 'Second edit' });
    return sendRequest();
  });

  await queueTrips([trip]);

  expect(phone.listConflicts(trip)).toEqual([]);
});

it('stops rereading a trip after the follow-up cycle', async () => {
  await queueTrips([trip]);
  await jest.advanceTimersByTimeAsync(61_000);

  await syncDevices(phone);

  expect((await fetchChangedTrips.mock.results.at(-1).value).documents).toEqual([]);
});

describe('a stale edit whose tombstone lies behind the cursor', () => {
  beforeEach(async () => {
    await queueTrips([trip]);
    await phone.deleteTrip(trip);
    await jest.runAllTimersAsync();
    await queueTrips([trip]);
  });

  it('is dropped', () => {
    expect(phone.listTrips()).toEqual([]);
  });

  it('is not an error', () => {
    expect(phone.getSyncState().status).toBe('idle');
  });
});

it('stores no clock offset from a request during which the app was suspended', async () => {
  const tablet = await launchDevice(createFakeClient(server));
  const fetchServerTime = interceptRequests(tablet.client.cloud, 'fetchServerTime');
  fetchServerTime.mockImplementationOnce(async (sendRequest) => {
    const serverTime = await sendRequest();
    jest.setSystemTime(Date.now() + 3_600_000);
    return serverTime;
  });

  await tablet.stores.accountActions.signIn(credentials);
  await jest.advanceTimersByTimeAsync(0);

  expect(tablet.getSession().clockOffsetMs).toBe(0);
});

it('names the cause when a merge exceeds the number of stay limits', async () => {
  const limit = {
    name: 'Schengen',
    countries: { FR: null },
    maxDayCount: 90,
    window: { type: 'rolling', dayCount: 180 },
    excludedTripIds: [],
  };
  const tablet = await launchTablet();
  phone.setAirplaneMode(true);
  await phone.updateSettings({ stayLimits: { offline: limit } });
  await tablet.updateSettings({
    stayLimits: { ...Array(STAY_LIMIT_BOUNDS.limitCount).fill(limit) },
  });
  await syncDevices(tablet);

  phone.setAirplaneMode(false);
  await phone.stores.syncStore.syncNow();

  expect(phone.getSyncState().errorCode).toBe('tooManyStayLimits');
});

it('never uploads a record of another account', async () => {
  await queueTrips([{ ...trip, ownerId: 'another-user' }]);

  expect(writeTrips).not.toHaveBeenCalled();
});

it('pulls a trip again after storing it failed', async () => {
  await queueTrips([trip]);
  await jest.runAllTimersAsync();
  const tablet = await launchDevice(createFakeClient(server));
  interceptRequests(tablet.client.cloud, 'fetchChangedTrips').mockImplementationOnce(
    (sendRequest) => {
      jest.spyOn(tablet.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
      return sendRequest();
    },
  );

  await tablet.stores.accountActions.signIn(credentials);
  await jest.advanceTimersByTimeAsync(0);
  expect(tablet.getSyncState().errorCode).toBe('storageFailed');
  await jest.advanceTimersByTimeAsync(2000);

  expect(tablet.listTitles()).toEqual(['Kyoto']);
});

describe('a newer-format record that is readable again', () => {
  beforeEach(async () => {
    await queueTrips([trip]);
    const { values } = phone.services.storage;
    const readableText = values.get(getTripKey(trip.id));
    values.set(getTripKey(trip.id), '{"formatVersion":99}');
    await phone.restartApp();
    await (await launchTablet()).saveTrip(trip, { title: 'Osaka' });
    await jest.runAllTimersAsync();

    values.set(getTripKey(trip.id), readableText);
    await phone.restartApp();
    await syncDevices(phone);
  });

  it('receives the edit that was skipped', () => {
    expect(phone.listTitles()).toEqual(['Osaka']);
  });

  it('is no longer listed as skipped', () => {
    expect(phone.getSession().skippedIds).toEqual([]);
  });
});

describe('a server that rejects every write', () => {
  beforeEach(() => {
    writeTrips.mockRejectedValue(new CloudError('permissionDenied'));
  });

  it('sets the status to error and keeps the queue', async () => {
    await queueTrips([trip]);

    expect(phone.getSyncState()).toMatchObject({
      status: 'error',
      errorCode: 'recordRejected',
      pendingCount: 1,
    });
  });

  it('receives the single-record retries of one batch only', async () => {
    await queueTrips(generateTrips(1000, { today: TODAY }));

    expect(writeTrips).toHaveBeenCalledTimes(1 + 200);
  });
});

describe('a first sync of 1,000 trips', () => {
  const trips = generateTrips(1000, { today: TODAY });

  it('takes 5 write requests', async () => {
    await queueTrips(trips);

    expect(writeTrips).toHaveBeenCalledTimes(5);
  });

  it('reports upload progress', async () => {
    const completedCounts = recordProgress(phone, 'upload');

    await queueTrips(trips);

    expect([...completedCounts]).toEqual([0, 200, 400, 600, 800]);
  });

  it('reports download progress', async () => {
    await queueTrips(trips);
    const tablet = await launchDevice(createFakeClient(server));
    const completedCounts = recordProgress(tablet, 'download');

    await signInDevice(tablet, credentials);

    expect([...completedCounts]).toEqual([500, 1000]);
  });
});
