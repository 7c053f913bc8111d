import { useState, type ReactNode } from 'react';

import { DatePicker } from '@/components/calendar/DateSheet';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import type { DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { formatStopName } from '@/lib/trips/stopText';
import type { AdditionalStop } from '@/lib/trips/trip';
import type { StopDestination } from '@/lib/trips/tripStops';

import { StopDestinationField } from './StopDestinationField';
import { StopDestinationPicker } from './StopDestinationPicker';

interface AddStopSheetProps {
  isVisible: boolean;
  tripRange: DateRange;
  /** The calendar opens on its month. Undefined before the first stop is added. */
  lastStop: AdditionalStop | undefined;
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
  lastStop,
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
          {lastStop && (
            <AppText variant="caption" color="secondaryLabel">
              {`Last stop so far: ${formatStopName(lastStop)}, from ${formatDate(lastStop.arrivalDate, 'ddd D MMM')}`}
            </AppText>
          )}
          <DatePicker
            date={null}
            initialDate={lastStop?.arrivalDate ?? tripRange.startDate}
            highlightedRange={tripRange}
            onSelect={(arrivalDate) => addStop({ ...destination, arrivalDate })}
          />
        </SheetContent>
      )}
    </Sheet>
  );
}
