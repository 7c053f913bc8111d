import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { navigateBack } from '@/components/ui/navigation';
import { getEditTripPath } from '@/lib/routes';
import { SIZE, SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';

export const TOOLBAR_HEIGHT = SIZE.touchTarget + 2 * SPACING.sm;
const FADE_IN_DISTANCE = 32;

interface DetailToolbarProps {
  trip: Trip;
  scrollOffset: SharedValue<number>;
  isReadOnly: boolean;
  onDelete: () => void;
}

/** Floats over the header, and gains a background once content scrolls under it. */
export function DetailToolbar({
  trip,
  scrollOffset,
  isReadOnly,
  onDelete,
}: DetailToolbarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / FADE_IN_DISTANCE),
  }));
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: trip.color }, fadeStyle]}
      />
      <View style={[layoutStyles.contentColumn, styles.buttons]}>
        <IconButton icon="chevron-back" label="Back" variant="overlay" onPress={navigateBack} />
        <View style={layoutStyles.fill} />
        {!isReadOnly && (
          <>
            <IconButton
              icon="create-outline"
              label="Edit trip"
              variant="overlay"
              onPress={() => router.navigate(getEditTripPath(trip.id))}
            />
            <IconButton
              icon="trash-outline"
              label="Delete trip"
              variant="overlay"
              onPress={onDelete}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, height: TOOLBAR_HEIGHT },
});
