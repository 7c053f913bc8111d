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
const DOT_RADIUS = 6.5;

interface WorldMapProps {
  statuses: CountryStatuses;
}

/** Hidden from screen readers, for which the legend and the country list hold the same values. */
export const WorldMap = memo(function WorldMap({ statuses }: WorldMapProps): ReactNode {
  const colors = useColors();
  const statusColors = CHART_COLORS[useAppColorScheme()].countries;
  const { landPath, countries } = getWorldMapShapes();
  const layers = DRAWING_ORDER.map((status) => ({
    fill: statusColors[status],
    shapes: countries.filter(({ countryCode }) => statuses.get(countryCode) === status),
  }));

  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WORLD_MAP_WIDTH} ${WORLD_MAP_HEIGHT}`}>
        <G stroke={colors.card} strokeWidth={BORDER_WIDTH} strokeLinejoin="round">
          <Path d={landPath} fill={colors.separator} />
          {layers.map(({ fill, shapes }) => {
            const layerPath = shapes.map(({ path }) => path).join('');
            // On iOS, an empty path has infinite bounds, from which the view would be positioned.
            return layerPath === '' ? null : <Path key={fill} d={layerPath} fill={fill} />;
          })}
          {layers.flatMap(({ fill, shapes }) =>
            shapes.map(
              ({ countryCode, dotCenter }) =>
                dotCenter && (
                  <Circle
                    key={countryCode}
                    cx={dotCenter[0]}
                    cy={dotCenter[1]}
                    r={DOT_RADIUS}
                    fill={fill}
                    strokeWidth={2 * BORDER_WIDTH}
                  />
                ),
            ),
          )}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: WORLD_MAP_WIDTH / WORLD_MAP_HEIGHT, pointerEvents: 'none' },
});
