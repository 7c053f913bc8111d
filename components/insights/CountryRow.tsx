import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DayCount } from '@/components/ui/DayCount';
import { Emoji } from '@/components/ui/Emoji';
import { DisclosureIcon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { getCountry } from '@/lib/countries/countries';
import type { CountryStatistics } from '@/lib/statistics/countryStatistics';
import { formatCount } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface CountryRowProps {
  country: CountryStatistics;
  /** The day count that fills the bar. */
  maxDayCount: number;
  onPress: () => void;
}

function describeVisits({ tripCount, markedYear }: CountryStatistics): string {
  if (tripCount > 0) return formatCount(tripCount, 'trip');
  return markedYear ? `Visited in ${markedYear}` : 'Visited';
}

export function CountryRow({ country, maxDayCount, onPress }: CountryRowProps): ReactNode {
  const { countryCode, dayCount } = country;
  const { name, flag } = getCountry(countryCode);
  const visitsText = describeVisits(country);
  const hasDays = dayCount > 0;
  const isLargeText = useIsLargeText();
  const title = <AppText variant="cardTitle">{name}</AppText>;
  return (
    <Touchable
      aria-label={
        hasDays
          ? `${name}: ${formatCount(dayCount, 'day')}, ${visitsText}`
          : `${name}: ${visitsText}`
      }
      onPress={onPress}
      style={styles.link}
    >
      <Card style={styles.card}>
        {isLargeText && title}
        <View style={styles.row}>
          <Emoji emoji={flag} size={28} />
          <View style={layoutStyles.fill}>
            {!isLargeText && title}
            <AppText variant="caption" color="tertiaryLabel">
              {visitsText}
            </AppText>
          </View>
          {hasDays && <DayCount dayCount={dayCount} />}
          <DisclosureIcon />
        </View>
        {hasDays && (
          <View aria-hidden>
            <ProgressBar label={name} progress={dayCount / maxDayCount} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: RADIUS.card },
  card: { gap: SPACING.sm, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
