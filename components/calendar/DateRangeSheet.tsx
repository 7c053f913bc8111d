import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DraftSheet } from '@/components/ui/DraftSheet';
import { SheetContent } from '@/components/ui/SheetContent';
import type { DateRange } from '@/lib/dates/calendarDate';
import { toDateRange, type RangeEndpoint, type RangeSelection } from '@/lib/dates/rangeSelection';
import { formatCount } from '@/lib/text/formatCount';
import { getDurationDays } from '@/lib/trips/tripStatus';

import { DateRangePicker } from './DateRangePicker';

interface DateRangeSheetProps extends RangeSelection {
  isVisible: boolean;
  /** The endpoint that the first tap sets. */
  initialEndpoint?: RangeEndpoint;
  /**
   * Returns the error to show for `range`. With it, `onChange` also receives invalid ranges;
   * without it, the end date never precedes the start date.
   */
  getRangeError?: (range: DateRange) => string | undefined;
  /** Called by Done if a date was tapped. */
  onChange: (range: DateRange) => void;
  /** Must set `isVisible` to false. Also called after `onChange`. */
  onClose: () => void;
}

export function DateRangeSheet({
  isVisible,
  startDate,
  endDate,
  initialEndpoint = 'startDate',
  getRangeError,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const [draft, setDraft] = useState<RangeSelection | null>(null);
  const selection = draft ?? { startDate, endDate };
  const range = toDateRange(selection);
  const error = range ? getRangeError?.(range) : undefined;
  const doneLabel =
    range && !error ? `Done · ${formatCount(getDurationDays(range), 'day')}` : 'Done';

  function applyAndClose(): void {
    if (draft && range) onChange(range);
    onClose();
  }

  return (
    <DraftSheet
      title="When?"
      isVisible={isVisible}
      hasChanges={!isEqual(selection, { startDate, endDate })}
      onClose={onClose}
      onClosed={() => setDraft(null)}
    >
      <SheetContent footer={<Button label={doneLabel} onPress={applyAndClose} />}>
        <DateRangePicker
          selection={selection}
          initialEndpoint={initialEndpoint}
          canReverseRange={getRangeError !== undefined}
          error={error}
          onChange={setDraft}
        />
      </SheetContent>
    </DraftSheet>
  );
}
