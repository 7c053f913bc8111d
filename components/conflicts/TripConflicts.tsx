import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { createThemedStyles } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { VersionText } from '@/components/ui/VersionText';
import { combineConflict, type TripConflict } from '@/lib/storage/tripConflicts';
import { SPACING } from '@/lib/theme/metrics';
import { FIELD_GROUP_TEXT } from '@/lib/trips/fieldGroupText';
import type { Trip, TripContent } from '@/lib/trips/trip';
import { useStores } from '@/store/StoreProvider';

function ConflictCard({ trip, conflict }: { trip: Trip; conflict: TripConflict }): ReactNode {
  const styles = useStyles();
  const { tripStore } = useStores();
  const { label, formatValue } = FIELD_GROUP_TEXT[conflict.group];
  const combinedFields = combineConflict(trip, conflict);
  const resolveAction = useAsyncAction((fields: Partial<TripContent> | null) =>
    tripStore.resolveConflict(trip.id, { conflict, fields }),
  );

  function renderButton(buttonLabel: string, fields: Partial<TripContent> | null): ReactNode {
    return (
      <Button
        label={buttonLabel}
        variant="secondary"
        isCompact
        isDisabled={resolveAction.isRunning}
        onPress={() => resolveAction.runAction(fields)}
        style={layoutStyles.grow}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {label}
      </AppText>
      <VersionText label="Current" valueText={formatValue(trip)} />
      <VersionText label="Other version" valueText={formatValue({ ...trip, ...conflict.fields })} />
      <FailureBanner error={resolveAction.error} />
      <View style={layoutStyles.wrappingRow}>
        {renderButton('Keep current', null)}
        {renderButton('Use other', conflict.fields)}
        {combinedFields && renderButton('Keep both', combinedFields)}
      </View>
    </Card>
  );
}

/** Offers each value that a concurrent edit replaced, until the user takes or dismisses it. */
export function TripConflicts({ trip }: { trip: Trip }): ReactNode {
  const { tripStore } = useStores();
  const conflicts = useStore(tripStore, () => tripStore.getRecords().get(trip.id)?.conflicts);
  if (!conflicts?.length) return null;
  return (
    <>
      <SectionHeader title="Changed on two devices" />
      {conflicts.map((conflict) => (
        <ConflictCard key={JSON.stringify(conflict)} trip={trip} conflict={conflict} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, borderColor: colors.primaryLabel },
}));
