import { isEqual, memoize, minBy, uniqWith } from 'es-toolkit';

import { getMainPolygons } from '@/lib/countries/mainPolygons';

import {
  clampCamera,
  insetViewport,
  isCoordinateVisible,
  type MapCamera,
  type Viewport,
} from './camera';
import { fitCamera, fitCameraSequence } from './fitCamera';
import { clampMarkerCoordinate, type MapLocation } from './mapStops';
import { convertPosition, wrapLongitude, type Coordinate } from './mercator';
import {
  getCountryCentroid,
  getTripCoordinate,
  getTripPin,
  type TripLocation,
} from './tripCoordinate';

/** Keeps markers clear of the status bar, the legend and the floating controls. */
export const OVERVIEW_PADDING = { x: 32, y: 140 };
const MAX_OVERVIEW_ZOOM = 5;
const WORLD_CAMERA: MapCamera = { center: { latitude: 25, longitude: 15 }, zoom: 0 };
const COUNTRY_FIT = { padding: { x: 16, y: 16 }, maxZoom: 14 };
/** Keeps stops clear of the buttons at the sides of the map on Trip detail. */
const ROUTE_FIT = { padding: { x: 72, y: 26 }, maxZoom: 12 };
/** In a large country, the map shows the pin's region instead of the whole country. */
const MIN_PIN_ZOOM = 5.5;
/** A native map applies limits of its own, so it reports a camera near the requested one. */
const CAMERA_TOLERANCE = { degrees: 5, zoom: 1.5 };

const getMainlandCoordinates = memoize((countryCode: string): Coordinate[] =>
  getMainPolygons(countryCode).flatMap(({ coordinates }) =>
    coordinates.flat().map(convertPosition),
  ),
);

function listCoordinates(locations: readonly MapLocation[]): Coordinate[] {
  return locations.map(({ coordinate }) => coordinate);
}

/** Returns the camera that fits the country without its remote islands. */
export function getCountryCamera(countryCode: string, viewport: Viewport): MapCamera {
  const centroid = getCountryCentroid(countryCode);
  const camera = fitCamera([centroid, ...getMainlandCoordinates(countryCode)], {
    viewport,
    ...COUNTRY_FIT,
  });
  // Antarctica is too wide to fit, and its densest part excludes the centroid.
  return isCoordinateVisible(centroid, camera, viewport)
    ? camera
    : clampCamera({ ...camera, center: centroid }, viewport);
}

/** Returns a camera on the trip's pin or centroid, at a zoom that suits the country's size. */
export function getTripCamera(trip: TripLocation, viewport: Viewport): MapCamera {
  const countryZoom = getCountryCamera(trip.countryCode, viewport).zoom;
  const zoom = getTripPin(trip) ? Math.max(countryZoom, MIN_PIN_ZOOM) : countryZoom;
  return clampCamera({ center: clampMarkerCoordinate(getTripCoordinate(trip)), zoom }, viewport);
}

/** Returns the camera that shows all `stops` of `trip`, or as many as fit at the minimum zoom. */
export function getRouteCamera(
  trip: TripLocation,
  stops: readonly MapLocation[],
  viewport: Viewport,
): MapCamera {
  const coordinates = uniqWith(listCoordinates(stops), isEqual);
  const [routeCamera] = fitCameraSequence(coordinates, { viewport, ...ROUTE_FIT });
  return routeCamera && coordinates.length > 1 ? routeCamera : getTripCamera(trip, viewport);
}

/** An unpinned location represents its whole country, so one country alone is shown in full. */
function getMaxOverviewZoom(locations: readonly MapLocation[], viewport: Viewport): number {
  const countryCode = locations.find(({ isPinned }) => !isPinned)?.countryCode;
  if (!countryCode || locations.some((location) => location.countryCode !== countryCode)) {
    return MAX_OVERVIEW_ZOOM;
  }
  return Math.min(MAX_OVERVIEW_ZOOM, getCountryCamera(countryCode, viewport).zoom);
}

function generateOverviewCameras(
  locations: readonly MapLocation[],
  viewport: Viewport,
): Iterable<MapCamera> {
  return fitCameraSequence(listCoordinates(locations), {
    viewport,
    padding: OVERVIEW_PADDING,
    maxZoom: getMaxOverviewZoom(locations, viewport),
  });
}

/** Returns the camera that shows all `locations`, or as many as fit at the minimum zoom. */
export function getOverviewCamera(
  locations: readonly MapLocation[],
  viewport: Viewport,
): MapCamera {
  const [firstCamera] = generateOverviewCameras(locations, viewport);
  return firstCamera ?? clampCamera(WORLD_CAMERA, viewport);
}

/**
 * Returns `currentCamera` if it shows all `locations` clear of the controls. Otherwise returns a
 * camera on them that is zoomed in no further.
 */
export function getCameraShowingLocations(
  locations: readonly MapLocation[],
  viewport: Viewport,
  currentCamera: MapCamera,
): MapCamera {
  const coordinates = listCoordinates(locations);
  const innerViewport = insetViewport(viewport, OVERVIEW_PADDING);
  if (
    coordinates.every((coordinate) => isCoordinateVisible(coordinate, currentCamera, innerViewport))
  ) {
    return currentCamera;
  }
  return fitCamera(coordinates, {
    viewport,
    padding: OVERVIEW_PADDING,
    maxZoom: currentCamera.zoom,
  });
}

/** Returns the distance between the two centres, in degrees. */
function getCenterDistance({ center: first }: MapCamera, { center: second }: MapCamera): number {
  return Math.hypot(
    wrapLongitude(first.longitude - second.longitude),
    first.latitude - second.latitude,
  );
}

function isSimilarCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    getCenterDistance(first, second) < CAMERA_TOLERANCE.degrees &&
    Math.abs(first.zoom - second.zoom) < CAMERA_TOLERANCE.zoom
  );
}

/**
 * Returns the overview camera. If `locations` need several cameras and `currentCamera` is one of them,
 * returns the next one, so that repeated calls show every location.
 */
export function getNextOverviewCamera(
  locations: readonly MapLocation[],
  viewport: Viewport,
  currentCamera: MapCamera,
): MapCamera {
  const cameras = [...generateOverviewCameras(locations, viewport)];
  const matchingCamera = minBy(
    cameras.filter((camera) => isSimilarCamera(camera, currentCamera)),
    (camera) => getCenterDistance(camera, currentCamera),
  );
  const nextIndex = matchingCamera ? cameras.indexOf(matchingCamera) + 1 : 0;
  return cameras[nextIndex] ?? getOverviewCamera(locations, viewport);
}
