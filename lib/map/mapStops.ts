import { clamp, groupBy, memoize } from 'es-toolkit';

import type { Trip } from '@/lib/trips/trip';
import { listTripStops, type TripStop } from '@/lib/trips/tripStops';

import { projectCoordinate, type Coordinate, type Point } from './mercator';
import { getCountryCentroid, getTripPin } from './tripCoordinate';

/** The map ends at 85°. At this latitude a whole marker fits inside it at every zoom. */
const MAX_MARKER_LATITUDE = 84;

/** A point that a camera can be fitted to. */
export interface MapLocation {
  /** The id of the trip, or the code of a visited country. */
  sourceId: string;
  coordinate: Coordinate;
  /** Null at sea. */
  countryCode: string | null;
  /** If false, `coordinate` is the centroid of the country. */
  isPinned: boolean;
}

export interface MapStop extends MapLocation {
  trip: Trip;
  stop: TripStop;
  /** One-based, as in the list on Trip detail. */
  stopNumber: number;
  /** The projection of `coordinate`. */
  point: Point;
}

/** Returns the coordinate nearest to `coordinate` at which a map can draw a marker. */
export function clampMarkerCoordinate({ latitude, longitude }: Coordinate): Coordinate {
  return { latitude: clamp(latitude, -MAX_MARKER_LATITUDE, MAX_MARKER_LATITUDE), longitude };
}

type MarkerPosition = Pick<MapStop, 'coordinate' | 'point'>;

function getMarkerPosition(exactCoordinate: Coordinate): MarkerPosition {
  const coordinate = clampMarkerCoordinate(exactCoordinate);
  return { coordinate, point: projectCoordinate(coordinate) };
}

const getCentroidPosition = memoize((countryCode: string) =>
  getMarkerPosition(getCountryCentroid(countryCode)),
);

export function createCountryLocation(countryCode: string): MapLocation {
  const { coordinate } = getCentroidPosition(countryCode);
  return { sourceId: countryCode, coordinate, countryCode, isPinned: false };
}

/** Returns the stops of `trips` in order, without those at sea that have no pin. */
export function listMapStops(trips: readonly Trip[]): MapStop[] {
  const mapStops: MapStop[] = [];
  for (const trip of trips) {
    listTripStops(trip).forEach((stop, stopIndex) => {
      const pin = getTripPin(stop);
      const position = pin
        ? getMarkerPosition(pin)
        : stop.countryCode && getCentroidPosition(stop.countryCode);
      if (!position) return;
      mapStops.push({
        sourceId: trip.id,
        coordinate: position.coordinate,
        countryCode: stop.countryCode,
        isPinned: pin !== null,
        trip,
        stop,
        stopNumber: stopIndex + 1,
        point: position.point,
      });
    });
  }
  return mapStops;
}

/** Returns the `locations` that are absent from `previousLocations` or have moved since. */
export function findChangedLocations(
  locations: readonly MapLocation[],
  previousLocations: readonly MapLocation[],
): MapLocation[] {
  const previousBySourceId = groupBy(previousLocations, ({ sourceId }) => sourceId);
  return locations.filter(
    ({ sourceId, coordinate: { latitude, longitude } }) =>
      !previousBySourceId[sourceId]?.some(
        ({ coordinate }) => coordinate.latitude === latitude && coordinate.longitude === longitude,
      ),
  );
}
