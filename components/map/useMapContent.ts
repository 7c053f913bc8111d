import { useMemo, useState } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { MapPolygon } from '@/lib/map/mapCanvas';
import { createCountryLocation, listMapStops, type MapLocation } from '@/lib/map/mapStops';
import { createClusterIndex, type ClusterIndex } from '@/lib/map/markers';
import { buildShadedPolygons } from '@/lib/map/shading';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import type { Trip } from '@/lib/trips/trip';

interface MapContent {
  /** What the camera fits: the stops, or the visited countries if there is no trip. */
  locations: readonly MapLocation[];
  clusterIndex: ClusterIndex;
  polygons: MapPolygon[];
  /** Increases whenever the content is rebuilt. */
  revision: number;
}

/** Builds what the Map tab draws, once per change of an argument. */
export function useMapContent(
  trips: readonly Trip[],
  countryStatuses: CountryStatuses,
  today: CalendarDate,
): MapContent {
  const content = useMemo(() => {
    const stops = listMapStops(trips);
    return {
      locations: trips.length > 0 ? stops : [...countryStatuses.keys()].map(createCountryLocation),
      clusterIndex: createClusterIndex(stops, today),
      polygons: buildShadedPolygons(countryStatuses),
    };
  }, [trips, countryStatuses, today]);
  const [latest, setLatest] = useState({ content, revision: 0 });
  if (latest.content !== content) setLatest({ content, revision: latest.revision + 1 });
  return { ...content, revision: latest.revision };
}
