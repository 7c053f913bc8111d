import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { countActiveFilters, filterTrips } from '@/lib/trips/filterTrips';
import { buildSearchIndex, searchTrips } from '@/lib/trips/searchTrips';
import { sortTimelineTrips, type SortOrder } from '@/lib/trips/sortTrips';
import type { Trip } from '@/lib/trips/trip';
import { useToday, useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

interface TripList {
  matchingTrips: readonly Trip[];
  sortOrder: SortOrder;
  hasQueryOrFilters: boolean;
}

/** Sorts, searches and filters the trips. Sorting comes first, so a keystroke never sorts. */
export function useTripList(): TripList {
  const trips = useTrips();
  const today = useToday();
  const { settingsStore, tripListStore } = useStores();
  const defaultSortOrder = useStore(settingsStore, (record) => record.value.sort);
  const { query, filters, sortOverride } = useStore(tripListStore);
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== '';
  const sortOrder = sortOverride ?? defaultSortOrder;

  const sortedTrips = useMemo(
    () => sortTimelineTrips(trips, sortOrder, today),
    [trips, sortOrder, today],
  );
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(sortedTrips) : null),
    [isSearching, sortedTrips],
  );
  const matchingTrips = useMemo(() => {
    const searchResults = searchIndex ? searchTrips(searchIndex, deferredQuery) : sortedTrips;
    return filterTrips(searchResults, filters, today);
  }, [searchIndex, deferredQuery, sortedTrips, filters, today]);

  return {
    matchingTrips,
    sortOrder,
    hasQueryOrFilters: isSearching || countActiveFilters(filters) > 0,
  };
}
