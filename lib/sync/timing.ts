import type { ServerTimestamp } from './cloudService';

export const REQUEST_TIMEOUT_MS = 15_000;

const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;

/** A smaller offset cannot be distinguished from request latency. */
const MIN_CLOCK_OFFSET_MS = 30_000;

/** Concurrent writes can become visible out of `syncedAt` order, so pulls overlap by this much. */
const CURSOR_OVERLAP_MS = 60_000;

/** Exceeds the overlap by the one-second resolution of the server time. */
export const FOLLOW_UP_DELAY_MS = CURSOR_OVERLAP_MS + 1000;

/** Returns the retry delay after `failureCount` consecutive failures: 2, 4, 8 s, up to 5 minutes. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

export function getClockOffsetMs(serverTime: number, deviceTime: number): number {
  const offsetMs = serverTime - deviceTime;
  return Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs;
}

export function toMilliseconds({ seconds, nanoseconds }: ServerTimestamp): number {
  return seconds * 1000 + Math.floor(nanoseconds / 1e6);
}

/** Returns the cursor after a complete pull that covered server times up to `pulledUntil`. */
export function advanceCursor(cursor: number, pulledUntil: number): number {
  return Math.max(cursor, Math.floor(pulledUntil) - CURSOR_OVERLAP_MS);
}
