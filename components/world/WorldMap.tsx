import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppColorScheme, useColors } from '@/components/ui/theme';
import { getWorldMapShapes, WORLD_MAP_HEIGHT, WORLD_MAP_WIDTH } from '@/lib/countries/worldMap';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { CHART_COLORS } from '@/lib/theme/chartColors';
import type { TripStatus } from '@/lib/trips/tripStatus';

const DRAWING_ORDER: readonly TripStatus[] = ['completed', 'upcoming', 'ongoing'];
/** Both are in map units. */
const BORDER_WIDTH = 1;
const DOT_RADIUS = 5.5;

function MapLayer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WORLD_MAP_WIDTH} ${WORLD_MAP_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      <G stroke={colors.card} strokeWidth={BORDER_WIDTH} strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** A separate layer, because a native SVG view redraws all of its children when one changes. */
const LandLayer = memo(function LandLayer(): ReactNode {
  const colors = useColors();
  return (
    <MapLayer>
      <Path d={getWorldMapShapes().landPath} fill={colors.separator} />
    </MapLayer>
  );
});

interface WorldMapProps {
  statuses: CountryStatuses;
}

/** Hidden from screen readers, for which the legend and the country list hold the same values. */
export const WorldMap = memo(function WorldMap({ statuses }: WorldMapProps): ReactNode {
  const statusColors = CHART_COLORS[useAppColorScheme()].countries;
  const { countries } = getWorldMapShapes();
  const groups = DRAWING_ORDER.map((status) => ({
    fill: statusColors[status],
    shapes: countries.filter(({ countryCode }) => statuses.get(countryCode) === status),
  }));

  return (
    <View aria-hidden style={styles.map}>
      <LandLayer />
      <MapLayer>
        {groups.map(({ fill, shapes }) => {
          const groupPath = shapes.map(({ path }) => path).join('');
          // On iOS, an empty path has infinite bounds, from which the view would be positioned.
          return groupPath === '' ? null : <Path key={fill} d={groupPath} fill={fill} />;
        })}
        {groups.flatMap(({ fill, shapes }) =>
          shapes.map(
            ({ countryCode, dotCenter }) =>
              dotCenter && (
                <Circle
                  key={countryCode}
                  cx={dotCenter[0]}
                  cy={dotCenter[1]}
                  r={DOT_RADIUS}
                  fill={fill}
                />
              ),
          ),
        )}
      </MapLayer>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: WORLD_MAP_WIDTH / WORLD_MAP_HEIGHT, pointerEvents: 'none' },
});
