import { clamp, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getYear, MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendarDate';
import { addMonths, type CalendarMonth } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import { SPACING } from '@/lib/theme/metrics';

import { DayGrid, type DayGridProps } from './DayGrid';
import { MonthGrid } from './MonthGrid';
import { ViewToggle } from './ViewToggle';

type CalendarView = 'days' | 'months' | 'years';

const MONTHS_PER_YEAR = 12;
const YEARS_PER_PAGE = 15;

/** How far the arrows move in each view. */
const PAGE_STEPS: Record<CalendarView, { monthCount: number; label: string }> = {
  days: { monthCount: 1, label: 'month' },
  months: { monthCount: MONTHS_PER_YEAR, label: 'year' },
  years: { monthCount: MONTHS_PER_YEAR * YEARS_PER_PAGE, label: 'years' },
};

function listMonthsOfYear(month: CalendarMonth): CalendarMonth[] {
  return range(MONTHS_PER_YEAR).map((index) => addMonths(`${getYear(month)}-01`, index));
}

/** Returns `month` in each year of a page that starts ten years earlier, as most trips are past. */
function listMonthInNearbyYears(month: CalendarMonth): CalendarMonth[] {
  const firstYear = clamp(getYear(month) - 10, MIN_YEAR, MAX_YEAR - YEARS_PER_PAGE + 1);
  return range(firstYear, firstYear + YEARS_PER_PAGE).map((year) => `${year}${month.slice(4)}`);
}

interface CalendarProps extends DayGridProps {
  onMonthChange: (month: CalendarMonth) => void;
}

/**
 * A date picker that works on calendar dates alone, so no time zone can shift the selection.
 * Render it in a `SheetContent`.
 */
export function Calendar({ month, onMonthChange, ...dayGridProps }: CalendarProps): ReactNode {
  const [view, setView] = useState<CalendarView>('days');
  const step = PAGE_STEPS[view];
  const previousMonth = addMonths(month, -step.monthCount);
  const nextMonth = addMonths(month, step.monthCount);

  function toggleView(toggledView: CalendarView): void {
    setView(view === toggledView ? 'days' : toggledView);
  }

  function selectMonth(selectedMonth: CalendarMonth): void {
    onMonthChange(selectedMonth);
    setView(view === 'years' ? 'months' : 'days');
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${step.label}`}
          isDisabled={getYear(previousMonth) < MIN_YEAR}
          onPress={() => onMonthChange(previousMonth)}
        />
        <View style={styles.toggles}>
          <ViewToggle
            label={`Month: ${formatDate(month, 'MMMM')}`}
            text={formatDate(month, 'MMM')}
            isExpanded={view === 'months'}
            onPress={() => toggleView('months')}
          />
          <ViewToggle
            label={`Year: ${getYear(month)}`}
            text={String(getYear(month))}
            isExpanded={view === 'years'}
            onPress={() => toggleView('years')}
          />
        </View>
        <IconButton
          icon="chevron-forward"
          label={`Next ${step.label}`}
          isDisabled={getYear(nextMonth) > MAX_YEAR}
          onPress={() => onMonthChange(nextMonth)}
        />
      </View>
      <View style={styles.grid}>
        {view === 'days' ? (
          <DayGrid month={month} {...dayGridProps} />
        ) : (
          <MonthGrid
            months={view === 'months' ? listMonthsOfYear(month) : listMonthInNearbyYears(month)}
            labelTemplate={view === 'months' ? 'MMMM' : 'YYYY'}
            shortTemplate={view === 'months' ? 'MMM' : 'YYYY'}
            selectedMonth={month}
            onSelect={selectMonth}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the sheet's gutters at a width of 320 points.
  calendar: { gap: SPACING.md, marginHorizontal: -SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  toggles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  // Equal in every view, so that the sheet keeps its height.
  grid: { minHeight: 296 },
});
