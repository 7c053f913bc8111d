import { isEqual } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateRangeSheet } from '@/components/calendar/DateRangeSheet';
import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { FieldRow } from '@/components/ui/FieldRow';
import { SelectField } from '@/components/ui/SelectField';
import type { DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { RangeEndpoint } from '@/lib/dates/rangeSelection';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import { moveStops } from '@/lib/trips/stopEdits';
import type { AdditionalStop, TripContent } from '@/lib/trips/trip';
import { getDateRangeError } from '@/lib/trips/tripForm';

import { useTripField, useTripFieldsSetter } from './useTripField';

interface Itinerary extends DateRange {
  stops: AdditionalStop[];
}

export function DateFields({ isNewTrip }: { isNewTrip: boolean }): ReactNode {
  const { getValues } = useFormContext<TripContent>();
  const setFields = useTripFieldsSetter();
  const startDate = useTripField('startDate').field.value;
  const { ref: anchorRef, value: endDate } = useTripField('endDate').field;
  const endControlRef = useRef<FocusHandle>(null);
  const [openedEndpoint, setOpenedEndpoint] = useState<RangeEndpoint>();
  // The dates for which the stops were last set, so that a trip can be postponed one date at a time.
  const [baseline, setBaseline] = useState<Itinerary>();
  // A new trip's end date follows its start date until the two differ.
  const isEndDateSet = !isNewTrip || endDate !== startDate;

  function changeDates(range: DateRange): void {
    const stops = getValues('additionalStops');
    const previous =
      baseline && isEqual(baseline.stops, stops) ? baseline : { startDate, endDate, stops };
    setBaseline(previous);
    setFields({ ...range, additionalStops: moveStops(stops, previous, range) });
  }

  return (
    <FieldAnchor ref={anchorRef} controlRef={endControlRef}>
      <FieldRow>
        <SelectField
          label="Start date"
          value={formatDate(startDate)}
          icon="calendar-outline"
          onPress={() => setOpenedEndpoint('startDate')}
        />
        <SelectField
          ref={endControlRef}
          label="End date"
          value={formatDate(endDate)}
          icon="calendar-outline"
          error={getDateRangeError({ startDate, endDate })}
          onPress={() => setOpenedEndpoint('endDate')}
        />
      </FieldRow>
      <DateRangeSheet
        isVisible={openedEndpoint !== undefined}
        startDate={startDate}
        endDate={isEndDateSet ? endDate : null}
        initialEndpoint={openedEndpoint}
        getRangeError={getDateRangeError}
        onChange={changeDates}
        onClose={() => setOpenedEndpoint(undefined)}
      />
    </FieldAnchor>
  );
}
