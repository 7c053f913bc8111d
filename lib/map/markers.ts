import type { BBox, Position } from 'geojson';
import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCount } from '@/lib/text/formatCount';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { STATUS_LABELS } from '@/lib/trips/tripText';

import { getCoordinateAtPoint, getWorldSize, type MapCamera, type Viewport } from './camera';
import { fitCamera } from './fitCamera';
import type { MapMarker } from './mapCanvas';
import type { MarkerStatus } from './markerStyles';
import { convertPosition } from './mercator';
import { OVERVIEW_PADDING } from './tripCameras';
import { getTripCoordinate } from './tripCoordinate';

const MAX_MARKER_COUNT = 200;

/** Trips that still share a cluster at this zoom, at most 100 metres apart, count as one point. */
const MAX_CLUSTER_ZOOM = 16;
const CLUSTER_RADIUS = 40;
/** The margin around the viewport in which markers are mounted ahead of a pan, in points. */
const OVERSCAN = 160;

interface ClusterProperties {
  status: MarkerStatus;
}

interface TripProperties extends ClusterProperties {
  trip: Trip;
}

export interface ClusterIndex {
  clusters: Supercluster<TripProperties, ClusterProperties>;
  today: CalendarDate;
}

export type TripMarker = MapMarker & ({ trip: Trip } | { clusterId: number });

export function createTripMarker(trip: Trip, today: CalendarDate): TripMarker {
  const status = getTripStatus(trip, today);
  return {
    id: trip.id,
    coordinate: getTripCoordinate(trip),
    status,
    tripCount: 1,
    accessibilityLabel: `${STATUS_LABELS[status]} trip: ${trip.title}`,
    trip,
  };
}

function createClusterMarker(
  position: Position,
  properties: ClusterFeature<ClusterProperties>['properties'],
): TripMarker {
  return {
    id: `cluster-${properties.cluster_id}`,
    coordinate: convertPosition(position),
    status: properties.status,
    tripCount: properties.point_count,
    accessibilityLabel: `Group of ${formatCount(properties.point_count, 'trip')}`,
    clusterId: properties.cluster_id,
  };
}

export function buildClusterIndex(trips: readonly Trip[], today: CalendarDate): ClusterIndex {
  const features = trips.map((trip): PointFeature<TripProperties> => {
    const { latitude, longitude } = getTripCoordinate(trip);
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [longitude, latitude] },
      properties: { trip, status: getTripStatus(trip, today) },
    };
  });
  const clusters = new Supercluster<TripProperties, ClusterProperties>({
    extent: getWorldSize(0),
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ status }) => ({ status }),
    reduce(cluster, { status }) {
      if (cluster.status !== status) cluster.status = 'mixed';
    },
  });
  return { clusters: clusters.load(features), today };
}

function getOverscanBounds(camera: MapCamera, viewport: Viewport): BBox {
  const { longitude } = camera.center;
  const halfSpan = (360 * (viewport.width / 2 + OVERSCAN)) / getWorldSize(camera.zoom);
  const north = getCoordinateAtPoint({ x: 0, y: -OVERSCAN }, camera, viewport);
  const south = getCoordinateAtPoint({ x: 0, y: viewport.height + OVERSCAN }, camera, viewport);
  return [longitude - halfSpan, south.latitude, longitude + halfSpan, north.latitude];
}

/** Returns the markers in and near the viewport, clustered until `MAX_MARKER_COUNT` suffice. */
export function queryMarkers(
  { clusters, today }: ClusterIndex,
  camera: MapCamera,
  viewport: Viewport,
): TripMarker[] {
  const bounds = getOverscanBounds(camera, viewport);
  let zoom = Math.min(Math.round(camera.zoom), MAX_CLUSTER_ZOOM);
  let features = clusters.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = clusters.getClusters(bounds, zoom);
  }
  return features.map(({ geometry, properties }) =>
    'trip' in properties
      ? createTripMarker(properties.trip, today)
      : createClusterMarker(geometry.coordinates, properties),
  );
}

export function getClusterTrips({ clusters }: ClusterIndex, clusterId: number): Trip[] {
  return clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties.trip);
}

/** Returns a camera at which the cluster splits, or null if its trips are on one point. */
export function getClusterExpansionCamera(
  index: ClusterIndex,
  clusterId: number,
  viewport: Viewport,
  currentZoom: number,
): MapCamera | null {
  const expansionZoom = index.clusters.getClusterExpansionZoom(clusterId);
  if (expansionZoom > MAX_CLUSTER_ZOOM) return null;
  const { center, zoom } = fitCamera(getClusterTrips(index, clusterId).map(getTripCoordinate), {
    viewport,
    padding: OVERVIEW_PADDING,
    maxZoom: expansionZoom + 1,
  });
  // MAX_MARKER_COUNT can keep a cluster together beyond its expansion zoom.
  return { center, zoom: Math.max(zoom, expansionZoom, currentZoom + 1) };
}
