import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveStatus } from '@/components/trips/LiveStatus';
import { CountryOutline, TripGradient } from '@/components/trips/TripBackdrop';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { openNewTrip, openTripDetail } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { OVERLAY_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { getTripStatus, type TripStatus } from '@/lib/trips/tripStatus';
import { describeTrip, formatSchedule } from '@/lib/trips/tripText';

const HERO_PADDING = 20;

const OVERLINES: Record<TripStatus, string> = {
  upcoming: 'Next trip',
  ongoing: 'Travelling now',
  completed: 'Last trip',
};

interface TripHeroProps {
  trip: Trip;
  today: CalendarDate;
}

export function TripHero({ trip, today }: TripHeroProps): ReactNode {
  const status = getTripStatus(trip, today);
  const country = getCountry(trip.countryCode);
  return (
    <TripGradient color={trip.color} style={styles.hero}>
      <Touchable
        aria-label={`${OVERLINES[status]}: ${describeTrip(trip, today)}`}
        onPress={() => openTripDetail(trip.id)}
        style={styles.content}
      >
        <CountryOutline countryCode={trip.countryCode} />
        <AppText variant="overline" color="onPrimary" style={styles.overline}>
          {OVERLINES[status]}
        </AppText>
        <Emoji emoji={trip.emoji} size={38} />
        <AppText variant="heroTitle" color="onPrimary">
          {trip.title}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {country.flag} {trip.location || country.name} · {formatSchedule(trip, today)}
        </AppText>
        <LiveStatus trip={trip} today={today} />
      </Touchable>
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
  addButton: { margin: HERO_PADDING, marginTop: 0, backgroundColor: OVERLAY_COLORS.darken },
});
