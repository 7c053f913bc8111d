import { clamp, compact, maxBy, partition, uniq, uniqBy } from 'es-toolkit';
import type { Country as SourceCountry } from 'world-countries';

import { listEntries, type DestinationEntry } from '@/lib/destinations/destinations';

import { isInOtherCountry } from './atlasBorders';
import { containsPosition, getAreaSquareKm, type PolygonRings } from './geometry';

/** Destinations are rounded to 0.01°, so one on the shore can lie this far out at sea. */
const SHORE_TOLERANCE_DEGREES = 0.015;
/** The atlas has every larger island. */
const MAX_ISLAND_AREA_SQUARE_KM = 1000;
/** The score of major cities and of the resorts in the destination supplement. */
const MIN_COAST_SCORE = 58;
/** About the largest distance between a simplified border and the true coast. */
const COAST_RADIUS_DEGREES = 0.12;

/** Omits the destination for a whole island country, since its point is derived from the border. */
function listDestinations({ cca2, borders, name }: SourceCountry): DestinationEntry[] {
  const entries = listEntries().filter(({ countryCode }) => countryCode === cca2);
  return uniqBy(entries, ({ rowIndex }) => rowIndex).filter(
    (entry) => borders.length > 0 || entry.name !== name.common,
  );
}

function findPolygonAt(
  polygons: PolygonRings[],
  { lat, lng }: DestinationEntry,
): PolygonRings | undefined {
  const adjacentPolygons = polygons.filter(([exterior = []]) =>
    exterior.some(
      (vertex) => Math.hypot(vertex[0] - lng, vertex[1] - lat) <= SHORE_TOLERANCE_DEGREES,
    ),
  );
  return (
    polygons.find((polygon) => containsPosition(polygon, [lng, lat])) ??
    maxBy(adjacentPolygons, getAreaSquareKm)
  );
}

/** Clamps the vertices to a square around the destination, which is far faster than clipping. */
function cropPolygon([exterior = []]: PolygonRings, { lat, lng }: DestinationEntry): PolygonRings {
  return [
    exterior.map((vertex) => [
      clamp(vertex[0], lng - COAST_RADIUS_DEGREES, lng + COAST_RADIUS_DEGREES),
      clamp(vertex[1], lat - COAST_RADIUS_DEGREES, lat + COAST_RADIUS_DEGREES),
    ]),
  ];
}

/**
 * Returns the `land` under the bundled destinations that are outside `border`: the whole of a small
 * island, or the coast around a well-known town. A town that the atlas puts in another country adds
 * nothing, so that no land border moves.
 */
export function findMissingLand(
  country: SourceCountry,
  border: PolygonRings[],
  land: PolygonRings[],
): PolygonRings[] {
  const [islands, mainlands] = partition(
    land,
    (polygon) => getAreaSquareKm(polygon) < MAX_ISLAND_AREA_SQUARE_KM,
  );
  const destinations = listDestinations(country).filter(
    ({ lat, lng }) => !border.some((polygon) => containsPosition(polygon, [lng, lat])),
  );
  const missingIslands = destinations.map((destination) => findPolygonAt(islands, destination));
  const missingCoasts = destinations
    .filter(({ name, score }) => score >= MIN_COAST_SCORE || country.capital.includes(name))
    .filter(({ lat, lng }) => !isInOtherCountry(country, [lng, lat]))
    .map((destination) => {
      const mainland = findPolygonAt(mainlands, destination);
      return mainland && cropPolygon(mainland, destination);
    });
  return compact([...uniq(missingIslands), ...missingCoasts]);
}
