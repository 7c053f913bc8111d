import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { openCountries } from '@/components/ui/navigation';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/lib/theme/metrics';

interface CountriesLinkProps {
  year: number | null;
}

export function CountriesLink({ year }: CountriesLinkProps): ReactNode {
  return (
    <Touchable
      aria-label="See all countries"
      onPress={() => openCountries(year)}
      style={styles.link}
    >
      <AppText variant="label" color="primaryLabel">
        See all
      </AppText>
      <Icon name="chevron-forward" size={16} color="primaryLabel" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: SIZE.touchTarget },
});
