import { memoize } from 'es-toolkit';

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
const OVERVIEW_FIT = { padding: OVERVIEW_PADDING, maxZoom: 5 };
const COUNTRY_FIT = { padding: { x: 16, y: 16 }, maxZoom: 14 };
/** In a large country, the map shows the pin's region instead of the whole country. */
const MIN_PIN_ZOOM = 5.5;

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

/** Returns the camera that shows all `trips`, or as many as fit at the minimum zoom. */
export function getOverviewCamera(trips: readonly TripLocation[], viewport: Viewport): MapCamera {
  return fitCamera(trips.map(getTripCoordinate), { viewport, ...OVERVIEW_FIT });
}

/** Tolerates small differences, since a native map applies limits of its own to a camera. */
function isSimilarCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    Math.abs(wrapLongitude(first.center.longitude - second.center.longitude)) < 1 &&
    Math.abs(first.center.latitude - second.center.latitude) < 5 &&
    Math.abs(first.zoom - second.zoom) < 1.5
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
  const cameras = fitCameraSequence(trips.map(getTripCoordinate), { viewport, ...OVERVIEW_FIT });
  const currentIndex = cameras.findLastIndex((camera) => isSimilarCamera(camera, currentCamera));
  return cameras[currentIndex + 1] ?? getOverviewCamera(trips, viewport);
}
