import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_FILTERS, type TripFilters } from '@/lib/trips/filterTrips';
import type { SortOrder } from '@/lib/trips/sortTrips';

interface TripListState {
  query: string;
  filters: TripFilters;
  /** Overrides the default order from Settings. */
  sortOverride: SortOrder | null;
  /** True from the search shortcut until the search field has taken focus. */
  isSearchFocusRequested: boolean;
}

/** The view state of Trips. It is not persisted. */
export interface TripListStore extends StoreApi<TripListState> {
  setQuery(query: string): void;
  setSortOverride(sortOverride: SortOrder | null): void;
  setIsSearchFocusRequested(isSearchFocusRequested: boolean): void;
  updateFilters(changes: Partial<TripFilters>): void;
  clearQueryAndFilters(): void;
}

export function createTripListStore(): TripListStore {
  const store = createStore<TripListState>(() => ({
    query: '',
    filters: EMPTY_FILTERS,
    sortOverride: null,
    isSearchFocusRequested: false,
  }));
  return {
    ...store,
    setQuery: (query) => store.setState({ query }),
    setSortOverride: (sortOverride) => store.setState({ sortOverride }),
    setIsSearchFocusRequested: (isSearchFocusRequested) =>
      store.setState({ isSearchFocusRequested }),
    updateFilters: (changes) =>
      store.setState(({ filters }) => ({ filters: { ...filters, ...changes } })),
    clearQueryAndFilters: () => store.setState({ query: '', filters: EMPTY_FILTERS }),
  };
}
