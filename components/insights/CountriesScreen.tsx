import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { layoutStyles } from '@/components/ui/layout';
import { openVisitedCountries } from '@/components/ui/navigation';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useStatistics } from '@/components/world/useStatistics';
import { MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendarDate';
import { formatCount, formatCountryCount } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import { useStores } from '@/store/StoreProvider';

import { CountryRow } from './CountryRow';
import { EmptyInsights } from './EmptyInsights';
import { InsightNote } from './InsightNote';
import { PeriodNotes } from './PeriodNotes';

/** A missing or invalid `year` parameter selects all years. */
const yearParameterSchema = z.coerce
  .number()
  .int()
  .min(MIN_YEAR)
  .max(MAX_YEAR)
  .nullable()
  .catch(null);

export function CountriesScreen(): ReactNode {
  const year = yearParameterSchema.parse(useLocalSearchParams().year);
  const { countries, travelDayCount, isTodayCounted } = useStatistics().selectStatistics(year);
  const { tripListStore } = useStores();
  const { bottom } = useSafeAreaInsets();
  const [topCountry] = countries;
  const countryDayCount = sumBy(countries, (country) => country.dayCount);

  function openCountryTrips(countryCode: string): void {
    tripListStore.clearQueryAndFilters();
    tripListStore.updateFilters({ countryCode, year });
    router.dismissTo('/');
  }

  return (
    <Screen>
      <ScreenHeader title="Countries" hasBackButton />
      {topCountry ? (
        <FlashList
          data={countries}
          keyExtractor={(country) => country.countryCode}
          contentContainerStyle={{ paddingBottom: bottom + SPACING.sm }}
          renderItem={({ item: country }) => (
            <View style={[layoutStyles.contentColumn, styles.row]}>
              <CountryRow
                country={country}
                maxDayCount={topCountry.dayCount}
                onPress={() =>
                  country.tripCount > 0
                    ? openCountryTrips(country.countryCode)
                    : openVisitedCountries(country.countryCode)
                }
              />
            </View>
          )}
          ListHeaderComponent={
            <View style={[layoutStyles.contentColumn, styles.header]}>
              <SectionHeader
                title={String(year ?? 'All years')}
                detail={formatCountryCount(countries.length)}
                trailingText={formatCount(travelDayCount, 'day')}
              />
              {countryDayCount > travelDayCount && (
                <InsightNote
                  icon="swap-horizontal-outline"
                  text="A day in several countries counts for each of them, and once in the total."
                />
              )}
              {countryDayCount < travelDayCount && (
                <InsightNote icon="boat-outline" text="Days at sea count only in the total." />
              )}
              <PeriodNotes year={year} isTodayCounted={isTodayCounted} />
            </View>
          }
        />
      ) : (
        <ScreenScrollView>
          <EmptyInsights year={year} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
});
