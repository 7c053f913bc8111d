import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Banner } from './Banner';

/** A banner inside a `RowGroup`, below the row whose failure it reports. */
export function RowBanner({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Banner message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
