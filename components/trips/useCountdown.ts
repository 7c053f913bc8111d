import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCountdown } from '@/lib/dates/countdown';
import { startTicker } from '@/lib/dates/ticker';

/** Returns the countdown to `startDate`, updated on the second while the screen is focused. */
export function useCountdown(startDate: CalendarDate): string {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(useCallback(() => startTicker(1000, () => setNow(new Date())), []));
  return formatCountdown(startDate, now);
}
