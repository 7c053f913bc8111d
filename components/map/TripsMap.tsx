import { useMemo, useState, type ReactNode } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import {
  getScreenPoint,
  isCoordinateVisible,
  type MapCamera,
  type Viewport,
} from '@/lib/map/camera';
import { getClusterExpansionCamera, getClusterTrips, queryMarkers } from '@/lib/map/markers';
import { getNextOverviewCamera, getOverviewCamera } from '@/lib/map/tripCameras';
import { formatCount } from '@/lib/text/formatCount';
import type { Trip } from '@/lib/trips/trip';

import { MapControls } from './MapControls';
import { AppMap } from './MapFrame';
import { TripCallout } from './TripCallout';
import { TripListSheet, type TripGroup } from './TripListSheet';
import { useMapContent } from './useMapContent';

interface TripsMapProps {
  trips: readonly Trip[];
  today: CalendarDate;
  viewport: Viewport;
}

export function TripsMap({ trips, today, viewport }: TripsMapProps): ReactNode {
  const { clusterIndex, polygons, revision } = useMapContent(trips, today);
  const [camera, setCamera] = useState(() => getOverviewCamera(trips, viewport));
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

  function openCluster(clusterId: number): void {
    const expansionCamera = getClusterExpansionCamera(
      clusterIndex,
      clusterId,
      viewport,
      camera.zoom,
    );
    if (expansionCamera) {
      setCamera(expansionCamera);
      return;
    }
    const clusterTrips = getClusterTrips(clusterIndex, clusterId);
    setListedGroup({
      title: `${formatCount(clusterTrips.length, 'trip')} here`,
      trips: clusterTrips,
    });
  }

  function selectMarker(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    setSelectedMarkerId(markerId);
    setIsCameraMoving(false);
    if (marker && 'clusterId' in marker) openCluster(marker.clusterId);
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
          visibleMarkers={visibleMarkers}
          onListTrips={() => setListedGroup({ title: 'All trips', trips })}
          onFitTrips={() => setCamera(getNextOverviewCamera(trips, viewport, camera))}
        />
        {calloutMarker && 'trip' in calloutMarker && !isCameraMoving && (
          <TripCallout
            key={calloutMarker.id}
            trip={calloutMarker.trip}
            markerPoint={getScreenPoint(calloutMarker.coordinate, camera, viewport)}
            viewport={viewport}
          />
        )}
      </AppMap>
      {listedGroup && <TripListSheet {...listedGroup} onClosed={() => setListedGroup(undefined)} />}
    </>
  );
}
