import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripCard } from '@/components/trips/TripCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PreviewRow } from '@/lib/imports/previewRows';
import { formatNumber } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import { describeTrip } from '@/lib/trips/tripText';
import { useToday } from '@/store/hooks';

export function PreviewListRow({ row }: { row: PreviewRow }): ReactNode {
  const today = useToday();
  switch (row.type) {
    case 'heading':
      return (
        <>
          <SectionHeader title={row.title} detail={formatNumber(row.count)} />
          {row.description !== undefined && (
            <AppText variant="caption" color="tertiaryLabel">
              {row.description}
            </AppText>
          )}
        </>
      );
    case 'trip':
      return (
        <View accessible aria-label={describeTrip(row.trip, today)}>
          <TripCard trip={row.trip} today={today} />
        </View>
      );
    case 'rejected':
      return (
        <Card accessible style={styles.rejectedCard}>
          <Icon name="alert-circle-outline" size={24} color="error" />
          <View style={layoutStyles.fill}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {row.entry.label}
            </AppText>
            <AppText variant="caption" color="error">
              {row.entry.reason}
            </AppText>
          </View>
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  rejectedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
