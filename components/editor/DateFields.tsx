import { useState, type ReactNode } from 'react';

import { Calendar } from '@/components/calendar/Calendar';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';

import { FieldRow } from './FieldRow';
import { useTripField } from './useTripField';

interface DateFieldProps {
  label: string;
  date: CalendarDate;
  range: DateRange;
  error: string | undefined;
  onChange: (date: CalendarDate) => void;
}

function DateField({ label, date, range, error, onChange }: DateFieldProps): ReactNode {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  function selectDate(selectedDate: CalendarDate): void {
    setIsCalendarVisible(false);
    onChange(selectedDate);
  }

  return (
    <>
      <SelectField
        label={label}
        value={formatDate(date)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsCalendarVisible(true)}
      />
      <Sheet
        title={label}
        isVisible={isCalendarVisible}
        onClose={() => setIsCalendarVisible(false)}
      >
        <Calendar selectedDate={date} highlightedRange={range} onSelect={selectDate} />
      </Sheet>
    </>
  );
}

/** The end date follows the start date until the user sets it. */
export function DateFields({ isNewTrip }: { isNewTrip: boolean }): ReactNode {
  const start = useTripField('startDate');
  const end = useTripField('endDate');
  const [isEndDateSet, setIsEndDateSet] = useState(!isNewTrip);
  const range = { startDate: start.field.value, endDate: end.field.value };

  function changeStartDate(date: CalendarDate): void {
    start.field.onChange(date);
    // Also for an unchanged end date, because its validity depends on the start date.
    end.field.onChange(isEndDateSet ? range.endDate : date);
  }

  function changeEndDate(date: CalendarDate): void {
    setIsEndDateSet(true);
    end.field.onChange(date);
  }

  return (
    <FieldRow>
      <DateField
        label="Start date"
        date={range.startDate}
        range={range}
        error={start.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <DateField
        label="End date"
        date={range.endDate}
        range={range}
        error={end.fieldState.error?.message}
        onChange={changeEndDate}
      />
    </FieldRow>
  );
}
