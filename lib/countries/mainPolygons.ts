import { geoCentroid, geoPath } from 'd3-geo';
import type { Polygon } from 'geojson';

import { createLocalProjection, getSphericalPolygons } from './sphericalGeometry';

/** Alaska and North Keeling are large enough to be selected, which would shrink the rest. */
const MAX_LATITUDES_BY_CODE: Record<string, number> = { CC: -12, US: 50 };

type Bounds = [[left: number, top: number], [right: number, bottom: number]];

/**
 * Returns the relative growth of the bounds allowed for an island with `areaRatio` of the largest
 * polygon's area. The root term admits coastal islands, and the linear term admits the distant
 * members of an archipelago. The coefficients are tuned by viewing all outlines.
 */
function getMaxGrowth(areaRatio: number): number {
  return 1.1 * Math.sqrt(areaRatio) + 4 * areaRatio;
}

function mergeBounds([firstMin, firstMax]: Bounds, [secondMin, secondMax]: Bounds): Bounds {
  return [
    [Math.min(firstMin[0], secondMin[0]), Math.min(firstMin[1], secondMin[1])],
    [Math.max(firstMax[0], secondMax[0]), Math.max(firstMax[1], secondMax[1])],
  ];
}

function getPerimeter([[left, top], [right, bottom]]: Bounds): number {
  return 2 * (right - left + (bottom - top));
}

/**
 * Returns `polygons` without remote islands. In descending order of area, a polygon is selected
 * if the growth it causes in the bounds of the selection is in proportion to its own size.
 */
function selectMainPolygons(polygons: Polygon[]): Polygon[] {
  const path = geoPath(createLocalProjection(polygons));
  const [largest, ...candidates] = polygons
    .map((polygon) => ({ polygon, area: path.area(polygon), bounds: path.bounds(polygon) }))
    .sort((first, second) => second.area - first.area);
  if (!largest) {
    return [];
  }

  const selectedPolygons = [largest.polygon];
  let selectedBounds = largest.bounds;
  for (const { polygon, area, bounds } of candidates) {
    const mergedBounds = mergeBounds(selectedBounds, bounds);
    const growth = getPerimeter(mergedBounds) / getPerimeter(selectedBounds) - 1;
    if (growth <= getMaxGrowth(area / largest.area)) {
      selectedPolygons.push(polygon);
      selectedBounds = mergedBounds;
    }
  }
  return selectedPolygons;
}

/** Returns the main landmass of `countryCode` and its nearby islands, in d3-geo's winding. */
export function getMainPolygons(countryCode: string): Polygon[] {
  const polygons = getSphericalPolygons(countryCode);
  const maxLatitude = MAX_LATITUDES_BY_CODE[countryCode];
  if (maxLatitude === undefined) return selectMainPolygons(polygons);
  return selectMainPolygons(polygons.filter((polygon) => geoCentroid(polygon)[1] < maxLatitude));
}
