import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useChipStyles } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CONTINENTS, type Continent } from '@/lib/countries/continents';
import { SPACING } from '@/lib/theme/metrics';

interface ContinentSectionProps {
  visitedContinents: readonly Continent[];
}

export function ContinentSection({ visitedContinents }: ContinentSectionProps): ReactNode {
  const chipStyles = useChipStyles();
  return (
    <>
      <SectionHeader
        title="Continents"
        detail={`${visitedContinents.length} of ${CONTINENTS.length}`}
      />
      <View style={layoutStyles.wrappingRow}>
        {CONTINENTS.map((continent) => {
          const isVisited = visitedContinents.includes(continent);
          return (
            <View
              key={continent}
              accessible
              aria-label={`${continent}: ${isVisited ? 'visited' : 'not visited yet'}`}
              style={[chipStyles.chip, styles.chip, isVisited && chipStyles.selected]}
            >
              {isVisited && <Icon name="checkmark" size={15} color="primaryLabel" />}
              <AppText variant="label" color={isVisited ? 'primaryLabel' : 'tertiaryLabel'}>
                {continent}
              </AppText>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chip: { minHeight: 36, paddingHorizontal: SPACING.md } });
