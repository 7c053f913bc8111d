import { memo, useMemo, useState, type ReactNode } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import {
  getScreenPoint,
  isCoordinateVisible,
  type MapCamera,
  type Viewport,
} from '@/lib/map/camera';
import { getClusterExpansionCamera, queryMarkers, type TripMarker } from '@/lib/map/markers';
import { getNextOverviewCamera } from '@/lib/map/tripCameras';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { formatCount } from '@/lib/text/formatCount';
import type { Trip } from '@/lib/trips/trip';

import { MapControls } from './MapControls';
import { AppMap } from './MapFrame';
import { TripCallout } from './TripCallout';
import { TripListSheet, type TripGroup } from './TripListSheet';
import { useMapContent } from './useMapContent';
import { useOverviewCamera } from './useOverviewCamera';

interface TripsMapProps {
  trips: readonly Trip[];
  countryStatuses: CountryStatuses;
  today: CalendarDate;
  viewport: Viewport;
}

/** Memoised, because its screen renders on every save and focus change, also while hidden. */
export const TripsMap = memo(function TripsMap({
  trips,
  countryStatuses,
  today,
  viewport,
}: TripsMapProps): ReactNode {
  const { locations, clusterIndex, polygons, revision } = useMapContent(
    trips,
    countryStatuses,
    today,
  );
  const [camera, setCamera] = useOverviewCamera(locations, viewport);
  const [isCameraMoving, setIsCameraMoving] = useState(false);
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const [listedGroup, setListedGroup] = useState<TripGroup>();
  const markers = useMemo(
    () => queryMarkers(clusterIndex, camera, viewport),
    [clusterIndex, camera, viewport],
  );
  const visibleMarkers = markers.filter(({ coordinate }) =>
    isCoordinateVisible(coordinate, camera, viewport),
  );
  const calloutMarker = visibleMarkers.find(({ id }) => id === selectedMarkerId);

  function finishCameraMove(finalCamera: MapCamera): void {
    setCamera(finalCamera);
    setIsCameraMoving(false);
  }

  function openCluster(marker: TripMarker): void {
    const expansionCamera = getClusterExpansionCamera(marker.stops, viewport, camera.zoom);
    const title = `${formatCount(marker.tripCount, 'trip')} here`;
    if (expansionCamera) setCamera(expansionCamera);
    else setListedGroup({ title, trips: marker.trips });
  }

  function selectMarker(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    setSelectedMarkerId(markerId);
    setIsCameraMoving(false);
    if (marker && marker.tripCount > 1) openCluster(marker);
  }

  return (
    <>
      <AppMap
        // A mounted canvas cannot change its polygons or redraw a marker.
        key={revision}
        viewport={viewport}
        camera={camera}
        markers={markers}
        polygons={polygons}
        onCameraMoveStart={() => setIsCameraMoving(true)}
        onCameraChange={finishCameraMove}
        onMarkerPress={selectMarker}
        onPress={() => setSelectedMarkerId(undefined)}
      >
        <MapControls
          tripCount={trips.length}
          countryStatuses={countryStatuses}
          visibleMarkers={visibleMarkers}
          onListTrips={() => setListedGroup({ title: 'All trips', trips })}
          onFit={() => setCamera(getNextOverviewCamera(locations, viewport, camera))}
        />
        {calloutMarker?.tripCount === 1 && !isCameraMoving && (
          <TripCallout
            key={calloutMarker.id}
            stops={calloutMarker.stops}
            markerPoint={getScreenPoint(calloutMarker.coordinate, camera, viewport)}
            viewport={viewport}
          />
        )}
      </AppMap>
      {listedGroup && <TripListSheet {...listedGroup} onClosed={() => setListedGroup(undefined)} />}
    </>
  );
});
