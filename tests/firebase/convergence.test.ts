import { delay } from 'es-toolkit';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { signInDevice, syncDevices } from '@/tests/support/sync/device';
import { expectConvergence, runSteps, stepsArbitrary } from '@/tests/support/sync/simulation';

import { launchEmulatorDevice, launchSyncedPair } from './support/emulator';

const RUNS = fc.sample(fc.record({ steps: stepsArbitrary }), { ...PROPERTY_OPTIONS, numRuns: 3 });

it.each(RUNS)('three devices converge on the winning edits in random run %#', async ({ steps }) => {
  const { phone, tablet, credentials } = await launchSyncedPair();
  const devices = [phone, tablet, await launchEmulatorDevice()];
  await signInDevice(devices[2], credentials);

  const edits = await runSteps(devices, steps, delay);
  await syncDevices(...devices, ...devices);

  expectConvergence(devices, edits);
});
