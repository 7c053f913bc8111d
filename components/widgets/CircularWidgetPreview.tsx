import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

import { PreviewText } from './PreviewText';

const DIAMETER = 68;
const RING_WIDTH = 6;
const RING_RADIUS = (DIAMETER - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: '50%', cy: '50%', r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
/** The product of font size and character count at which a line still fits inside the ring. */
const MAX_LINE_EXTENT = 76;

function ProgressRing({ progress }: { progress: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...RING_PROPS} stroke={OVERLAY_COLORS.lighten} />
        <Circle
          {...RING_PROPS}
          stroke={colors.onPrimary}
          strokeLinecap="round"
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

interface CircularWidgetPreviewProps {
  lines: [string, string];
  progress: number;
}

export function CircularWidgetPreview({ lines, progress }: CircularWidgetPreviewProps): ReactNode {
  const hasRing = progress > 0;
  const [topText, bottomText] = lines;
  const [topSize, bottomSize] = hasRing ? [10, 18] : [24, 11];
  return (
    <View style={[styles.widget, !hasRing && styles.disc]}>
      {hasRing && <ProgressRing progress={progress} />}
      <PreviewText size={Math.min(topSize, MAX_LINE_EXTENT / topText.length)}>
        {topText}
      </PreviewText>
      <PreviewText
        size={Math.min(bottomSize, MAX_LINE_EXTENT / bottomText.length)}
        style={styles.bottomLine}
      >
        {bottomText}
      </PreviewText>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.pill, backgroundColor: OVERLAY_COLORS.lighten },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bottomLine: { marginTop: -2 },
});
