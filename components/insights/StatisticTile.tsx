import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { createDisplayStyle } from '@/lib/theme/typography';

export interface StatisticTileProps {
  label: string;
  value: number;
  unit?: string;
  /** Appended to the accessible name. */
  spokenDetail?: string;
  onPress?: () => void;
}

export function StatisticTile({
  label,
  value,
  unit,
  spokenDetail,
  onPress,
}: StatisticTileProps): ReactNode {
  const description = `${label}: ${formatNumber(value)}${unit ? ` ${unit}` : ''}`;
  const card = (
    <Card style={styles.card}>
      <View style={styles.value}>
        <AppText variant="stat">{formatNumber(value)}</AppText>
        {unit !== undefined && <AppText style={styles.unit}>{unit}</AppText>}
      </View>
      <View style={styles.labelRow}>
        <AppText variant="small" color="tertiaryLabel" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={13} color="primaryLabel" />}
      </View>
    </Card>
  );

  return onPress ? (
    <Touchable
      aria-label={spokenDetail ? `${description}, ${spokenDetail}` : description}
      onPress={onPress}
      style={[layoutStyles.fill, styles.link]}
    >
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={layoutStyles.fill}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: RADIUS.card },
  card: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.sm, paddingRight: SPACING.xs },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  unit: createDisplayStyle(16),
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
