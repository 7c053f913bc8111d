import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PreviewGroup } from '@/lib/imports/previewRows';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';

export interface PreviewSummaryProps {
  fileName: string;
  groups: readonly PreviewGroup[];
  footnote?: string;
}

export function PreviewSummary({ fileName, groups, footnote }: PreviewSummaryProps): ReactNode {
  return (
    <RowGroup footnote={footnote}>
      <StaticRow icon="document-text-outline" title={fileName} />
      <View style={styles.counts}>
        {groups.map(({ title, trips }) => (
          <View
            key={title}
            accessible
            aria-label={`${title}: ${formatCount(trips.length, 'trip')}`}
            style={styles.count}
          >
            <AppText variant="stat" color={trips.length > 0 ? 'label' : 'tertiaryLabel'}>
              {formatNumber(trips.length)}
            </AppText>
            <AppText variant="caption" color="tertiaryLabel">
              {title}
            </AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, padding: SPACING.md },
  count: { flexGrow: 1, alignItems: 'center' },
});
