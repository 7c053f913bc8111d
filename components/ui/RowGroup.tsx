import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { createThemedStyles } from './theme';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a separator between its direct children. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="tertiaryLabel" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
  card: { padding: 0 },
  separator: { borderTopWidth: 1, borderTopColor: colors.separator },
  footnote: { marginHorizontal: SPACING.xs },
}));
