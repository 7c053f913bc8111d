import { delay, identity } from 'es-toolkit';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { signInDevice, syncDevices } from '@/tests/support/sync/device';
import { INVARIANTS, runSteps, SHARED_TRIP, stepsArbitrary } from '@/tests/support/sync/simulation';

import { launchEmulatorDevice, launchSyncedPair } from './support/emulator';

const RUNS = fc.sample(fc.record({ steps: stepsArbitrary }), { ...PROPERTY_OPTIONS, numRuns: 3 });

it.each(RUNS)('the invariants hold in seeded three-device run %#', async ({ steps }) => {
  const { phone, tablet, credentials } = await launchSyncedPair({ trips: [SHARED_TRIP] });
  const devices = [phone, tablet, await launchEmulatorDevice()];
  await signInDevice(devices[2], credentials);

  const history = await runSteps(devices, steps, {
    credentials,
    advanceTime: delay,
    waitForResult: identity,
  });
  await syncDevices(...devices, ...devices);

  for (const assertInvariant of Object.values(INVARIANTS)) assertInvariant(devices, history);
});
