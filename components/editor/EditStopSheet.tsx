import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateSheet } from '@/components/calendar/DateSheet';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import type { DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { formatStopWithCountry, getStopEmoji } from '@/lib/trips/stopText';
import { TRIP_LIMITS, type AdditionalStop } from '@/lib/trips/trip';
import { getArrivalError } from '@/lib/trips/tripForm';

import { StopDestinationPicker, type StopDestination } from './StopDestinationPicker';

interface EditStopSheetProps {
  isVisible: boolean;
  stop: AdditionalStop;
  tripRange: DateRange;
  onChange: (stop: AdditionalStop) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function EditStopSheet({
  isVisible,
  stop,
  tripRange,
  onChange,
  onRemove,
  onClose,
}: EditStopSheetProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<'destination' | 'date' | null>(null);

  function selectDestination(destination: StopDestination): void {
    const isSameCountry =
      destination.location === '' && destination.countryCode === stop.countryCode;
    if (!isSameCountry) onChange({ ...stop, ...destination });
    setOpenPicker(null);
  }

  return (
    <Sheet title="Edit stop" isVisible={isVisible} onClose={onClose}>
      <SheetContent
        footer={
          <View style={layoutStyles.wrappingRow}>
            <Button
              label="Remove stop"
              variant="secondary"
              onPress={onRemove}
              style={layoutStyles.grow}
            />
            <Button label="Done" onPress={onClose} style={layoutStyles.grow} />
          </View>
        }
      >
        <SelectField
          label="Destination"
          value={formatStopWithCountry(stop)}
          emoji={getStopEmoji(stop)}
          onPress={() => setOpenPicker('destination')}
        />
        <TextField
          label="Stop name"
          placeholder={stop.countryCode === null ? 'Sea or ship' : 'City or region'}
          autoCapitalize="words"
          value={stop.location}
          lengthLimit={TRIP_LIMITS.locationLength}
          onChangeText={(location) => onChange({ ...stop, location })}
        />
        <SelectField
          label="Arrival date"
          value={formatDate(stop.arrivalDate)}
          icon="calendar-outline"
          error={getArrivalError(stop.arrivalDate, tripRange)}
          onPress={() => setOpenPicker('date')}
        />
      </SheetContent>
      <Sheet
        title="Where to?"
        isFullHeight
        isVisible={openPicker === 'destination'}
        onClose={() => setOpenPicker(null)}
      >
        <StopDestinationPicker onSelect={selectDestination} />
      </Sheet>
      <DateSheet
        title="Arrival date"
        isVisible={openPicker === 'date'}
        date={stop.arrivalDate}
        highlightedRange={tripRange}
        onSelect={(arrivalDate) => onChange({ ...stop, arrivalDate })}
        onClose={() => setOpenPicker(null)}
      />
    </Sheet>
  );
}
