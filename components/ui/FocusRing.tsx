import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';

import { createThemedStyles } from './theme';

const BAND_WIDTH = 2;

/**
 * A light and a dark band, so that one contrasts with any fill. Both lie inside the control's
 * bounds, where no ancestor clips them.
 */
export function FocusRing({
  borderRadius = RADIUS.field,
}: Pick<ViewStyle, 'borderRadius'>): ReactNode {
  const styles = useStyles();
  return (
    <View testID="focus-ring" style={[StyleSheet.absoluteFill, styles.ring]}>
      <View style={[StyleSheet.absoluteFill, styles.innerBand, { borderRadius }]} />
      <View style={[StyleSheet.absoluteFill, styles.outerBand, { borderRadius }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { pointerEvents: 'none' },
  innerBand: { borderWidth: 2 * BAND_WIDTH, borderColor: colors.background },
  outerBand: { borderWidth: BAND_WIDTH, borderColor: colors.label },
}));
