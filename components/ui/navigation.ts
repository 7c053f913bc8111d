import { router } from 'expo-router';

import { getTripPath, NEW_TRIP_PATH, PAST_TRIP_PATH } from '@/lib/routes';

/** Returns to the previous screen, or to Trips when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs. */
export function dismissToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/');
}

export function openTripDetail(tripId: string): void {
  router.navigate(getTripPath(tripId));
}

export function openNewTrip(): void {
  router.navigate(NEW_TRIP_PATH);
}

/** Opens the editor on dates that have passed. */
export function openPastTrip(): void {
  router.navigate(PAST_TRIP_PATH);
}

/** Opens the editor on a copy of the trip `tripId`, which Save writes as a new trip. */
export function openDuplicateTrip(tripId: string): void {
  router.navigate({ pathname: NEW_TRIP_PATH, params: { copyOf: tripId } });
}

/** Opens the days per country in `year`, or in all years for null. */
export function openCountries(year: number | null): void {
  router.navigate(year === null ? '/countries' : `/countries?year=${year}`);
}

/** Opens Where I’ve been, with a search for `countryCode` if it is given. */
export function openVisitedCountries(countryCode?: string): void {
  router.navigate(countryCode === undefined ? '/visited' : `/visited?country=${countryCode}`);
}

export function openLimit(limitId: string): void {
  router.navigate(`/stay-limit/${limitId}`);
}
