import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFieldBoxStyles } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import { useToday } from '@/store/hooks';

import { SPOKEN_DATE_TEMPLATE } from './DayGrid';

interface EndpointTabProps {
  label: string;
  date: CalendarDate | null;
  /** True if the next tap in the calendar sets this endpoint. */
  isActive: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

function formatEndpoint(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'ddd D MMM' : 'D MMM YYYY');
}

export function EndpointTab({
  label,
  date,
  isActive,
  isInvalid,
  onPress,
}: EndpointTabProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const today = useToday();

  function getDateColor(): ColorName {
    if (isInvalid) return 'error';
    if (isActive) return 'primaryLabel';
    return date ? 'label' : 'tertiaryLabel';
  }

  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${date ? formatDate(date, SPOKEN_DATE_TEMPLATE) : 'not chosen'}`}
      aria-checked={isActive}
      onPress={onPress}
      style={[
        boxStyles.box,
        isActive && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        styles.tab,
      ]}
    >
      <AppText variant="small" color="secondaryLabel">
        {label}
      </AppText>
      <AppText variant="cardTitle" color={getDateColor()}>
        {date ? formatEndpoint(date, today) : 'Choose'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
});
