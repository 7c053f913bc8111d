import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme/metrics';

export function Disclaimer(): ReactNode {
  return (
    <AppText variant="small" color="tertiaryLabel" style={styles.text}>
      Counted from the trips you’ve entered. Not legal advice.
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: SPACING.xs },
});
