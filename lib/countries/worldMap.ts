import { geoEqualEarthRaw, geoPath } from 'd3-geo';
import { once } from 'es-toolkit';
import type { Position } from 'geojson';

import { getCountryBorder } from './borders';
import { COUNTRIES, type Country } from './countries';

/** At this size, integer coordinates are accurate to about a pixel on a phone. */
export const WORLD_MAP_WIDTH = 1000;
export const WORLD_MAP_HEIGHT = 480;

/** Map units per Earth radius. It leaves room for a dot on the antimeridian. */
const SCALE = 182;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** In square map units; about 50,000 km², which is 2 × 2 points on a phone. */
const MIN_VISIBLE_AREA = 40;

type Point = [x: number, y: number];

interface CountryShape {
  countryCode: string;
  /** SVG path data. It is empty if the whole country is smaller than one map unit. */
  path: string;
  /** The centre of the dot that stands for a country too small to see, or null. */
  dotCenter: Point | null;
}

interface WorldMapShapes {
  countries: CountryShape[];
  landPath: string;
}

// @types/d3-geo declares the raw projection as a factory, but it is the projection itself.
const projectRadians = geoEqualEarthRaw as unknown as (lng: number, lat: number) => Point;
const planarPath = geoPath();

/** The borders are already cut at the antimeridian, so d3's clipping and resampling are skipped. */
function projectPosition([lng = 0, lat = 0]: Position): Point {
  const [x, y] = projectRadians(lng * RADIANS_PER_DEGREE, lat * RADIANS_PER_DEGREE);
  return [
    Math.round(WORLD_MAP_WIDTH / 2 + x * SCALE),
    Math.round(WORLD_MAP_HEIGHT / 2 - y * SCALE),
  ];
}

/** Omits each point that rounds to the same coordinates as the one before it. */
function projectRing(ring: Position[]): Point[] {
  return ring.map(projectPosition).filter((point, index, points) => {
    const previousPoint = points[index - 1];
    return point[0] !== previousPoint?.[0] || point[1] !== previousPoint[1];
  });
}

function isVisible(ring: Point[]): boolean {
  return planarPath.area({ type: 'Polygon', coordinates: [ring] }) >= MIN_VISIBLE_AREA;
}

function buildCountryShape({ code, lng, lat }: Country): CountryShape {
  const rings = getCountryBorder(code)
    .coordinates.flat()
    .map(projectRing)
    // A closed ring repeats its first point, so it needs four to have an area.
    .filter((ring) => ring.length >= 4);
  return {
    countryCode: code,
    path: rings.map((ring) => `M${ring.join('L')}Z`).join(''),
    dotCenter: rings.some(isVisible) ? null : projectPosition([lng, lat]),
  };
}

/** Returns every country in the equal-area Equal Earth projection. The first call builds the paths. */
export const getWorldMapShapes = once((): WorldMapShapes => {
  const countries = COUNTRIES.map(buildCountryShape);
  return { countries, landPath: countries.map(({ path }) => path).join('') };
});
