import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackupReminderCard } from '@/components/backup/BackupReminderCard';
import { Button } from '@/components/ui/Button';
import { openNewTrip, openVisitedCountries } from '@/components/ui/navigation';
import { ScreenScrollView } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { SPACING } from '@/lib/theme/metrics';

import { SuitcaseIllustration } from './SuitcaseIllustration';
import { TripsBanner } from './TripsBanner';

/** In a shorter window, the illustration would move the last actions out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

export function EmptyTrips(): ReactNode {
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <ScreenScrollView>
      <TripsBanner fallback={<BackupReminderCard />} />
      <StateMessage
        illustration={hasIllustration && <SuitcaseIllustration />}
        title="No trips yet"
        description="Add one you’re looking forward to, or one you’ve already taken."
      >
        <View style={styles.buttons}>
          <Button label="Add your first trip" onPress={openNewTrip} />
          <Button
            label="Tick where you’ve been"
            variant="secondary"
            onPress={() => openVisitedCountries()}
          />
        </View>
        <View style={styles.links}>
          <Button
            label="Import trips"
            variant="plain"
            isCompact
            onPress={() => router.navigate('/import')}
          />
          <Button
            label="Restore a backup"
            variant="plain"
            isCompact
            onPress={() => router.navigate('/restore')}
          />
        </View>
      </StateMessage>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'center', gap: SPACING.sm },
  // Extends into the message's padding, so that both links fit one row at 320 points.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: 320,
    marginHorizontal: -SPACING.xxl,
  },
});
