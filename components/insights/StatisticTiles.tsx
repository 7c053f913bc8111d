import { chunk, clamp, round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openCountries, openTripDetail } from '@/components/ui/navigation';
import type { Statistics } from '@/lib/statistics/computeStatistics';
import { pluralizeNoun } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { StatisticTile, type StatisticTileProps } from './StatisticTile';

const MAX_COLUMN_COUNT = 3;
/** The column widths that fit "99.9 days" and "3,650 days" at the default text size. */
const MIN_COLUMN_WIDTH = { shortValues: 108, longValues: 140 };

function createCountTile(value: number, singular: string, plural?: string): StatisticTileProps {
  return { label: pluralizeNoun(value, singular, plural), value };
}

function listTiles(statistics: Statistics, year: number | null): StatisticTileProps[] {
  const { countryCount, longestTrip, longestTripDays } = statistics;
  const countryTiles = [
    {
      ...createCountTile(countryCount, 'Country', 'Countries'),
      onPress: countryCount > 0 ? () => openCountries(year) : undefined,
    },
    createCountTile(statistics.continentCount, 'Continent'),
  ];
  if (!longestTrip) return countryTiles;

  // The unit must agree with the displayed value: 1.04 reads "1 day".
  const averageDays = round(statistics.averageTripDays, 1);
  return [
    createCountTile(statistics.travelDayCount, 'Travel day'),
    {
      label: 'Longest trip',
      value: longestTripDays,
      unit: pluralizeNoun(longestTripDays, 'day'),
      spokenDetail: longestTrip.title,
      onPress: () => openTripDetail(longestTrip.id),
    },
    { label: 'Average length', value: averageDays, unit: pluralizeNoun(averageDays, 'day') },
    createCountTile(statistics.tripCount, 'Trip'),
    ...countryTiles,
  ];
}

interface StatisticTilesProps {
  statistics: Statistics;
  year: number | null;
  width: number;
}

export function StatisticTiles({ statistics, year, width }: StatisticTilesProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLongValues = statistics.longestTripDays >= 1000 || statistics.averageTripDays >= 100;
  const minColumnWidth = MIN_COLUMN_WIDTH[hasLongValues ? 'longValues' : 'shortValues'];
  const columnCount = clamp(Math.floor(width / (minColumnWidth * fontScale)), 1, MAX_COLUMN_COUNT);

  return (
    <View style={styles.grid}>
      {chunk(listTiles(statistics, year), columnCount).map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map((tile) => (
            <StatisticTile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
