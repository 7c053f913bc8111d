import { useMemo, useState } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { MapPolygon } from '@/lib/map/mapCanvas';
import { buildClusterIndex, type ClusterIndex } from '@/lib/map/markers';
import { buildShadedPolygons } from '@/lib/map/shading';
import type { Trip } from '@/lib/trips/trip';

interface MapContent {
  clusterIndex: ClusterIndex;
  polygons: MapPolygon[];
  /** Increases whenever the content is rebuilt. */
  revision: number;
}

/** Builds what the Map tab draws, once per change of `trips` or `today`. */
export function useMapContent(trips: readonly Trip[], today: CalendarDate): MapContent {
  const clusterIndex = useMemo(() => buildClusterIndex(trips, today), [trips, today]);
  const polygons = useMemo(() => buildShadedPolygons(trips, today), [trips, today]);
  const [latest, setLatest] = useState({ clusterIndex, revision: 0 });
  if (latest.clusterIndex !== clusterIndex)
    setLatest({ clusterIndex, revision: latest.revision + 1 });
  return { ...latest, polygons };
}
