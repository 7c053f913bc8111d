import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createCredentials, launchDevice } from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createFakeServer } from '@/tests/support/sync/fakeServer';
import { expectConvergence, runSteps, stepsArbitrary } from '@/tests/support/sync/simulation';
import { NOW } from '@/tests/support/trips';

async function launchSignedInDevice(server, credentials) {
  const device = await launchDevice(createFakeClient(server, { latencyMs: 10 }));
  await device.stores.accountActions.signIn(credentials);
  return device;
}

async function launchThreeDevices() {
  const server = createFakeServer();
  const credentials = createCredentials();
  server.createUser(credentials);
  const launches = Array.from({ length: 3 }, () => launchSignedInDevice(server, credentials));
  await jest.runAllTimersAsync();
  return Promise.all(launches);
}

it('three devices converge on the winning edits in 200 random runs', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.useFakeTimers({ now: new Date(NOW) });
    const devices = await launchThreeDevices();

    const edits = await runSteps(devices, steps, jest.advanceTimersByTimeAsync);
    await jest.runAllTimersAsync();

    expectConvergence(devices, edits);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
