import { simplify } from '@turf/simplify';
import { clamp, meanBy, partition, round, sumBy } from 'es-toolkit';
import { union } from 'polyclip-ts';
import type { Country as SourceCountry } from 'world-countries';

import { subdivideLongEdges } from './antimeridian';
import { readAtlasBorder } from './atlasBorders';
import { readCoastline } from './coastlines';
import {
  containsPosition,
  getAreaSquareKm,
  mapLongitudes,
  type PolygonRings,
  type Ring,
} from './geometry';
import { findMissingLand } from './missingLand';

/** Below this area the atlas omits a country, or reduces it to a few vertices. */
const MIN_ATLAS_AREA_SQUARE_KM = 5000;
/** Some small countries have thousands of rocks and islets below this fraction of their area. */
const MIN_ISLAND_AREA_FRACTION = 0.003;
const KM_PER_DEGREE = 111;
/** Tolerance relative to the square root of the area, so all outlines have a similar detail. */
const RELATIVE_TOLERANCES = { atlas: 0.015, coastline: 0.022, missingLand: 0.1 };
const MIN_TOLERANCE_KM = 0.05;
const MAX_TOLERANCE_KM = 8;

/** `tolerance` is in degrees of latitude; longitudes are scaled to the same ground distance. */
function simplifyPolygon(polygon: PolygonRings, tolerance: number): PolygonRings {
  const meanLatitude = meanBy(polygon.flat(), ([, lat]) => lat);
  const longitudeScale = Math.cos((meanLatitude * Math.PI) / 180);
  const { coordinates } = simplify(
    { type: 'Polygon', coordinates: mapLongitudes(polygon, (lng) => lng * longitudeScale) },
    { tolerance, highQuality: true },
  );
  return mapLongitudes(coordinates, (lng) => lng / longitudeScale);
}

function roundPolygon(polygon: PolygonRings, decimalCount: number): PolygonRings {
  return polygon.map((ring) =>
    ring.map(([lng, lat]) => [round(lng, decimalCount), round(lat, decimalCount)]),
  );
}

function simplifyPolygons(polygons: PolygonRings[], relativeTolerance: number): PolygonRings[] {
  const sizeKm = Math.sqrt(sumBy(polygons, getAreaSquareKm));
  const toleranceKm = clamp(sizeKm * relativeTolerance, MIN_TOLERANCE_KM, MAX_TOLERANCE_KM);
  const tolerance = toleranceKm / KM_PER_DEGREE;
  const decimalCount = Math.ceil(-Math.log10(tolerance));

  const simplifiedPolygons = polygons.map((polygon) =>
    roundPolygon(simplifyPolygon(polygon, tolerance), decimalCount),
  );

  // The union resolves self-intersections, and the filter drops the slivers that this produces.
  return union(simplifiedPolygons).filter(
    (polygon) => getAreaSquareKm(polygon) > toleranceKm ** 2 / 4,
  );
}

function isEnclosed(ring: Ring, border: PolygonRings[]): boolean {
  return border.some(([exterior = []]) =>
    ring.every((position) => containsPosition([exterior], position)),
  );
}

/** Adds the parts of `land` that destinations need, each with a tolerance for its own size. */
function addMissingLand(
  country: SourceCountry,
  border: PolygonRings[],
  land: PolygonRings[],
): PolygonRings[] {
  const missingLand = findMissingLand(country, border, land).flatMap((polygon) =>
    simplifyPolygons([polygon], RELATIVE_TOLERANCES.missingLand),
  );
  // The union also encloses slivers of sea between the two coasts, which are not kept as holes.
  return union([...border, ...missingLand]).map(([exterior = [], ...holes]) => [
    exterior,
    ...holes.filter((hole) => isEnclosed(hole, border)),
  ]);
}

function buildSmallBorder(country: SourceCountry): PolygonRings[] {
  const land = readCoastline(country);
  const minArea = sumBy(land, getAreaSquareKm) * MIN_ISLAND_AREA_FRACTION;
  const [islands, islets] = partition(land, (polygon) => getAreaSquareKm(polygon) >= minArea);
  return addMissingLand(country, simplifyPolygons(islands, RELATIVE_TOLERANCES.coastline), islets);
}

function buildLargeBorder(country: SourceCountry): PolygonRings[] {
  const border = simplifyPolygons(readAtlasBorder(country), RELATIVE_TOLERANCES.atlas);
  return addMissingLand(country, border, readCoastline(country));
}

/** Returns the border of `country` simplified and rounded, with RFC 7946 winding order. */
export function buildBorder(country: SourceCountry): PolygonRings[] {
  // `area` is -1 when the source has no value, as for SJ.
  const isSmall = country.area > 0 && country.area < MIN_ATLAS_AREA_SQUARE_KM;
  const border = isSmall ? buildSmallBorder(country) : buildLargeBorder(country);
  return border.map((polygon) => polygon.map(subdivideLongEdges));
}
