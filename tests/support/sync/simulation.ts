import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { CloudError } from '@/lib/sync/cloudError';
import { countPendingChanges } from '@/lib/sync/uploadQueue';

import { createTestBackup } from '../backups';
import { createTestTrip } from '../trips';
import { authenticateWithConsent, YEAR_MS } from './device';
import { interceptRequests } from './interceptRequests';

/** Every device edits its notes, and no device deletes it. */
export const SHARED_TRIP = createTestTrip();
const DELETABLE_TRIP = createTestTrip();

/** By device index, the field of `SHARED_TRIP` and the visited country that no other device edits. */
const EXCLUSIVE_GROUPS = [
  { countryCode: 'GR', createChanges: (text) => ({ title: text }) },
  { countryCode: 'PE', createChanges: (text) => ({ location: text }) },
  { countryCode: 'KE', createChanges: (text) => ({ highlights: [text] }) },
];

function findSharedTrip(device) {
  return device.listTrips().find(({ id }) => id === SHARED_TRIP.id);
}

/** False from the removal of the device's data until it has pulled its own earlier edits. */
function hasOwnEdits({ device, history }) {
  if (device.getSession().lastSyncedAt !== null) history.clearedDevices.delete(device);
  return !history.clearedDevices.has(device);
}

function hasUnsyncedData(device) {
  const { settingsStore, tripStore } = device.stores;
  const pendingCount = countPendingChanges(
    tripStore.getRecords().values(),
    settingsStore.getState(),
  );
  return pendingCount + device.listConflicts(SHARED_TRIP).length > 0;
}

const OPERATIONS = {
  async editExclusiveField({ device, deviceIndex, history, text }) {
    if (!hasOwnEdits({ device, history })) return;
    const changes = EXCLUSIVE_GROUPS[deviceIndex].createChanges(text);
    Object.assign(history.exclusiveFields, changes);
    await device.editTrip(SHARED_TRIP, changes);
  },
  async toggleVisitedCountry({ device, deviceIndex, history }) {
    if (!hasOwnEdits({ device, history })) return;
    const { countryCode } = EXCLUSIVE_GROUPS[deviceIndex];
    const toggleCountry = ({ [countryCode]: year, ...others }) =>
      year ? others : { ...others, [countryCode]: 2009 };
    history.visitedCountries = toggleCountry(history.visitedCountries);
    await device.updateSettings(({ visitedCountries }) => ({
      visitedCountries: toggleCountry(visitedCountries),
    }));
  },
  async editNotes({ device, history, text }) {
    if (!findSharedTrip(device)) return;
    history.unreplacedNotes.delete(findSharedTrip(device).notes);
    history.unreplacedNotes.add(text);
    await device.editTrip(SHARED_TRIP, { notes: text });
  },
  saveTrip: ({ device, text }) => device.saveTrip(DELETABLE_TRIP, { title: text }),
  deleteTrip: ({ device }) => device.deleteTrip(DELETABLE_TRIP),
  disconnectDevice: ({ device }) => device.setAirplaneMode(true),
  reconnectDevice: ({ device }) => device.setAirplaneMode(false),
  restartApp: ({ device }) => device.restartApp(),
  changeClock: ({ device, clockSkewMs }) => Object.assign(device, { clockSkewMs }),
  loseAcknowledgements({ interceptors }) {
    for (const interceptor of interceptors) {
      interceptor.mockImplementationOnce(async (sendRequest) => {
        await sendRequest();
        throw new CloudError('offline');
      });
    }
  },
  createBackup({ device, history }) {
    history.backup = createTestBackup(device.listTrips(), { settings: device.getSettings() });
  },
  async restoreBackup({ device, history }) {
    // On a clock that is ahead, a restore takes future timestamps for edits of the same groups.
    if (device.stores.getEditContext().now > Date.now()) return;
    await device.stores.backupStore.restoreBackup(history.backup);
  },
  signOutKeepingTrips: ({ device }) => device.signOut('keepTrips'),
  async signOutRemovingTrips({ device, history }) {
    if (hasUnsyncedData(device)) return;
    await device.signOut('removeTrips');
    history.clearedDevices.add(device);
  },
  async signIn({ device, credentials }) {
    device.setAirplaneMode(false);
    if (!device.getSession().account) await authenticateWithConsent(device.stores, credentials);
  },
};

const FREQUENT_OPERATIONS = ['editExclusiveField', 'editNotes', 'signIn'];

/** Steps for three devices. `delayMs` passes after each, so that most steps interrupt a cycle. */
export const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(
      ...FREQUENT_OPERATIONS,
      ...FREQUENT_OPERATIONS,
      ...Object.keys(OPERATIONS),
    ),
    deviceIndex: fc.nat(2),
    clockSkewMs: fc.constantFrom(0, 20_000, -20_000, 180_000, YEAR_MS, -YEAR_MS),
    delayMs: fc.nat(150),
  }),
  { minLength: 40, maxLength: 60 },
);

/**
 * Applies `steps` to three devices that hold `SHARED_TRIP`, signs them all in, and returns what
 * their users did. `advanceTime` passes time, and `waitForResult` passes it until a promise settles.
 */
export async function runSteps(devices, steps, { credentials, advanceTime, waitForResult }) {
  const history = {
    exclusiveFields: {},
    visitedCountries: {},
    unreplacedNotes: new Set(),
    clearedDevices: new Set(),
    backup: createTestBackup([SHARED_TRIP]),
  };
  const interceptorsByDevice = devices.map(({ client }) =>
    ['writeTrips', 'writeSettings'].map((methodName) =>
      interceptRequests(client.cloud, methodName),
    ),
  );
  for (const device of devices) await device.restartApp();

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const interceptors = interceptorsByDevice[step.deviceIndex];
    const text = `Edit ${stepIndex}`;
    await waitForResult(
      OPERATIONS[step.operation]({ ...step, device, interceptors, credentials, history, text }),
    );
    await advanceTime(step.delayMs);
  }
  for (const device of devices) await waitForResult(OPERATIONS.signIn({ device, credentials }));
  return history;
}

function getReplicaState(device) {
  return {
    trips: sortBy(device.listTrips(), ['id']),
    settings: device.getSettings(),
    pendingCount: device.getSyncState().pendingCount,
  };
}

/** By name, the assertions that hold once every device has synced. */
export const INVARIANTS = {
  'the devices converge'(devices) {
    for (const device of devices) {
      expect(getReplicaState(device)).toEqual({ ...getReplicaState(devices[0]), pendingCount: 0 });
    }
  },
  'a trip edit that no other device touched survives'([device], { exclusiveFields }) {
    expect(findSharedTrip(device)).toMatchObject(exclusiveFields);
  },
  'a settings edit that no other device touched survives'([device], { visitedCountries }) {
    expect(device.getSettings().visitedCountries).toEqual(visitedCountries);
  },
  'notes that no user saw and replaced are current or kept as a conflict'(
    devices,
    { unreplacedNotes },
  ) {
    const conflicts = devices.flatMap((device) => device.listConflicts(SHARED_TRIP));
    const keptNotes = [
      findSharedTrip(devices[0]).notes,
      ...conflicts.map(({ fields }) => fields.notes),
    ];
    expect(keptNotes).toEqual(expect.arrayContaining([...unreplacedNotes]));
  },
};
