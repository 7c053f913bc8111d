import { once, range } from 'es-toolkit';
import { memo, useMemo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getCountryBorder } from '@/lib/countries/borders';
import { COUNTRIES } from '@/lib/countries/countries';
import { getWorldSize } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import { MAP_COLORS } from '@/lib/map/mapColors';
import { ROUTE_WIDTH } from '@/lib/map/markerStyles';
import { convertPosition, projectCoordinate, type Coordinate } from '@/lib/map/mercator';

/** The width of the world in path units. */
const PATH_WORLD_SIZE = 4096;
const BORDER_WIDTH = 0.7;

function formatVertex(coordinate: Coordinate): string {
  const { x, y } = projectCoordinate(coordinate);
  return `${(x * PATH_WORLD_SIZE).toFixed(4)} ${(y * PATH_WORLD_SIZE).toFixed(4)}`;
}

function buildLineData(line: Coordinate[]): string {
  return `M${line.map(formatVertex).join('L')}`;
}

function buildPathData(rings: Coordinate[][]): string {
  return rings.map((ring) => `${buildLineData(ring)}Z`).join('');
}

const getCountryPaths = once(() =>
  COUNTRIES.map(({ code }) => {
    const rings = getCountryBorder(code).coordinates.flat();
    return <Path key={code} d={buildPathData(rings.map((ring) => ring.map(convertPosition)))} />;
  }),
);

type BorderLayerProps = Pick<
  MapCanvasProps,
  'camera' | 'colorScheme' | 'polygons' | 'route' | 'viewport'
>;

/** Draws the bundled borders, the shading and the route, in path units. */
export const BorderLayer = memo(function BorderLayer({
  camera,
  colorScheme,
  polygons,
  route,
  viewport,
}: BorderLayerProps): ReactNode {
  const colors = MAP_COLORS[colorScheme];
  const shadingPaths = useMemo(
    () =>
      polygons?.map((polygon) => (
        <Path
          key={polygon.id}
          d={buildPathData([polygon.exterior, ...polygon.holes])}
          fill={colors.shading[polygon.status]}
        />
      )),
    [polygons, colors],
  );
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
          {shadingPaths}
          {route?.lines.map((line, index) => (
            <Path
              key={index}
              d={buildLineData(line)}
              fill="none"
              stroke={route.color}
              strokeWidth={ROUTE_WIDTH / scale}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
