import { generateTrips } from '@/dev/generateTrips';
import { seedStorage } from '@/dev/seedStorage';
import { getTripKey } from '@/lib/storage/tripStorage';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { createTestTrip, TODAY } from '@/tests/support/trips';

let services;

async function launchTripStore() {
  return (await launchStores(services)).tripStore;
}

async function launchWithTrips(trips) {
  await seedStorage(services.storage, trips);
  return launchTripStore();
}

beforeEach(() => {
  services = createTestServices();
});

describe('saveTrip', () => {
  const trip = createTestTrip();

  it('writes only the key of the saved trip', async () => {
    const tripStore = await launchWithTrips([trip, createTestTrip()]);
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await tripStore.saveTrip(trip.id, trip);

    expect(multiSet.mock.calls).toEqual([[[[getTripKey(trip.id), expect.any(String)]]]]);
  });

  it('leaves the state unchanged when the write fails', async () => {
    const tripStore = await launchWithTrips([trip]);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await expect(tripStore.saveTrip(trip.id, { ...trip, title: 'New' })).rejects.toThrow('full');

    expect(tripStore.getState().trips).toEqual([trip]);
  });

  it('rejects with the write error when the reload after it fails too', async () => {
    const tripStore = await launchWithTrips([trip]);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

    await expect(tripStore.saveTrip(trip.id, trip)).rejects.toThrow('disk full');
  });

  it('rejects invalid content', async () => {
    const tripStore = await launchTripStore();

    await expect(tripStore.saveTrip(trip.id, { ...trip, title: '' })).rejects.toThrow('title');
  });

  it('keeps createdAt', async () => {
    const tripStore = await launchWithTrips([trip]);

    await tripStore.saveTrip(trip.id, trip);

    expect(tripStore.getState().trips[0].createdAt).toBe(trip.createdAt);
  });

  it('raises updatedAt even when the clock is behind the previous edit', async () => {
    const updatedAt = Date.parse('2099-01-01');
    const tripStore = await launchWithTrips([{ ...trip, updatedAt }]);

    await tripStore.saveTrip(trip.id, trip);

    expect(tripStore.getState().trips[0].updatedAt).toBe(updatedAt + 1);
  });

  it('applies concurrent saves in call order', async () => {
    const tripStore = await launchTripStore();

    await Promise.all(
      ['First', 'Second'].map((title) => tripStore.saveTrip(trip.id, { ...trip, title })),
    );

    expect((await launchTripStore()).getState().trips).toMatchObject([{ title: 'Second' }]);
  });
});

describe('deleteTrip', () => {
  it('purges a trip that never belonged to an account', async () => {
    const trip = createTestTrip();
    const tripStore = await launchWithTrips([trip]);

    await tripStore.deleteTrip(trip.id);

    expect(services.storage.values.has(getTripKey(trip.id))).toBe(false);
  });

  it('replaces the trip of an account with a pending tombstone', async () => {
    const trip = createTestTrip({ ownerId: 'alice' });
    await (await launchWithTrips([trip])).deleteTrip(trip.id);

    const record = (await launchTripStore()).getRecords().get(trip.id);

    const timestamps = { updatedAt: expect.any(Number), deletedAt: expect.any(Number) };
    expect(record).toEqual({
      value: { id: trip.id, ownerId: 'alice', ...timestamps },
      pending: { serverUpdatedAt: 0, serverFieldUpdatedAt: {} },
    });
  });
});

describe('loadTrips', () => {
  it('loads 3,000 trips with 2,000-character notes', async () => {
    const notes = 'n'.repeat(2000);
    const trips = generateTrips(3000, { today: TODAY }).map((trip) => ({ ...trip, notes }));

    const tripStore = await launchWithTrips(trips);

    expect(tripStore.getState().trips).toEqual(trips);
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val', 'corrupt'],
    ['a missing field', '{"formatVersion":1,"value":{}}', 'corrupt'],
    ['a newer format', '{"formatVersion":99}', 'newerFormat'],
  ])('reports and keeps a record with %s while loading the rest', async (_, text, reason) => {
    const trip = createTestTrip();
    await seedStorage(services.storage, [trip]);
    services.storage.values.set(getTripKey('broken'), text);

    const { trips, unreadableRecords } = (await launchTripStore()).getState();

    expect(trips).toEqual([trip]);
    expect([...unreadableRecords]).toEqual([['broken', reason]]);
    expect(services.storage.values.get(getTripKey('broken'))).toBe(text);
  });
});

describe('applyChanges', () => {
  function planWrites(trips) {
    return () => ({ writes: trips.map((value) => ({ value, pending: null })), purgedIds: [] });
  }

  it('never overwrites a record of a newer format', async () => {
    const trip = createTestTrip();
    services.storage.values.set(getTripKey(trip.id), '{"formatVersion":99}');

    await (await launchTripStore()).applyChanges(planWrites([trip]));

    expect(services.storage.values.get(getTripKey(trip.id))).toBe('{"formatVersion":99}');
  });

  it('repairs a corrupt record with a valid copy', async () => {
    const trip = createTestTrip();
    services.storage.values.set(getTripKey(trip.id), '{');
    const tripStore = await launchTripStore();

    await tripStore.applyChanges(planWrites([trip]));

    expect(tripStore.getState()).toEqual({ trips: [trip], unreadableRecords: new Map() });
  });

  it('rereads a batch that was stored in part', async () => {
    const tripStore = await launchTripStore();
    const { multiSet } = services.storage;
    jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries.slice(0, 4));
      throw new Error('disk full');
    });

    const result = tripStore.applyChanges(planWrites(generateTrips(10, { today: TODAY })));

    await expect(result).rejects.toThrow('disk full');
    expect(tripStore.getState().trips).toHaveLength(4);
  });

  it('keeps the batches stored before a failure', async () => {
    const tripStore = await launchTripStore();
    const { multiSet } = services.storage;
    jest
      .spyOn(services.storage, 'multiSet')
      .mockImplementationOnce(multiSet)
      .mockRejectedValueOnce(new Error('disk full'));

    const result = tripStore.applyChanges(planWrites(generateTrips(600, { today: TODAY })));

    await expect(result).rejects.toThrow('disk full');
    expect(tripStore.getState().trips).toHaveLength(500);
  });
});
