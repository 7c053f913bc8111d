import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { getYear, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { CountryItem } from '@/lib/statistics/visitedList';
import { formatCount } from '@/lib/text/formatCount';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

const CHECKMARK_SIZE = 26;
const YEAR_BUTTON_WIDTH = 64;

interface VisitedCountryRowProps {
  item: CountryItem;
  nextArrivalDate: CalendarDate | undefined;
  today: CalendarDate;
  onToggle: () => void;
  onEditYear: () => void;
}

function describeTrips(
  tripCount: number,
  nextArrivalDate: CalendarDate | undefined,
  today: CalendarDate,
): string | undefined {
  if (tripCount > 0) return formatCount(tripCount, 'trip');
  if (nextArrivalDate === undefined) return undefined;
  const isThisYear = getYear(nextArrivalDate) === getYear(today);
  return `Coming up in ${formatDate(nextArrivalDate, isThisYear ? 'MMMM' : 'MMMM YYYY')}`;
}

export function VisitedCountryRow({
  item: { country, visits, isFirstInGroup, isLastInGroup },
  nextArrivalDate,
  today,
  onToggle,
  onEditYear,
}: VisitedCountryRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isVisited = visits !== undefined;
  const { tripCount = 0, markedYear } = visits ?? {};
  const isMarked = markedYear !== undefined;
  const description = describeTrips(tripCount, nextArrivalDate, today);

  const checkboxProps = {
    role: 'checkbox',
    'aria-label': description ? `${country.name}, ${description}` : country.name,
    'aria-checked': isVisited,
  } as const;
  const checkmark = (
    <View
      style={[isMarked && !isLargeText && styles.afterYearButton, tripCount > 0 && styles.disabled]}
    >
      <Icon
        name={isVisited ? 'checkmark-circle' : 'ellipse-outline'}
        size={CHECKMARK_SIZE}
        color={isVisited ? 'primaryLabel' : 'tertiaryLabel'}
      />
    </View>
  );
  const content = (
    <StaticRow
      title={country.name}
      emoji={isLargeText ? undefined : country.flag}
      description={description}
      trailing={checkmark}
    />
  );

  return (
    <View style={[styles.row, isFirstInGroup && styles.firstRow, isLastInGroup && styles.lastRow]}>
      {tripCount > 0 ? (
        <View accessible aria-disabled {...checkboxProps}>
          {content}
        </View>
      ) : (
        <Touchable onPress={onToggle} {...checkboxProps}>
          {content}
        </Touchable>
      )}
      {/* A sibling of the checkbox, because screen readers cannot reach a nested control. */}
      {isMarked && (
        <Touchable
          aria-label={
            markedYear === null
              ? `Add a year for ${country.name}`
              : `Year for ${country.name}: ${markedYear}`
          }
          onPress={onEditYear}
          style={[
            styles.yearButton,
            isLargeText ? styles.stackedYearButton : styles.inlineYearButton,
          ]}
        >
          <View style={styles.yearPill}>
            <AppText variant="label" color="primaryLabel" numberOfLines={1} adjustsFontSizeToFit>
              {markedYear ?? '+ Year'}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  disabled: { opacity: 0.6 },
  afterYearButton: { marginLeft: YEAR_BUTTON_WIDTH },
  yearButton: { justifyContent: 'center', minHeight: SIZE.touchTarget, borderRadius: RADIUS.field },
  inlineYearButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SIZE.touchTarget + SPACING.xs,
    width: YEAR_BUTTON_WIDTH,
  },
  stackedYearButton: { alignSelf: 'flex-start', marginLeft: 14, marginBottom: SPACING.sm },
  yearPill: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
