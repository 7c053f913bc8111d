import { memoize, minBy } from 'es-toolkit';

import { getMainPolygons } from '@/lib/countries/mainPolygons';

import { clampCamera, isCoordinateVisible, type MapCamera, type Viewport } from './camera';
import { fitCamera, fitCameraSequence } from './fitCamera';
import { convertPosition, wrapLongitude, type Coordinate } from './mercator';
import {
  getCountryCentroid,
  getTripCoordinate,
  getTripPin,
  type TripLocation,
} from './tripCoordinate';

/** Keeps markers clear of the status bar, the legend and the floating controls. */
export const OVERVIEW_PADDING = { x: 32, y: 130 };
const MAX_OVERVIEW_ZOOM = 5;
const WORLD_CAMERA: MapCamera = { center: { latitude: 25, longitude: 15 }, zoom: 0 };
const COUNTRY_FIT = { padding: { x: 16, y: 16 }, maxZoom: 14 };
/** In a large country, the map shows the pin's region instead of the whole country. */
const MIN_PIN_ZOOM = 5.5;
/** A native map applies limits of its own, so it reports a camera near the requested one. */
const CAMERA_TOLERANCE = { degrees: 5, zoom: 1.5 };

const getMainlandCoordinates = memoize((countryCode: string): Coordinate[] =>
  getMainPolygons(countryCode).flatMap(({ coordinates }) =>
    coordinates.flat().map(convertPosition),
  ),
);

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
  return clampCamera({ center: getTripCoordinate(trip), zoom }, viewport);
}

/** An unpinned trip represents its whole country, so one country alone is shown in full. */
function getMaxOverviewZoom(trips: readonly TripLocation[], viewport: Viewport): number {
  const unpinnedTrip = trips.find((trip) => getTripPin(trip) === null);
  if (!unpinnedTrip || trips.some((trip) => trip.countryCode !== unpinnedTrip.countryCode)) {
    return MAX_OVERVIEW_ZOOM;
  }
  return Math.min(MAX_OVERVIEW_ZOOM, getCountryCamera(unpinnedTrip.countryCode, viewport).zoom);
}

function generateOverviewCameras(
  trips: readonly TripLocation[],
  viewport: Viewport,
): Iterable<MapCamera> {
  return fitCameraSequence(trips.map(getTripCoordinate), {
    viewport,
    padding: OVERVIEW_PADDING,
    maxZoom: getMaxOverviewZoom(trips, viewport),
  });
}

/** Returns the camera that shows all `trips`, or as many as fit at the minimum zoom. */
export function getOverviewCamera(trips: readonly TripLocation[], viewport: Viewport): MapCamera {
  const [firstCamera] = generateOverviewCameras(trips, viewport);
  return firstCamera ?? clampCamera(WORLD_CAMERA, viewport);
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
 * Returns the overview camera. If `trips` need several cameras and `currentCamera` is one of them,
 * returns the next one, so that repeated calls show every trip.
 */
export function getNextOverviewCamera(
  trips: readonly TripLocation[],
  viewport: Viewport,
  currentCamera: MapCamera,
): MapCamera {
  const cameras = [...generateOverviewCameras(trips, viewport)];
  const matchingCamera = minBy(
    cameras.filter((camera) => isSimilarCamera(camera, currentCamera)),
    (camera) => getCenterDistance(camera, currentCamera),
  );
  const nextIndex = matchingCamera ? cameras.indexOf(matchingCamera) + 1 : 0;
  return cameras[nextIndex] ?? getOverviewCamera(trips, viewport);
}
