import { compact } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { getCountry } from '@/lib/countries/countries';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatSpokenDateRange, formatWrappingDateRange } from '@/lib/dates/formatDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { getLocationNote } from '@/lib/stayLimits/locationNote';
import type { StaySummary } from '@/lib/stayLimits/stayList';
import { formatCount, formatNumber, pluralizeNoun } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import { getTripStatus, type TripStatus } from '@/lib/trips/tripStatus';

const STATUS_TEXTS: Record<TripStatus, string | null> = {
  upcoming: 'planned',
  ongoing: 'ongoing',
  completed: null,
};

interface StayRowProps {
  stay: StaySummary;
  limit: StayLimit;
  today: CalendarDate;
  onPress: () => void;
}

export function StayRow({ stay, limit, today, onPress }: StayRowProps): ReactNode {
  const { trip, section, dayCount, breachDayCount } = stay;
  const isLargeText = useIsLargeText();
  const locationNote = useMemo(
    () => (section === 'counted' ? getLocationNote(trip, limit) : undefined),
    [section, trip, limit],
  );
  const statusText = STATUS_TEXTS[getTripStatus(stay, today)];
  const breachText = breachDayCount > 0 ? `${formatCount(breachDayCount, 'day')} over` : undefined;
  const displayedDayCount = section === 'counted' ? stay.currentDayCount : dayCount;
  const unitText =
    displayedDayCount < dayCount
      ? `of ${formatCount(dayCount, 'day')}`
      : pluralizeNoun(dayCount, 'day');
  const labelParts = [
    formatSpokenDateRange(stay, today),
    statusText,
    `${displayedDayCount} ${unitText}`,
    breachText,
    locationNote,
  ];

  return (
    <Touchable
      aria-label={`${trip.title}: ${compact(labelParts).join(', ')}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <Emoji emoji={getCountry(stay.firstCountryCode).flag} size={24} />}
      <View style={layoutStyles.fill}>
        <AppText variant="cardTitle">{trip.title}</AppText>
        <AppText variant="caption" color="tertiaryLabel">
          {compact([formatWrappingDateRange(stay, today), statusText]).join(' · ')}
        </AppText>
        {breachText !== undefined && (
          <AppText variant="caption" color="error">
            {breachText}
          </AppText>
        )}
        {locationNote !== undefined && (
          <AppText variant="caption" color="primaryLabel">
            {locationNote}
          </AppText>
        )}
      </View>
      <View style={styles.value}>
        <AppText variant="detailValue" color={section === 'counted' ? 'label' : 'tertiaryLabel'}>
          {formatNumber(displayedDayCount)}
        </AppText>
        <AppText variant="small" color="tertiaryLabel">
          {unitText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { alignItems: 'flex-end', maxWidth: '35%' },
});
