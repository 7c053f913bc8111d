import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { startTicker } from '@/lib/dates/ticker';
import { getDeviceTimeZone, type TimeZone } from '@/lib/dates/timeZone';
import { combineUnsubscribes, type AppLifecycle, type Unsubscribe } from '@/lib/platformEvents';

interface ClockState {
  today: CalendarDate;
  timeZone: TimeZone;
}

export interface ClockStore extends StoreApi<ClockState> {
  /** Keeps the state current until the returned function is called. */
  startClock(): Unsubscribe;
}

// Midnight is on a minute boundary in every time zone, so one ticker detects midnight and any
// clock or time zone change in the foreground.
const TICK_INTERVAL_MS = 60_000;

function readClock(): ClockState {
  const timeZone = getDeviceTimeZone();
  return { today: timeZone.getDate(new Date()), timeZone };
}

export function createClockStore(lifecycle: AppLifecycle): ClockStore {
  const store = createStore<ClockState>(readClock);

  function refreshClock(): void {
    const { today, timeZone } = store.getState();
    const clock = readClock();
    if (clock.today !== today || clock.timeZone.name !== timeZone.name) store.setState(clock);
  }

  function startClock(): Unsubscribe {
    return combineUnsubscribes([
      startTicker(TICK_INTERVAL_MS, refreshClock),
      lifecycle.subscribeToForeground(refreshClock),
    ]);
  }

  return { ...store, startClock };
}
