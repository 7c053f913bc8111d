import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, pluralizeNoun } from '@/lib/text/formatCount';

import { AppText } from './AppText';

/** A number of days above its unit, at the trailing edge of a row. */
export function DayCount({ dayCount }: { dayCount: number }): ReactNode {
  return (
    <View style={styles.column}>
      <AppText variant="detailValue">{formatNumber(dayCount)}</AppText>
      <AppText variant="small" color="tertiaryLabel">
        {pluralizeNoun(dayCount, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end' } });
