import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveStatus } from '@/components/trips/LiveStatus';
import { CountryOutline, TripGradient } from '@/components/trips/TripBackdrop';
import { useIsLeavingToday } from '@/components/trips/useCountdown';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { openNewTrip, openTripDetail } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { getHeroContent } from '@/lib/trips/headerContent';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus } from '@/lib/trips/tripStatus';

import { NextTripRow } from './NextTripRow';

const HERO_PADDING = 20;

interface TripHeroProps {
  trip: Trip;
  today: CalendarDate;
}

export function TripHero({ trip, today }: TripHeroProps): ReactNode {
  const status = getTripStatus(trip, today);
  const isLeavingToday = useIsLeavingToday(trip, today);
  const { overline, summary, outlineCountryCode, accessibilityLabel } = getHeroContent(
    trip,
    today,
    isLeavingToday,
  );
  return (
    <TripGradient color={trip.color} style={styles.hero}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => openTripDetail(trip.id)}
        style={styles.content}
      >
        <CountryOutline countryCode={outlineCountryCode} />
        <AppText variant="overline" color="onPrimary" style={styles.overline}>
          {overline}
        </AppText>
        <Emoji emoji={trip.emoji} size={38} />
        <AppText variant="heroTitle" color="onPrimary">
          {trip.title}
        </AppText>
        <AppText variant="label" color="onPrimary" style={styles.summary}>
          {summary}
        </AppText>
        <LiveStatus trip={trip} today={today} isLeavingToday={isLeavingToday} />
      </Touchable>
      {status === 'ongoing' && !isLeavingToday && <NextTripRow />}
      {status === 'completed' && (
        <Button
          label="Add your next trip"
          icon="add"
          isCompact
          onPress={openNewTrip}
          style={styles.addButton}
        />
      )}
    </TripGradient>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.hero },
  content: { gap: 2, padding: HERO_PADDING, paddingBottom: SPACING.lg, borderRadius: RADIUS.hero },
  overline: { marginBottom: SPACING.xs },
  summary: { marginBottom: SPACING.sm },
  addButton: { margin: HERO_PADDING, marginTop: 0, backgroundColor: OVERLAY_COLORS.darken },
});
