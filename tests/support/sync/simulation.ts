import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { createTestTrip } from '../trips';
import { YEAR_MS } from './device';

const TRIPS = [createTestTrip(), createTestTrip(), createTestTrip()];

const OPERATIONS = {
  edit: (device, { trip, title }) => device.saveTrip(trip, { title }),
  delete: (device, { trip }) => device.deleteTrip(trip),
  disconnect: (device) => device.setAirplaneMode(true),
  reconnect: (device) => device.setAirplaneMode(false),
  restart: (device) => device.restartApp(),
  changeClock: (device, { clockSkewMs }) => Object.assign(device, { clockSkewMs }),
  changeSettings: (device, { trip }) =>
    device.stores.settingsStore.updateSettings({ widgetTripId: trip.id }),
};

/** Steps for three devices. `delayMs` passes after each, so that most steps interrupt a cycle. */
export const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom('edit', 'edit', 'reconnect', ...Object.keys(OPERATIONS)),
    deviceIndex: fc.nat(2),
    tripIndex: fc.nat(TRIPS.length - 1),
    clockSkewMs: fc.constantFrom(0, 20_000, -20_000, 180_000, YEAR_MS, -YEAR_MS),
    delayMs: fc.nat(150),
  }),
  { minLength: 30, maxLength: 40 },
);

/**
 * Appends each local edit to `edits` as it reaches storage. A pending value that is edited again or
 * restamped replaces its entry, because only its last version has to reach the other devices.
 */
function recordEdits({ storage }, edits) {
  const { multiSet } = storage;
  const editIndexByKey = new Map();
  storage.multiSet = (entries) => {
    for (const [key, text] of entries) {
      const { value, pending } = JSON.parse(text);
      if (!pending) continue;
      const wasPending = JSON.parse(storage.values.get(key) ?? '{}').pending;
      if (!wasPending) editIndexByKey.set(key, edits.length);
      edits[editIndexByKey.get(key)] = value;
    }
    return multiSet(entries);
  };
}

/** Applies `steps`, reconnects every device, and returns the live list of edits. */
export async function runSteps(devices, steps, advanceTime) {
  const edits = [];
  for (const device of devices) recordEdits(device.services, edits);
  for (const [stepIndex, step] of steps.entries()) {
    const parameters = { ...step, trip: TRIPS[step.tripIndex], title: `Edit ${stepIndex}` };
    await OPERATIONS[step.operation](devices[step.deviceIndex], parameters);
    await advanceTime(step.delayMs);
  }
  for (const device of devices) device.setAirplaneMode(false);
  return edits;
}

/** Returns the edits of `id` with the highest `updatedAt`. Settings have no `id`. */
function listWinningEdits(edits, id) {
  const candidates = edits.filter((edit) => edit.id === id);
  const latestUpdatedAt = Math.max(...candidates.map(({ updatedAt }) => updatedAt));
  return candidates.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
}

function getReplicaState(device) {
  const records = [...device.stores.tripStore.getRecords().values()];
  return {
    records: sortBy(records, [({ value }) => value.id]),
    settings: device.getSettings(),
    pendingCount: device.getSyncState().pendingCount,
  };
}

/** Asserts that all `devices` hold the same records, and that each record is a winning edit. */
export function expectConvergence(devices, edits) {
  const [firstDevice] = devices;
  for (const device of devices) {
    expect(getReplicaState(device)).toEqual({ ...getReplicaState(firstDevice), pendingCount: 0 });
  }
  for (const id of new Set(edits.map((edit) => edit.id))) {
    const actual = id
      ? firstDevice.listTrips().find((trip) => trip.id === id)
      : firstDevice.getSettings();
    const expected = listWinningEdits(edits, id).map((edit) => (edit.deletedAt ? 'deleted' : edit));
    expect(expected).toContainEqual(actual ?? 'deleted');
  }
}
