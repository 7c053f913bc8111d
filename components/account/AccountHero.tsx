import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TripGradient } from '@/components/trips/TripBackdrop';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/components/ui/theme';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

function RouteArtwork(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={190} height={52} viewBox="0 0 190 52">
        <Path
          d="M4 38C30 52 78 46 80 24 81 6 54 6 58 26 62 48 116 46 154 24"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.5}
          strokeDasharray={[0.5, 7]}
          strokeLinecap="round"
        />
        <Path d="M154 8 188 4 168 32 167 17Z" fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}

interface AccountHeroProps {
  color: string;
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** The gradient card at the top of Account, in the style of the featured trip. */
export function AccountHero({ color, icon, title, children }: AccountHeroProps): ReactNode {
  return (
    <TripGradient color={color} style={styles.card}>
      <RouteArtwork />
      <View style={styles.iconTile}>
        <Icon name={icon} size={24} color="onPrimary" />
      </View>
      <AppText role="heading" variant="heroTitle" color="onPrimary">
        {title}
      </AppText>
      {children}
    </TripGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.lg, borderRadius: RADIUS.hero },
  artwork: { position: 'absolute', top: SPACING.md, right: SPACING.lg, opacity: 0.45 },
  iconTile: {
    alignSelf: 'flex-start',
    marginBottom: SPACING.xs,
    padding: 10,
    borderRadius: RADIUS.field,
    backgroundColor: OVERLAY_COLORS.lighten,
  },
});
