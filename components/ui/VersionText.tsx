import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';

/** One of two versions of a value that the user compares, inside a `Card`. */
export function VersionText({ label, valueText }: { label: string; valueText: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.version}>
      <AppText variant="overline" color="tertiaryLabel">
        {label}
      </AppText>
      <AppText selectable>{valueText}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
}));
