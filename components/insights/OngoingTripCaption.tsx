import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/lib/theme/metrics';

export function OngoingTripCaption(): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={16} color="tertiaryLabel" />
      <AppText variant="caption" color="tertiaryLabel" style={layoutStyles.fill}>
        You’re on a trip. Days count up to today.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
