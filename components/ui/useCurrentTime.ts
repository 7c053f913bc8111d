import { useEffect, useState } from 'react';

import { startTicker } from '@/lib/dates/ticker';

const TICK_INTERVAL_MS = 60_000;

/** Returns the current time, which is updated at the start of each minute. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => startTicker(TICK_INTERVAL_MS, () => setNow(new Date())), []);
  return now;
}
