import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layout';
import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { createDisplayStyle } from '@/lib/theme/typography';
import type { Trip } from '@/lib/trips/trip';
import { formatDuration } from '@/lib/trips/tripText';

/** Below this window width, three values fit in one row only in a smaller font. */
const NARROW_WINDOW_WIDTH = 370;

interface LabelledValueProps {
  label: string;
  value: string;
  caption?: string;
}

function LabelledValue({ label, value, caption = '' }: LabelledValueProps): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View accessible style={styles.value}>
      <AppText variant="overline" color="tertiaryLabel">
        {label}
      </AppText>
      <AppText variant="detailValue" style={isNarrow && styles.narrowValue}>
        {value}
      </AppText>
      {caption !== '' && (
        <AppText variant="caption" color="secondaryLabel">
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function TripDates({ trip, today }: { trip: Trip; today: CalendarDate }): ReactNode {
  const dates = [
    { label: 'Starts', date: trip.startDate, time: trip.departureTime },
    { label: 'Ends', date: trip.endDate, time: null },
  ];
  const isWithinThisYear = dates.every(({ date }) => getYear(date) === getYear(today));
  return (
    <Card style={[layoutStyles.wrappingRow, styles.card]}>
      {dates.map(({ label, date, time }) => (
        <LabelledValue
          key={label}
          label={label}
          value={formatDate(date, 'ddd D MMM')}
          caption={compact([!isWithinThisYear && getYear(date), time && `at ${time}`]).join(' ')}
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
