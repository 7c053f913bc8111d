import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DIGIT_WIDTH_RATIO } from '@/components/ui/ChartText';
import { Emoji } from '@/components/ui/Emoji';
import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import { getMaxValue, type ChartPoint } from '@/lib/statistics/charts';
import { formatNumber } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import { createDisplayStyle } from '@/lib/theme/typography';

const VALUE_FONT_SIZE = 16;
const MAX_SHORT_LABEL_LENGTH = 9;
/** The widths that fit a flag with "Argentina" and with "United Kingdom". */
const LABEL_WIDTH = { short: 96, long: 130 };

interface HorizontalBarChartProps {
  points: readonly ChartPoint[];
}

/** Drawn with views, because the horizontal mode of gifted-charts clips its rows. */
export function HorizontalBarChart({ points }: HorizontalBarChartProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const maxValue = getMaxValue(points);
  const digitWidth = VALUE_FONT_SIZE * DIGIT_WIDTH_RATIO * fontScale;
  const valueWidth = formatNumber(maxValue).length * digitWidth + SPACING.xs;
  const hasLongLabel = points.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
  const labelWidth = LABEL_WIDTH[hasLongLabel ? 'long' : 'short'] * fontScale;

  return (
    <View style={styles.chart}>
      {points.map(({ name, label, caption, emoji, value }) => (
        <View key={name} style={!isLargeText && styles.row}>
          <View style={[styles.labelRow, !isLargeText && { width: labelWidth }]}>
            {emoji !== undefined && <Emoji emoji={emoji} size={15} />}
            <AppText variant="caption" style={styles.label}>
              {caption === undefined ? label : `${label} ${caption}`}
            </AppText>
          </View>
          <View style={[styles.track, !isLargeText && layoutStyles.fill]}>
            {value > 0 && <View style={[styles.bar, { flexGrow: value }]} />}
            <AppText style={[styles.value, { minWidth: valueWidth }]}>
              {formatNumber(value)}
            </AppText>
            <View style={{ flexGrow: maxValue - value }} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1, fontWeight: '600' },
  track: { flexDirection: 'row', alignItems: 'center' },
  bar: {
    minWidth: 3,
    height: 16,
    marginRight: SPACING.sm,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
  value: createDisplayStyle(VALUE_FONT_SIZE),
}));
