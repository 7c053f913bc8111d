import { getErrorCode, type CloudErrorCode } from './cloudError';
import type { CycleKind, CycleResult } from './syncCycle';
import { FOLLOW_UP_DELAY_MS, getBackoffDelayMs } from './timing';

interface SchedulerOptions {
  runCycle(kind: CycleKind): Promise<CycleResult>;
  /** Called when no cycle is left to run, with null after a success. */
  onSettled(errorCode: CloudErrorCode | null): void;
  /** Aborting cancels the timer and suppresses `onSettled`. */
  signal: AbortSignal;
}

interface SyncScheduler {
  /** Runs a cycle after the current one, if any. Resolves with whether it succeeded. */
  requestCycle(): Promise<boolean>;
  resetBackoff(): void;
}

/** Runs one cycle at a time, and owns the retry and follow-up timer. */
export function createSyncScheduler({
  runCycle,
  onSettled,
  signal,
}: SchedulerOptions): SyncScheduler {
  let activeRun: Promise<boolean> | null = null;
  let isCycleRequested = false;
  let nextKind: CycleKind = 'full';
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function requestFullCycle(): void {
    nextKind = 'full';
    void requestCycle();
  }

  function finishRun(errorCode: CloudErrorCode | null, nextDelayMs: number | null): void {
    activeRun = null;
    if (signal.aborted) return;
    if (nextDelayMs !== null) timer = setTimeout(requestFullCycle, nextDelayMs);
    onSettled(errorCode);
  }

  async function runRequestedCycles(): Promise<boolean> {
    clearTimeout(timer);
    try {
      let result: CycleResult;
      do {
        isCycleRequested = false;
        result = await runCycle(nextKind);
        nextKind = 'incremental';
      } while (isCycleRequested);
      failureCount = 0;
      finishRun(null, result.needsFollowUp ? FOLLOW_UP_DELAY_MS : null);
      return true;
    } catch (error) {
      failureCount += 1;
      finishRun(getErrorCode(error), getBackoffDelayMs(failureCount));
      return false;
    }
  }

  function requestCycle(): Promise<boolean> {
    isCycleRequested = true;
    activeRun ??= runRequestedCycles();
    return activeRun;
  }

  return {
    requestCycle,
    resetBackoff() {
      failureCount = 0;
    },
  };
}
