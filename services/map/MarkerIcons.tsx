import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapMarker, NumberedMarker, StatusMarker } from '@/lib/map/mapCanvas';
import { getMarkerStyle } from '@/lib/map/markerStyles';
import { formatNumber } from '@/lib/text/formatCount';
import { COLORS } from '@/lib/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

/** The width and height of an icon, including the transparent margin that takes presses. */
export const ICON_SIZE = SIZE.touchTarget;

const DOT_SIZE = 22;
const CLUSTER_SIZE = 34;
const STOP_SIZE = 28;
/** Longer text, such as "12–14", needs a smaller font to fit `ICON_SIZE`. */
const MAX_FULL_SIZE_TEXT_LENGTH = 4;
const PIN_HEAD_SIZE = 32;
/** Puts the corner of the rotated head on the bottom edge of the icon. */
const PIN_HEAD_OFFSET = ICON_SIZE / 2 - PIN_HEAD_SIZE / Math.SQRT2;
const { primary, onPrimary } = COLORS.light;

function formatTripCount(tripCount: number): string {
  return tripCount < 1000 ? formatNumber(tripCount) : `${Math.floor(tripCount / 1000)}k`;
}

/** A dot for one trip or a numbered badge for several. */
function StatusBadge({ marker: { status, tripCount } }: { marker: StatusMarker }): ReactNode {
  const isCluster = tripCount > 1;
  return (
    <View
      style={[
        styles.dot,
        isCluster && styles.cluster,
        getMarkerStyle(status, isCluster ? CLUSTER_SIZE : DOT_SIZE),
      ]}
    >
      {isCluster && (
        <Text allowFontScaling={false} selectable={false} style={styles.number}>
          {formatTripCount(tripCount)}
        </Text>
      )}
    </View>
  );
}

function StopBadge({ marker: { numberText, color } }: { marker: NumberedMarker }): ReactNode {
  const isLong = numberText.length > MAX_FULL_SIZE_TEXT_LENGTH;
  return (
    <View style={[styles.dot, styles.stop, { backgroundColor: color }]}>
      <Text
        allowFontScaling={false}
        selectable={false}
        style={[styles.number, isLong && styles.longNumber]}
      >
        {numberText}
      </Text>
    </View>
  );
}

/** An icon that is centred on the coordinate. */
export function MarkerIcon({ marker }: { marker: MapMarker }): ReactNode {
  return (
    <View collapsable={false} style={styles.icon}>
      {'status' in marker ? <StatusBadge marker={marker} /> : <StopBadge marker={marker} />}
    </View>
  );
}

/** A pin whose tip is at the middle of the bottom edge. */
export function PinIcon(): ReactNode {
  return (
    <View collapsable={false} style={styles.icon}>
      <View style={[styles.dot, styles.pinHead]}>
        <View style={styles.pinCenter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', width: ICON_SIZE, height: ICON_SIZE },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: onPrimary,
  },
  cluster: { minWidth: CLUSTER_SIZE, height: CLUSTER_SIZE, paddingHorizontal: SPACING.xs },
  stop: { minWidth: STOP_SIZE, height: STOP_SIZE, paddingHorizontal: 3, borderWidth: 2 },
  number: { color: onPrimary, fontSize: 13, fontWeight: '800' },
  longNumber: { fontSize: 10 },
  pinHead: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    borderRadius: PIN_HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    backgroundColor: primary,
    transform: [{ translateY: PIN_HEAD_OFFSET }, { rotate: '45deg' }],
  },
  pinCenter: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: onPrimary },
});
