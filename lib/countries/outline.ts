import outlinePaths from '@/assets/data/outlines.json';

export const OUTLINE_SIZE = 200;

const PATHS_BY_CODE: Partial<Record<string, string>> = outlinePaths;

/**
 * Returns SVG path data for the country's main landmass, centred in an `OUTLINE_SIZE` square. The
 * paths are generated in advance, so that Trips renders without the borders and d3-geo.
 *
 * @throws RangeError if `countryCode` is unknown.
 */
export function getOutlinePath(countryCode: string): string {
  const path = PATHS_BY_CODE[countryCode];
  if (path === undefined) {
    throw new RangeError(`countryCode must be a known alpha-2 code, received "${countryCode}"`);
  }
  return path;
}
