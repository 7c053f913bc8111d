import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { layoutStyles } from '@/components/ui/layout';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStatistics } from '@/components/world/useStatistics';
import { SPACING } from '@/lib/theme/metrics';

import { EmptyMapMessage } from './EmptyMapMessage';
import { MapFrame } from './MapFrame';
import { MapTripList } from './MapTripList';
import { TripsMap } from './TripsMap';

export function MapScreen(): ReactNode {
  const { trips, today } = useFocusedTrips();
  const countryStatuses = useStatistics().selectCountryStatuses(null);
  // The offline list is unmounted by every reconnect, however brief.
  const scrollOffsetRef = useRef(0);
  const hasTrips = trips.length > 0;

  function renderTripList(notice: ReactNode): ReactNode {
    return (
      <Screen>
        <ScreenHeader title="Map" />
        <View style={[layoutStyles.contentColumn, styles.notice]}>{notice}</View>
        {hasTrips ? (
          <MapTripList trips={trips} scrollOffsetRef={scrollOffsetRef} />
        ) : (
          <ScreenScrollView>
            <EmptyMapMessage visitedCount={countryStatuses.size} />
          </ScreenScrollView>
        )}
      </Screen>
    );
  }

  // The key resets the camera when the first trip or visited country is added.
  return (
    <MapFrame renderFallback={renderTripList}>
      {(viewport) => (
        <TripsMap
          key={`${hasTrips}-${countryStatuses.size > 0}`}
          trips={trips}
          countryStatuses={countryStatuses}
          today={today}
          viewport={viewport}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.sm } });
