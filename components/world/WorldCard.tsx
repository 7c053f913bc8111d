import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useChipStyles } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { CountryStatuses } from '@/lib/statistics/countryStatuses';
import { describeCoverage } from '@/lib/statistics/worldSummary';
import { SPACING } from '@/lib/theme/metrics';

import { WorldLegend } from './WorldLegend';
import { WorldMap } from './WorldMap';

interface WorldCardProps {
  statuses: CountryStatuses;
  onAddCountries: () => void;
}

export function WorldCard({ statuses, onAddCountries }: WorldCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const chipStyles = useChipStyles();
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <View style={[styles.heading, !isLargeText && layoutStyles.fill]}>
          <AppText role="heading" variant="cardTitle">
            Your world
          </AppText>
          <AppText variant="caption" color="tertiaryLabel">
            {describeCoverage(statuses)}
          </AppText>
        </View>
        <Touchable
          aria-label="Add countries"
          onPress={onAddCountries}
          style={[chipStyles.chip, styles.addButton]}
        >
          <Icon name="add" size={17} color="secondaryLabel" />
          <AppText variant="label" color="secondaryLabel" style={chipStyles.label}>
            Add countries
          </AppText>
        </Touchable>
      </View>
      <View style={styles.map}>
        <WorldMap statuses={statuses} />
      </View>
      <WorldLegend statuses={statuses} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { alignItems: 'flex-start', gap: SPACING.sm },
  headerRow: { flexDirection: 'row' },
  heading: { gap: 2 },
  // The edges of the map are ocean, so it can extend into the card's padding.
  map: { marginHorizontal: -SPACING.sm },
  addButton: { gap: 2, paddingLeft: SPACING.sm, paddingRight: SPACING.md },
});
