import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { buildMonthGrid, getMonth, type CalendarMonth } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import type { ColorName } from '@/lib/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import { useSettings, useToday } from '@/store/hooks';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

interface DayGridProps {
  month: CalendarMonth;
  selectedDate: CalendarDate;
  highlightedRange: DateRange;
  onSelect: (date: CalendarDate) => void;
}

export function DayGrid({
  month,
  selectedDate,
  highlightedRange: { startDate, endDate },
  onSelect,
}: DayGridProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const weeks = buildMonthGrid(month, useSettings().weekStart);

  function getTextColor(date: CalendarDate): ColorName {
    if (date === selectedDate) return 'onPrimary';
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
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'dddd D MMMM YYYY')}
              aria-checked={date === selectedDate}
              onPress={() => onSelect(date)}
              style={[
                styles.day,
                date === today && styles.today,
                startDate <= date && date <= endDate && styles.highlightedDay,
                date === selectedDate && styles.selectedDay,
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
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: 2, paddingHorizontal: 6 },
  week: { flexDirection: 'row', justifyContent: 'space-evenly' },
  weekday: { width: SIZE.touchTarget, marginBottom: SPACING.xs, textAlign: 'center' },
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
