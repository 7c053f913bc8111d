import { useEffect, useMemo, useState } from 'react';

import { startTicker } from '@/lib/dates/ticker';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import type { WidgetName } from '@/lib/widgets/widgetName';
import { buildWidgetSnapshots } from '@/lib/widgets/widgetSnapshot';
import { getWidgetState } from '@/lib/widgets/widgetTimeline';
import { useSettings, useToday, useTrips } from '@/store/hooks';

/** Midnight and every departure time are on a minute boundary. */
const TICK_INTERVAL_MS = 60_000;

/** Returns what each widget shows now, derived from the snapshots that a publish would send. */
export function useWidgetContents(): Record<WidgetName, WidgetContent> {
  const trips = useTrips();
  const today = useToday();
  const pinnedTripId = useSettings().widgetTripId;
  const snapshots = useMemo(
    () => buildWidgetSnapshots(trips, { pinnedTripId, today, writtenAt: 0 }),
    [trips, pinnedTripId, today],
  );
  const [now, setNow] = useState(() => new Date());
  useEffect(() => startTicker(TICK_INTERVAL_MS, () => setNow(new Date())), []);

  return {
    TripCountdown: getWidgetState('TripCountdown', snapshots, now).content,
    ComingUp: getWidgetState('ComingUp', snapshots, now).content,
    LastTrip: getWidgetState('LastTrip', snapshots, now).content,
  };
}
