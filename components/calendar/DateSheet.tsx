import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { getMonth } from '@/lib/dates/calendarMonth';
import { useToday } from '@/store/hooks';

import { Calendar } from './Calendar';

interface DatePickerProps {
  date: CalendarDate | null;
  /** Its month is shown first when `date` is null. Defaults to today. */
  initialDate?: CalendarDate;
  highlightedRange?: DateRange;
  onSelect: (date: CalendarDate) => void;
}

/** A calendar for one date. */
export function DatePicker({ date, initialDate, ...calendarProps }: DatePickerProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(date ?? initialDate ?? today));
  return (
    <Calendar month={month} onMonthChange={setMonth} selectedDates={[date]} {...calendarProps} />
  );
}

interface DateSheetProps extends DatePickerProps {
  title: string;
  isVisible: boolean;
  /** Must set `isVisible` to false. Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet in which one tap chooses a date. */
export function DateSheet({
  title,
  isVisible,
  onSelect,
  onClose,
  ...pickerProps
}: DateSheetProps): ReactNode {
  function selectDate(date: CalendarDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      <SheetContent>
        <DatePicker onSelect={selectDate} {...pickerProps} />
      </SheetContent>
    </Sheet>
  );
}
