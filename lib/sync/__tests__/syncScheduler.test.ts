import { delay } from 'es-toolkit';

import { CloudError } from '../cloudError';
import { createSyncScheduler } from '../syncScheduler';

let abortController, runCycle, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  abortController = new AbortController();
  runCycle = jest.fn().mockResolvedValue({ needsFollowUp: false });
  scheduler = createSyncScheduler({
    runCycle,
    onSettled: jest.fn(),
    signal: abortController.signal,
  });
});

it('merges the requests made during a cycle into one later cycle', async () => {
  runCycle.mockImplementationOnce(() => delay(1000));

  for (let count = 0; count < 3; count += 1) void scheduler.requestCycle();

  expect(runCycle).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(runCycle.mock.calls).toEqual([['full'], ['incremental']]);
});

it('retries after 2, 4 and 8 s, and at most every 5 minutes', async () => {
  runCycle.mockRejectedValue(new CloudError('offline'));
  await scheduler.requestCycle();

  const delaysInSeconds = [];
  while (runCycle.mock.calls.length <= 10) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startTime) / 1000);
  }

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('runs one full follow-up cycle after 61 s', async () => {
  runCycle.mockResolvedValueOnce({ needsFollowUp: true });

  await scheduler.requestCycle();
  await jest.runAllTimersAsync();

  expect([Date.now(), runCycle.mock.calls]).toEqual([61_000, [['full'], ['full']]]);
});

it('cancels its retry when aborted', async () => {
  runCycle.mockRejectedValue(new CloudError('offline'));
  await scheduler.requestCycle();

  abortController.abort();

  expect(jest.getTimerCount()).toBe(0);
});
