import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openTripDetail } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { RADIUS } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { describeDepartureToday, describeTrip, formatTripStatus } from '@/lib/trips/tripText';

import { TripCard } from './TripCard';
import { useIsLeavingToday } from './useCountdown';

interface TripLinkProps {
  trip: Trip;
  today: CalendarDate;
  onOpen?: (tripId: string) => void;
}

/** A trip card that opens Trip detail and reads as one sentence. */
export const TripLink = memo(function TripLink({
  trip,
  today,
  onOpen = openTripDetail,
}: TripLinkProps): ReactNode {
  const isLeavingToday = useIsLeavingToday(trip, today);
  const statusText = isLeavingToday ? describeDepartureToday(trip) : formatTripStatus(trip, today);
  return (
    <Touchable
      aria-label={describeTrip(trip, today, statusText)}
      onPress={() => onOpen(trip.id)}
      style={styles.link}
    >
      <TripCard trip={trip} today={today} isLeavingToday={isLeavingToday} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ link: { borderRadius: RADIUS.card } });
