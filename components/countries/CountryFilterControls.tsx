import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipFilter } from '@/components/ui/ChipFilter';
import { layoutStyles } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/SearchField';
import { CONTINENTS } from '@/lib/countries/continents';
import type { CountryListFilter } from '@/lib/countries/countryList';
import { SPACING } from '@/lib/theme/metrics';

interface CountryFilterControlsProps {
  filter: CountryListFilter;
  onChange: (filter: CountryListFilter) => void;
}

export function CountryFilterControls({ filter, onChange }: CountryFilterControlsProps): ReactNode {
  return (
    <>
      <View style={[layoutStyles.contentColumn, styles.search]}>
        <SearchField
          label="Search countries"
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      {filter.query.trim() === '' && (
        <ChipFilter
          label="Continent"
          options={CONTINENTS}
          selectedOption={filter.continent}
          onSelect={(continent) => onChange({ ...filter, continent })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm },
});
