import { compact } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedTrips } from '@/components/trips/useFocusedTrips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { openTripDetail } from '@/components/ui/navigation';
import { formatLimitRule } from '@/lib/settings/settingsText';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { describeLaterEffect, describeTripBreaches } from '@/lib/stayLimits/breachText';
import {
  describeCurrentAllowance,
  describeNextEntry,
  describeNextReset,
} from '@/lib/stayLimits/limitText';
import { computeStayAllowance } from '@/lib/stayLimits/stayAllowance';
import { computeStayUsage } from '@/lib/stayLimits/stayUsage';
import { findTripBreaches } from '@/lib/stayLimits/tripBreaches';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import type { Trip } from '@/lib/trips/trip';

import { LimitWarning } from './LimitWarning';
import { UsageBar } from './UsageBar';

function BreachLink({ trip, limit }: { trip: Trip; limit: StayLimit }): ReactNode {
  const { trips, today } = useFocusedTrips();
  const warning = describeTripBreaches(
    trip.title,
    findTripBreaches(trip, trips, limit, today),
    today,
  );
  return warning && <LimitWarning onPress={() => openTripDetail(trip.id)} {...warning} />;
}

/** Today's usage and last permitted day, then the first breach, if any. */
export function UsageSummary({ limit }: { limit: StayLimit }): ReactNode {
  const { trips, today } = useFocusedTrips();
  const usage = useMemo(() => computeStayUsage(trips, limit, today), [trips, limit, today]);
  const allowance = useMemo(() => computeStayAllowance(trips, limit, today), [trips, limit, today]);
  const laterBreach = allowance.type === 'limited' ? allowance.laterBreach : null;
  const notes = compact([
    allowance.type === 'exhausted' && describeNextEntry(allowance.nextEntryDate, today),
    laterBreach && !laterBreach.isPreexisting && describeLaterEffect(laterBreach, today),
    describeNextReset(limit, today),
  ]);
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="overline" color="tertiaryLabel">
          {formatLimitRule(limit)}
        </AppText>
        <View accessible style={styles.count}>
          <AppText
            variant="headline"
            color={usage.usedDayCount > limit.maxDayCount ? 'error' : 'label'}
          >
            {formatNumber(usage.usedDayCount)}
          </AppText>
          <AppText variant="cardValue">of {formatCount(limit.maxDayCount, 'day')} used</AppText>
        </View>
        <UsageBar usedDayCount={usage.usedDayCount} maxDayCount={limit.maxDayCount} />
        <AppText style={styles.allowance}>{describeCurrentAllowance(usage, today)}</AppText>
        {notes.map((note) => (
          <AppText key={note} variant="caption" color="secondaryLabel">
            {note}
          </AppText>
        ))}
      </Card>
      {usage.firstBreachTrip && <BreachLink trip={usage.firstBreachTrip} limit={limit} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  allowance: { marginTop: SPACING.xs, fontWeight: '600' },
});
