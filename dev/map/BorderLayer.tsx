import { memoize, once, range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getCountryBorder } from '@/lib/countries/borders';
import { COUNTRIES } from '@/lib/countries/countries';
import { getWorldSize } from '@/lib/map/camera';
import type { MapCanvasProps, MapPolygon } from '@/lib/map/mapCanvas';
import { MAP_COLORS } from '@/lib/map/mapColors';
import { convertPosition, projectCoordinate, type Coordinate } from '@/lib/map/mercator';

/** The width of the world in path units. */
const PATH_WORLD_SIZE = 4096;
const BORDER_WIDTH = 0.7;

function buildPathData(rings: Coordinate[][]): string {
  const formatVertex = (coordinate: Coordinate): string => {
    const { x, y } = projectCoordinate(coordinate);
    return `${(x * PATH_WORLD_SIZE).toFixed(4)} ${(y * PATH_WORLD_SIZE).toFixed(4)}`;
  };
  return rings.map((ring) => `M${ring.map(formatVertex).join('L')}Z`).join('');
}

const getCountryPaths = once(() =>
  COUNTRIES.map(({ code }) => {
    const rings = getCountryBorder(code).coordinates.flat();
    return <Path key={code} d={buildPathData(rings.map((ring) => ring.map(convertPosition)))} />;
  }),
);

const getPolygonPath = memoize(({ id, exterior, holes }: MapPolygon) => (
  <Path key={id} d={buildPathData([exterior, ...holes])} />
));

type BorderLayerProps = Pick<MapCanvasProps, 'camera' | 'colorScheme' | 'polygons' | 'viewport'>;

/** Draws the bundled borders and the shading. A camera change alters only the transform. */
export const BorderLayer = memo(function BorderLayer({
  camera,
  colorScheme,
  polygons,
  viewport,
}: BorderLayerProps): ReactNode {
  const colors = MAP_COLORS[colorScheme];
  const worldSize = getWorldSize(camera.zoom);
  const scale = worldSize / PATH_WORLD_SIZE;
  const center = projectCoordinate(camera.center);
  const left = viewport.width / 2 - center.x * worldSize;
  const top = viewport.height / 2 - center.y * worldSize;
  const worldCopies = range(
    Math.floor(-left / worldSize),
    Math.ceil((viewport.width - left) / worldSize),
  );

  return (
    <Svg width={viewport.width} height={viewport.height}>
      {worldCopies.map((copyIndex) => (
        <G
          key={copyIndex}
          transform={`translate(${left + copyIndex * worldSize} ${top}) scale(${scale})`}
        >
          <G
            fill={colors.land}
            stroke={colors.border}
            strokeWidth={BORDER_WIDTH / scale}
            strokeLinejoin="round"
          >
            {getCountryPaths()}
          </G>
          <G fill={colors.shading}>{polygons?.map((polygon) => getPolygonPath(polygon))}</G>
        </G>
      ))}
    </Svg>
  );
});
