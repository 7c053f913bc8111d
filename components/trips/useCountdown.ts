import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCountdown } from '@/lib/dates/countdown';
import { startTicker } from '@/lib/dates/ticker';

const TICK_INTERVAL_MS = 1000;
/** The countdown rounds down, so its text changes 1 ms after each whole second. */
const TICK_OFFSET_MS = 1;

/** Returns the countdown to `startDate`, updated on the second while the screen is focused. */
export function useCountdown(startDate: CalendarDate): string {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => startTicker(TICK_INTERVAL_MS, () => setNow(new Date()), TICK_OFFSET_MS), []),
  );
  return formatCountdown(startDate, now);
}
