import { compact, memoize, union, uniq } from 'es-toolkit';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';
import { formatStopName } from '@/lib/trips/stopText';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus, type TripStatus } from '@/lib/trips/tripStatus';
import { getCurrentStopIndex, listTripStops } from '@/lib/trips/tripStops';
import { STATUS_LABELS } from '@/lib/trips/tripText';

import { getWorldSize, getZoomForWorldSize, type MapCamera, type Viewport } from './camera';
import { clusterStops, getDistanceX, getPointDistance, type Cluster } from './clusters';
import { fitCamera } from './fitCamera';
import type { StatusMarker } from './mapCanvas';
import type { MapStop } from './mapStops';
import { projectCoordinate } from './mercator';
import { OVERVIEW_PADDING } from './tripCameras';

const MAX_MARKER_COUNT = 200;
const MAX_NAMED_STOP_COUNT = 4;

/** Stops that still share a cluster at this zoom, at most 100 metres apart, count as one point. */
export const MAX_CLUSTER_ZOOM = 16;
/** In points. */
export const CLUSTER_RADIUS = 40;
/** The margin around the viewport in which markers are mounted ahead of a pan, in points. */
const OVERSCAN = 160;

export interface TripMarker extends StatusMarker {
  stops: Cluster;
  /** The trips of `stops`, each once. */
  trips: Trip[];
}

/** Both functions cache their results, so a zoom level is clustered when it is first shown. */
export interface ClusterIndex {
  getClusters: (zoom: number) => Cluster[];
  getMarker: (cluster: Cluster) => TripMarker;
}

/**
 * Returns "Berlin", "Berlin and Prague" or "Berlin and 5 more stops" for `stops` of one trip, or
 * undefined if that trip has a single destination.
 */
export function formatStopNames(stops: Cluster): string | undefined {
  if (stops[0].trip.additionalStops.length === 0) return undefined;
  const names = uniq(stops.map(({ stop }) => formatStopName(stop)));
  return names.length > MAX_NAMED_STOP_COUNT
    ? `${names[0]} and ${stops.length - 1} more stops`
    : formatList(names);
}

/** In an ongoing trip, the stops before the current one are completed and the later ones upcoming. */
function getStopStatus({ trip, stopNumber }: MapStop, today: CalendarDate): TripStatus {
  const tripStatus = getTripStatus(trip, today);
  if (tripStatus !== 'ongoing') return tripStatus;
  const currentStopNumber = getCurrentStopIndex(listTripStops(trip), today) + 1;
  if (stopNumber === currentStopNumber) return 'ongoing';
  return stopNumber < currentStopNumber ? 'completed' : 'upcoming';
}

/** The marker has the status of the first of `stops`, or `mixed` if another trip's stop differs. */
export function createTripMarker(stops: Cluster, today: CalendarDate): TripMarker {
  const { stopNumber, coordinate, trip: firstTrip } = stops[0];
  const trips = uniq(stops.map(({ trip }) => trip));
  const firstStatus = getStopStatus(stops[0], today);
  const isMixed = stops.some(
    (stop) => stop.trip !== firstTrip && getStopStatus(stop, today) !== firstStatus,
  );
  const status = isMixed ? 'mixed' : firstStatus;
  const accessibilityLabel =
    trips.length > 1
      ? `Group of ${formatCount(trips.length, 'trip')}`
      : compact([
          `${STATUS_LABELS[getTripStatus(firstTrip, today)]} trip: ${firstTrip.title}`,
          formatStopNames(stops),
        ]).join(', ');
  return {
    id: [firstTrip.id, stopNumber, status, trips.length, stops.length].join('/'),
    coordinate,
    status,
    tripCount: trips.length,
    accessibilityLabel,
    stops,
    trips,
  };
}

/** A cluster is positioned on its first stop, which must be the one that the user is at. */
function moveCurrentStopsFirst(stops: readonly MapStop[], today: CalendarDate): MapStop[] {
  const currentStops = stops
    .filter(({ trip }) => trip.endDate >= today)
    .filter((stop) => getStopStatus(stop, today) === 'ongoing');
  return union(currentStops, stops);
}

export function createClusterIndex(stops: readonly MapStop[], today: CalendarDate): ClusterIndex {
  const orderedStops = moveCurrentStopsFirst(stops, today);
  return {
    getClusters: memoize((zoom: number) =>
      clusterStops(orderedStops, CLUSTER_RADIUS / getWorldSize(zoom)),
    ),
    getMarker: memoize((cluster: Cluster) => createTripMarker(cluster, today)),
  };
}

function filterNearViewport(clusters: Cluster[], camera: MapCamera, viewport: Viewport): Cluster[] {
  const center = projectCoordinate(camera.center);
  const maxDistanceX = (viewport.width / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  const maxDistanceY = (viewport.height / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  return clusters.filter((cluster) => {
    const { point } = cluster[0];
    return (
      Math.abs(point.y - center.y) <= maxDistanceY && getDistanceX(point, center) <= maxDistanceX
    );
  });
}

/** Returns the markers in and near the viewport, clustered until `MAX_MARKER_COUNT` suffice. */
export function queryMarkers(
  { getClusters, getMarker }: ClusterIndex,
  camera: MapCamera,
  viewport: Viewport,
): TripMarker[] {
  let zoom = Math.min(Math.round(camera.zoom), MAX_CLUSTER_ZOOM);
  let clusters = filterNearViewport(getClusters(zoom), camera, viewport);
  while (clusters.length > MAX_MARKER_COUNT) {
    zoom -= 1;
    clusters = filterNearViewport(getClusters(zoom), camera, viewport);
  }
  return clusters.map((cluster) => getMarker(cluster));
}

/** A trip with stops in several `markers` counts once. */
export function countMarkerTrips(markers: readonly TripMarker[]): number {
  return new Set(markers.flatMap(({ trips }) => trips)).size;
}

/** Returns a camera at which `cluster` splits, or null if its stops are on one point. */
export function getClusterExpansionCamera(
  cluster: Cluster,
  viewport: Viewport,
  currentZoom: number,
): MapCamera | null {
  const maxDistance = cluster.reduce(
    (distance, { point }) => Math.max(distance, getPointDistance(point, cluster[0].point)),
    0,
  );
  const expansionZoom = Math.floor(getZoomForWorldSize(CLUSTER_RADIUS / maxDistance)) + 1;
  if (expansionZoom > MAX_CLUSTER_ZOOM) return null;
  const coordinates = cluster.map(({ coordinate }) => coordinate);
  const { center, zoom } = fitCamera(coordinates, {
    viewport,
    padding: OVERVIEW_PADDING,
    maxZoom: expansionZoom + 1,
  });
  // MAX_MARKER_COUNT can keep a cluster together beyond its expansion zoom.
  return { center, zoom: Math.max(zoom, expansionZoom, currentZoom + 1) };
}
