import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A count or summary directly after the title. */
  detail?: string;
  trailingText?: string;
}

export function SectionHeader({ title, detail, trailingText }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="tertiaryLabel">
          {detail}
        </AppText>
      )}
      {trailingText !== undefined && (
        <AppText variant="caption" color="tertiaryLabel" style={styles.trailingText}>
          {trailingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  trailingText: { marginLeft: 'auto' },
});
