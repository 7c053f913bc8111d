import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getEditTripPath } from '@/lib/routes';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';

import { LinkedText } from './LinkedText';

/** The trip's highlights and notes, or a link to the editor if it has neither. */
export function TripNotes({ trip, isReadOnly }: { trip: Trip; isReadOnly: boolean }): ReactNode {
  if (trip.highlights.length === 0 && trip.notes === '' && !isReadOnly) {
    return (
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title="Add notes and highlights"
          onPress={() => router.navigate(getEditTripPath(trip.id))}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {trip.highlights.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Highlights" />
          {trip.highlights.map((highlight, index) => (
            <View key={index} style={styles.highlight}>
              <Icon name="sparkles" size={18} tintColor={trip.color} />
              <View style={layoutStyles.fill}>
                <AppText selectable>{highlight}</AppText>
              </View>
            </View>
          ))}
        </View>
      )}
      {trip.notes !== '' && (
        <View style={styles.section}>
          <SectionHeader title="Notes" />
          <LinkedText text={trip.notes} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
