import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import { setStop } from '@/lib/trips/stopEdits';
import { TRIP_LIMITS, type AdditionalStop, type TripContent } from '@/lib/trips/trip';
import { getStopError } from '@/lib/trips/tripForm';
import { listTripStops } from '@/lib/trips/tripStops';

import { AddStopSheet } from './AddStopSheet';
import { EditStopSheet } from './EditStopSheet';
import { StopRow } from './StopRow';
import { useTripField } from './useTripField';

const STOP_LIMIT_TEXT = `A trip can have up to ${TRIP_LIMITS.additionalStopCount + 1} stops`;

/** The stops after the trip's own destination. Without any, it is the one row "Add a stop". */
export function StopsField(): ReactNode {
  const styles = useStyles();
  const { ref: anchorRef, value: stops, onChange } = useTripField('additionalStops').field;
  const [startDate, endDate] = useWatch<TripContent, ['startDate', 'endDate']>({
    name: ['startDate', 'endDate'],
  });
  const [, ...stopRanges] = useWatch({ compute: listTripStops });
  const [visibleSheet, setVisibleSheet] = useState<'add' | 'edit' | null>(null);
  // Holds the stop too, because the closing sheet still shows one that was removed or reordered.
  const [selection, setSelection] = useState<{ index: number; stop: AdditionalStop }>();
  const tripRange = { startDate, endDate };
  const errors = stops.map((stop) => getStopError(stop, tripRange));
  const firstInvalidIndex = errors.findIndex(Boolean);
  const isFull = stops.length >= TRIP_LIMITS.additionalStopCount;

  function openSheet(sheet: 'add' | 'edit'): void {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function editStop(stop: AdditionalStop, index: number): void {
    setSelection({ index, stop });
    openSheet('edit');
  }

  return (
    <Field
      label={stops.length > 0 ? 'Then on to' : undefined}
      counter={isFull ? STOP_LIMIT_TEXT : undefined}
    >
      <Card style={styles.card}>
        {stops.map((stop, index) => (
          <View key={index} style={styles.separator}>
            <StopRow
              stop={stop}
              endDate={stopRanges[index]?.endDate ?? endDate}
              error={errors[index]}
              anchorRef={index === firstInvalidIndex ? anchorRef : undefined}
              onPress={() => editStop(stop, index)}
            />
          </View>
        ))}
        <Touchable
          aria-label="Add a stop"
          disabled={isFull}
          onPress={() => openSheet('add')}
          style={styles.addRow}
        >
          <Icon name="add" color="primaryLabel" />
          <AppText variant="cardTitle" color="primaryLabel">
            Add a stop
          </AppText>
        </Touchable>
      </Card>
      <AddStopSheet
        isVisible={visibleSheet === 'add'}
        tripRange={tripRange}
        lastStop={stops.at(-1)}
        onAdd={(stop) => onChange(setStop(stops, stops.length, stop))}
        onClose={() => setVisibleSheet(null)}
      />
      {selection && (
        <EditStopSheet
          isVisible={visibleSheet === 'edit'}
          initialStop={selection.stop}
          tripRange={tripRange}
          onChange={(stop) => onChange(setStop(stops, selection.index, stop))}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, borderRadius: RADIUS.field },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.field,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
  },
}));
