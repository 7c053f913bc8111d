import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles } from '@/components/ui/theme';
import type { ListContent } from '@/lib/widgets/widgetContent';
import { getRowLayout, getRowValueSize, LIST_METRICS } from '@/lib/widgets/widgetMetrics';

import { PreviewText, PreviewValue } from './PreviewText';

interface ListWidgetPreviewProps {
  content: ListContent;
  height: number;
}

export function ListWidgetPreview({ content, height }: ListWidgetPreviewProps): ReactNode {
  const styles = useStyles();
  const { rowCount, rowHeight } = getRowLayout(height);
  return (
    <View style={styles.list}>
      {content.rows.slice(0, rowCount).map((row) => (
        <View key={row.url} style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.tile, { backgroundColor: row.color }]}>
            <Emoji emoji={row.emoji} size={LIST_METRICS.emojiSize} />
          </View>
          <View style={layoutStyles.fill}>
            <PreviewText size={LIST_METRICS.titleSize} color="label">
              {row.title}
            </PreviewText>
            <PreviewText size={LIST_METRICS.detailSize} color="tertiaryLabel" style={styles.detail}>
              {row.detailText}
            </PreviewText>
          </View>
          <View style={styles.count}>
            <PreviewValue size={getRowValueSize(row.valueText)} color="label">
              {row.valueText}
            </PreviewValue>
            {row.unit !== '' && (
              <PreviewValue size={LIST_METRICS.unitSize} color="label">
                {row.unit}
              </PreviewValue>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, padding: LIST_METRICS.padding, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LIST_METRICS.gap,
    paddingHorizontal: LIST_METRICS.padding,
  },
  tile: {
    width: LIST_METRICS.tileSize,
    height: LIST_METRICS.tileSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LIST_METRICS.tileRadius,
  },
  detail: { fontWeight: '500' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
}));
