import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import { buildWidgetSnapshots } from '@/lib/widgets/widgetSnapshot';

import { NOW } from './trips';

/** Returns the snapshots that the app publishes for `trips` at `now`. */
export function buildTestSnapshots(trips, { now = NOW, pinnedTripId = null } = {}) {
  const instant = new Date(now);
  const today = getDeviceTimeZone().getDate(instant);
  return buildWidgetSnapshots(trips, { pinnedTripId, today, writtenAt: instant.getTime() });
}

/** Sets the clock to `now` and publishes `trips` to `host` once. */
export async function publishTrips(host, trips, { now = NOW, pinnedTripId } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const snapshots = buildTestSnapshots(trips, { now, pinnedTripId });
  await host.services.widgetPublisher.publishSnapshots(snapshots);
}
