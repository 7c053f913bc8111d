import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';
import { buildGlobeArtwork, GLOBE_SIZE } from '@/lib/countries/globe';

const GLOBE_RADIUS = GLOBE_SIZE / 2;

export function Globe({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const [{ graticulePath, landPath, routePath, routeEndpoints }] = useState(buildGlobeArtwork);
  const unitsPerPoint = GLOBE_SIZE / size;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLOBE_SIZE} ${GLOBE_SIZE}`}>
        <Circle
          cx={GLOBE_RADIUS}
          cy={GLOBE_RADIUS}
          r={GLOBE_RADIUS}
          fill={colors.primary}
          fillOpacity={0.12}
        />
        <Path
          d={graticulePath}
          fill="none"
          stroke={colors.primaryLabel}
          strokeOpacity={0.16}
          strokeWidth={0.6 * unitsPerPoint}
        />
        <Path
          d={landPath}
          fill={colors.primary}
          stroke={colors.background}
          strokeWidth={0.5 * unitsPerPoint}
          strokeLinejoin="round"
        />
        <Path
          d={routePath}
          fill="none"
          stroke={colors.label}
          strokeWidth={2.5 * unitsPerPoint}
          strokeDasharray={[0.5 * unitsPerPoint, 6 * unitsPerPoint]}
          strokeLinecap="round"
        />
        {routeEndpoints.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={4.5 * unitsPerPoint} fill={colors.label} />
        ))}
      </Svg>
    </View>
  );
}
