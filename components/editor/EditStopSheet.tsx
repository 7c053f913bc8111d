import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateSheet } from '@/components/calendar/DateSheet';
import { Button } from '@/components/ui/Button';
import { DraftSheet } from '@/components/ui/DraftSheet';
import { layoutStyles } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import type { DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { formatStopWithCountry, getStopEmoji } from '@/lib/trips/stopText';
import { TRIP_LIMITS, type AdditionalStop } from '@/lib/trips/trip';
import { changeDestination } from '@/lib/trips/tripDestination';
import { getArrivalError } from '@/lib/trips/tripForm';
import type { StopDestination } from '@/lib/trips/tripStops';

import { PinField } from './PinField';
import { StopDestinationPicker } from './StopDestinationPicker';
import { useDestinationRename } from './useDestinationRename';

interface EditStopSheetProps {
  isVisible: boolean;
  initialStop: AdditionalStop;
  tripRange: DateRange;
  /** Called by Done, and with null by Remove stop. */
  onChange: (stop: AdditionalStop | null) => void;
  /** Must set `isVisible` to false. Also called after `onChange`. */
  onClose: () => void;
}

export function EditStopSheet({
  isVisible,
  initialStop,
  tripRange,
  onChange,
  onClose,
}: EditStopSheetProps): ReactNode {
  const [draft, setDraft] = useState<AdditionalStop | null>(null);
  const [nestedSheet, setNestedSheet] = useState<'destination' | 'date' | null>(null);
  const stop = draft ?? initialStop;
  const changeLocation = useDestinationRename(stop, setDraft);

  function updateDraft(changes: Partial<AdditionalStop>): void {
    setDraft({ ...stop, ...changes });
  }

  function closeNestedSheet(): void {
    setNestedSheet(null);
  }

  function selectDestination(choice: StopDestination): void {
    updateDraft(changeDestination(stop, choice));
    closeNestedSheet();
  }

  function applyAndClose(nextStop: AdditionalStop | null): void {
    onChange(nextStop);
    onClose();
  }

  return (
    <DraftSheet
      title="Edit stop"
      isVisible={isVisible}
      hasChanges={!isEqual(stop, initialStop)}
      onClose={onClose}
      onClosed={() => setDraft(null)}
    >
      <SheetContent
        footer={
          <View style={layoutStyles.wrappingRow}>
            <Button
              label="Remove stop"
              variant="secondary"
              onPress={() => applyAndClose(null)}
              style={layoutStyles.grow}
            />
            <Button label="Done" onPress={() => applyAndClose(stop)} style={layoutStyles.grow} />
          </View>
        }
      >
        <SelectField
          label="Destination"
          value={formatStopWithCountry(stop)}
          emoji={getStopEmoji(stop)}
          onPress={() => setNestedSheet('destination')}
        />
        <TextField
          label="Stop name"
          placeholder={stop.countryCode === null ? 'Sea or ship' : 'City or region'}
          autoCapitalize="words"
          value={stop.location}
          lengthLimit={TRIP_LIMITS.locationLength}
          onChangeText={changeLocation}
        />
        <SelectField
          label="Arrival date"
          value={formatDate(stop.arrivalDate)}
          icon="calendar-outline"
          error={getArrivalError(stop.arrivalDate, tripRange)}
          onPress={() => setNestedSheet('date')}
        />
        {stop.countryCode !== null && (
          <PinField
            countryCode={stop.countryCode}
            lat={stop.lat}
            lng={stop.lng}
            onChange={updateDraft}
          />
        )}
      </SheetContent>
      <Sheet
        title="Where to?"
        isFullHeight
        isVisible={nestedSheet === 'destination'}
        onClose={closeNestedSheet}
      >
        <StopDestinationPicker onSelect={selectDestination} />
      </Sheet>
      <DateSheet
        title="Arrival date"
        isVisible={nestedSheet === 'date'}
        date={stop.arrivalDate}
        highlightedRange={tripRange}
        onSelect={(arrivalDate) => updateDraft({ arrivalDate })}
        onClose={closeNestedSheet}
      />
    </DraftSheet>
  );
}
