import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripGradient } from '@/components/trips/TripBackdrop';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface AccountHeroProps {
  color: string;
  icon: IconName;
  overline: string;
  title: string;
  children: ReactNode;
}

/** The gradient card at the top of Account, in the style of the featured trip. */
export function AccountHero({
  color,
  icon,
  overline,
  title,
  children,
}: AccountHeroProps): ReactNode {
  return (
    <TripGradient color={color} style={styles.card}>
      <View style={styles.artwork}>
        <Icon name={icon} size={132} color="onPrimary" />
      </View>
      <AppText variant="overline" color="onPrimary">
        {overline}
      </AppText>
      <AppText role="heading" variant="stat" color="onPrimary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </TripGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 18, borderRadius: RADIUS.hero },
  artwork: { position: 'absolute', top: 0, right: SPACING.md, opacity: 0.14 },
  title: { marginTop: SPACING.lg },
});
