import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';

import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in the content column, for a virtualised list that cannot use `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={layoutStyles.contentColumn}>
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <View style={styles.separator} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  separator: { height: 1, backgroundColor: colors.separator },
}));
