import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { TimeZone } from '@/lib/dates/timeZone';
import type { Settings } from '@/lib/settings/settings';
import type { Account } from '@/lib/sync/sessionDocument';
import type { Trip } from '@/lib/trips/trip';

import { useStores } from './StoreProvider';

export function useToday(): CalendarDate {
  return useStore(useStores().clockStore, (state) => state.today);
}

export function useTimeZone(): TimeZone {
  return useStore(useStores().clockStore, (state) => state.timeZone);
}

export function useTrips(): readonly Trip[] {
  return useStore(useStores().tripStore, (state) => state.trips);
}

export function useTrip(tripId: string | null): Trip | undefined {
  return useStore(useStores().tripStore, (state) => state.trips.find(({ id }) => id === tripId));
}

export function useConflictedTrips(): readonly Trip[] {
  const { getRecords } = useStores().tripStore;
  const trips = useTrips();
  return useMemo(
    () => trips.filter(({ id }) => getRecords().get(id)?.conflicts?.length),
    [getRecords, trips],
  );
}

/** Returns whether the account holds a version of the trip that this app version cannot read. */
export function useIsTripReadOnly(tripId: string): boolean {
  return useStore(useStores().sessionStore, (session) => session.skippedIds.includes(tripId));
}

/** Returns null while signed out. */
export function useAccount(): Account | null {
  return useStore(useStores().sessionStore, (session) => session.account);
}

export function useSettings(): Settings {
  return useStore(useStores().settingsStore, (record) => record.value);
}
