import { noop } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { createCountdown, type CountdownPart } from '@/lib/dates/countdown';
import { startTicker } from '@/lib/dates/ticker';
import type { TripContent } from '@/lib/trips/trip';
import { useTimeZone } from '@/store/hooks';

const TICK_INTERVAL_MS = 1000;
/** The countdown rounds down, so its text changes 1 ms after each whole second. */
const TICK_OFFSET_MS = 1;

/** Returns the countdown to the departure, updated on the second while the screen is focused. */
export function useCountdown({ startDate, departureTime }: TripContent): CountdownPart[] {
  const timeZone = useTimeZone();
  const getParts = useMemo(
    () => createCountdown(timeZone, startDate, departureTime),
    [timeZone, startDate, departureTime],
  );
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => startTicker(TICK_INTERVAL_MS, () => setNow(new Date()), TICK_OFFSET_MS), []),
  );
  return getParts(now);
}

/** Returns true on `startDate` until `departureTime`, when the status is already ongoing. */
export function useIsLeavingToday(
  { startDate, departureTime }: TripContent,
  today: CalendarDate,
): boolean {
  const timeZone = useTimeZone();
  const departureMs = useMemo(() => {
    if (startDate !== today || departureTime === null) return null;
    return timeZone.getInstant(startDate, departureTime).getTime();
  }, [timeZone, today, startDate, departureTime]);
  const subscribeToTicks = useCallback(
    (onTick: () => void) => (departureMs === null ? noop : startTicker(TICK_INTERVAL_MS, onTick)),
    [departureMs],
  );
  return useSyncExternalStore(
    subscribeToTicks,
    () => departureMs !== null && Date.now() < departureMs,
  );
}
