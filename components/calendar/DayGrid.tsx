import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { isDateInRange, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { buildMonthGrid, getMonth, type CalendarMonth } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import type { ColorName } from '@/lib/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import { useSettings, useToday } from '@/store/hooks';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

export const SPOKEN_DATE_TEMPLATE = 'dddd D MMMM YYYY';

export interface DayGridProps {
  month: CalendarMonth;
  selectedDates: readonly (CalendarDate | null)[];
  /** Drawn as a band behind its days. */
  highlightedRange?: DateRange | null;
  onSelect: (date: CalendarDate) => void;
}

export function DayGrid({
  month,
  selectedDates,
  highlightedRange,
  onSelect,
}: DayGridProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const weeks = buildMonthGrid(month, useSettings().weekStart);

  function getTextColor(date: CalendarDate): ColorName {
    if (selectedDates.includes(date)) return 'onPrimary';
    return getMonth(date) === month ? 'label' : 'tertiaryLabel';
  }

  return (
    <View style={styles.grid}>
      <View style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="small"
            color="tertiaryLabel"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'ddd')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {highlightedRange && isDateInRange(date, highlightedRange) && (
                <View
                  style={[
                    styles.band,
                    date === highlightedRange.startDate && styles.bandStart,
                    date === highlightedRange.endDate && styles.bandEnd,
                  ]}
                />
              )}
              <Touchable
                role="radio"
                aria-label={formatDate(date, SPOKEN_DATE_TEMPLATE)}
                aria-checked={selectedDates.includes(date)}
                onPress={() => onSelect(date)}
                style={[
                  styles.day,
                  date === today && styles.today,
                  highlightedRange &&
                    isDateInRange(date, highlightedRange) &&
                    styles.highlightedDay,
                  selectedDates.includes(date) && styles.selectedDay,
                ]}
              >
                <AppText
                  variant={getMonth(date) === month ? 'cardTitle' : 'body'}
                  color={getTextColor(date)}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {formatDate(date, 'D')}
                </AppText>
              </Touchable>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: 2, paddingHorizontal: 6 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.xs, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center' },
  band: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.primaryContainer,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primaryLabel },
  highlightedDay: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
}));
