import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveStatus } from '@/components/trips/LiveStatus';
import { CountryOutline, TripGradient } from '@/components/trips/TripBackdrop';
import { useIsLeavingToday } from '@/components/trips/useCountdown';
import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { layoutStyles } from '@/components/ui/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { getDetailHeaderContent } from '@/lib/trips/headerContent';
import type { Trip } from '@/lib/trips/trip';

import { TOOLBAR_HEIGHT } from './DetailToolbar';

interface DetailHeaderProps {
  trip: Trip;
  today: CalendarDate;
}

export function DetailHeader({ trip, today }: DetailHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLeavingToday = useIsLeavingToday(trip, today);
  const { overline, summary, outlineCountryCode, accessibilityLabel } = getDetailHeaderContent(
    trip,
    today,
    isLeavingToday,
  );
  return (
    <TripGradient
      color={trip.color}
      style={[styles.header, { paddingTop: insets.top + TOOLBAR_HEIGHT }]}
    >
      <View style={[layoutStyles.contentColumn, styles.content]}>
        <CountryOutline countryCode={outlineCountryCode} />
        <Emoji emoji={trip.emoji} size={48} />
        <AppText role="heading" variant="stat" color="onPrimary">
          {trip.title}
        </AppText>
        {/* The label omits the countdown, so that it is not announced every second. */}
        <View accessible aria-label={accessibilityLabel}>
          <AppText variant="label" color="onPrimary" style={styles.summary}>
            {summary}
          </AppText>
          {overline !== null && (
            <AppText variant="overline" color="onPrimary" style={styles.overline}>
              {overline}
            </AppText>
          )}
          <LiveStatus trip={trip} today={today} isLeavingToday={isLeavingToday} />
        </View>
      </View>
    </TripGradient>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  content: { gap: 2, paddingTop: SPACING.sm, paddingBottom: 20 },
  summary: { marginBottom: SPACING.sm },
  overline: { marginTop: SPACING.sm },
});
