import { isEqual, keyBy, range } from 'es-toolkit';

import { generateTrips } from '@/dev/generateTrips';
import { seedStorage } from '@/dev/seedStorage';
import { createAppStores, loadAppStores } from '@/store/appStores';
import { deleteAllData } from '@/store/deleteAllData';
import { createTestBackup } from '@/tests/support/backups';
import { createFaultyStorage } from '@/tests/support/faultyStorage';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { createTestTrip, NOW, TODAY } from '@/tests/support/trips';

const now = Date.parse(NOW);
const ownerId = 'account';
const initialTrips = [createTestTrip({ ownerId }), createTestTrip(), createTestTrip({ ownerId })];
const [firstTrip, secondTrip, ownedTrip] = initialTrips;
const newTrip = createTestTrip({ ownerId, createdAt: now, updatedAt: now });
const editedTrip = {
  ...firstTrip,
  title: 'Edited',
  notes: 'Edited too',
  updatedAt: now,
  fieldUpdatedAt: { ...firstTrip.fieldUpdatedAt, title: now, notes: now },
};
/** Enough trips for three write batches. */
const backupTrips = [
  editedTrip,
  ...generateTrips(1100, { today: TODAY }).map((trip) => ({ ...trip, ownerId, updatedAt: now })),
];

const OPERATIONS = [
  {
    name: 'adding a trip',
    runOperation: ({ tripStore }) => tripStore.saveTrip(newTrip.id, newTrip),
    expectedTrips: [...initialTrips, newTrip],
  },
  {
    name: 'editing a trip',
    runOperation: ({ tripStore }) => tripStore.saveTrip(editedTrip.id, editedTrip),
    expectedTrips: [editedTrip, secondTrip, ownedTrip],
  },
  {
    name: 'deleting a trip',
    runOperation: ({ tripStore }) => tripStore.deleteTrip(secondTrip.id),
    expectedTrips: [firstTrip, ownedTrip],
  },
  {
    name: 'deleting the trip of an account',
    runOperation: ({ tripStore }) => tripStore.deleteTrip(ownedTrip.id),
    expectedTrips: [firstTrip, secondTrip],
  },
  {
    name: 'restoring a backup',
    runOperation: ({ backupStore }) => backupStore.restoreBackup(createTestBackup(backupTrips)),
    expectedTrips: [...backupTrips, secondTrip, ownedTrip],
  },
  { name: 'deleting all data', runOperation: deleteAllData, expectedTrips: [] },
];

/** The first seed applies a faulty one-key write, and the second drops it. */
const FAULTS = ['failure', 'interruption'].flatMap((faultType) =>
  [1, 1000].map((seed) => ({ faultType, seed })),
);

function indexTrips(trips) {
  return keyBy(trips, ({ id }) => id);
}

async function readStateAfterRestart(services) {
  return (await launchStores(services)).tripStore.getState();
}

/** Launches on `initialTrips` and runs the operation, with `fault` injected into storage. */
async function runWithFault(runOperation, fault) {
  const services = createTestServices();
  await seedStorage(services.storage, initialTrips);
  const faultyServices = { ...services, storage: createFaultyStorage(services.storage, fault) };
  const stores = createAppStores(faultyServices);
  const [{ status }] = await Promise.allSettled([
    loadAppStores(stores).then(() => runOperation(stores, faultyServices)),
  ]);
  return { services, status, callCount: faultyServices.storage.getCallCount() };
}

/** Returns one run for each storage call that the launch and the operation make. */
async function runWithFaultInEachCall(runOperation, fault) {
  const { callCount } = await runWithFault(runOperation, { faultIndex: Infinity });
  return Promise.all(
    range(callCount).map((faultIndex) => runWithFault(runOperation, { ...fault, faultIndex })),
  );
}

beforeAll(() => jest.useFakeTimers({ now }));

describe.each(OPERATIONS)('$name', ({ runOperation, expectedTrips }) => {
  const initialById = indexTrips(initialTrips);
  const expectedById = indexTrips(expectedTrips);

  it('survives a restart once it is acknowledged', async () => {
    const { services } = await runWithFault(runOperation, { faultIndex: Infinity });

    expect(indexTrips((await readStateAfterRestart(services)).trips)).toEqual(expectedById);
  });

  describe.each(FAULTS)('with $faultType of each storage call, seed $seed', (fault) => {
    it('is never acknowledged', async () => {
      const runs = await runWithFaultInEachCall(runOperation, fault);

      expect(new Set(runs.map(({ status }) => status))).toEqual(new Set(['rejected']));
    });

    it('leaves every trip whole, in its previous or its new state', async () => {
      for (const { services } of await runWithFaultInEachCall(runOperation, fault)) {
        const { trips, unreadableRecords } = await readStateAfterRestart(services);

        const actualById = indexTrips(trips);
        const corruptIds = Object.keys({ ...initialById, ...actualById }).filter(
          (id) =>
            ![initialById[id], expectedById[id]].some((trip) => isEqual(trip, actualById[id])),
        );
        expect([...corruptIds, ...unreadableRecords.keys()]).toEqual([]);
      }
    });

    it('completes when it is repeated after a restart', async () => {
      for (const { services } of await runWithFaultInEachCall(runOperation, fault)) {
        await runOperation(await launchStores(services), services);

        const { trips } = await readStateAfterRestart(services);
        expect(new Map(trips.map(({ id, title }) => [id, title]))).toEqual(
          new Map(expectedTrips.map(({ id, title }) => [id, title])),
        );
      }
    });
  });
});
