import { CloudError } from './cloudError';
import type { CycleContext, LocalReplica } from './cycleContext';
import { getClockOffsetMs, REQUEST_TIMEOUT_MS } from './timing';

/** Refreshes the ID token, stores the clock offset, and returns the current server time. */
export async function measureClockOffset({ connection, replica }: CycleContext): Promise<number> {
  const requestTime = replica.getDeviceTime();
  const serverTime = await connection.fetchServerTime(true);
  const responseTime = replica.getDeviceTime();
  // Timers stop while the app is suspended, so a response can be much older than its timeout.
  if (responseTime - requestTime > REQUEST_TIMEOUT_MS) throw new CloudError('offline');
  await replica.updateSession({ clockOffsetMs: getClockOffsetMs(serverTime, responseTime) });
  return serverTime;
}

export function getCorrectedTime(replica: LocalReplica): number {
  return replica.getDeviceTime() + replica.getSession().clockOffsetMs;
}
