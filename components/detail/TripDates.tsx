import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layout';
import { getYear, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { createDisplayStyle } from '@/lib/theme/typography';
import { formatDuration } from '@/lib/trips/tripText';

/** Below this window width, three values fit in one row only in a smaller font. */
const NARROW_WINDOW_WIDTH = 370;

interface LabelledValueProps {
  label: string;
  value: string;
  year?: number;
}

function LabelledValue({ label, value, year }: LabelledValueProps): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View accessible style={styles.value}>
      <AppText variant="overline" color="tertiaryLabel">
        {label}
      </AppText>
      <AppText variant="detailValue" style={isNarrow && styles.narrowValue}>
        {value}
      </AppText>
      {year !== undefined && (
        <AppText variant="caption" color="secondaryLabel">
          {year}
        </AppText>
      )}
    </View>
  );
}

export function TripDates({ trip, today }: { trip: DateRange; today: CalendarDate }): ReactNode {
  const dates = [
    { label: 'Starts', date: trip.startDate },
    { label: 'Ends', date: trip.endDate },
  ];
  const isWithinThisYear = dates.every(({ date }) => getYear(date) === getYear(today));
  return (
    <Card style={[layoutStyles.wrappingRow, styles.card]}>
      {dates.map(({ label, date }) => (
        <LabelledValue
          key={label}
          label={label}
          value={formatDate(date, 'ddd D MMM')}
          year={isWithinThisYear ? undefined : getYear(date)}
        />
      ))}
      <LabelledValue label="Duration" value={formatDuration(trip)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  value: { gap: 2 },
  narrowValue: createDisplayStyle(18),
});
