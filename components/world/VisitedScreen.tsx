import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CountryFilterControls } from '@/components/countries/CountryFilterControls';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { getCountry } from '@/lib/countries/countries';
import type { CountryListFilter } from '@/lib/countries/countryList';
import { SPACING } from '@/lib/theme/metrics';
import { countryCodeSchema } from '@/lib/trips/trip';

import { useStatistics } from './useStatistics';
import { VisitedList } from './VisitedList';
import { WorldLegend } from './WorldLegend';
import { WorldMap } from './WorldMap';

/** The window height, divided by the text scale, below which the map scrolls with the list. */
const MIN_FIXED_MAP_WINDOW_HEIGHT = 720;

/** A missing or invalid `country` parameter gives an empty query. */
const initialQuerySchema = countryCodeSchema.transform((code) => getCountry(code).name).catch('');

export function VisitedScreen(): ReactNode {
  const initialQuery = initialQuerySchema.parse(useLocalSearchParams().country);
  const [filter, setFilter] = useState<CountryListFilter>({ query: initialQuery, continent: null });
  const { selectStatistics, selectCountryStatuses } = useStatistics();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMapFixed = height / fontScale >= MIN_FIXED_MAP_WINDOW_HEIGHT;
  const isSearching = filter.query.trim() !== '';

  const statuses = selectCountryStatuses(null);
  const map = (
    <View style={[layoutStyles.contentColumn, styles.section]}>
      <Card style={styles.mapCard}>
        <View style={styles.map}>
          <WorldMap statuses={statuses} />
        </View>
        <WorldLegend statuses={statuses} />
      </Card>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title="Where I’ve been" hasBackButton />
      {isMapFixed && !isKeyboardVisible && map}
      <CountryFilterControls filter={filter} onChange={setFilter} />
      <VisitedList
        countryStatistics={selectStatistics(null).countries}
        filter={filter}
        header={isMapFixed || isSearching ? null : map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  mapCard: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  map: { alignSelf: 'center', width: '100%', maxWidth: 460 },
});
