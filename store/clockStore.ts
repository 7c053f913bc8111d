import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { startTicker } from '@/lib/dates/ticker';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { AppLifecycle, Unsubscribe } from '@/lib/platformEvents';

interface ClockState {
  today: CalendarDate;
}

export interface ClockStore extends StoreApi<ClockState> {
  /** Keeps `today` current until the returned function is called. */
  startClock(): Unsubscribe;
}

// Midnight is on a minute boundary in every time zone, so one ticker detects midnight and any
// clock or time zone change in the foreground.
const TICK_INTERVAL_MS = 60_000;

function readToday(): CalendarDate {
  return getDeviceTimeZone().getDate(new Date());
}

export function createClockStore(lifecycle: AppLifecycle): ClockStore {
  const store = createStore<ClockState>(() => ({ today: readToday() }));

  function refreshToday(): void {
    const today = readToday();
    if (today !== store.getState().today) store.setState({ today });
  }

  function startClock(): Unsubscribe {
    const stopTicker = startTicker(TICK_INTERVAL_MS, refreshToday);
    const unsubscribe = lifecycle.subscribeToForeground(refreshToday);
    return () => {
      stopTicker();
      unsubscribe();
    };
  }

  return { ...store, startClock };
}
