import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarMonth } from '@/lib/dates/calendarMonth';
import { formatDate } from '@/lib/dates/formatDate';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

interface MonthGridProps {
  months: CalendarMonth[];
  /** The dayjs template that labels each month, by its name or by its year. */
  labelTemplate: string;
  /** The template of the visible text at a large text size. */
  shortTemplate: string;
  selectedMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
}

export function MonthGrid({
  months,
  labelTemplate,
  shortTemplate,
  selectedMonth,
  onSelect,
}: MonthGridProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={styles.grid}>
      {months.map((month) => {
        const label = formatDate(month, labelTemplate);
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="cardTitle"
              color={isSelected ? 'onPrimary' : 'label'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isLargeText ? formatDate(month, shortTemplate) : label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    paddingHorizontal: SPACING.lg,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '33.3%',
    minHeight: SIZE.field,
    borderRadius: RADIUS.pill,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
