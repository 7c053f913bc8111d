import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getMonth } from '@/lib/dates/calendarMonth';
import {
  selectStartDate,
  toDateRange,
  type RangeEndpoint,
  type RangeSelection,
} from '@/lib/dates/rangeSelection';
import { SPACING } from '@/lib/theme/metrics';
import { useToday } from '@/store/hooks';

import { Calendar } from './Calendar';
import { EndpointTab } from './EndpointTab';

interface DateRangePickerProps {
  selection: RangeSelection;
  initialEndpoint: RangeEndpoint;
  /** If false, an end date before the start date becomes the new start date. */
  canReverseRange: boolean;
  error: string | undefined;
  onChange: (selection: RangeSelection) => void;
}

/** One calendar for both dates: a tap sets the start, and later taps set the end. */
export function DateRangePicker({
  selection,
  initialEndpoint,
  canReverseRange,
  error,
  onChange,
}: DateRangePickerProps): ReactNode {
  const { startDate, endDate } = selection;
  const range = toDateRange(selection);
  const today = useToday();
  const [activeEndpoint, setActiveEndpoint] = useState(initialEndpoint);
  const [month, setMonth] = useState(getMonth(range?.[initialEndpoint] ?? today));

  function activateEndpoint(endpoint: RangeEndpoint): void {
    setActiveEndpoint(endpoint);
    if (range) setMonth(getMonth(range[endpoint]));
  }

  function selectDate(date: CalendarDate): void {
    const isAllowedEnd = canReverseRange || startDate === null || date >= startDate;
    if (activeEndpoint === 'endDate' && isAllowedEnd) {
      onChange({ startDate, endDate: date });
    } else {
      onChange(selectStartDate(selection, date));
      setActiveEndpoint('endDate');
      AccessibilityInfo.announceForAccessibility('Start date set. Now choose the end date.');
    }
  }

  return (
    <>
      <Field error={error}>
        <View role="radiogroup" aria-label="Date to set" style={styles.tabs}>
          <EndpointTab
            label="Start"
            date={startDate}
            isActive={activeEndpoint === 'startDate'}
            onPress={() => activateEndpoint('startDate')}
          />
          <EndpointTab
            label="End"
            date={endDate}
            isActive={activeEndpoint === 'endDate'}
            isInvalid={error !== undefined}
            onPress={() => activateEndpoint('endDate')}
          />
        </View>
      </Field>
      <Calendar
        month={month}
        selectedDates={[startDate, endDate]}
        highlightedRange={range}
        onMonthChange={setMonth}
        onSelect={selectDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: SPACING.md },
});
