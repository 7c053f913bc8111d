import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import type { ColorScheme } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';
import { DISPLAY_FONT_FAMILY } from '@/lib/theme/typography';
import type { ListContent, RowContent } from '@/lib/widgets/widgetContent';
import { getRowLayout, getRowValueSize, LIST_METRICS } from '@/lib/widgets/widgetMetrics';
import { WIDGET_LABELS } from '@/lib/widgets/widgetName';

import { FILL_STYLE, HEX_COLORS, ROW_STYLE, type LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

interface TripRowProps {
  row: RowContent;
  height: number;
  colorScheme: ColorScheme;
}

function TripRow({ row, height, colorScheme }: TripRowProps): ReactElement {
  const colors = HEX_COLORS[colorScheme];
  const displayStyle = { color: colors.label, fontFamily: DISPLAY_FONT_FAMILY };
  return (
    <FlexWidget
      accessibilityLabel={row.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      style={{
        ...ROW_STYLE,
        height,
        alignItems: 'center',
        paddingHorizontal: LIST_METRICS.padding,
        borderRadius: RADIUS.field,
      }}
    >
      <FlexWidget
        style={{
          width: LIST_METRICS.tileSize,
          height: LIST_METRICS.tileSize,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: LIST_METRICS.tileRadius,
          backgroundColor: row.color as HexColor,
        }}
      >
        <WidgetText text={row.emoji} style={{ fontSize: LIST_METRICS.emojiSize }} />
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1, marginHorizontal: LIST_METRICS.gap }}>
        <WidgetText
          text={row.title}
          truncate="END"
          style={{ color: colors.label, fontSize: LIST_METRICS.titleSize, fontWeight: '700' }}
        />
        <WidgetText
          text={row.detailText}
          truncate="END"
          style={{ color: colors.tertiaryLabel, fontSize: LIST_METRICS.detailSize }}
        />
      </FlexWidget>
      {/* A horizontal LinearLayout aligns the baselines of its children. */}
      <FlexWidget style={{ flexDirection: 'row' }}>
        <WidgetText
          text={row.valueText}
          style={{ ...displayStyle, fontSize: getRowValueSize(row.valueText) }}
        />
        {row.unit !== '' && (
          <WidgetText
            text={row.unit}
            style={{ ...displayStyle, fontSize: LIST_METRICS.unitSize, marginLeft: 3 }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function TripListWidget({
  content,
  size,
  colorScheme,
}: LayoutProps<ListContent>): ReactElement {
  const { rowCount, rowHeight } = getRowLayout(size.height);
  return (
    <FlexWidget
      accessibilityLabel={WIDGET_LABELS.ComingUp.title}
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      style={{
        ...FILL_STYLE,
        padding: LIST_METRICS.padding,
        borderRadius: RADIUS.hero,
        backgroundColor: HEX_COLORS[colorScheme].card,
      }}
    >
      {content.rows.slice(0, rowCount).map((row) => (
        <TripRow key={row.url} row={row} height={rowHeight} colorScheme={colorScheme} />
      ))}
    </FlexWidget>
  );
}
