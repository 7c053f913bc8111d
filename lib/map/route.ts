import { formatStopWithCountry } from '@/lib/trips/stopText';

import { getWorldSize } from './camera';
import { clusterStops, type Cluster } from './clusters';
import type { NumberedMarker } from './mapCanvas';
import type { MapStop } from './mapStops';
import { unprojectPoint, type Coordinate } from './mercator';

/** Closer markers would hide each other's numbers. In points. */
const MIN_MARKER_DISTANCE = 30;

/** Returns "2", "2–4" for consecutive stops, "1, 5" for two others, or "1…" for more. */
function formatStopNumbers(stops: Cluster): string {
  const firstNumber = stops[0].stopNumber;
  const lastNumber = Math.max(...stops.map(({ stopNumber }) => stopNumber));
  if (stops.length === 1) return String(firstNumber);
  if (stops.length === lastNumber - firstNumber + 1) return `${firstNumber}–${lastNumber}`;
  return stops.length === 2 ? `${firstNumber}, ${lastNumber}` : `${firstNumber}…`;
}

function createNumberedMarker(stops: Cluster): NumberedMarker {
  return {
    id: stops.map(({ stopNumber }) => stopNumber).join(),
    coordinate: stops[0].coordinate,
    numberText: formatStopNumbers(stops),
    color: stops[0].trip.color,
    accessibilityLabel: stops
      .map(({ stop, stopNumber }) => `Stop ${stopNumber}: ${formatStopWithCountry(stop)}`)
      .join('. '),
  };
}

/** Returns the markers for the `stops` of one trip. Stops that overlap at `zoom` share a marker. */
export function createNumberedMarkers(stops: readonly MapStop[], zoom: number): NumberedMarker[] {
  return clusterStops(stops, MIN_MARKER_DISTANCE / getWorldSize(zoom)).map(createNumberedMarker);
}

/** Returns the latitude at which the straight line from `start` to `end` meets the antimeridian. */
function getCrossingLatitude(start: MapStop, end: MapStop): number {
  const startSpan = 180 - Math.abs(start.coordinate.longitude);
  const endSpan = 180 - Math.abs(end.coordinate.longitude);
  const fraction = startSpan === 0 ? 0 : startSpan / (startSpan + endSpan);
  const y = start.point.y + (end.point.y - start.point.y) * fraction;
  return unprojectPoint({ x: 0, y }).latitude;
}

/**
 * Returns the lines that join `stops` in order, each pair in its shorter direction. A line ends at
 * the antimeridian and the next one continues it, so no map can draw it around the world.
 */
export function buildRouteLines(stops: readonly MapStop[]): Coordinate[][] {
  let line: Coordinate[] = [];
  const lines = [line];
  stops.forEach((stop, index) => {
    const nextStop = stops[index + 1];
    const { longitude } = stop.coordinate;
    line.push(stop.coordinate);
    if (nextStop && Math.abs(nextStop.coordinate.longitude - longitude) > 180) {
      const latitude = getCrossingLatitude(stop, nextStop);
      line.push({ latitude, longitude: 180 * Math.sign(longitude) });
      line = [{ latitude, longitude: -180 * Math.sign(longitude) }];
      lines.push(line);
    }
  });
  return lines.filter(({ length }) => length > 1);
}
