import { router } from 'expo-router';

import { getTripPath, NEW_TRIP_PATH } from '@/lib/routes';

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
