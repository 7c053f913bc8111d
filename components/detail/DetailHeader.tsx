import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveStatus } from '@/components/trips/LiveStatus';
import { CountryOutline, TripGradient } from '@/components/trips/TripBackdrop';
import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { layoutStyles } from '@/components/ui/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import {
  formatDestination,
  formatDestinationWithFlag,
  formatTripStatus,
} from '@/lib/trips/tripText';

import { TOOLBAR_HEIGHT } from './DetailToolbar';

interface DetailHeaderProps {
  trip: Trip;
  today: CalendarDate;
}

export function DetailHeader({ trip, today }: DetailHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <TripGradient
      color={trip.color}
      style={[styles.header, { paddingTop: insets.top + TOOLBAR_HEIGHT }]}
    >
      <View style={[layoutStyles.contentColumn, styles.content]}>
        <CountryOutline countryCode={trip.countryCode} />
        <Emoji emoji={trip.emoji} size={48} />
        <AppText role="heading" variant="stat" color="onPrimary">
          {trip.title}
        </AppText>
        <AppText variant="label" color="onPrimary" aria-label={formatDestination(trip)}>
          {formatDestinationWithFlag(trip)}
        </AppText>
        {/* The label changes daily, so the countdown is not announced every second. */}
        <View accessible aria-label={formatTripStatus(trip, today)}>
          <LiveStatus trip={trip} today={today} />
        </View>
      </View>
    </TripGradient>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  content: { gap: 2, paddingTop: SPACING.sm, paddingBottom: 20 },
});
