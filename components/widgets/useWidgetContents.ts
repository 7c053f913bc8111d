import { useMemo } from 'react';

import { useCurrentTime } from '@/components/ui/useCurrentTime';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import type { WidgetName } from '@/lib/widgets/widgetName';
import { buildWidgetSnapshots } from '@/lib/widgets/widgetSnapshot';
import { getWidgetState } from '@/lib/widgets/widgetTimeline';
import { useSettings, useToday, useTrips } from '@/store/hooks';

/** Returns what each widget shows now, derived from the snapshots that a publish would send. */
export function useWidgetContents(): Record<WidgetName, WidgetContent> {
  const trips = useTrips();
  const today = useToday();
  const pinnedTripId = useSettings().widgetTripId;
  const snapshots = useMemo(
    () => buildWidgetSnapshots(trips, { pinnedTripId, today, writtenAt: 0 }),
    [trips, pinnedTripId, today],
  );
  const now = useCurrentTime();

  return {
    TripCountdown: getWidgetState('TripCountdown', snapshots, now).content,
    ComingUp: getWidgetState('ComingUp', snapshots, now).content,
    LastTrip: getWidgetState('LastTrip', snapshots, now).content,
  };
}
