import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openTripDetail } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { RADIUS } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';
import { describeTrip } from '@/lib/trips/tripText';

import { TripCard } from './TripCard';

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
  return (
    <Touchable
      aria-label={describeTrip(trip, today)}
      onPress={() => onOpen(trip.id)}
      style={styles.link}
    >
      <TripCard trip={trip} today={today} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ link: { borderRadius: RADIUS.card } });
