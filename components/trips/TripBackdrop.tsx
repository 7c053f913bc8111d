import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';
import { getOutlinePath, OUTLINE_SIZE } from '@/lib/countries/outline';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { getTripGradient } from '@/lib/theme/tripColors';

/** Three wavy bands, in the coordinates of a country outline. */
const WAVES_PATH = [50, 90, 130]
  .map((y) => `M20 ${y}q20-18 40 0t40 0t40 0t40 0v18q-20 18-40 0t-40 0t-40 0t-40 0z`)
  .join('');

interface TripGradientProps {
  color: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TripGradient({ color, style, children }: TripGradientProps): ReactNode {
  return (
    <LinearGradient
      colors={getTripGradient(color)}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.gradient, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** The country's silhouette, or waves for null, behind the trailing side of its parent's content. */
export function CountryOutline({ countryCode }: { countryCode: string | null }): ReactNode {
  const colors = useColors();
  const outlinePath = countryCode === null ? WAVES_PATH : getOutlinePath(countryCode);
  return (
    <View aria-hidden style={styles.outline}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}>
        <Path
          d={outlinePath}
          fill={OVERLAY_COLORS.outline}
          stroke={colors.onPrimary}
          strokeOpacity={0.28}
          strokeWidth={OUTLINE_SIZE / 250}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  outline: { position: 'absolute', top: 12, right: 12, width: '54%', maxWidth: 220, height: 190 },
});
