import { useMemo } from 'react';

import { getWidgetContent, type WidgetContent } from '@/lib/widgets/widgetContent';
import { buildWidgetSnapshots } from '@/lib/widgets/widgetSnapshot';
import { useSettings, useToday, useTrips } from '@/store/hooks';

/** Returns what the widgets show today, derived from the same snapshots. */
export function useWidgetContent(): WidgetContent | undefined {
  const trips = useTrips();
  const today = useToday();
  const pinnedTripId = useSettings().widgetTripId;
  return useMemo(() => {
    const snapshots = buildWidgetSnapshots(trips, { pinnedTripId, today, writtenAt: 0 });
    return getWidgetContent(snapshots, today);
  }, [trips, pinnedTripId, today]);
}
