import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { launchDevice, registerDevice, signInDevice } from '@/tests/support/sync/device';
import { createFakeClient } from '@/tests/support/sync/fakeCloud';
import { createFakeServer } from '@/tests/support/sync/fakeServer';
import { INVARIANTS, runSteps, SHARED_TRIP, stepsArbitrary } from '@/tests/support/sync/simulation';
import { NOW } from '@/tests/support/trips';

const LATENCY_MS = 10;
const runs = [];

async function waitForResult(promise) {
  const onSettled = jest.fn();
  void Promise.allSettled([promise]).then(onSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (onSettled.mock.calls.length === 0) await jest.advanceTimersByTimeAsync(LATENCY_MS);
  return promise;
}

async function runSimulation(steps) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const server = createFakeServer();
  const devices = await Promise.all(
    [[SHARED_TRIP], [], []].map((trips) =>
      launchDevice(createFakeClient(server, { latencyMs: LATENCY_MS }), { trips }),
    ),
  );
  const credentials = await waitForResult(registerDevice(devices[0]));
  for (const device of devices.slice(1)) await waitForResult(signInDevice(device, credentials));

  const advanceTime = jest.advanceTimersByTimeAsync;
  const history = await runSteps(devices, steps, { credentials, advanceTime, waitForResult });
  await jest.runAllTimersAsync();
  return { devices, history };
}

beforeAll(async () => {
  for (const steps of fc.sample(stepsArbitrary, PROPERTY_OPTIONS))
    runs.push(await runSimulation(steps));
});

it.each(Object.entries(INVARIANTS))('in 200 seeded three-device runs, %s', (_, assertInvariant) => {
  for (const { devices, history } of runs) assertInvariant(devices, history);
});
