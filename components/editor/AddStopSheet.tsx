import { useState, type ReactNode } from 'react';

import { DatePicker } from '@/components/calendar/DateSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import type { AdditionalStop } from '@/lib/trips/trip';

import { StopDestinationField } from './StopDestinationField';
import { StopDestinationPicker, type StopDestination } from './StopDestinationPicker';

interface AddStopSheetProps {
  isVisible: boolean;
  tripRange: DateRange;
  /** The calendar opens on its month. */
  lastArrivalDate: CalendarDate;
  onAdd: (stop: AdditionalStop) => void;
  /** Must set `isVisible` to false. Also called after `onAdd`. */
  onClose: () => void;
}

function getTitle(destination: StopDestination | null): string {
  if (destination === null) return 'Where next?';
  return destination.countryCode === null ? 'When do you sail?' : 'When do you arrive?';
}

/** Asks for a destination and then for its arrival date. */
export function AddStopSheet({
  isVisible,
  tripRange,
  lastArrivalDate,
  onAdd,
  onClose,
}: AddStopSheetProps): ReactNode {
  const [destination, setDestination] = useState<StopDestination | null>(null);

  function addStop(stop: AdditionalStop): void {
    onAdd(stop);
    onClose();
  }

  return (
    <Sheet
      title={getTitle(destination)}
      isFullHeight={destination === null}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setDestination(null)}
    >
      {destination === null ? (
        <StopDestinationPicker onSelect={setDestination} />
      ) : (
        <SheetContent>
          <StopDestinationField destination={destination} onPress={() => setDestination(null)} />
          <DatePicker
            date={null}
            initialDate={lastArrivalDate}
            highlightedRange={tripRange}
            onSelect={(arrivalDate) => addStop({ ...destination, arrivalDate })}
          />
        </SheetContent>
      )}
    </Sheet>
  );
}
