import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/lib/theme/metrics';

/** A banner inside a `RowGroup`, below the row whose outcome it reports. */
export function RowBanner(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <View style={styles.container}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
