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
  // Applied when its sheet closes, because a new arrival date can change the stop's index.
  const [draft, setDraft] = useState<{ index: number; stop: AdditionalStop }>();
  const tripRange = { startDate, endDate };
  const errors = stops.map((stop) => getStopError(stop, tripRange));
  const firstInvalidIndex = errors.findIndex(Boolean);
  const isFull = stops.length >= TRIP_LIMITS.additionalStopCount;

  function openSheet(sheet: 'add' | 'edit'): void {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function editStop(stop: AdditionalStop, index: number): void {
    setDraft({ index, stop });
    openSheet('edit');
  }

  function finishEditing(nextStops: AdditionalStop[]): void {
    // Android's back button still reaches a closing sheet, when `draft.index` is out of date.
    if (visibleSheet === 'edit') onChange(nextStops);
    setVisibleSheet(null);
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
        lastArrivalDate={stopRanges.at(-1)?.startDate ?? startDate}
        onAdd={(stop) => onChange(setStop(stops, stops.length, stop))}
        onClose={() => setVisibleSheet(null)}
      />
      {draft && (
        <EditStopSheet
          isVisible={visibleSheet === 'edit'}
          stop={draft.stop}
          tripRange={tripRange}
          onChange={(stop) => setDraft({ ...draft, stop })}
          onRemove={() => finishEditing(stops.filter((_, index) => index !== draft.index))}
          onClose={() => finishEditing(setStop(stops, draft.index, draft.stop))}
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
