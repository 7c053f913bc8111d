import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartText } from '@/components/ui/ChartText';
import { createThemedStyles, useAppColorScheme } from '@/components/ui/theme';
import { CHART_COLORS } from '@/lib/theme/chartColors';
import { RADIUS } from '@/lib/theme/metrics';
import { createDisplayStyle } from '@/lib/theme/typography';

const MARKER_SIZE = 44;
const CIRCLE_SIZE = 9;

interface TrendMarkerProps {
  x: number;
  y: number;
  value: number;
  hasLabel: boolean;
  isSelected: boolean;
}

/** A circle centred on (`x`, `y`), optionally with `value` above it. */
export function TrendMarker({ x, y, value, hasLabel, isSelected }: TrendMarkerProps): ReactNode {
  const styles = useStyles();
  const { highlight } = CHART_COLORS[useAppColorScheme()];
  return (
    <View style={[styles.marker, { left: x, top: y }]}>
      {hasLabel && (
        <View style={[styles.label, isSelected && styles.selectedLabel]}>
          <ChartText color={isSelected ? 'onPrimary' : 'secondaryLabel'} style={styles.value}>
            {value}
          </ChartText>
        </View>
      )}
      <View
        style={[
          styles.circle,
          { borderColor: highlight },
          isSelected && { backgroundColor: highlight },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: CIRCLE_SIZE / 2 - MARKER_SIZE,
  },
  label: { paddingHorizontal: 1, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  selectedLabel: { paddingHorizontal: 7, paddingVertical: 1, backgroundColor: colors.primary },
  value: createDisplayStyle(14),
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
}));
