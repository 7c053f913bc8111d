import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon, Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { openLimit } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { describeCurrentAllowance, describeFirstBreach } from '@/lib/stayLimits/limitText';
import { computeStayUsage } from '@/lib/stayLimits/stayUsage';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { UsageBar } from './UsageBar';

interface LimitCardProps {
  limitId: string;
  limit: StayLimit;
}

export function LimitCard({ limitId, limit }: LimitCardProps): ReactNode {
  const { trips, today } = useFocusedTrips();
  const usage = useMemo(() => computeStayUsage(trips, limit, today), [trips, limit, today]);
  const usageText = `${formatNumber(usage.usedDayCount)} of ${formatCount(limit.maxDayCount, 'day')} used`;
  const breachText = describeFirstBreach(usage, today);
  const statusText = breachText ?? describeCurrentAllowance(usage, today);
  return (
    <Touchable
      aria-label={`${limit.name}: ${usageText}. ${statusText}`}
      onPress={() => openLimit(limitId)}
      style={styles.link}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="cardTitle" style={styles.name}>
            {limit.name}
          </AppText>
          <AppText variant="caption" color="tertiaryLabel">
            {usageText}
          </AppText>
        </View>
        <UsageBar usedDayCount={usage.usedDayCount} maxDayCount={limit.maxDayCount} />
        <View style={styles.status}>
          {breachText !== null && <Icon name="alert-circle-outline" size={18} color="error" />}
          <AppText
            variant="caption"
            color={breachText === null ? 'secondaryLabel' : 'error'}
            style={layoutStyles.fill}
          >
            {statusText}
          </AppText>
          <DisclosureIcon />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: RADIUS.card },
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { maxWidth: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
